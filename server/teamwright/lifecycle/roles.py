from collections.abc import Mapping, Sequence

from teamwright.applications.closing import decline_pending_applications
from teamwright.collaborations.models import Collaboration, CollaborationStatus, Role
from teamwright.collaborations.roles import list_roles
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import InvalidInputError
from teamwright.lifecycle.inputs import RoleInput
from teamwright.tags.models import Tag
from teamwright.tags.service import get_tags


def update_role(
    role: Role, position: int, fields: RoleInput, tags_by_key: Mapping[str, Tag]
) -> None:
    if fields.seats < role.filled:
        message = f"{role.filled} seats are filled. Remove a member before you reduce them."
        raise InvalidInputError({f"roles[{position}].seats": message})
    role.skill_ids, role.skills = get_tags(tags_by_key, fields.skills)
    role.position = position
    role.name = fields.name
    role.seats = fields.seats
    role.hours_per_week = fields.hours_per_week


async def delete_role(db: Transaction, collaboration: Collaboration, role: Role) -> None:
    if role.filled:
        message = f"“{role.name}” has members. Remove them before you delete the role."
        raise InvalidInputError({"roles": message})
    if collaboration.status is CollaborationStatus.DRAFT:
        await db.delete(role)
        return
    await decline_pending_applications(db, collaboration, role.id)
    role.deleted_at = get_current_time()


async def replace_roles(
    db: Transaction,
    collaboration: Collaboration,
    inputs: Sequence[RoleInput],
    tags_by_key: Mapping[str, Tag],
) -> None:
    """Make the roles equal `inputs`. A role named by `id` keeps its members and applications."""
    remaining_roles = {role.id: role for role in await list_roles(db, collaboration.id)}
    for position, fields in enumerate(inputs):
        role = remaining_roles.pop(fields.id, None) if fields.id else None
        role = role or Role(collaboration_id=collaboration.id, filled=0)
        update_role(role, position, fields, tags_by_key)
        db.add(role)
    for role in remaining_roles.values():
        await delete_role(db, collaboration, role)
