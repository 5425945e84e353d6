"""Closes several pending applications at once."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select

from teamwright.applications.announcements import announce_decline
from teamwright.applications.counts import IS_PENDING
from teamwright.applications.models import Application, ApplicationStatus
from teamwright.collaborations.models import Collaboration, Role
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member

LOCKED_PENDING_APPLICATIONS = (
    select(Application)
    .where(IS_PENDING)
    .order_by(Application.id)
    .with_for_update(key_share=True, of=Application)
)
APPLICATIONS_TO_DECLINE = (
    LOCKED_PENDING_APPLICATIONS.add_columns(Role, Member)
    .join(Role, Role.id == Application.role_id)
    .join(Member, Member.id == Application.member_id)
    .where(Application.collaboration_id == bindparam("collaboration_id"))
)


def close_application(
    application: Application, status: ApplicationStatus, note: str | None = None
) -> None:
    application.status = status
    application.decline_note = note or None
    application.decided_at = get_current_time()


async def withdraw_applications(db: Transaction, *conditions: ColumnElement[bool]) -> None:
    applications = await db.scalars(LOCKED_PENDING_APPLICATIONS.where(*conditions))
    for application in applications:
        close_application(application, ApplicationStatus.WITHDRAWN)


async def withdraw_member_applications(db: Transaction, member: Member) -> None:
    await withdraw_applications(db, Application.member_id == member.id)


async def withdraw_applications_between(
    db: Transaction, member_id: UUID, other_member_id: UUID
) -> None:
    """Withdraw each member's pending applications to the other's collaborations."""
    await withdraw_applications(
        db,
        Collaboration.id == Application.collaboration_id,
        or_(
            and_(Application.member_id == member_id, Collaboration.owner_id == other_member_id),
            and_(Application.member_id == other_member_id, Collaboration.owner_id == member_id),
        ),
    )


async def decline_pending_applications(
    db: Transaction,
    collaboration: Collaboration,
    role_id: UUID | None = None,
    *,
    owner: Member | None = None,
    note: str | None = None,
) -> int:
    """Decline the applications to `role_id`, or to every role, and return their count.

    Without `owner`, the role is reported as closed.
    """
    statement = APPLICATIONS_TO_DECLINE
    if role_id:
        statement = statement.where(Application.role_id == role_id)
    rows = (await db.execute(statement, {"collaboration_id": collaboration.id})).all()
    for application, role, applicant in rows:
        close_application(application, ApplicationStatus.DECLINED, note)
        await announce_decline(db, collaboration, role, owner=owner, applicant=applicant, note=note)
    return len(rows)
