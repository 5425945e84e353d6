"""Loads a role or an application for the member who may act on it."""

from uuid import UUID

from sqlalchemy import bindparam, select

from teamwright.applications.models import Application, ApplicationStatus
from teamwright.collaborations.access import load_owned_collaboration
from teamwright.collaborations.models import ACTIVE_STATUSES, Collaboration, Role
from teamwright.context import Transaction
from teamwright.errors import ConflictError, NotFoundError
from teamwright.members.models import Member

ROLE_BY_ID = (
    select(Role).where(Role.id == bindparam("role_id")).execution_options(populate_existing=True)
)
APPLICATION_BY_ID = select(Application).where(Application.id == bindparam("application_id"))
LOCKED_APPLICATION = APPLICATION_BY_ID.with_for_update(key_share=True).execution_options(
    populate_existing=True
)


class ApplicationNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This application isn't available.")


async def load_role(db: Transaction, role_id: UUID) -> Role:
    """Read the role's current row. Its seat count is stable only under the collaboration's lock."""
    role = (await db.scalars(ROLE_BY_ID, {"role_id": role_id})).first()
    if role is None or role.deleted_at:
        raise NotFoundError("This role is no longer available.")
    return role


async def load_owned_role(
    db: Transaction, owner: Member, role_id: UUID, *, lock: bool = False
) -> tuple[Collaboration, Role]:
    role = await load_role(db, role_id)
    collaboration = await load_owned_collaboration(db, owner, role.collaboration_id, lock=lock)
    return collaboration, await load_role(db, role_id) if lock else role


async def load_application(db: Transaction, application_id: UUID) -> Application:
    application = (await db.scalars(APPLICATION_BY_ID, {"application_id": application_id})).first()
    if application is None:
        raise ApplicationNotFoundError
    return application


async def lock_pending_application(db: Transaction, application: Application) -> None:
    """Lock and reload `application`, and raise if it is no longer pending."""
    (await db.scalars(LOCKED_APPLICATION, {"application_id": application.id})).one()
    if application.status is not ApplicationStatus.PENDING:
        message = f"This application was already {application.status}."
        raise ConflictError("application_not_pending", message)


def require_free_seat(collaboration: Collaboration, role: Role) -> None:
    if collaboration.status not in ACTIVE_STATUSES:
        reason = f"is {collaboration.status}" if collaboration.published_at else "isn't published"
        raise ConflictError("not_recruiting", f"This collaboration {reason}, so nobody can join.")
    if role.filled >= role.seats:
        raise ConflictError("role_full", "This role is full.")


def is_account_active(member: Member) -> bool:
    return member.deleted_at is None and member.suspended_at is None
