from uuid import UUID

from sqlalchemy import func, select, update

from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import NotFoundError
from teamwright.members.models import Member
from teamwright.members.schemas import MemberSummary
from teamwright.members.visibility import load_member_summaries
from teamwright.notifications.models import Notification
from teamwright.notifications.schemas import NotificationItem, UnreadNotifications
from teamwright.pagination import Page, PageRequest, fetch_page


def build_notification_item(
    notification: Notification, actor: MemberSummary | None
) -> NotificationItem:
    return NotificationItem(
        id=notification.id,
        kind=notification.kind,
        actor=actor,
        subject_id=notification.subject_id,
        subject_title=notification.subject_title,
        detail=notification.detail,
        role_id=notification.role_id,
        created_at=notification.created_at,
        is_read=notification.read_at is not None,
    )


async def list_notifications(
    db: Transaction, member: Member, page: PageRequest
) -> Page[NotificationItem]:
    rows, next_cursor = await fetch_page(
        db,
        select(Notification).where(Notification.member_id == member.id),
        [Notification.created_at, Notification.id],
        page,
    )
    notifications = [row.Notification for row in rows]
    actors = await load_member_summaries(
        db, {notification.actor_id for notification in notifications if notification.actor_id}
    )
    items = [
        build_notification_item(notification, actors.get(notification.actor_id))
        for notification in notifications
    ]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread(db: Transaction, member: Member) -> UnreadNotifications:
    result = await db.execute(
        select(func.count()).where(
            Notification.member_id == member.id, Notification.read_at.is_(None)
        )
    )
    return UnreadNotifications(unread_count=result.scalar_one())


async def mark_read(db: Transaction, member: Member, notification_id: UUID) -> None:
    notification = await db.get(Notification, notification_id)
    if notification is None or notification.member_id != member.id:
        raise NotFoundError("This activity is no longer available.")
    notification.read_at = notification.read_at or get_current_time()


async def mark_all_read(db: Transaction, member: Member) -> None:
    """Skip locked rows, so that this waits for no lock and cannot deadlock.

    Locking the member first is not enough: erasing a thread locks its notifications before that.
    """
    unread_ids = (
        select(Notification.id)
        .where(Notification.member_id == member.id, Notification.read_at.is_(None))
        .with_for_update(key_share=True, skip_locked=True)
    )
    await db.execute(
        update(Notification)
        .where(Notification.id.in_(unread_ids))
        .values(read_at=get_current_time())
    )
