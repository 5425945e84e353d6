"""Erases what a member wrote. The rows stay, because other members' replies and points name them.

Collaboration titles and role names stay too: they are the teammates' track record.
"""

from sqlalchemy import delete, select, update

from teamwright.applications.models import Application
from teamwright.collaborations.models import Collaboration, Membership, Milestone
from teamwright.community.erasure import erase_member_posts
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.members.locking import lock_members
from teamwright.members.models import Member
from teamwright.notifications.models import Notification, NotificationKind
from teamwright.workspace.models import Message, Task

ERASED_TEXT = "Deleted by its author"


async def erase_workspace_text(db: Transaction, member: Member) -> None:
    await db.execute(
        update(Message)
        .where(Message.author_id == member.id)
        .values(body="", deleted_at=get_current_time())
    )
    await db.execute(
        update(Task)
        .where(Task.creator_id == member.id)
        .values(title=ERASED_TEXT, version=Task.version + 1)
    )
    # These quote the task's title.
    await db.execute(
        delete(Notification).where(
            Notification.actor_id == member.id, Notification.kind == NotificationKind.TASK_ASSIGNED
        )
    )
    await db.execute(
        update(Membership).where(Membership.member_id == member.id).values(responsibilities=None)
    )


async def erase_collaboration_text(db: Transaction, member: Member) -> None:
    collaboration_ids = await db.scalars(
        update(Collaboration)
        .where(Collaboration.owner_id == member.id)
        .values(need=ERASED_TEXT, terms_note=None, owner_responsibilities=None)
        .returning(Collaboration.id)
    )
    await db.execute(
        update(Milestone)
        .where(Milestone.collaboration_id.in_(collaboration_ids.all()))
        .values(title=ERASED_TEXT)
    )


async def erase_application_text(db: Transaction, member: Member) -> None:
    owned_ids = select(Collaboration.id).where(Collaboration.owner_id == member.id)
    await db.execute(
        update(Application)
        .where(Application.collaboration_id.in_(owned_ids), Application.decline_note.is_not(None))
        .values(decline_note=None)
    )
    await db.execute(
        update(Application).where(Application.member_id == member.id).values(pitch=ERASED_TEXT)
    )


async def erase_written_text(db: Transaction, member: Member) -> None:
    """This locks threads and collaborations, so call it before the member is locked."""
    await erase_member_posts(db, member.id)
    await erase_workspace_text(db, member)
    await erase_collaboration_text(db, member)
    # A decision locks the applicant first and the application second.
    await lock_members(db, [member.id])
    await erase_application_text(db, member)
