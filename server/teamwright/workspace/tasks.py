"""Changes to tasks. Each holds the collaboration's row lock."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from teamwright.collaborations.access import list_team_ids, load_workspace, require_active_status
from teamwright.collaborations.models import Collaboration
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import ConflictError, InvalidInputError, NotFoundError
from teamwright.members.locking import lock_members
from teamwright.members.models import Member
from teamwright.notifications.delivery import notify_members
from teamwright.notifications.models import NotificationKind
from teamwright.trust.ledger import award_points, revoke_points
from teamwright.trust.models import TrustEventKind
from teamwright.workspace.broadcasts import broadcast_to_team
from teamwright.workspace.models import Task, TaskChange, TaskState
from teamwright.workspace.schemas import TaskReference, TaskUpdate, TaskUpsert, WorkspaceTask
from teamwright.workspace.task_lists import IS_OPEN, describe_task

MAX_TASKS = 1000

IS_IN_WORKSPACE = Task.collaboration_id == bindparam("collaboration_id")
REFERENCE_BY_ID = select(Task.collaboration_id, Task.client_id).where(
    Task.id == bindparam("task_id")
)
TASK_BY_REFERENCE = select(Task).where(IS_IN_WORKSPACE, Task.client_id == bindparam("client_id"))
TASK_COUNT = select(func.count()).where(IS_IN_WORKSPACE, Task.deleted_at.is_(None))
CHANGE_BY_ID = select(TaskChange.change_id).where(
    TaskChange.task_id == bindparam("task_id"), TaskChange.change_id == bindparam("change_id")
)
UNASSIGN_OPEN_TASKS = (
    update(Task)
    .where(
        Task.collaboration_id == bindparam("workspace_id"),
        Task.assignee_id == bindparam("member_id"),
        IS_OPEN,
    )
    .values(assignee_id=None, version=Task.version + 1)
    .execution_options(synchronize_session=False)
)


class TaskNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This task is no longer there.")


async def load_task_reference(db: Transaction, task_id: UUID) -> TaskReference:
    row = (await db.execute(REFERENCE_BY_ID, {"task_id": task_id})).first()
    if row is None:
        raise TaskNotFoundError
    return TaskReference.model_validate(row)


async def find_task(db: Transaction, reference: TaskReference) -> Task | None:
    parameters = {"collaboration_id": reference.collaboration_id, "client_id": reference.client_id}
    tasks = await db.scalars(TASK_BY_REFERENCE, parameters)
    return tasks.first()


def get_earner_id(task: Task) -> UUID | None:
    """Return the member whom `task` credits in its current state."""
    return task.assignee_id if task.state is TaskState.DONE else None


async def transfer_points(
    db: Transaction, task: Task, previous_earner_id: UUID | None, team_ids: list[UUID]
) -> None:
    earner_id = get_earner_id(task)
    if earner_id == previous_earner_id:
        return
    if previous_earner_id and earner_id:
        await lock_members(db, [previous_earner_id, earner_id])
    if previous_earner_id:
        await revoke_points(db, TrustEventKind.TASK_DONE, task.id)
    if earner_id and len(team_ids) > 1:
        await award_points(
            db, earner_id, TrustEventKind.TASK_DONE, task.id, collaboration_id=task.collaboration_id
        )


async def apply_changes(
    db: Transaction,
    actor: Member,
    collaboration: Collaboration,
    team_ids: list[UUID],
    task: Task,
    changes: dict[str, Any],
) -> None:
    previous_assignee_id, previous_earner_id = task.assignee_id, get_earner_id(task)
    if changes.get("assignee_id") not in (None, previous_assignee_id, *team_ids):
        raise InvalidInputError({"assigneeId": "Choose someone who is on the team."})
    for name, value in changes.items():
        setattr(task, name, value)
    # A done task keeps an assignee who has since left. Reopening it must not.
    if task.state is not TaskState.DONE and task.assignee_id not in team_ids:
        task.assignee_id = None
    await db.flush()

    await transfer_points(db, task, previous_earner_id, team_ids)
    if task.assignee_id and task.assignee_id != previous_assignee_id:
        kind = NotificationKind.TASK_ASSIGNED
        await notify_members(
            db, [task.assignee_id], kind, collaboration, actor=actor, detail=task.title
        )


async def add_task(db: Transaction, creator: Member, upsert: TaskUpsert) -> Task:
    if upsert.title is None:
        if upsert.change_id:
            raise TaskNotFoundError
        raise InvalidInputError({"title": "Give the task a title."})
    task_count = await db.scalar(TASK_COUNT, {"collaboration_id": upsert.collaboration_id})
    if (task_count or 0) >= MAX_TASKS:
        message = f"A workspace holds up to {MAX_TASKS:,} tasks. Delete some to add more."
        raise ConflictError("too_many_tasks", message)
    task = Task(
        collaboration_id=upsert.collaboration_id,
        client_id=upsert.client_id,
        creator_id=creator.id,
        title=upsert.title,
    )
    db.add(task)
    await db.flush()
    return task


async def is_replay(db: Transaction, task: Task, change_id: str | None) -> bool:
    parameters = {"task_id": task.id, "change_id": change_id}
    return change_id is None or await db.scalar(CHANGE_BY_ID, parameters) is not None


async def broadcast_task(db: Transaction, task: Task) -> WorkspaceTask:
    description = await describe_task(db, task)
    await broadcast_to_team(db, task.collaboration_id, "task:changed", description)
    return description


async def upsert_task(db: Transaction, member: Member, upsert: TaskUpsert) -> WorkspaceTask:
    """Create the task named by `client_id`, or apply the edit named by `change_id`.

    A replay returns the task's current state, also after its deletion or the collaboration's end.
    """
    collaboration = await load_workspace(db, member, upsert.collaboration_id, lock=True)
    task = await find_task(db, upsert)
    if task and await is_replay(db, task, upsert.change_id):
        return await describe_task(db, task)

    require_active_status(collaboration)
    team_ids = await list_team_ids(db, collaboration)
    if task is None:
        task = await add_task(db, member, upsert)
    elif task.deleted_at:
        raise TaskNotFoundError
    else:
        task.version += 1
    if upsert.change_id:
        db.add(TaskChange(task_id=task.id, change_id=upsert.change_id))
    changes = upsert.model_dump(
        include=set(TaskUpdate.model_fields), exclude_unset=True, by_alias=False
    )
    await apply_changes(db, member, collaboration, team_ids, task, changes)
    return await broadcast_task(db, task)


async def delete_task(db: Transaction, member: Member, reference: TaskReference) -> WorkspaceTask:
    collaboration = await load_workspace(db, member, reference.collaboration_id, lock=True)
    task = await find_task(db, reference)
    if task is None:
        raise TaskNotFoundError
    if task.deleted_at:
        return await describe_task(db, task)

    require_active_status(collaboration)
    await revoke_points(db, TrustEventKind.TASK_DONE, task.id)
    task.title = ""
    task.deleted_at = get_current_time()
    task.version += 1
    return await broadcast_task(db, task)


async def unassign_open_tasks(db: Transaction, collaboration_id: UUID, member_id: UUID) -> None:
    """The caller holds the collaboration's lock and calls `broadcast_collaboration_change`."""
    parameters = {"workspace_id": collaboration_id, "member_id": member_id}
    await db.execute(UNASSIGN_OPEN_TASKS, parameters)
