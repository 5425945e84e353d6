"""What an applicant does: apply and withdraw."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from teamwright.applications.access import (
    ApplicationNotFoundError,
    load_application,
    load_role,
    lock_pending_application,
    require_free_seat,
)
from teamwright.applications.announcements import announce_application
from teamwright.applications.closing import close_application
from teamwright.applications.counts import count_pending_applications
from teamwright.applications.models import Application, ApplicationStatus
from teamwright.applications.schemas import ApplicationAllowance
from teamwright.collaborations.access import (
    is_team_member,
    load_collaboration,
    require_visible,
)
from teamwright.context import Transaction
from teamwright.errors import ConflictError, ForbiddenError
from teamwright.members.locking import lock_current_member
from teamwright.members.models import Member
from teamwright.members.plans import PlanLimitError, get_plan_limits
from teamwright.rate_limits.service import RateLimit, consume_rate_limit

# Each application mails the owner, and withdrawing frees the plan allowance.
APPLICATIONS_PER_ROLE = RateLimit(
    "applications_per_role",
    max_requests=5,
    window=timedelta(days=1),
    message="You've applied to this role several times today. Try again tomorrow.",
)
LATEST_APPLICATION = (
    select(Application)
    .where(
        Application.role_id == bindparam("role_id"), Application.member_id == bindparam("member_id")
    )
    .order_by(Application.created_at.desc())
    .limit(1)
)


async def find_latest_application(
    db: Transaction, member: Member, role_id: UUID
) -> Application | None:
    applications = await db.scalars(
        LATEST_APPLICATION, {"role_id": role_id, "member_id": member.id}
    )
    return applications.first()


async def load_allowance(db: Transaction, member: Member) -> ApplicationAllowance:
    return ApplicationAllowance(
        pending_count=await count_pending_applications(db, member.id),
        limit=get_plan_limits(member).pending_applications,
    )


async def require_allowance(db: Transaction, member: Member) -> None:
    allowance = await load_allowance(db, member)
    if allowance.limit is not None and allowance.pending_count >= allowance.limit:
        raise PlanLimitError(member, f"{allowance.limit} pending applications")


async def apply_to_role(db: Transaction, member: Member, role_id: UUID, pitch: str) -> Application:
    """Create an application. Repeating the request returns the application that it created."""
    collaboration_id = (await load_role(db, role_id)).collaboration_id
    collaboration = await load_collaboration(db, collaboration_id, lock=True)
    # A block also locks the member, so the next check cannot miss one.
    await lock_current_member(db, member)
    await require_visible(db, member, collaboration)
    if collaboration.owner_id == member.id:
        raise ForbiddenError("own_collaboration", "You can't apply to your own collaboration.")

    latest = await find_latest_application(db, member, role_id)
    is_pending = latest is not None and latest.status is ApplicationStatus.PENDING
    is_on_team = await is_team_member(db, collaboration, member)
    is_accepted = is_on_team and latest is not None and latest.status is ApplicationStatus.ACCEPTED
    if latest and latest.pitch == pitch and (is_pending or is_accepted):
        return latest
    if is_on_team:
        raise ConflictError("already_member", "You're already on this team.")
    if is_pending:
        raise ConflictError("already_applied", "You've already applied to this role.")

    role = await load_role(db, role_id)
    require_free_seat(collaboration, role)
    await require_allowance(db, member)
    await consume_rate_limit(db, APPLICATIONS_PER_ROLE, f"{member.id}:{role_id}")
    application = Application(
        collaboration_id=collaboration.id, role_id=role_id, member_id=member.id, pitch=pitch
    )
    db.add(application)
    await db.flush()
    owner = await db.get_one(Member, collaboration.owner_id)
    await announce_application(db, collaboration, role, owner=owner, applicant=member, pitch=pitch)
    return application


async def withdraw_application(
    db: Transaction, member: Member, application_id: UUID
) -> Application:
    application = await load_application(db, application_id)
    if application.member_id != member.id:
        raise ApplicationNotFoundError
    await lock_pending_application(db, application)
    close_application(application, ApplicationStatus.WITHDRAWN)
    return application
