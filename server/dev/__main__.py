"""Creates and migrates the development database, loads the demo data and serves the API."""

import argparse
import asyncio
import contextlib
import os
import sys

import asyncpg
import uvicorn
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.demo.loader import load_demo_data
from dev.routes import disposable_router
from dev.settings import create_dev_settings, get_database_url, get_port


async def serve_api(*, is_disposable: bool) -> None:
    database_url = get_database_url("e2e" if is_disposable else None)
    try:
        await prepare_database(database_url, drop_existing=is_disposable)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({error}). "
            "Start PostgreSQL, or set DATABASE_URL to a server where you can create databases."
        )

    app = create_dev_app(create_dev_settings(database_url=database_url))
    if is_disposable:
        app.include_router(disposable_router)
    elif os.environ.get("SEED_DEMO_DATA") != "false":
        await load_demo_data(app.state.context)

    host = os.environ.get("API_HOST", "127.0.0.1")
    config = uvicorn.Config(app, host=host, port=get_port(), log_level="warning")
    await uvicorn.Server(config).serve()


parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument(
    "--disposable", action="store_true", help="use a new, empty database and serve POST /dev/reset"
)
with contextlib.suppress(KeyboardInterrupt):
    asyncio.run(serve_api(is_disposable=parser.parse_args().disposable))
