from sqlalchemy import bindparam, select

from teamwright.cities.service import resolve_city
from teamwright.context import Transaction
from teamwright.errors import InvalidInputError
from teamwright.members.models import Member
from teamwright.members.plans import get_effective_expiry, get_effective_plan
from teamwright.members.schemas import MemberUpdate, OwnMember
from teamwright.members.visibility import STORED_PRIVACY, apply_privacy_defaults, get_avatar_url
from teamwright.tags.service import resolve_tags

PLAIN_FIELDS = {"display_name", "headline", "bio", "location_sharing", "email_notifications"}
PRIVACY_BY_MEMBER = select(STORED_PRIVACY).where(Member.id == bindparam("member_id"))


async def build_own_member(db: Transaction, member: Member) -> OwnMember:
    stored_privacy = await db.scalar(PRIVACY_BY_MEMBER, {"member_id": member.id})
    derived_values = {
        "avatar_url": get_avatar_url(member.avatar_id),
        "privacy": apply_privacy_defaults(stored_privacy),
        "plan": get_effective_plan(member),
        "plan_expires_at": get_effective_expiry(member),
        "has_password": member.password_hash is not None,
    }
    stored_names = OwnMember.model_fields.keys() - derived_values.keys()
    stored_values = {name: getattr(member, name) for name in stored_names}
    return OwnMember.model_validate(stored_values | derived_values)


def update_coordinates(member: Member, changes: MemberUpdate) -> None:
    """Sending coordinates turns location sharing on, and turning it off erases them."""
    if (changes.lat is None) != (changes.lng is None):
        raise InvalidInputError({"lat": "A location needs both a latitude and a longitude."})
    if changes.location_sharing is False:
        member.lat = member.lng = None
    elif "lat" in changes.model_fields_set:
        member.lat, member.lng = changes.lat, changes.lng
        member.location_sharing = member.location_sharing or changes.lat is not None


async def update_member(db: Transaction, member: Member, changes: MemberUpdate) -> None:
    changed_fields = changes.model_fields_set
    if "skills" in changed_fields:
        member.skill_ids, member.skills = await resolve_tags(db, changes.skills)
    if "interests" in changed_fields:
        member.interest_ids, member.interests = await resolve_tags(db, changes.interests)
    if "goals" in changed_fields:
        member.goals = list(dict.fromkeys(changes.goals))
    if "city" in changed_fields:
        member.city, member.city_key = await resolve_city(db, changes.city)
    for name in changed_fields & PLAIN_FIELDS:
        setattr(member, name, getattr(changes, name))
    update_coordinates(member, changes)
