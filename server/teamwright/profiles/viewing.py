"""Resolves whose Trust Profile is read, and with which viewer's rights."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from teamwright.context import Transaction
from teamwright.errors import NotFoundError
from teamwright.members.blocks import is_blocked
from teamwright.members.models import Block, Member
from teamwright.members.schemas import MemberProfile
from teamwright.members.visibility import load_member_profiles
from teamwright.profiles.schemas import Audience, MemberDetail

# No member has the nil id, so it has the rights of an unrelated member.
VIEWER_ID_BY_AUDIENCE = {Audience.MEMBERS: UUID(int=0), Audience.PUBLIC: None}


@dataclass(frozen=True)
class ProfileView:
    profile: MemberProfile
    # None has the rights of a signed-out reader.
    viewer_id: UUID | None


async def resolve_viewer_id(
    db: Transaction, member_id: UUID, viewer: Member | None, view_as: Audience | None
) -> UUID | None:
    if viewer is None:
        return None
    if viewer.id == member_id:
        return VIEWER_ID_BY_AUDIENCE[view_as] if view_as else viewer.id
    return None if await is_blocked(db, viewer.id, member_id) else viewer.id


async def load_profile_view(
    db: Transaction, member_id: UUID, viewer: Member | None, view_as: Audience | None = None
) -> ProfileView:
    """`view_as` applies to the viewer's own profile. A block leaves only the public fields."""
    member = await db.get(Member, member_id)
    if member is None or member.suspended_at:
        raise NotFoundError("This profile isn't available.")
    viewer_id = await resolve_viewer_id(db, member_id, viewer, view_as)
    profiles = await load_member_profiles(db, [member_id], viewer_id)
    return ProfileView(profiles[member_id], viewer_id)


async def build_member_detail(
    db: Transaction, profile: MemberProfile, viewer: Member | None
) -> MemberDetail:
    block = viewer and await db.scalar(
        select(Block).where(Block.blocker_id == viewer.id, Block.blocked_id == profile.id)
    )
    share_url = db.context.settings.build_public_url(f"/p/{profile.id}")
    return MemberDetail(**dict(profile), share_url=share_url, is_blocked=block is not None)
