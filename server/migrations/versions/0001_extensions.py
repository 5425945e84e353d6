"""Enable the PostgreSQL extensions."""

from alembic import op

revision = "0001"
down_revision = None

EXTENSIONS = ("intarray",)


def upgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")


def downgrade() -> None:
    for extension in EXTENSIONS:
        op.execute(f"DROP EXTENSION {extension}")
