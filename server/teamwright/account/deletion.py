"""Deletes an account. The member's row stays, so that past content names "Former member"."""

from sqlalchemy import bindparam, delete, select

from teamwright.account.text_erasure import erase_written_text
from teamwright.applications.closing import withdraw_member_applications
from teamwright.applications.models import Invitation
from teamwright.auth.models import Challenge
from teamwright.billing.models import Subscription
from teamwright.billing.subscriptions import lock_subscriptions
from teamwright.collaborations.models import ACTIVE_STATUSES, Collaboration, CollaborationStatus
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.discover.models import Dismissal, SavedCollaboration
from teamwright.lifecycle.memberships import leave_collaboration
from teamwright.lifecycle.transitions import cancel_collaboration
from teamwright.members.locking import lock_members
from teamwright.members.models import Block, Member, Plan, PrivacySetting, Session
from teamwright.members.sessions import revoke_sessions
from teamwright.moderation.models import Report
from teamwright.notifications.models import Notification
from teamwright.profiles.models import Avatar, CompletionView
from teamwright.trust.ledger import erase_points
from teamwright.trust.models import Endorsement
from teamwright.workspace.models import ReadMarker
from teamwright.workspace.team import TEAM

# A row is deleted when this column holds the member's id.
PERSONAL_ROW_COLUMNS = (
    Avatar.member_id,
    Block.blocker_id,
    CompletionView.member_id,
    Dismissal.member_id,
    Endorsement.to_id,
    Invitation.member_id,
    Notification.member_id,
    PrivacySetting.member_id,
    ReadMarker.member_id,
    # A report on the member copies their profile. Reports on their posts stay, as evidence.
    Report.target_id,
    SavedCollaboration.member_id,
    Subscription.member_id,
)
DELETE_PERSONAL_ROWS = (
    delete(Challenge)
    .where(Challenge.email == bindparam("email"))
    .add_cte(
        *(
            delete(column.table).where(column == bindparam("member_id")).cte()
            for column in PERSONAL_ROW_COLUMNS
        )
    )
    .execution_options(synchronize_session=False)
)
LOCKED_ACTIVE_COLLABORATIONS = (
    select(Collaboration)
    .where(
        Collaboration.id.in_(
            select(TEAM.c.collaboration_id).where(TEAM.c.member_id == bindparam("member_id"))
        ),
        Collaboration.status.in_([CollaborationStatus.DRAFT, *ACTIVE_STATUSES]),
    )
    .order_by(Collaboration.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_active_collaborations(db: Transaction, member: Member) -> list[Collaboration]:
    """Lock the member's drafts, and the active collaborations that they own or have joined."""
    return list(await db.scalars(LOCKED_ACTIVE_COLLABORATIONS, {"member_id": member.id}))


async def end_participation(db: Transaction, member: Member) -> None:
    await withdraw_member_applications(db, member)
    # Listed again, because an acceptance or a publish can commit before the member is locked.
    for collaboration in await lock_active_collaborations(db, member):
        if collaboration.status is CollaborationStatus.DRAFT:
            await db.delete(collaboration)
        elif collaboration.owner_id == member.id:
            await cancel_collaboration(db, collaboration)
        else:
            await leave_collaboration(db, collaboration, member)


async def delete_personal_rows(db: Transaction, member: Member) -> None:
    await db.execute(DELETE_PERSONAL_ROWS, {"member_id": member.id, "email": member.email})
    await erase_points(db, member)


def clear_profile(member: Member) -> None:
    member.email = member.password_hash = member.display_name = None
    member.headline = member.bio = ""
    member.skills, member.skill_ids = [], []
    member.interests, member.interest_ids = [], []
    member.goals = []
    member.city = member.city_key = None
    member.lat = member.lng = None
    member.avatar_id = None
    member.location_sharing = member.email_notifications = member.is_moderator = False
    member.plan, member.plan_expires_at = Plan.FREE, None
    member.deleted_at = get_current_time()


async def delete_account(db: Transaction, member: Member, *, erase_text: bool) -> None:
    """Upvotes and endorsements that the member gave stay, so no other score changes."""
    await lock_subscriptions(db)
    await lock_active_collaborations(db, member)
    if erase_text:
        await erase_written_text(db, member)
    await lock_members(db, [member.id])

    await end_participation(db, member)
    await delete_personal_rows(db, member)
    await revoke_sessions(db, Session.member_id == member.id)
    clear_profile(member)
