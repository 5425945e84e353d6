"""What follows a completed collaboration: the Completed screen and endorsements."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from teamwright.collaborations.access import list_team_ids, load_workspace
from teamwright.collaborations.models import (
    Collaboration,
    CollaborationStatus,
    Membership,
    MembershipStatus,
    Role,
)
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import ConflictError, ForbiddenError, NotFoundError
from teamwright.members.blocks import BLOCKED_IDS, is_blocked
from teamwright.members.locking import lock_members
from teamwright.members.models import Member
from teamwright.members.schemas import MemberProfile
from teamwright.notifications.delivery import notify_members
from teamwright.notifications.models import NotificationKind
from teamwright.profiles.models import CompletionView
from teamwright.profiles.schemas import Completion, CompletionTeammate, EndorsementInput
from teamwright.tags.service import resolve_tags
from teamwright.trust.ledger import POINTS, award_points
from teamwright.trust.models import Endorsement, TrustEventKind
from teamwright.workspace.team import list_teammates

MAX_SUGGESTED_SKILLS = 8
# For a teammate whose skills are hidden and whose role names none.
GENERAL_SKILLS = ["Teamwork", "Communication", "Leadership"]


async def load_completed_workspace(
    db: Transaction, member: Member, collaboration_id: UUID, *, lock: bool = False
) -> Collaboration:
    collaboration = await load_workspace(db, member, collaboration_id, lock=lock)
    if collaboration.status is not CollaborationStatus.COMPLETED:
        raise ConflictError("not_completed", "Endorsements open once the work is completed.")
    return collaboration


async def load_role_skills(db: Transaction, collaboration_id: UUID) -> dict[UUID, list[str]]:
    """Return the skills of each active member's role, by member id."""
    rows = await db.execute(
        select(Membership.member_id, Role.skills)
        .join(Role, Role.id == Membership.role_id)
        .where(
            Membership.collaboration_id == collaboration_id,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    return dict(rows.tuples().all())


async def load_given_skills(
    db: Transaction, collaboration_id: UUID, giver_id: UUID
) -> dict[UUID, str]:
    rows = await db.execute(
        select(Endorsement.to_id, Endorsement.skill).where(
            Endorsement.collaboration_id == collaboration_id, Endorsement.from_id == giver_id
        )
    )
    return dict(rows.tuples().all())


def suggest_skills(profile: MemberProfile, role_skills: list[str]) -> list[str]:
    skills = dict.fromkeys([*role_skills, *(profile.skills or [])])
    return list(skills)[:MAX_SUGGESTED_SKILLS] or GENERAL_SKILLS


async def list_endorsable_teammates(
    db: Transaction, giver: Member, collaboration: Collaboration
) -> list[CompletionTeammate]:
    role_skills = await load_role_skills(db, collaboration.id)
    given_skills = await load_given_skills(db, collaboration.id, giver.id)
    excluded_ids = {giver.id, *await db.scalars(BLOCKED_IDS, {"member_id": giver.id})}
    return [
        CompletionTeammate(
            member=seat.member,
            role_name=seat.role_name,
            done_task_count=seat.done_task_count,
            suggested_skills=suggest_skills(seat.member, role_skills.get(seat.member.id, [])),
            endorsed_skill=given_skills.get(seat.member.id),
        )
        for seat in await list_teammates(db, giver, collaboration)
        if seat.member.id not in excluded_ids and not seat.member.is_deleted
    ]


async def load_completion(db: Transaction, member: Member, collaboration_id: UUID) -> Completion:
    collaboration = await load_completed_workspace(db, member, collaboration_id)
    return Completion(
        title=collaboration.title,
        completion_points=POINTS[TrustEventKind.COLLAB_COMPLETED],
        endorsement_points=POINTS[TrustEventKind.ENDORSEMENT],
        is_seen=await db.get(CompletionView, (member.id, collaboration_id)) is not None,
        teammates=await list_endorsable_teammates(db, member, collaboration),
    )


async def mark_completion_seen(db: Transaction, member: Member, collaboration_id: UUID) -> None:
    await load_completed_workspace(db, member, collaboration_id)
    await db.execute(
        insert(CompletionView)
        .values(member_id=member.id, collaboration_id=collaboration_id)
        .on_conflict_do_nothing()
    )


async def record_endorsement(
    db: Transaction,
    collaboration_id: UUID,
    giver_id: UUID,
    details: EndorsementInput,
    created_at: datetime,
) -> Endorsement:
    """Store the endorsement and award its points. The caller has checked that it is allowed."""
    endorsement = Endorsement(
        from_id=giver_id,
        to_id=details.to_id,
        collaboration_id=collaboration_id,
        skill=(await resolve_tags(db, [details.skill])).names[0],
        created_at=created_at,
    )
    db.add(endorsement)
    await db.flush()
    await award_points(
        db,
        details.to_id,
        TrustEventKind.ENDORSEMENT,
        endorsement.id,
        collaboration_id=collaboration_id,
        created_at=created_at,
    )
    return endorsement


async def endorse_teammate(
    db: Transaction, giver: Member, collaboration_id: UUID, details: EndorsementInput
) -> Endorsement:
    collaboration = await load_completed_workspace(db, giver, collaboration_id, lock=True)
    if details.to_id == giver.id:
        raise ForbiddenError("self_endorsement", "You can't endorse yourself.")
    if details.to_id not in await list_team_ids(db, collaboration):
        raise NotFoundError("You can only endorse someone who finished this with you.")
    receiver = (await lock_members(db, [details.to_id]))[details.to_id]
    if receiver.deleted_at or await is_blocked(db, giver.id, receiver.id):
        raise ForbiddenError("member_unavailable", "This member can't be endorsed.")
    if receiver.id in await load_given_skills(db, collaboration_id, giver.id):
        raise ConflictError("already_endorsed", "You've already endorsed them for this one.")
    endorsement = await record_endorsement(
        db, collaboration_id, giver.id, details, get_current_time()
    )
    await notify_members(
        db,
        [receiver.id],
        NotificationKind.ENDORSED,
        collaboration,
        actor=giver,
        detail=endorsement.skill,
    )
    return endorsement
