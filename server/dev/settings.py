import os
from typing import Any

from sqlalchemy import make_url

from teamwright.config import Settings

DEFAULT_DATABASE_URL = "postgresql:///teamwright_dev"
DEFAULT_PORT = 8000


def get_database_url(suffix: str | None = None) -> str:
    """Return `DATABASE_URL`, or with `suffix` a sibling such as `teamwright_dev_test`."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    if suffix:
        url = url.set(database=f"{url.database}_{suffix}")
    return url.render_as_string(hide_password=False)


def get_port() -> int:
    return int(os.environ.get("PORT") or DEFAULT_PORT)


def create_dev_settings(**overrides: Any) -> Settings:
    defaults = {
        "database_url": get_database_url(),
        "signing_secret": "development-only-signing-secret-0000",
        "public_url": f"http://localhost:{get_port()}",
        "support_email": "support@example.com",
        "auth_requests_per_address": 100_000,
    }
    return Settings(**defaults | overrides)
