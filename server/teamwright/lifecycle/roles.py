from collections.abc import Mapping

from sqlalchemy import bindparam, select

from teamwright.applications.closing import decline_pending_applications
from teamwright.collaborations.listing_models import MAX_ROLES
from teamwright.collaborations.models import Collaboration, CollaborationStatus, Role
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import InvalidInputError
from teamwright.lifecycle.inputs import CollaborationChanges, RoleInput
from teamwright.lifecycle.row_diff import RowEdit, check_row_limit, diff_rows
from teamwright.tags.models import Tag
from teamwright.tags.service import get_tags

# Includes deleted roles, because a retried request can derive the id of one.
ALL_ROLES_BY_COLLABORATION = (
    select(Role)
    .where(Role.collaboration_id == bindparam("collaboration_id"))
    .order_by(Role.position)
    .execution_options(populate_existing=True)
)


def update_role(role: Role, edit: RowEdit[RoleInput], tags_by_key: Mapping[str, Tag]) -> None:
    if "seats" in edit.changed_fields and edit.fields.seats < role.filled:
        message = f"{role.filled} seats are filled. Remove a member before you reduce them."
        raise InvalidInputError({f"roles[{edit.index}].seats": message})
    for name in edit.changed_fields - {"skills"}:
        setattr(role, name, getattr(edit.fields, name))
    if "skills" in edit.changed_fields:
        role.skill_ids, role.skills = get_tags(tags_by_key, edit.fields.skills)
    role.position = edit.index
    role.deleted_at = None


async def delete_role(db: Transaction, collaboration: Collaboration, role: Role) -> None:
    if role.filled:
        message = f"“{role.name}” has members. Remove them before you delete the role."
        raise InvalidInputError({"roles": message})
    if collaboration.status is CollaborationStatus.DRAFT:
        await db.delete(role)
        return
    await decline_pending_applications(db, collaboration, role.id)
    role.deleted_at = get_current_time()


async def merge_roles(
    db: Transaction,
    collaboration: Collaboration,
    changes: CollaborationChanges,
    tags_by_key: Mapping[str, Tag],
) -> None:
    """Apply `changes.roles`. Roles that were added concurrently follow them in the order."""
    rows = await db.scalars(ALL_ROLES_BY_COLLABORATION, {"collaboration_id": collaboration.id})
    roles = {role.id: role for role in rows}
    current_ids = [role.id for role in roles.values() if role.deleted_at is None]
    diff = diff_rows(collaboration.id, current_ids, changes.base_roles, changes.roles)
    check_row_limit(diff, "roles", MAX_ROLES)
    for edit in diff.edits:
        role = roles.get(edit.stored_id)
        role = role or Role(id=edit.stored_id, collaboration_id=collaboration.id, filled=0)
        update_role(role, edit, tags_by_key)
        db.add(role)
    for position, role_id in enumerate(diff.concurrent_ids, start=len(changes.roles)):
        roles[role_id].position = position
    for role_id in diff.deleted_ids:
        await delete_role(db, collaboration, roles[role_id])
