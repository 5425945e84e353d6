import importlib
import pkgutil

from sqlalchemy import MetaData

import teamwright
from teamwright.database import Base


def load_metadata() -> MetaData:
    """Import every models module, so that the metadata lists all tables."""
    for module in pkgutil.walk_packages(teamwright.__path__, "teamwright."):
        if module.name.endswith("models"):
            importlib.import_module(module.name)
    return Base.metadata
