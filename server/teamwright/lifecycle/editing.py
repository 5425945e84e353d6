"""Creates, edits and deletes a collaboration's content."""

from uuid import UUID, uuid4, uuid5

from sqlalchemy.dialects.postgresql import insert

from teamwright.cities.service import resolve_city
from teamwright.collaborations.access import load_collaboration, require_active_status
from teamwright.collaborations.listings import refresh_listing
from teamwright.collaborations.models import Collaboration, CollaborationStatus
from teamwright.collaborations.roles import list_roles
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import ConflictError, InvalidInputError
from teamwright.lifecycle.inputs import (
    MAX_SAVE_IDS,
    CollaborationChanges,
    CollaborationCreate,
    CollaborationUpdate,
)
from teamwright.lifecycle.milestones import merge_milestones
from teamwright.lifecycle.publishing import check_publishable
from teamwright.lifecycle.roles import merge_roles
from teamwright.realtime.events import broadcast_collaboration_change
from teamwright.tags.service import find_or_create_tags, get_tags

PLAIN_FIELDS = {"title", "type", "need", "remote", "model", "start_date", "target_end_date"}


def check_date_order(collaboration: Collaboration) -> None:
    start_date, end_date = collaboration.start_date, collaboration.target_end_date
    if start_date and end_date and end_date < start_date:
        raise InvalidInputError({"targetEndDate": "The end date can't be before the start date."})


async def apply_changes(
    db: Transaction, collaboration: Collaboration, changes: CollaborationChanges
) -> None:
    changed_fields = changes.model_fields_set
    # New tags are inserted in one statement: separate inserts could deadlock with another edit.
    skills = [skill for role in changes.roles for skill in role.skills]
    tags_by_key = await find_or_create_tags(db, [*changes.topics, *skills])
    if "city" in changed_fields:
        collaboration.city, collaboration.city_key = await resolve_city(db, changes.city)

    # No query runs between these assignments, so they are flushed as one update.
    for name in changed_fields & PLAIN_FIELDS:
        setattr(collaboration, name, getattr(changes, name))
    check_date_order(collaboration)
    if "terms_note" in changed_fields:
        collaboration.terms_note = changes.terms_note or None
    if "topics" in changed_fields:
        collaboration.topic_ids, collaboration.topics = get_tags(tags_by_key, changes.topics)
    collaboration.updated_at = get_current_time()

    if "roles" in changed_fields:
        await merge_roles(db, collaboration, changes, tags_by_key)
    if "milestones" in changed_fields:
        await merge_milestones(db, collaboration, changes)


async def create_draft(
    db: Transaction, owner_id: UUID, fields: CollaborationCreate
) -> Collaboration:
    # Deriving the id makes the primary key deduplicate retries, per owner.
    collaboration_id = uuid5(owner_id, str(fields.client_id)) if fields.client_id else uuid4()
    await db.execute(
        insert(Collaboration)
        .values(id=collaboration_id, owner_id=owner_id, title=fields.title)
        .on_conflict_do_nothing()
    )
    collaboration = await load_collaboration(db, collaboration_id, lock=True)
    if collaboration.status is not CollaborationStatus.DRAFT:
        message = "You already published this. You'll find it in My collaborations."
        raise ConflictError("already_published", message)
    if collaboration.save_ids:
        message = (
            "You already saved this and edited it since. You'll find it in My collaborations."
            " Save again to make a second one."
        )
        raise ConflictError("already_edited", message)
    await apply_changes(db, collaboration, fields)
    return collaboration


async def update_collaboration(
    db: Transaction, collaboration: Collaboration, changes: CollaborationUpdate
) -> None:
    collaboration.save_ids = [*collaboration.save_ids, changes.save_id][-MAX_SAVE_IDS:]
    if collaboration.status is CollaborationStatus.DRAFT:
        await apply_changes(db, collaboration, changes)
        return
    require_active_status(collaboration)
    await apply_changes(db, collaboration, changes)
    check_publishable(collaboration, await list_roles(db, collaboration.id))
    await refresh_listing(db, collaboration)
    broadcast_collaboration_change(db, collaboration.id)


async def delete_draft(db: Transaction, collaboration: Collaboration) -> None:
    if collaboration.status is not CollaborationStatus.DRAFT:
        raise ConflictError("already_published", "Only a draft can be deleted.")
    await db.delete(collaboration)
