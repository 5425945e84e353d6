from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select

from teamwright.applications.models import Application, ApplicationStatus
from teamwright.collaborations.models import Collaboration
from teamwright.context import Transaction

IS_PENDING = Application.status == ApplicationStatus.PENDING


async def count_pending_applications(db: Transaction, member_id: UUID) -> int:
    """Count the applications that `member_id` sent and that await a decision."""
    result = await db.execute(
        select(func.count()).where(Application.member_id == member_id, IS_PENDING)
    )
    return result.scalar_one()


async def count_applications_to_review(db: Transaction, owner_id: UUID) -> int:
    """Count the pending applications to all collaborations of `owner_id`."""
    result = await db.execute(
        select(func.count())
        .select_from(Application)
        .join(Collaboration)
        .where(Collaboration.owner_id == owner_id, IS_PENDING)
    )
    return result.scalar_one()


async def count_pending_by_collaboration(
    db: Transaction, collaboration_ids: Iterable[UUID]
) -> dict[UUID, int]:
    """Return a count for every id in `collaboration_ids`."""
    counts = dict.fromkeys(collaboration_ids, 0)
    rows = await db.execute(
        select(Application.collaboration_id, func.count())
        .where(Application.collaboration_id.in_(counts), IS_PENDING)
        .group_by(Application.collaboration_id)
    )
    return counts | dict(rows.tuples().all())
