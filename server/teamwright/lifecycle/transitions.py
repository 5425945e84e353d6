"""The effects of each change of status. The caller holds the collaboration's row lock."""

from uuid import UUID

from teamwright.applications.closing import decline_pending_applications
from teamwright.collaborations.access import list_team_ids
from teamwright.collaborations.listings import refresh_listing
from teamwright.collaborations.models import Collaboration
from teamwright.collaborations.roles import list_roles
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import ConflictError
from teamwright.lifecycle.publishing import check_plan_limit, check_publishable
from teamwright.lifecycle.state_machine import CANCEL, COMPLETE, PUBLISH, START, apply_transition
from teamwright.members.models import Member
from teamwright.notifications.delivery import notify_members
from teamwright.notifications.models import NotificationKind
from teamwright.realtime.events import broadcast_collaboration_change
from teamwright.trust.ledger import award_points_to_members
from teamwright.trust.models import TrustEventKind


async def announce_status(
    db: Transaction, collaboration: Collaboration, team_ids: list[UUID], kind: NotificationKind
) -> None:
    await refresh_listing(db, collaboration)
    owner = await db.get_one(Member, collaboration.owner_id)
    await notify_members(db, team_ids, kind, collaboration, actor=owner)
    broadcast_collaboration_change(db, collaboration.id)


async def publish_collaboration(db: Transaction, collaboration: Collaboration) -> None:
    apply_transition(collaboration, PUBLISH)
    collaboration.published_at = collaboration.updated_at = get_current_time()
    check_publishable(collaboration, await list_roles(db, collaboration.id))
    await check_plan_limit(db, collaboration.owner_id)
    await refresh_listing(db, collaboration)


async def start_collaboration(db: Transaction, collaboration: Collaboration) -> None:
    apply_transition(collaboration, START)
    collaboration.started_at = collaboration.updated_at = get_current_time()
    team_ids = await list_team_ids(db, collaboration)
    if team_ids == [collaboration.owner_id]:
        raise ConflictError("no_members", "Accept at least one member before you start.")
    await announce_status(db, collaboration, team_ids, NotificationKind.COLLABORATION_STARTED)


async def complete_collaboration(db: Transaction, collaboration: Collaboration) -> None:
    apply_transition(collaboration, COMPLETE)
    collaboration.ended_at = collaboration.updated_at = get_current_time()
    team_ids = await list_team_ids(db, collaboration)
    await award_points_to_members(
        db,
        team_ids,
        TrustEventKind.COLLAB_COMPLETED,
        collaboration.id,
        collaboration_id=collaboration.id,
    )
    await decline_pending_applications(db, collaboration)
    await announce_status(db, collaboration, team_ids, NotificationKind.COLLABORATION_COMPLETED)


async def cancel_collaboration(db: Transaction, collaboration: Collaboration) -> None:
    apply_transition(collaboration, CANCEL)
    collaboration.ended_at = collaboration.updated_at = get_current_time()
    team_ids = await list_team_ids(db, collaboration)
    await decline_pending_applications(db, collaboration)
    await announce_status(db, collaboration, team_ids, NotificationKind.COLLABORATION_CANCELLED)
