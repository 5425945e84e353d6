"""Keeps the listings in step with their collaborations and owners."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from teamwright.collaborations.listing_models import (
    LISTING_TABLES,
    Listing,
    ListingColumns,
    ListingDocument,
)
from teamwright.collaborations.matching import list_open_skills
from teamwright.collaborations.models import Collaboration, CollaborationStatus, Role
from teamwright.collaborations.roles import list_roles
from teamwright.context import Transaction
from teamwright.members.models import Member, Plan
from teamwright.search import build_search_vector

# Fills the rows of `Listing.role_skill_ids` to one length. No tag has this id.
PADDING_ID = 0

# Each update sets the columns that its parameters name.
LISTING_UPDATES = {
    table: update(table)
    .where(table.collaboration_id == bindparam("listed_id"))
    .returning(table.collaboration_id)
    .execution_options(dml_strategy="core_only")
    for table in LISTING_TABLES
}
OWNER_UPDATES = [
    update(table)
    .where(table.owner_id == bindparam("member_id"))
    .execution_options(dml_strategy="core_only")
    for table in LISTING_TABLES
]
LISTING_DELETES = [
    delete(table)
    .where(table.collaboration_id == bindparam("listed_id"))
    .execution_options(dml_strategy="core_only")
    for table in LISTING_TABLES
]


def build_role_skill_matrix(roles: Sequence[Role]) -> list[list[int]]:
    column_count = max([1, *(len(role.skill_ids) for role in roles)])
    return [
        [PADDING_ID] * (column_count - len(role.skill_ids)) + sorted(role.skill_ids)
        for role in roles
    ]


def build_collaboration_columns(
    collaboration: Collaboration, roles: Sequence[Role]
) -> dict[type[ListingColumns], dict[str, Any]]:
    """Return, for each listing table, the columns that do not depend on the owner's account."""
    open_roles = [role for role in roles if role.filled < role.seats]
    role_texts = (text for role in roles for text in (role.name, *role.skills))
    texts = [collaboration.title, collaboration.need, *collaboration.topics, *role_texts]
    columns = {
        "collaboration_id": collaboration.id,
        "owner_id": collaboration.owner_id,
        "published_at": collaboration.published_at,
        "remote": collaboration.remote,
        "open_skill_ids": sorted({skill_id for role in open_roles for skill_id in role.skill_ids}),
        "topic_ids": sorted(collaboration.topic_ids),
        "city_key": collaboration.city_key,
        "type": collaboration.type,
        "model": collaboration.model,
    }
    role_columns = {
        "open_role_count": len(open_roles),
        "role_skill_ids": build_role_skill_matrix(open_roles),
    }
    document_columns = {
        "open_seats": sum(role.seats - role.filled for role in open_roles),
        "open_skills": list_open_skills(open_roles),
        "search_vector": build_search_vector(texts),
    }
    return {Listing: columns | role_columns, ListingDocument: columns | document_columns}


def build_owner_columns(owner: Member) -> dict[str, Any]:
    return {
        "is_owner_suspended": owner.suspended_at is not None,
        "pro_until": owner.plan_expires_at if owner.plan is Plan.PRO else None,
    }


async def refresh_listing(db: Transaction, collaboration: Collaboration) -> None:
    """Call this in every transaction that changes `collaboration`, its roles or their seats.

    The caller holds the collaboration's lock, so no other transaction inserts its listing.
    """
    if collaboration.status is not CollaborationStatus.OPEN or collaboration.hidden:
        for statement in LISTING_DELETES:
            await db.execute(statement, {"listed_id": collaboration.id})
        return
    roles = await list_roles(db, collaboration.id)
    for table, columns in build_collaboration_columns(collaboration, roles).items():
        # An update skips the owner's columns, which can be stale unless the owner is locked.
        if not await db.scalar(LISTING_UPDATES[table], columns | {"listed_id": collaboration.id}):
            owner = await db.get_one(Member, collaboration.owner_id)
            await db.execute(insert(table), columns | build_owner_columns(owner))


async def refresh_owner_listings(db: AsyncSession, owner_id: UUID) -> None:
    """Call this after the owner's plan or suspension changes. A plan's expiry needs no call."""
    owner_columns = build_owner_columns(await db.get_one(Member, owner_id))
    for statement in OWNER_UPDATES:
        await db.execute(statement, owner_columns | {"member_id": owner_id})
