"""What an owner does with an application: accept or decline."""

from uuid import UUID

from teamwright.applications.access import (
    is_account_active,
    load_application,
    load_owned_role,
    load_role,
    lock_pending_application,
    require_free_seat,
)
from teamwright.applications.announcements import announce_acceptance, announce_decline
from teamwright.applications.closing import (
    close_application,
    decline_pending_applications,
    withdraw_applications,
)
from teamwright.applications.models import Application, ApplicationStatus
from teamwright.collaborations.access import load_owned_collaboration
from teamwright.collaborations.listings import refresh_listing
from teamwright.collaborations.models import Collaboration, Membership
from teamwright.context import Transaction
from teamwright.errors import ConflictError
from teamwright.members.blocks import is_blocked
from teamwright.members.locking import lock_members
from teamwright.members.models import Member
from teamwright.realtime.events import broadcast_collaboration_change


async def lock_for_decision(
    db: Transaction, owner: Member, application_id: UUID
) -> tuple[Collaboration, Member, Application]:
    """Lock the collaboration, the applicant and the pending application, in that order."""
    application = await load_application(db, application_id)
    collaboration = await load_owned_collaboration(
        db, owner, application.collaboration_id, lock=True
    )
    applicant = (await lock_members(db, [application.member_id]))[application.member_id]
    await lock_pending_application(db, application)
    return collaboration, applicant, application


async def accept_application(db: Transaction, owner: Member, application_id: UUID) -> Application:
    collaboration, applicant, application = await lock_for_decision(db, owner, application_id)
    role = await load_role(db, application.role_id)
    require_free_seat(collaboration, role)
    if not is_account_active(applicant) or await is_blocked(db, owner.id, applicant.id):
        raise ConflictError("applicant_unavailable", "This applicant can no longer join.")

    close_application(application, ApplicationStatus.ACCEPTED)
    role.filled += 1
    db.add(Membership(collaboration_id=collaboration.id, member_id=applicant.id, role_id=role.id))
    await withdraw_applications(
        db, Application.collaboration_id == collaboration.id, Application.member_id == applicant.id
    )
    await refresh_listing(db, collaboration)
    broadcast_collaboration_change(db, collaboration.id)
    await announce_acceptance(db, collaboration, role, owner=owner, applicant=applicant)
    return application


async def decline_application(
    db: Transaction, owner: Member, application_id: UUID, note: str | None
) -> Application:
    collaboration, applicant, application = await lock_for_decision(db, owner, application_id)
    role = await load_role(db, application.role_id)
    close_application(application, ApplicationStatus.DECLINED, note)
    await announce_decline(db, collaboration, role, owner=owner, applicant=applicant, note=note)
    return application


async def decline_role_applications(
    db: Transaction, owner: Member, role_id: UUID, note: str | None
) -> int:
    collaboration, role = await load_owned_role(db, owner, role_id, lock=True)
    return await decline_pending_applications(db, collaboration, role.id, owner=owner, note=note)
