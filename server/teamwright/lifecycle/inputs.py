"""Request bodies. A draft needs only a title; `check_publishable` requires the rest."""

from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from teamwright.collaborations.listing_models import MAX_ROLES
from teamwright.collaborations.models import CollaborationModel, CollaborationType
from teamwright.fields import CalendarDate, CityName, MultiLine, SingleLine
from teamwright.schemas import Schema, make_omittable
from teamwright.tags.schemas import TagList, TagName
from teamwright.workspace.milestones import MAX_MILESTONES
from teamwright.workspace.schemas import MilestoneTitle

MAX_SAVE_IDS = 20

Title = Annotated[str, Field(min_length=5, max_length=100), SingleLine]


class RoleInput(Schema):
    id: UUID | None = Field(None, description="The role to change. Any other value adds a role.")
    name: Annotated[str, Field(min_length=1, max_length=60), SingleLine]
    skills: Annotated[list[TagName], Field(max_length=20), TagList] = Field(default_factory=list)
    seats: Annotated[int, Field(ge=1, le=20)] = 1
    hours_per_week: Annotated[int, Field(ge=1, le=60)] | None = None


class PlannedMilestone(Schema):
    id: UUID | None = Field(
        None, description="The milestone to change. Any other value adds a milestone."
    )
    title: MilestoneTitle
    due_date: CalendarDate


RoleList = Annotated[list[RoleInput], Field(max_length=MAX_ROLES)]
MilestoneList = Annotated[list[PlannedMilestone], Field(max_length=MAX_MILESTONES)]


class CollaborationChanges(Schema):
    """An absent field keeps its value."""

    title: Title = make_omittable()
    type: CollaborationType | None = None
    need: Annotated[str, Field(max_length=3000), MultiLine] = ""
    topics: Annotated[list[TagName], Field(max_length=5), TagList] = Field(default_factory=list)
    remote: bool = True
    city: CityName | None = None
    model: CollaborationModel | None = None
    terms_note: Annotated[str, Field(max_length=1000), MultiLine] | None = None
    start_date: CalendarDate | None = None
    target_end_date: CalendarDate | None = None
    roles: RoleList = Field(default_factory=list)
    base_roles: RoleList | None = Field(
        None,
        description="The roles that the edit started from. Only their differences from `roles`"
        " are applied. Without it, `roles` replaces the whole list.",
    )
    milestones: MilestoneList = Field(default_factory=list)
    base_milestones: MilestoneList | None = Field(
        None, description="The same as `baseRoles`, for `milestones`."
    )


class CollaborationUpdate(CollaborationChanges):
    save_id: UUID = Field(
        default_factory=uuid4,
        description=f"Listed in `saveIds` while it is one of the latest {MAX_SAVE_IDS} updates."
        " It shows whether a request without a response was applied. Generated if absent.",
    )


class CollaborationCreate(CollaborationChanges):
    title: Title
    client_id: UUID | None = Field(
        None,
        description="A request that repeats this value updates the same draft, unless that draft"
        " has since been updated or published.",
    )
