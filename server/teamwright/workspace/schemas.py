from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teamwright.collaborations.schemas import CollaborationSummary
from teamwright.fields import CalendarDate, MultiLine, SingleLine
from teamwright.members.schemas import MemberProfile, MemberSummary
from teamwright.realtime.events import CollaborationEvent
from teamwright.schemas import Schema, make_omittable
from teamwright.workspace.models import TaskState

ClientId = Annotated[str, Field(min_length=1, max_length=64, pattern=r"^[A-Za-z0-9_.:-]+$")]
TaskTitle = Annotated[str, Field(min_length=1, max_length=200), SingleLine]
MilestoneTitle = Annotated[str, Field(min_length=1, max_length=120), SingleLine]


class TaskUpdate(Schema):
    """An absent field keeps its value."""

    title: TaskTitle = make_omittable()
    assignee_id: UUID | None = None
    due_date: CalendarDate | None = None
    state: TaskState = make_omittable()


class TaskCreate(TaskUpdate):
    client_id: ClientId
    title: TaskTitle


class TaskReference(CollaborationEvent):
    client_id: ClientId


class TaskUpsert(TaskReference, TaskUpdate):
    change_id: ClientId | None = None


class WorkspaceTask(Schema):
    id: UUID
    collaboration_id: UUID
    client_id: str
    title: str
    assignee_id: UUID | None
    assignee: MemberSummary | None
    due_date: date | None
    state: TaskState
    version: int
    created_at: datetime
    is_deleted: bool


class AssignedTask(WorkspaceTask):
    collaboration: CollaborationSummary


class MessageCreate(Schema):
    client_id: ClientId
    body: Annotated[str, Field(min_length=1, max_length=2000), MultiLine]


class MessageSend(CollaborationEvent, MessageCreate):
    pass


class WorkspaceMessage(Schema):
    id: UUID
    collaboration_id: UUID
    client_id: str
    sequence: int
    author_id: UUID
    author: MemberSummary
    body: str
    sent_at: datetime
    is_deleted: bool


class ReadMarkerUpdate(Schema):
    last_read_sequence: Annotated[int, Field(ge=0, le=2**31 - 1)]


class ReadState(Schema):
    last_read_sequence: int
    unread_count: int = Field(description="Counting stops at 100.")


class MilestoneCreate(Schema):
    title: MilestoneTitle
    due_date: CalendarDate


class MilestoneUpdate(Schema):
    title: MilestoneTitle = make_omittable()
    due_date: CalendarDate = make_omittable()
    done: bool = make_omittable()


class WorkspaceMilestone(Schema):
    id: UUID
    collaboration_id: UUID
    title: str
    due_date: date
    done: bool


class ResponsibilitiesUpdate(Schema):
    responsibilities: Annotated[str, Field(max_length=500), MultiLine] | None


class WorkspaceMember(Schema):
    member_id: UUID
    member: MemberProfile
    is_owner: bool
    role_id: UUID | None = Field(description="Null for the owner.")
    role_name: str | None = Field(description="Null for the owner.")
    responsibilities: str | None
    joined_at: datetime
    open_task_count: int
    done_task_count: int


class WorkspaceSummary(Schema):
    """The progress of one workspace, as one of its members sees it."""

    task_count: int
    done_task_count: int
    unread_count: int = Field(description="Counting stops at 100.")
    next_milestone: WorkspaceMilestone | None


class WorkspaceOverview(CollaborationSummary, ReadState):
    target_end_date: date
    is_read_only: bool
