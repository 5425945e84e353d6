from uuid import UUID, uuid4

from fastapi import APIRouter

from teamwright.context import Database
from teamwright.members.dependencies import CurrentMember
from teamwright.pagination import Page, Paging
from teamwright.workspace import (
    messages,
    milestones,
    read_markers,
    summaries,
    task_lists,
    tasks,
    team,
)
from teamwright.workspace.schemas import (
    AssignedTask,
    MessageCreate,
    MessageSend,
    MilestoneCreate,
    MilestoneUpdate,
    ReadMarkerUpdate,
    ReadState,
    ResponsibilitiesUpdate,
    TaskCreate,
    TaskUpdate,
    TaskUpsert,
    WorkspaceMember,
    WorkspaceMessage,
    WorkspaceMilestone,
    WorkspaceOverview,
    WorkspaceTask,
)

router = APIRouter(tags=["workspace"])


@router.get("/collaborations/{collaboration_id}/workspace")
async def get_workspace(
    db: Database, member: CurrentMember, collaboration_id: UUID
) -> WorkspaceOverview:
    return await summaries.load_overview(db, member, collaboration_id)


@router.get("/members/me/tasks")
async def list_assigned_tasks(
    db: Database, member: CurrentMember, page: Paging
) -> Page[AssignedTask]:
    """The member's open tasks in active collaborations, soonest due first."""
    return await task_lists.list_assigned_tasks(db, member, page)


@router.get("/collaborations/{collaboration_id}/tasks")
async def list_tasks(
    db: Database, member: CurrentMember, collaboration_id: UUID, page: Paging
) -> Page[WorkspaceTask]:
    """Oldest first."""
    return await task_lists.list_tasks(db, member, collaboration_id, page)


@router.post("/collaborations/{collaboration_id}/tasks", status_code=201)
async def create_task(
    db: Database, member: CurrentMember, collaboration_id: UUID, body: TaskCreate
) -> WorkspaceTask:
    """Repeating a `clientId` returns the stored task."""
    upsert = TaskUpsert(collaboration_id=collaboration_id, **body.model_dump(exclude_unset=True))
    return await tasks.upsert_task(db, member, upsert)


@router.patch("/tasks/{task_id}")
async def update_task(
    db: Database, member: CurrentMember, task_id: UUID, body: TaskUpdate
) -> WorkspaceTask:
    reference = await tasks.load_task_reference(db, task_id)
    changes = body.model_dump(exclude_unset=True)
    upsert = TaskUpsert(**dict(reference), **changes, change_id=uuid4().hex)
    return await tasks.upsert_task(db, member, upsert)


@router.delete("/tasks/{task_id}")
async def delete_task(db: Database, member: CurrentMember, task_id: UUID) -> WorkspaceTask:
    return await tasks.delete_task(db, member, await tasks.load_task_reference(db, task_id))


@router.get("/collaborations/{collaboration_id}/messages")
async def list_messages(
    db: Database, member: CurrentMember, collaboration_id: UUID, page: Paging
) -> Page[WorkspaceMessage]:
    """Newest first. Deleted messages are included, with an empty body."""
    return await messages.list_messages(db, member, collaboration_id, page)


@router.post("/collaborations/{collaboration_id}/messages", status_code=201)
async def send_message(
    db: Database, member: CurrentMember, collaboration_id: UUID, body: MessageCreate
) -> WorkspaceMessage:
    """Repeating a `clientId` returns the stored message."""
    draft = MessageSend(collaboration_id=collaboration_id, **dict(body))
    return await messages.send_message(db, member, draft)


@router.delete("/messages/{message_id}")
async def delete_message(db: Database, member: CurrentMember, message_id: UUID) -> WorkspaceMessage:
    return await messages.delete_own_message(db, member, message_id)


@router.put("/collaborations/{collaboration_id}/read-marker")
async def advance_read_marker(
    db: Database, member: CurrentMember, collaboration_id: UUID, body: ReadMarkerUpdate
) -> ReadState:
    sequence = body.last_read_sequence
    return await read_markers.advance_read_marker(db, member, collaboration_id, sequence)


@router.get("/collaborations/{collaboration_id}/milestones")
async def list_milestones(
    db: Database, member: CurrentMember, collaboration_id: UUID
) -> Page[WorkspaceMilestone]:
    """All milestones in one page, by due date."""
    return Page(items=await milestones.list_milestones(db, member, collaboration_id))


@router.post("/collaborations/{collaboration_id}/milestones", status_code=201)
async def create_milestone(
    db: Database, member: CurrentMember, collaboration_id: UUID, body: MilestoneCreate
) -> WorkspaceMilestone:
    return await milestones.create_milestone(db, member, collaboration_id, body)


@router.patch("/milestones/{milestone_id}")
async def update_milestone(
    db: Database, member: CurrentMember, milestone_id: UUID, body: MilestoneUpdate
) -> WorkspaceMilestone:
    return await milestones.update_milestone(db, member, milestone_id, body)


@router.delete("/milestones/{milestone_id}", status_code=204)
async def delete_milestone(db: Database, member: CurrentMember, milestone_id: UUID) -> None:
    await milestones.delete_milestone(db, member, milestone_id)


@router.get("/collaborations/{collaboration_id}/members")
async def list_team(
    db: Database, member: CurrentMember, collaboration_id: UUID
) -> Page[WorkspaceMember]:
    """The whole team in one page, the owner first."""
    return Page(items=await team.list_team(db, member, collaboration_id))


@router.patch("/collaborations/{collaboration_id}/members/{member_id}")
async def update_responsibilities(
    db: Database,
    editor: CurrentMember,
    collaboration_id: UUID,
    member_id: UUID,
    body: ResponsibilitiesUpdate,
) -> WorkspaceMember:
    return await team.update_responsibilities(
        db, editor, collaboration_id, member_id, body.responsibilities
    )
