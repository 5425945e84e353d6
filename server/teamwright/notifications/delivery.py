from collections.abc import Iterable
from typing import Protocol
from uuid import UUID, uuid4

from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.mail.outbox import queue_mail
from teamwright.members.models import Member
from teamwright.members.visibility import build_member_summary
from teamwright.notifications.models import Notification, NotificationKind
from teamwright.notifications.service import build_notification_item
from teamwright.realtime.events import broadcast_event, get_member_room

MAIL_FOOTER = "To stop these emails, turn off email notifications in Teamwright's Settings."


class Subject(Protocol):
    """A collaboration or a thread."""

    @property
    def id(self) -> UUID: ...

    @property
    def title(self) -> str: ...


async def notify_members(
    db: Transaction,
    member_ids: Iterable[UUID],
    kind: NotificationKind,
    subject: Subject,
    *,
    actor: Member | None = None,
    detail: str | None = None,
    role_id: UUID | None = None,
) -> None:
    """Add an Activity item for each member except `actor`, and emit it after the commit."""
    actor_id = actor.id if actor else None
    actor_summary = build_member_summary(actor) if actor else None
    for member_id in set(member_ids):
        if member_id == actor_id:
            continue
        notification = Notification(
            id=uuid4(),
            member_id=member_id,
            kind=kind,
            actor_id=actor_id,
            subject_id=subject.id,
            subject_title=subject.title,
            detail=detail,
            role_id=role_id,
            created_at=get_current_time(),
        )
        db.add(notification)
        item = build_notification_item(notification, actor_summary)
        broadcast_event(db, get_member_room(member_id), "notification:new", item)


def mail_member(db: Transaction, member: Member, subject: str, paragraphs: Iterable[str]) -> None:
    """Queue a mail, unless `member` turned mail off or can no longer sign in."""
    if member.email and member.email_notifications and not member.suspended_at:
        text = "\n\n".join([*paragraphs, MAIL_FOOTER])
        queue_mail(db, to=member.email, subject=subject, text=text)
