from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, func, select

from teamwright.applications.models import Application, ApplicationStatus
from teamwright.collaborations.models import Collaboration
from teamwright.context import Transaction

IS_PENDING = Application.status == ApplicationStatus.PENDING
PENDING_COUNT = select(func.count()).select_from(Application).where(IS_PENDING)
SENT_COUNT = PENDING_COUNT.where(Application.member_id == bindparam("member_id"))
RECEIVED_COUNT = PENDING_COUNT.join(Collaboration).where(
    Collaboration.owner_id == bindparam("owner_id")
)
COUNTS_BY_COLLABORATION = (
    select(Application.collaboration_id, func.count())
    .where(Application.collaboration_id.in_(bindparam("collaboration_ids")), IS_PENDING)
    .group_by(Application.collaboration_id)
)


async def count_pending_applications(db: Transaction, member_id: UUID) -> int:
    """Count the applications that `member_id` sent and that await a decision."""
    result = await db.execute(SENT_COUNT, {"member_id": member_id})
    return result.scalar_one()


async def count_applications_to_review(db: Transaction, owner_id: UUID) -> int:
    """Count the pending applications to all collaborations of `owner_id`."""
    result = await db.execute(RECEIVED_COUNT, {"owner_id": owner_id})
    return result.scalar_one()


async def count_pending_by_collaboration(
    db: Transaction, collaboration_ids: Iterable[UUID]
) -> dict[UUID, int]:
    """Return a count for every id in `collaboration_ids`."""
    counts = dict.fromkeys(collaboration_ids, 0)
    rows = await db.execute(COUNTS_BY_COLLABORATION, {"collaboration_ids": list(counts)})
    return counts | dict(rows.tuples().all())
