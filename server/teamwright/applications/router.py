from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from teamwright.applications import applying, decisions, lists
from teamwright.applications.invitation_router import router as invitation_router
from teamwright.applications.schemas import (
    ApplicationAllowance,
    ApplicationCreate,
    ApplicationDecline,
    ApplicationFilter,
    ApplicationSummary,
    DeclinedApplications,
    OwnApplication,
    ReceivedApplication,
    Staffing,
)
from teamwright.context import Database
from teamwright.members.dependencies import CurrentMember
from teamwright.pagination import Page, Paging

router = APIRouter(tags=["applications"])
router.include_router(invitation_router)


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


@router.get("/members/me/applications")
async def list_own_applications(
    db: Database, member: CurrentMember, page: Paging
) -> Page[OwnApplication]:
    """Pending applications come first, and then the newest."""
    return await lists.list_own_applications(db, member, page)


@router.get("/members/me/application-allowance")
async def get_application_allowance(db: Database, member: CurrentMember) -> ApplicationAllowance:
    return await applying.load_allowance(db, member)


@router.get("/members/me/applicants")
async def list_applications_to_review(
    db: Database, owner: CurrentMember, page: Paging
) -> Page[ReceivedApplication]:
    """The pending applications to all of the member's collaborations, longest waiting first."""
    return await lists.list_applications_to_review(db, owner, page)


@router.get("/collaborations/{collaboration_id}/applications")
async def list_collaboration_applications(
    db: Database,
    owner: CurrentMember,
    collaboration_id: UUID,
    page: Paging,
    role_id: Annotated[UUID | None, Query(alias="roleId")] = None,
    status: ApplicationFilter | None = None,
) -> Page[ReceivedApplication]:
    """Oldest first, or the latest decision first with `status=decided`."""
    return await lists.list_collaboration_applications(
        db, owner, collaboration_id, page, role_id=role_id, status=status
    )


@router.get("/collaborations/{collaboration_id}/staffing")
async def get_staffing(db: Database, owner: CurrentMember, collaboration_id: UUID) -> Staffing:
    """Each role's seats and its number of pending applications."""
    return await lists.load_staffing(db, owner, collaboration_id)
