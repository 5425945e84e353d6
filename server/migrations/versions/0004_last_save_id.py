"""Add the id of each collaboration's latest save."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("collaborations", sa.Column("last_save_id", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("collaborations", "last_save_id")
