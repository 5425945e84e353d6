"""Derives each member's Activity from the other demo rows, so that every item has its subject."""

from datetime import datetime
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, select

from dev.demo.dataset import DemoDataset, get_past_time
from teamwright.applications.models import Application, ApplicationStatus, Invitation
from teamwright.collaborations.models import Collaboration, CollaborationStatus, Membership, Role
from teamwright.community.models import Answer, Thread
from teamwright.context import Transaction
from teamwright.notifications.models import Notification, NotificationKind
from teamwright.trust.models import Endorsement, TrustEvent
from teamwright.workspace.models import Task

UNREAD_DAYS = 1.5
RETAINED_DAYS = 45


def select_events(
    subject: type[Collaboration | Thread], **columns: SQLColumnExpression[Any]
) -> Select[Any]:
    """`columns` are named after the columns of `Notification`."""
    return select(
        subject.id.label("subject_id"),
        subject.title.label("subject_title"),
        *(column.label(name) for name, column in columns.items()),
    ).select_from(subject)


def select_role_events(
    source: type[Application | Invitation], **columns: SQLColumnExpression[Any]
) -> Select[Any]:
    events = select_events(Collaboration, detail=Role.name, role_id=Role.id, **columns)
    return events.join(Role).join(source, source.role_id == Role.id)


def select_decisions(status: ApplicationStatus) -> Select[Any]:
    return select_role_events(
        Application,
        member_id=Application.member_id,
        actor_id=Collaboration.owner_id,
        created_at=Application.decided_at,
    ).where(Application.status == status)


def select_team_events(created_at: SQLColumnExpression[datetime | None]) -> Select[Any]:
    return select_events(
        Collaboration,
        member_id=Membership.member_id,
        actor_id=Collaboration.owner_id,
        created_at=created_at,
    ).join(Membership)


EVENTS_BY_KIND = {
    NotificationKind.APPLICATION_RECEIVED: select_role_events(
        Application,
        member_id=Collaboration.owner_id,
        actor_id=Application.member_id,
        created_at=Application.created_at,
    ),
    NotificationKind.APPLICATION_ACCEPTED: select_decisions(ApplicationStatus.ACCEPTED),
    NotificationKind.APPLICATION_DECLINED: select_decisions(ApplicationStatus.DECLINED),
    NotificationKind.INVITED: select_role_events(
        Invitation,
        member_id=Invitation.member_id,
        actor_id=Collaboration.owner_id,
        created_at=Invitation.created_at,
    ),
    NotificationKind.COLLABORATION_STARTED: select_team_events(Collaboration.started_at),
    NotificationKind.COLLABORATION_COMPLETED: select_team_events(Collaboration.ended_at).where(
        Collaboration.status == CollaborationStatus.COMPLETED
    ),
    NotificationKind.TASK_ASSIGNED: select_events(
        Collaboration,
        member_id=Task.assignee_id,
        actor_id=Task.creator_id,
        detail=Task.title,
        created_at=Task.created_at,
    ).join(Task),
    NotificationKind.ENDORSED: select_events(
        Collaboration,
        member_id=Endorsement.to_id,
        actor_id=Endorsement.from_id,
        detail=Endorsement.skill,
        created_at=Endorsement.created_at,
    ).join(Endorsement),
    NotificationKind.ANSWER_POSTED: select_events(
        Thread, member_id=Thread.author_id, actor_id=Answer.author_id, created_at=Answer.created_at
    ).join(Answer),
    NotificationKind.ANSWER_ACCEPTED: select_events(
        Thread,
        member_id=TrustEvent.member_id,
        actor_id=Thread.author_id,
        created_at=TrustEvent.created_at,
    ).join(TrustEvent, TrustEvent.source_id == Thread.accepted_answer_id),
}


async def load_activity(db: Transaction, dataset: DemoDataset) -> None:
    unread_since = get_past_time(UNREAD_DAYS)
    for kind, statement in EVENTS_BY_KIND.items():
        events = statement.subquery()
        rows = await db.execute(
            select(events).where(
                events.c.member_id != events.c.actor_id,
                events.c.created_at.between(get_past_time(RETAINED_DAYS), get_past_time(0)),
            )
        )
        for row in rows:
            read_at = None if row.created_at > unread_since else row.created_at
            db.add(Notification(**row._asdict(), kind=kind, read_at=read_at))
