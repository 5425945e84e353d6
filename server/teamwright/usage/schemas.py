from enum import StrEnum
from typing import Annotated

from pydantic import Field

from teamwright.schemas import Schema


class UsageScreen(StrEnum):
    """The route names of the screens that are counted."""

    SIGN_IN = "SignIn"
    DISCOVER = "Discover"
    RECOMMENDATIONS = "Recommendations"
    MY_COLLABORATIONS = "MyCollaborations"
    COMMUNITY = "Community"
    PROFILE = "Profile"
    COLLABORATION_DETAIL = "CollaborationDetail"
    APPLICANTS = "Applicants"
    TO_REVIEW = "ToReview"
    SUGGESTED_MEMBERS = "SuggestedMembers"
    MY_TASKS = "MyTasks"
    UNSENT = "Unsent"
    ACTIVITY = "Activity"
    THREAD = "Thread"
    NEW_THREAD = "NewThread"
    TRUST_PROFILE = "TrustProfile"
    TRUST_POINTS = "TrustPoints"
    EDIT_PROFILE = "EditProfile"
    PROFILE_PREVIEW = "ProfilePreview"
    COMPLETED = "Completed"
    SETTINGS = "Settings"
    PRIVACY = "Privacy"
    PLANS = "Plans"
    CREATE_NEED_STEP = "Need"
    CREATE_ROLES_STEP = "Roles"
    CREATE_TERMS_STEP = "Terms"
    CREATE_TIMELINE_STEP = "Timeline"
    WORKSPACE_TASKS = "tasks"
    WORKSPACE_MILESTONES = "milestones"
    WORKSPACE_DISCUSSION = "discussion"
    WORKSPACE_MEMBERS = "members"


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
