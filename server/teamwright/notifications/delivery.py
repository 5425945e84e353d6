from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.notifications.models import Notification, NotificationKind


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
) -> None:
    """Add an Activity item for each member except `actor`."""
    actor_id = actor.id if actor else None
    db.add_all(
        Notification(
            member_id=member_id,
            kind=kind,
            actor_id=actor_id,
            subject_id=subject.id,
            subject_title=subject.title,
            detail=detail,
        )
        for member_id in set(member_ids) - {actor_id}
    )
