from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from teamwright.collaborations.access import load_owned_collaboration, load_visible_collaboration
from teamwright.collaborations.models import Collaboration
from teamwright.context import Database
from teamwright.lifecycle import editing, memberships, overview, transitions
from teamwright.lifecycle.detail import build_detail
from teamwright.lifecycle.inputs import CollaborationCreate, CollaborationUpdate
from teamwright.lifecycle.overview_schemas import (
    CollaborationRelation,
    MyCollaboration,
    MyCollaborationCounts,
)
from teamwright.lifecycle.schemas import CollaborationDetail
from teamwright.members.dependencies import CurrentMember
from teamwright.pagination import Page, Paging

router = APIRouter(tags=["lifecycle"])


async def lock_owned_collaboration(
    db: Database, owner: CurrentMember, collaboration_id: UUID
) -> Collaboration:
    return await load_owned_collaboration(db, owner, collaboration_id, lock=True)


OwnedCollaboration = Annotated[Collaboration, Depends(lock_owned_collaboration)]


@router.get("/members/me/collaborations")
async def list_my_collaborations(
    db: Database, member: CurrentMember, page: Paging, relation: CollaborationRelation | None = None
) -> Page[MyCollaboration]:
    """Active ones first, then drafts, then ended ones. Within each, the latest change first."""
    return await overview.list_my_collaborations(db, member.id, relation, page)


@router.get("/members/me/collaborations/counts")
async def count_my_collaborations(db: Database, member: CurrentMember) -> MyCollaborationCounts:
    return await overview.count_my_collaborations(db, member.id)


@router.post("/collaborations", status_code=201)
async def create_collaboration(
    db: Database, owner: CurrentMember, fields: CollaborationCreate
) -> CollaborationDetail:
    collaboration = await editing.create_draft(db, owner.id, fields)
    return await build_detail(db, owner, collaboration)


@router.get("/collaborations/{collaboration_id}")
async def get_collaboration(
    db: Database, viewer: CurrentMember, collaboration_id: UUID
) -> CollaborationDetail:
    collaboration = await load_visible_collaboration(db, viewer, collaboration_id)
    return await build_detail(db, viewer, collaboration)


@router.patch("/collaborations/{collaboration_id}")
async def update_collaboration(
    db: Database,
    owner: CurrentMember,
    collaboration: OwnedCollaboration,
    changes: CollaborationUpdate,
) -> CollaborationDetail:
    await editing.update_collaboration(db, collaboration, changes)
    return await build_detail(db, owner, collaboration)


@router.delete("/collaborations/{collaboration_id}", status_code=204)
async def delete_draft(db: Database, collaboration: OwnedCollaboration) -> None:
    await editing.delete_draft(db, collaboration)


@router.post("/collaborations/{collaboration_id}/publish")
async def publish_collaboration(
    db: Database, owner: CurrentMember, collaboration: OwnedCollaboration
) -> CollaborationDetail:
    await transitions.publish_collaboration(db, collaboration)
    return await build_detail(db, owner, collaboration)


@router.post("/collaborations/{collaboration_id}/start")
async def start_collaboration(
    db: Database, owner: CurrentMember, collaboration: OwnedCollaboration
) -> CollaborationDetail:
    await transitions.start_collaboration(db, collaboration)
    return await build_detail(db, owner, collaboration)


@router.post("/collaborations/{collaboration_id}/complete")
async def complete_collaboration(
    db: Database, owner: CurrentMember, collaboration: OwnedCollaboration
) -> CollaborationDetail:
    await transitions.complete_collaboration(db, collaboration)
    return await build_detail(db, owner, collaboration)


@router.post("/collaborations/{collaboration_id}/cancel")
async def cancel_collaboration(
    db: Database, owner: CurrentMember, collaboration: OwnedCollaboration
) -> CollaborationDetail:
    await transitions.cancel_collaboration(db, collaboration)
    return await build_detail(db, owner, collaboration)


@router.post("/collaborations/{collaboration_id}/leave")
async def leave_collaboration(
    db: Database, member: CurrentMember, collaboration_id: UUID
) -> CollaborationDetail:
    collaboration = await load_visible_collaboration(db, member, collaboration_id, lock=True)
    await memberships.leave_collaboration(db, collaboration, member)
    return await build_detail(db, member, collaboration)


@router.delete("/collaborations/{collaboration_id}/members/{member_id}")
async def remove_member(
    db: Database, owner: CurrentMember, collaboration: OwnedCollaboration, member_id: UUID
) -> CollaborationDetail:
    await memberships.remove_member(db, collaboration, owner, member_id)
    return await build_detail(db, owner, collaboration)
