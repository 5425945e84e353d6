"""The collaborations that a member owns or has joined, in a fixed number of queries."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, Uuid, bindparam, case, func, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from teamwright.applications.counts import (
    count_applications_to_review,
    count_pending_applications,
    count_pending_by_collaboration,
)
from teamwright.collaborations.models import (
    ACTIVE_STATUSES,
    Collaboration,
    CollaborationStatus,
    Membership,
    MembershipStatus,
    Role,
)
from teamwright.context import Transaction
from teamwright.lifecycle.overview_schemas import (
    CollaborationRelation,
    MyCollaboration,
    MyCollaborationCounts,
)
from teamwright.members.visibility import load_member_summaries
from teamwright.pagination import Page, PageRequest, fetch_page
from teamwright.workspace.summaries import load_workspace_summaries
from teamwright.workspace.task_lists import count_open_tasks

MAX_TEAMMATES = 3

MEMBER_ID = bindparam("member_id", type_=Uuid)
IS_ACTIVE_SEAT = Membership.status == MembershipStatus.ACTIVE
IS_SEAT_OF_ROW = (Membership.collaboration_id == Collaboration.id) & IS_ACTIVE_SEAT
IS_ROLE_OF_ROW = (Role.collaboration_id == Collaboration.id) & Role.deleted_at.is_(None)

IDS_BY_RELATION: dict[CollaborationRelation, Select[tuple[UUID]]] = {
    CollaborationRelation.OWNED: select(Collaboration.id).where(
        Collaboration.owner_id == MEMBER_ID
    ),
    CollaborationRelation.JOINED: select(Membership.collaboration_id).where(
        Membership.member_id == MEMBER_ID, IS_ACTIVE_SEAT
    ),
}
OTHER_MEMBER_IDS = (
    select(Membership.member_id)
    .where(IS_SEAT_OF_ROW, Membership.member_id != MEMBER_ID)
    .order_by(Membership.joined_at, Membership.id)
    .limit(MAX_TEAMMATES)
)
OVERVIEW_ROWS = select(
    Collaboration.id,
    Collaboration.owner_id,
    Collaboration.title,
    Collaboration.type,
    Collaboration.model,
    Collaboration.status,
    Collaboration.updated_at,
    Collaboration.ended_at,
    select(Role.name)
    .join(Membership)
    .where(IS_SEAT_OF_ROW, Membership.member_id == MEMBER_ID)
    .label("role_name"),
    select(func.coalesce(func.sum(Role.seats), 0)).where(IS_ROLE_OF_ROW).label("seats"),
    select(func.count()).where(IS_SEAT_OF_ROW).label("filled"),
    func.array(OTHER_MEMBER_IDS.scalar_subquery(), type_=ARRAY(Uuid)).label("other_member_ids"),
)
STATUS_RANK = case(
    (Collaboration.status.in_(ACTIVE_STATUSES), 2),
    (Collaboration.status == CollaborationStatus.DRAFT, 1),
    else_=0,
)
SORT_KEY = (STATUS_RANK, Collaboration.updated_at, Collaboration.id)


def list_teammate_ids(row: Row[Any], member_id: UUID) -> list[UUID]:
    owner_ids = [] if row.owner_id == member_id else [row.owner_id]
    return [*owner_ids, *row.other_member_ids][:MAX_TEAMMATES]


async def list_my_collaborations(
    db: Transaction, member_id: UUID, relation: CollaborationRelation | None, page: PageRequest
) -> Page[MyCollaboration]:
    related_ids = IDS_BY_RELATION[relation] if relation else union_all(*IDS_BY_RELATION.values())
    statement = OVERVIEW_ROWS.where(Collaboration.id.in_(related_ids))
    rows, next_cursor = await fetch_page(
        db, statement, SORT_KEY, page, parameters={"member_id": member_id}
    )
    teammate_ids = {row.id: list_teammate_ids(row, member_id) for row in rows}
    members = await load_member_summaries(db, set().union(*teammate_ids.values()))
    workspaces = await load_workspace_summaries(db, member_id, [row.id for row in rows])
    pending_counts = await count_pending_by_collaboration(
        db, [row.id for row in rows if row.owner_id == member_id]
    )
    items = [
        MyCollaboration(
            **row._asdict(),
            teammates=[members[teammate_id] for teammate_id in teammate_ids[row.id]],
            pending_application_count=pending_counts.get(row.id),
            workspace=workspaces[row.id],
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def count_my_collaborations(db: Transaction, member_id: UUID) -> MyCollaborationCounts:
    count_columns = (
        select(func.count()).select_from(related_ids.subquery()).label(relation)
        for relation, related_ids in IDS_BY_RELATION.items()
    )
    counts = (await db.execute(select(*count_columns), {"member_id": member_id})).one()
    return MyCollaborationCounts(
        owned=counts.owned,
        joined=counts.joined,
        pending_applications=await count_pending_applications(db, member_id),
        applications_to_review=await count_applications_to_review(db, member_id),
        open_tasks=await count_open_tasks(db, member_id),
    )
