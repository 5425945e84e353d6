from datetime import timedelta
from itertools import permutations

from dev.demo.dataset import DemoDataset
from teamwright.collaborations.access import list_team_ids
from teamwright.collaborations.models import Collaboration, CollaborationStatus
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member
from teamwright.profiles.completion import record_endorsement
from teamwright.profiles.models import CompletionView
from teamwright.profiles.schemas import EndorsementInput

# Every third pair gives no endorsement, so that some are left to give.
SKIPPED_PAIR_INTERVAL = 3
ENDORSED_SKILL_COUNT = 2
ENDORSEMENT_INTERVAL = timedelta(days=1.5)


async def endorse_team(db: Transaction, collaboration: Collaboration, team: list[Member]) -> None:
    for number, (giver, receiver) in enumerate(permutations(team, 2), start=1):
        created_at = collaboration.ended_at + number * ENDORSEMENT_INTERVAL
        if number % SKIPPED_PAIR_INTERVAL and created_at < get_current_time():
            skill = receiver.skills[number % ENDORSED_SKILL_COUNT]
            details = EndorsementInput(to_id=receiver.id, skill=skill)
            await record_endorsement(db, collaboration.id, giver.id, details, created_at)


async def load_endorsements(db: Transaction, dataset: DemoDataset) -> None:
    members_by_id = {member.id: member for member in dataset.members.values()}
    for collaboration in dataset.collaborations.values():
        if collaboration.status is CollaborationStatus.COMPLETED:
            team_ids = await list_team_ids(db, collaboration)
            db.add_all(
                CompletionView(member_id=member_id, collaboration_id=collaboration.id)
                for member_id in team_ids
            )
            await endorse_team(db, collaboration, [members_by_id[id_] for id_ in team_ids])
