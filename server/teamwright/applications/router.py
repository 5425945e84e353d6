from uuid import UUID

from fastapi import APIRouter

from teamwright.applications import applying, decisions
from teamwright.applications.schemas import (
    ApplicationCreate,
    ApplicationDecline,
    ApplicationSummary,
    DeclinedApplications,
)
from teamwright.context import Database
from teamwright.members.dependencies import CurrentMember

router = APIRouter(tags=["applications"])


@router.post("/roles/{role_id}/applications", status_code=201)
async def apply_to_role(
    db: Database, member: CurrentMember, role_id: UUID, body: ApplicationCreate
) -> ApplicationSummary:
    """A retry with the same pitch returns the existing application."""
    application = await applying.apply_to_role(db, member, role_id, body.pitch)
    return ApplicationSummary.model_validate(application)


@router.post("/applications/{application_id}/withdraw")
async def withdraw_application(
    db: Database, member: CurrentMember, application_id: UUID
) -> ApplicationSummary:
    application = await applying.withdraw_application(db, member, application_id)
    return ApplicationSummary.model_validate(application)


@router.post("/applications/{application_id}/accept")
async def accept_application(
    db: Database, owner: CurrentMember, application_id: UUID
) -> ApplicationSummary:
    application = await decisions.accept_application(db, owner, application_id)
    return ApplicationSummary.model_validate(application)


@router.post("/applications/{application_id}/decline")
async def decline_application(
    db: Database, owner: CurrentMember, application_id: UUID, body: ApplicationDecline | None = None
) -> ApplicationSummary:
    note = body.note if body else None
    application = await decisions.decline_application(db, owner, application_id, note)
    return ApplicationSummary.model_validate(application)


@router.post("/roles/{role_id}/applications/decline")
async def decline_role_applications(
    db: Database, owner: CurrentMember, role_id: UUID, body: ApplicationDecline | None = None
) -> DeclinedApplications:
    """Decline every pending application to the role."""
    note = body.note if body else None
    declined_count = await decisions.decline_role_applications(db, owner, role_id, note)
    return DeclinedApplications(declined_count=declined_count)
