from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, func, select

from teamwright.collaborations.access import load_workspace
from teamwright.collaborations.models import ACTIVE_STATUSES, Collaboration
from teamwright.collaborations.schemas import CollaborationSummary
from teamwright.context import Transaction
from teamwright.fields import MAX_YEAR
from teamwright.members.models import Member
from teamwright.members.schemas import MemberSummary
from teamwright.members.visibility import build_member_summary, load_member_summaries
from teamwright.pagination import Page, PageRequest, fetch_page
from teamwright.workspace.models import Task, TaskState
from teamwright.workspace.schemas import AssignedTask, WorkspaceTask

IS_OPEN = and_(Task.deleted_at.is_(None), Task.state != TaskState.DONE)
IS_DONE = and_(Task.deleted_at.is_(None), Task.state == TaskState.DONE)
# Sorts a task without a due date after every dated one.
DUE_DATE_SORT_KEY = func.coalesce(Task.due_date, date(MAX_YEAR + 1, 1, 1))
ACTIVE_OPEN_TASKS = (
    select(Task.__table__, Collaboration)
    .join(Collaboration)
    .where(IS_OPEN, Collaboration.status.in_(ACTIVE_STATUSES))
)


def build_task(task: Task | Row[Any], members: Mapping[UUID, MemberSummary]) -> WorkspaceTask:
    return WorkspaceTask(
        id=task.id,
        collaboration_id=task.collaboration_id,
        client_id=task.client_id,
        title=task.title,
        assignee_id=task.assignee_id,
        assignee=members[task.assignee_id] if task.assignee_id else None,
        due_date=task.due_date,
        state=task.state,
        version=task.version,
        created_at=task.created_at,
        is_deleted=task.deleted_at is not None,
    )


async def describe_task(db: Transaction, task: Task) -> WorkspaceTask:
    # The summary must include the points that this transaction awarded.
    await db.flush()
    members = await load_member_summaries(db, [task.assignee_id]) if task.assignee_id else {}
    return build_task(task, members)


async def list_tasks(
    db: Transaction, member: Member, collaboration_id: UUID, page: PageRequest
) -> Page[WorkspaceTask]:
    await load_workspace(db, member, collaboration_id)
    statement = select(Task.__table__).where(
        Task.collaboration_id == collaboration_id, Task.deleted_at.is_(None)
    )
    sort_key = [Task.created_at, Task.id]
    rows, cursor = await fetch_page(db, statement, sort_key, page, descending=False)
    members = await load_member_summaries(db, {row.assignee_id for row in rows if row.assignee_id})
    return Page(items=[build_task(row, members) for row in rows], next_cursor=cursor)


async def list_assigned_tasks(
    db: Transaction, member: Member, page: PageRequest
) -> Page[AssignedTask]:
    statement = ACTIVE_OPEN_TASKS.where(Task.assignee_id == member.id)
    sort_key = [DUE_DATE_SORT_KEY, Task.created_at, Task.id]
    rows, cursor = await fetch_page(db, statement, sort_key, page, descending=False)
    members = {member.id: build_member_summary(member)}
    items = [
        AssignedTask(
            **dict(build_task(row, members)),
            collaboration=CollaborationSummary.model_validate(row.Collaboration),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=cursor)


async def count_open_tasks(db: Transaction, member_id: UUID) -> int:
    """Count the tasks that `list_assigned_tasks` returns."""
    statement = ACTIVE_OPEN_TASKS.where(Task.assignee_id == member_id)
    return await db.scalar(statement.with_only_columns(func.count(Task.id))) or 0
