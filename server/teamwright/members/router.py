from fastapi import APIRouter

from teamwright.context import Database
from teamwright.members import service
from teamwright.members.dependencies import CurrentIdentity
from teamwright.members.locking import lock_current_member
from teamwright.members.schemas import MemberUpdate, OwnMember

router = APIRouter(tags=["members"])


@router.get("/members/me")
async def get_own_member(db: Database, identity: CurrentIdentity) -> OwnMember:
    return await service.build_own_member(db, identity.member)


@router.patch("/members/me")
async def update_own_member(
    db: Database, identity: CurrentIdentity, changes: MemberUpdate
) -> OwnMember:
    await lock_current_member(db, identity.member)
    await service.update_member(db, identity.member, changes)
    return await service.build_own_member(db, identity.member)
