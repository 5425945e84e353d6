"""A moderator's decision on all open reports about one item."""

from uuid import UUID

from sqlalchemy import select, update

from teamwright.applications.closing import decline_pending_applications
from teamwright.collaborations.access import load_collaboration
from teamwright.collaborations.listings import refresh_listing
from teamwright.community.review import remove_post, restore_post
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import ConflictError, ForbiddenError
from teamwright.members.locking import lock_members
from teamwright.members.models import Member
from teamwright.moderation.models import Report, ReportStatus, ReportTargetType
from teamwright.moderation.reports import is_open_report_on, lock_reported_post
from teamwright.moderation.schemas import Decision, DecisionCreate
from teamwright.moderation.suspension import suspend_member
from teamwright.notifications.delivery import notify_members
from teamwright.notifications.models import NotificationKind
from teamwright.trust.ledger import award_points
from teamwright.trust.models import TrustEventKind
from teamwright.workspace.messages import delete_message, load_message


class AlreadyDecidedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("already_decided", "These reports have already been reviewed.")


async def close_reports(db: Transaction, moderator: Member, content: DecisionCreate) -> None:
    """Of two concurrent decisions, the second updates no row here and is rolled back."""
    is_dismissed = content.decision is Decision.DISMISS
    report_ids = await db.scalars(
        update(Report)
        .where(is_open_report_on(content))
        .values(
            status=ReportStatus.DISMISSED if is_dismissed else ReportStatus.UPHELD,
            reviewer_id=moderator.id,
            reviewed_at=get_current_time(),
        )
        .returning(Report.id)
    )
    if not report_ids.all():
        raise AlreadyDecidedError


async def hide_collaboration(db: Transaction, collaboration_id: UUID) -> None:
    collaboration = await load_collaboration(db, collaboration_id, lock=True)
    # A plan change or a suspension locks the owner first, and the listing second.
    await lock_members(db, [collaboration.owner_id])
    if collaboration.hidden:
        return
    collaboration.hidden = True
    await refresh_listing(db, collaboration)
    await decline_pending_applications(db, collaboration)
    await notify_members(
        db,
        [collaboration.owner_id],
        NotificationKind.POST_HIDDEN,
        collaboration,
        detail="collaboration",
    )


async def remove_item(db: Transaction, report: Report) -> None:
    if locked_post := await lock_reported_post(db, report):
        await remove_post(db, *locked_post)
    elif report.target_type is ReportTargetType.MESSAGE:
        await delete_message(db, await load_message(db, report.target_id))
    elif report.target_type is ReportTargetType.COLLABORATION:
        await hide_collaboration(db, report.target_id)


async def suspend_author(db: Transaction, author_id: UUID) -> None:
    author = (await lock_members(db, [author_id]))[author_id]
    if author.is_moderator:
        message = "A moderator can't be suspended. Ask an administrator to remove the role first."
        raise ForbiddenError("author_is_moderator", message)
    if author.deleted_at is None:
        await suspend_member(db, author)


async def decide_reports(db: Transaction, moderator: Member, content: DecisionCreate) -> None:
    report = await db.scalar(select(Report).where(is_open_report_on(content)).limit(1))
    if report is None:
        raise AlreadyDecidedError
    if report.author_id == moderator.id:
        raise ForbiddenError("own_item", "Another moderator must review reports about you.")
    # Taking the thread's lock first includes a concurrent report in this decision.
    locked_post = await lock_reported_post(db, report)
    if content.decision is not Decision.DISMISS:
        await remove_item(db, report)
        await award_points(db, report.author_id, TrustEventKind.REPORT_UPHELD, report.target_id)
    elif locked_post:
        await restore_post(db, *locked_post)
    if content.decision is Decision.SUSPEND:
        await suspend_author(db, report.author_id)
    # Last, because deleting an account locks the member first and the reports on it second.
    await close_reports(db, moderator, content)
