"""Everything stored about a member, as one JSON file behind a short-lived link."""

from datetime import timedelta
from typing import Any, NamedTuple

import jwt
from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, ColumnElement, ScalarSelect, Text, Uuid, bindparam, func, select, true
from sqlalchemy.orm import InstrumentedAttribute

from teamwright.applications.models import Application, Invitation
from teamwright.billing.models import Subscription
from teamwright.collaborations.models import (
    Collaboration,
    Membership,
    MembershipStatus,
    Milestone,
    Role,
)
from teamwright.community.models import Answer, Thread, Upvote
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.discover.models import Dismissal, SavedCollaboration
from teamwright.errors import NotFoundError
from teamwright.json_rows import select_json_rows
from teamwright.members.models import Block, Member, Session
from teamwright.members.service import build_own_member
from teamwright.members.sessions import (
    TOKEN_ALGORITHM,
    Identity,
    InvalidSessionError,
    authenticate_token,
    load_signing_key,
)
from teamwright.moderation.models import Report
from teamwright.notifications.models import Notification
from teamwright.profiles.models import Avatar, CompletionView
from teamwright.rate_limits.service import RateLimit, consume_rate_limit
from teamwright.trust.models import Endorsement, TrustEvent
from teamwright.workspace.models import Message, ReadMarker, Task

LINK_LIFETIME = timedelta(minutes=5)
EXPORTS_PER_MEMBER = RateLimit(
    "export", 10, timedelta(hours=1), "You've exported your data often. Try again in an hour."
)
# Matching and search keys, which repeat other columns.
DERIVED_COLUMNS = {"city_key", "search_vector", "skill_ids", "tag_ids", "topic_ids"}


class Section(NamedTuple):
    """The rows of one table in which `column` holds the member's id."""

    column: InstrumentedAttribute[Any]
    # Columns that describe another member.
    omitted_columns: frozenset[str] = frozenset()
    row_filter: ColumnElement[bool] = true()


MEMBER_ID = bindparam("member_id", type_=Uuid)
OWNED_IDS = select(Collaboration.id).where(Collaboration.owner_id == MEMBER_ID)
JOINED_IDS = select(Membership.collaboration_id).where(
    Membership.member_id == MEMBER_ID, Membership.status == MembershipStatus.ACTIVE
)
# The team goes on editing a task after its creator or assignee has left.
IS_TASK_VISIBLE = Task.collaboration_id.in_(OWNED_IDS.union_all(JOINED_IDS))

SECTIONS = {
    "sessions": Section(Session.member_id),
    "subscriptions": Section(Subscription.member_id),
    "blocks": Section(Block.blocker_id),
    "collaborations": Section(Collaboration.owner_id, omitted_columns=frozenset({"save_ids"})),
    "memberships": Section(Membership.member_id),
    "applications": Section(Application.member_id),
    "invitations": Section(Invitation.member_id),
    "savedCollaborations": Section(SavedCollaboration.member_id),
    "dismissedRecommendations": Section(Dismissal.member_id),
    "createdTasks": Section(Task.creator_id, row_filter=IS_TASK_VISIBLE),
    "assignedTasks": Section(Task.assignee_id, row_filter=IS_TASK_VISIBLE),
    "messages": Section(Message.author_id),
    "readMarkers": Section(ReadMarker.member_id),
    "seenCompletions": Section(CompletionView.member_id),
    "threads": Section(Thread.author_id),
    "answers": Section(Answer.author_id),
    "upvotes": Section(Upvote.member_id),
    "endorsementsGiven": Section(Endorsement.from_id),
    "endorsementsReceived": Section(Endorsement.to_id),
    "trustEvents": Section(TrustEvent.member_id),
    "notifications": Section(Notification.member_id),
    "reports": Section(Report.reporter_id, frozenset({"reviewer_id", "title", "body"})),
}
OWNED_SECTIONS = {
    "roles": Section(Role.collaboration_id),
    "milestones": Section(Milestone.collaboration_id),
}


def select_section(section: Section, condition: ColumnElement[bool]) -> ScalarSelect[Any]:
    columns = [
        column.label(to_camel(column.name))
        for column in section.column.table.columns
        if column.name not in DERIVED_COLUMNS | section.omitted_columns
    ]
    return select_json_rows(select(*columns).where(condition, section.row_filter))


# `encode` breaks its output into lines.
PHOTO_BASE64 = func.replace(func.encode(Avatar.jpeg, "base64"), "\n", "")
PHOTO_URL = select(func.concat("data:image/jpeg;base64,", PHOTO_BASE64)).where(
    Avatar.member_id == MEMBER_ID
)
# One statement reads every section, so they are also consistent with each other.
ALL_SECTIONS = select(
    func.now().label("exportedAt"),
    bindparam("own_member", type_=JSON).label("profile"),
    PHOTO_URL.label("photo"),
    *(
        select_section(section, section.column == MEMBER_ID).label(name)
        for name, section in SECTIONS.items()
    ),
    *(
        select_section(section, section.column.in_(OWNED_IDS)).label(name)
        for name, section in OWNED_SECTIONS.items()
    ),
).subquery()
# PostgreSQL writes the file, with a line per record, so Python parses none of it.
EXPORT_TEXT = select(func.row_to_json(ALL_SECTIONS.table_valued(), true()).cast(Text))


async def create_export_token(db: Transaction, identity: Identity) -> str:
    """The token has no `sid` claim, so it cannot authenticate any other request."""
    await consume_rate_limit(db, EXPORTS_PER_MEMBER, identity.member.id)
    claims = {"export": str(identity.session_id), "exp": get_current_time() + LINK_LIFETIME}
    return jwt.encode(claims, load_signing_key(db.context.settings), TOKEN_ALGORITHM)


async def authenticate_export_token(db: Transaction, token: str) -> Member:
    try:
        return (await authenticate_token(db, token, session_claim="export")).member
    except InvalidSessionError as error:
        raise NotFoundError("This link has expired. Tap Export my data again.") from error


async def build_export(db: Transaction, member: Member) -> str:
    own_member = await build_own_member(db, member)
    parameters = {"member_id": member.id, "own_member": own_member.model_dump(mode="json")}
    return (await db.scalars(EXPORT_TEXT, parameters)).one()
