"""Copies a reported item. Each function refuses an item that the reporter cannot see."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from teamwright.collaborations.access import load_visible_collaboration, load_workspace
from teamwright.collaborations.roles import list_roles
from teamwright.community.access import load_visible_thread, lock_visible_answer
from teamwright.context import Transaction
from teamwright.errors import NotFoundError
from teamwright.members.models import Member
from teamwright.members.visibility import load_member_profiles
from teamwright.moderation.blocks import load_existing_member
from teamwright.moderation.models import ReportTargetType
from teamwright.workspace.messages import load_message


@dataclass(frozen=True)
class Evidence:
    """The `Report` columns that describe the item."""

    author_id: UUID
    posted_at: datetime
    body: str
    title: str | None = None
    parent_id: UUID | None = None


def join_paragraphs(*paragraphs: str | Iterable[str] | None) -> str:
    """Skip the empty items of `paragraphs`, and write a list of names on one line."""
    return "\n\n".join(
        paragraph if isinstance(paragraph, str) else ", ".join(paragraph)
        for paragraph in paragraphs
        if paragraph
    )


async def copy_thread(db: Transaction, reporter: Member, thread_id: UUID) -> Evidence:
    thread = await load_visible_thread(db, reporter, thread_id, lock=True)
    body = join_paragraphs(thread.body, thread.tags)
    return Evidence(thread.author_id, thread.created_at, body, thread.title)


async def copy_answer(db: Transaction, reporter: Member, answer_id: UUID) -> Evidence:
    thread, answer = await lock_visible_answer(db, reporter, answer_id)
    return Evidence(answer.author_id, answer.created_at, answer.body, parent_id=thread.id)


async def copy_message(db: Transaction, reporter: Member, message_id: UUID) -> Evidence:
    message = await load_message(db, message_id)
    collaboration = await load_workspace(db, reporter, message.collaboration_id)
    if message.deleted_at:
        raise NotFoundError("This message was deleted.")
    return Evidence(message.author_id, message.sent_at, message.body, parent_id=collaboration.id)


async def copy_member(db: Transaction, reporter: Member, member_id: UUID) -> Evidence:
    """A block does not apply, or a member could avoid a report by blocking the reporter."""
    member = await load_existing_member(db, member_id)
    profile = (await load_member_profiles(db, [member_id], reporter.id))[member_id]
    body = join_paragraphs(profile.headline, profile.bio, profile.skills)
    return Evidence(member.id, member.created_at, body, profile.display_name)


async def copy_collaboration(db: Transaction, reporter: Member, collaboration_id: UUID) -> Evidence:
    collaboration = await load_visible_collaboration(db, reporter, collaboration_id)
    role_names = [role.name for role in await list_roles(db, collaboration_id)]
    body = join_paragraphs(collaboration.need, collaboration.terms_note, role_names)
    posted_at = collaboration.published_at or collaboration.created_at
    return Evidence(collaboration.owner_id, posted_at, body, collaboration.title)


COPY_FUNCTIONS = {
    ReportTargetType.THREAD: copy_thread,
    ReportTargetType.ANSWER: copy_answer,
    ReportTargetType.MESSAGE: copy_message,
    ReportTargetType.MEMBER: copy_member,
    ReportTargetType.COLLABORATION: copy_collaboration,
}


async def collect_evidence(
    db: Transaction, reporter: Member, target_type: ReportTargetType, target_id: UUID
) -> Evidence:
    return await COPY_FUNCTIONS[target_type](db, reporter, target_id)
