from uuid import UUID

from sqlalchemy import delete, select

from teamwright.collaborations.listing_models import Listing
from teamwright.collaborations.models import Collaboration, CollaborationStatus, Role
from teamwright.context import Transaction


async def refresh_listing(db: Transaction, collaboration: Collaboration) -> None:
    """Call this in every transaction that changes `collaboration`, its roles or their seats."""
    await db.execute(delete(Listing).where(Listing.collaboration_id == collaboration.id))
    if collaboration.status is not CollaborationStatus.OPEN or collaboration.hidden:
        return
    skill_id_lists = await db.scalars(
        select(Role.skill_ids).where(
            Role.collaboration_id == collaboration.id,
            Role.deleted_at.is_(None),
            Role.filled < Role.seats,
        )
    )
    db.add(
        Listing(
            collaboration_id=collaboration.id,
            open_skill_ids=sorted(set().union(*skill_id_lists)),
            topic_ids=sorted(collaboration.topic_ids),
        )
    )


async def refresh_owner_listings(db: Transaction, owner_id: UUID) -> None:
    """Call this after the owner's plan or suspension changes."""
    collaborations = await db.scalars(
        select(Collaboration).where(
            Collaboration.owner_id == owner_id, Collaboration.status == CollaborationStatus.OPEN
        )
    )
    for collaboration in collaborations.all():
        await refresh_listing(db, collaboration)
