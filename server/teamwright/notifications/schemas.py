from datetime import datetime
from uuid import UUID

from teamwright.members.schemas import MemberSummary
from teamwright.notifications.models import NotificationKind
from teamwright.schemas import Schema


class NotificationItem(Schema):
    """An Activity item, and the payload of the `notification:new` socket event."""

    id: UUID
    kind: NotificationKind
    actor: MemberSummary | None
    subject_id: UUID
    subject_title: str
    detail: str | None
    role_id: UUID | None
    created_at: datetime
    is_read: bool


class UnreadNotifications(Schema):
    unread_count: int
