from enum import StrEnum
from typing import Annotated

from pydantic import Field

from teamwright.schemas import Schema


class UsageScreen(StrEnum):
    """The app's route names."""

    DISCOVER = "Discover"
    PROFILE = "Profile"


class UsageAction(StrEnum):
    PUBLISH_COLLABORATION = "publish_collaboration"
    START_COLLABORATION = "start_collaboration"
    COMPLETE_COLLABORATION = "complete_collaboration"
    SAVE_COLLABORATION = "save_collaboration"
    APPLY_TO_ROLE = "apply_to_role"
    ACCEPT_APPLICATION = "accept_application"
    INVITE_MEMBER = "invite_member"
    ENDORSE_MEMBER = "endorse_member"
    POST_THREAD = "post_thread"
    POST_ANSWER = "post_answer"
    ACCEPT_ANSWER = "accept_answer"
    CHANGE_PRIVACY = "change_privacy"


class UsageCount(Schema):
    name: UsageScreen | UsageAction
    count: Annotated[int, Field(ge=1, le=1000)]


class UsageBatch(Schema):
    events: Annotated[list[UsageCount], Field(min_length=1, max_length=100)]
