from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from teamwright.metadata import load_metadata


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), load_metadata())


async def test_migrations_produce_the_schema_of_the_models(context):
    async with context.engine.connect() as connection:
        assert await connection.run_sync(list_schema_differences) == []
