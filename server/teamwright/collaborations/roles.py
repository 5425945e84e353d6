from uuid import UUID

from sqlalchemy import bindparam, select

from teamwright.collaborations.models import Role
from teamwright.context import Transaction

ROLES_BY_COLLABORATION = (
    select(Role)
    .where(Role.collaboration_id == bindparam("collaboration_id"), Role.deleted_at.is_(None))
    .order_by(Role.position)
    .execution_options(populate_existing=True)
)


async def list_roles(db: Transaction, collaboration_id: UUID) -> list[Role]:
    """Return the roles that are not deleted, in the owner's order, with current seat counts."""
    return list(await db.scalars(ROLES_BY_COLLABORATION, {"collaboration_id": collaboration_id}))
