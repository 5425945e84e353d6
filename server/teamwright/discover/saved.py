from uuid import UUID

from teamwright.context import Transaction
from teamwright.discover.models import SavedCollaboration


async def is_saved(db: Transaction, member_id: UUID, collaboration_id: UUID) -> bool:
    key = {"member_id": member_id, "collaboration_id": collaboration_id}
    return await db.get(SavedCollaboration, key) is not None
