"""The collaborations, roles and answers that a Trust Profile lists."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, Uuid, any_, bindparam, func, select

from teamwright.collaborations.models import Collaboration, CollaborationStatus
from teamwright.community.models import Answer, Thread
from teamwright.context import Transaction
from teamwright.members.blocks import select_blocked_ids
from teamwright.members.models import PrivacyField
from teamwright.pagination import Page, PageRequest, fetch_page
from teamwright.profiles.schemas import AcceptedAnswer, CompletedCollaboration, HeldRole
from teamwright.profiles.viewing import ProfileView
from teamwright.workspace.team import TEAM

MAX_HELD_ROLES = 10
STARTED_STATUSES = (CollaborationStatus.IN_PROGRESS, CollaborationStatus.COMPLETED)
MEMBER_ID = bindparam("member_id", type_=Uuid)
TEAMMATES = TEAM.alias("teammates")


def select_from_seats(*columns: Any) -> Select[Any]:
    """Select `columns` over the seats of `MEMBER_ID` in collaborations that are not hidden."""
    return (
        select(*columns)
        .select_from(TEAM)
        .join(Collaboration, Collaboration.id == TEAM.c.collaboration_id)
        .where(TEAM.c.member_id == MEMBER_ID, ~Collaboration.hidden)
    )


IS_COMPLETED = Collaboration.status == CollaborationStatus.COMPLETED
COMPLETED_IDS = select_from_seats(Collaboration.id).where(IS_COMPLETED).scalar_subquery()
# PostgreSQL pushes an array condition into the union. For a join it reads every team.
TEAMMATE_COUNT = select(func.count(TEAMMATES.c.member_id.distinct())).where(
    TEAMMATES.c.collaboration_id == any_(func.array(COMPLETED_IDS)),
    TEAMMATES.c.member_id != MEMBER_ID,
)
HELD_ROLES = (
    select_from_seats(TEAM.c.role_name, func.count())
    .where(Collaboration.status.in_(STARTED_STATUSES))
    .group_by(TEAM.c.role_name)
    .order_by(func.count().desc(), TEAM.c.role_name)
    .limit(MAX_HELD_ROLES)
)
COMPLETED_COLLABORATIONS = select_from_seats(
    Collaboration.id,
    Collaboration.title,
    Collaboration.type,
    Collaboration.started_at,
    Collaboration.ended_at,
    TEAM.c.role_name,
).where(IS_COMPLETED)


async def count_teammates(db: Transaction, member_id: UUID) -> int:
    """Count the distinct members with whom `member_id` has completed a collaboration."""
    return (await db.scalars(TEAMMATE_COUNT, {"member_id": member_id})).one()


async def list_held_roles(db: Transaction, member_id: UUID) -> list[HeldRole]:
    rows = await db.execute(HELD_ROLES, {"member_id": member_id})
    return [HeldRole(name=name, count=count) for name, count in rows]


async def list_completed_collaborations(
    db: Transaction, view: ProfileView, page: PageRequest
) -> Page[CompletedCollaboration]:
    if PrivacyField.COLLABORATIONS not in view.profile.visible_fields:
        return Page(items=[])
    sort_key = [Collaboration.ended_at, Collaboration.id]
    rows, cursor = await fetch_page(
        db, COMPLETED_COLLABORATIONS, sort_key, page, parameters={"member_id": view.profile.id}
    )
    items = [CompletedCollaboration.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=cursor)


async def list_accepted_answers(
    db: Transaction, view: ProfileView, page: PageRequest
) -> Page[AcceptedAnswer]:
    """Community is for members, so a signed-out reader gets an empty page."""
    if view.viewer_id is None or view.profile.is_deleted:
        return Page(items=[])
    statement = (
        select(
            Answer.id,
            Answer.thread_id,
            Answer.upvotes,
            Answer.created_at,
            Thread.title.label("thread_title"),
        )
        .join(Thread, Thread.accepted_answer_id == Answer.id)
        .where(
            Answer.author_id == view.profile.id,
            Thread.author_id != view.profile.id,
            Thread.author_id.not_in(select_blocked_ids(view.viewer_id)),
            ~Answer.hidden,
            ~Thread.hidden,
        )
    )
    rows, cursor = await fetch_page(db, statement, [Answer.created_at, Answer.id], page)
    return Page(items=[AcceptedAnswer.model_validate(row) for row in rows], next_cursor=cursor)
