"""Inserts collaborations in any state, without the rules that the routes enforce."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from teamwright.cities.service import resolve_city
from teamwright.collaborations.listings import refresh_listing
from teamwright.collaborations.models import (
    Collaboration,
    CollaborationModel,
    CollaborationStatus,
    CollaborationType,
    Membership,
    Role,
)
from teamwright.context import open_transaction
from teamwright.database import get_current_time
from teamwright.tags.service import resolve_tags
from tests.support.database import execute_statement


@dataclass
class InsertedCollaboration:
    id: UUID
    role_ids: list[UUID]


async def insert_role(db, collaboration, position, *, skills=("Figma",), members=(), **columns):
    skill_ids, skill_names = await resolve_tags(db, skills)
    role = Role(
        **{"name": "Designer", "seats": len(members) + 1, **columns},
        collaboration_id=collaboration.id,
        position=position,
        skills=skill_names,
        skill_ids=skill_ids,
        filled=len(members),
    )
    db.add(role)
    await db.flush()
    db.add_all(
        Membership(collaboration_id=collaboration.id, member_id=member.id, role_id=role.id)
        for member in members
    )
    return role.id


async def insert_collaboration(
    context, owner, *, status="open", members=(), roles=None, topics=(), city=None, **columns
):
    """`roles` holds keyword arguments for `insert_role`. By default one role seats `members`."""
    status = CollaborationStatus(status)
    now = get_current_time()
    defaults = {
        "title": "Booking app for rural clinics",
        "type": CollaborationType.PROJECT,
        "need": "Twelve clinics still book by phone.",
        "model": CollaborationModel.PAID,
        "start_date": date(2027, 2, 1),
        "target_end_date": date(2027, 5, 30),
        "published_at": None if status == "draft" else now,
        "started_at": now if status in ("in_progress", "completed") else None,
        "ended_at": now if status in ("completed", "cancelled") else None,
    }
    async with open_transaction(context) as db:
        collaboration = Collaboration(**defaults | columns, owner_id=owner.id, status=status)
        collaboration.topic_ids, collaboration.topics = await resolve_tags(db, topics)
        collaboration.city, collaboration.city_key = await resolve_city(db, city)
        db.add(collaboration)
        await db.flush()
        role_ids = [
            await insert_role(db, collaboration, position, **role)
            for position, role in enumerate([{"members": members}] if roles is None else roles)
        ]
        await refresh_listing(db, collaboration)
    return InsertedCollaboration(collaboration.id, role_ids)


async def count_collaborations(context):
    return (await execute_statement(context, select(func.count(Collaboration.id)))).scalar_one()
