from dataclasses import dataclass
from uuid import UUID

import pytest

from tests.support.collaborations import insert_collaboration
from tests.support.members import SignedInMember


@dataclass
class Team:
    """A collaboration with one role, one member and one free seat."""

    id: UUID
    role_id: UUID
    owner: SignedInMember
    member: SignedInMember

    @property
    def path(self):
        return f"/collaborations/{self.id}"

    async def fetch_detail(self, viewer):
        return (await viewer.client.get(self.path)).json()

    async def send_application(self, applicant):
        path = f"/roles/{self.role_id}/applications"
        return (await applicant.client.post(path, json={"pitch": "Hello"})).json()


@pytest.fixture
def create_team(context, create_member):
    async def insert_team(status="open"):
        owner, member = await create_member(), await create_member()
        collaboration = await insert_collaboration(context, owner, status=status, members=[member])
        return Team(collaboration.id, collaboration.role_ids[0], owner, member)

    return insert_team
