from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.demo.dataset import DemoDataset, get_past_time, read_data_file
from teamwright.applications.models import Application, ApplicationStatus, Invitation
from teamwright.cities.service import resolve_city
from teamwright.collaborations.access import list_team_ids
from teamwright.collaborations.listings import refresh_listing
from teamwright.collaborations.models import (
    Collaboration,
    CollaborationModel,
    CollaborationStatus,
    CollaborationType,
    Membership,
    Milestone,
    Role,
)
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.tags.service import resolve_tags
from teamwright.trust.ledger import award_points
from teamwright.trust.models import TrustEventKind

Entry = dict[str, Any]

STARTED_STATUSES = (CollaborationStatus.IN_PROGRESS, CollaborationStatus.COMPLETED)


async def insert_collaboration(
    db: Transaction, dataset: DemoDataset, entry: Entry
) -> Collaboration:
    status = CollaborationStatus(entry["status"])
    created_at = get_past_time(entry["created_days_ago"])
    start_time = created_at + timedelta(days=7 if status in STARTED_STATUSES else 30)
    end_time = start_time + timedelta(days=entry["duration_days"])
    collaboration = Collaboration(
        owner_id=dataset.members[entry["owner"]].id,
        title=entry["title"],
        type=CollaborationType(entry["type"]),
        need=entry["need"],
        remote="city" not in entry,
        model=CollaborationModel(entry["model"]),
        terms_note=entry.get("terms_note"),
        start_date=start_time.date(),
        target_end_date=end_time.date(),
        status=status,
        created_at=created_at,
        updated_at=created_at,
        published_at=None if status is CollaborationStatus.DRAFT else created_at,
        started_at=start_time if status in STARTED_STATUSES else None,
        ended_at=end_time if status is CollaborationStatus.COMPLETED else None,
    )
    collaboration.topic_ids, collaboration.topics = await resolve_tags(db, entry["topics"])
    collaboration.city, collaboration.city_key = await resolve_city(db, entry.get("city"))
    db.add(collaboration)
    await db.flush()
    return collaboration


async def insert_roles(db: Transaction, collaboration: Collaboration, entry: Entry) -> list[Role]:
    roles = []
    for position, role_entry in enumerate(entry["roles"]):
        role = Role(
            id=uuid4(),
            collaboration_id=collaboration.id,
            position=position,
            name=role_entry["name"],
            seats=role_entry["seats"],
            filled=len(role_entry.get("members", [])),
            hours_per_week=role_entry.get("hours_per_week"),
        )
        role.skill_ids, role.skills = await resolve_tags(db, role_entry["skills"])
        roles.append(role)
    db.add_all(roles)
    await db.flush()
    return roles


def add_memberships(
    db: Transaction, dataset: DemoDataset, collaboration: Collaboration, role: Role, entry: Entry
) -> None:
    for index, key in enumerate(entry.get("members", [])):
        # Distinct times keep the team in one order.
        joined_at = collaboration.created_at + timedelta(days=1, hours=role.position, minutes=index)
        seat = {
            "collaboration_id": collaboration.id,
            "role_id": role.id,
            "member_id": dataset.members[key].id,
        }
        db.add(Membership(**seat, joined_at=joined_at))
        db.add(
            Application(
                **seat,
                pitch=dataset.members[key].bio,
                status=ApplicationStatus.ACCEPTED,
                created_at=joined_at - timedelta(hours=12),
                decided_at=joined_at,
            )
        )


def add_candidates(db: Transaction, dataset: DemoDataset, roles: list[Role], entry: Entry) -> None:
    for index, application in enumerate(entry.get("applications", [])):
        role = roles[application["role_index"]]
        status = ApplicationStatus(application["status"])
        is_pending = status is ApplicationStatus.PENDING
        db.add(
            Application(
                collaboration_id=role.collaboration_id,
                role_id=role.id,
                member_id=dataset.members[application["member"]].id,
                pitch=application["pitch"],
                status=status,
                decline_note=application.get("decline_note"),
                created_at=get_past_time((0.03 if is_pending else 1) + index / 3),
                decided_at=None if is_pending else get_past_time(1),
            )
        )
    for invitation in entry.get("invitations", []):
        db.add(
            Invitation(
                role_id=roles[invitation["role_index"]].id,
                member_id=dataset.members[invitation["member"]].id,
                created_at=get_past_time(3),
            )
        )


def add_milestones(db: Transaction, collaboration: Collaboration, titles: list[str]) -> None:
    """Space the milestones evenly, with the last one on the target end date."""
    duration = collaboration.target_end_date - collaboration.start_date
    for number, title in enumerate(titles, start=1):
        due_date = collaboration.start_date + duration * number / len(titles)
        is_done = due_date < get_current_time().date()
        db.add(
            Milestone(
                collaboration_id=collaboration.id, title=title, due_date=due_date, done=is_done
            )
        )


async def award_completion_points(db: Transaction, collaboration: Collaboration) -> None:
    for member_id in await list_team_ids(db, collaboration):
        await award_points(
            db,
            member_id,
            TrustEventKind.COLLAB_COMPLETED,
            collaboration.id,
            collaboration_id=collaboration.id,
            created_at=collaboration.ended_at,
        )


async def load_collaborations(db: Transaction, dataset: DemoDataset) -> None:
    for key, entry in read_data_file("collaborations").items():
        collaboration = await insert_collaboration(db, dataset, entry)
        roles = await insert_roles(db, collaboration, entry)
        for role, role_entry in zip(roles, entry["roles"], strict=True):
            add_memberships(db, dataset, collaboration, role, role_entry)
        add_candidates(db, dataset, roles, entry)
        add_milestones(db, collaboration, entry.get("milestones", []))
        if collaboration.status is CollaborationStatus.COMPLETED:
            await award_completion_points(db, collaboration)
        await refresh_listing(db, collaboration)
        dataset.collaborations[key] = collaboration
