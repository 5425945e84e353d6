import tomllib
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from teamwright.collaborations.models import Collaboration
from teamwright.database import get_current_time
from teamwright.members.models import Member

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass
class DemoDataset:
    """The rows loaded so far, by their key in the data files."""

    members: dict[str, Member] = field(default_factory=dict)
    collaborations: dict[str, Collaboration] = field(default_factory=dict)


def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def get_past_time(days_ago: float) -> datetime:
    return get_current_time() - timedelta(days=days_ago)
