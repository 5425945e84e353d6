"""Creates, migrates and empties the development, test and benchmark databases."""

import asyncio
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine

from teamwright.config import DatabaseSettings
from teamwright.metadata import load_metadata

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
REFERENCE_TABLES = {"cities", "tags"}


async def create_database(database_url: str, *, drop_existing: bool) -> None:
    name = make_url(database_url).database
    connection = await asyncpg.connect(database_url, database="postgres", timeout=5)
    try:
        quoted_name = await connection.fetchval("SELECT quote_ident($1)", name)
        if drop_existing:
            await connection.execute(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await connection.execute(f"CREATE DATABASE {quoted_name}")
    finally:
        await connection.close()


async def prepare_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database if it is absent, and migrate it to the latest revision."""
    await create_database(database_url, drop_existing=drop_existing)
    settings = DatabaseSettings(database_url=database_url)
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})
    await asyncio.to_thread(command.upgrade, config, "head")


async def delete_all_rows(engine: AsyncEngine) -> None:
    """Return the database to the state that the migrations leave."""
    tables = [
        table for table in load_metadata().sorted_tables if table.name not in REFERENCE_TABLES
    ]
    statements = [
        # The lock keeps a request that is still running from inserting between the deletes.
        "LOCK TABLE members IN EXCLUSIVE MODE",
        *(f"DELETE FROM {table.name}" for table in reversed(tables)),
        "DELETE FROM tags WHERE skill_rank IS NULL AND interest_rank IS NULL",
    ]
    async with engine.begin() as connection:
        await connection.exec_driver_sql(f"DO $$ BEGIN {'; '.join(statements)}; END $$")
