from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import update

from teamwright.collaborations.models import Collaboration, CollaborationStatus
from teamwright.context import AppContext
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement
from tests.support.members import SignedInMember


@dataclass
class Workspace:
    """A collaboration in progress, with its owner and one member."""

    context: AppContext
    id: UUID
    owner: SignedInMember
    member: SignedInMember

    @property
    def path(self):
        return f"/collaborations/{self.id}"

    async def create_item(self, resource, body, author):
        response = await (author or self.owner).client.post(f"{self.path}/{resource}", json=body)
        return response.raise_for_status().json()

    async def create_task(self, author=None, *, assignee=None, **fields):
        body = {"clientId": uuid4().hex, "title": "Book the room", **fields}
        if assignee:
            body["assigneeId"] = str(assignee.id)
        return await self.create_item("tasks", body, author)

    async def create_message(self, author=None, **fields):
        body = {"clientId": uuid4().hex, "body": "Hello", **fields}
        return await self.create_item("messages", body, author)

    async def create_milestone(self, **fields):
        body = {"title": "Pilot", "dueDate": "2027-03-12", **fields}
        return await self.create_item("milestones", body, self.owner)

    async def update_task(self, task, **fields):
        return await self.owner.client.patch(f"/tasks/{task['id']}", json=fields)

    async def list_items(self, resource, **parameters):
        """Return the items of every page, as the owner sees them."""
        items = []
        while True:
            response = await self.owner.client.get(f"{self.path}/{resource}", params=parameters)
            page = response.raise_for_status().json()
            items += page["items"]
            if not page["nextCursor"]:
                return items
            parameters["cursor"] = page["nextCursor"]

    async def set_status(self, status):
        statement = update(Collaboration).where(Collaboration.id == self.id)
        await execute_statement(self.context, statement.values(status=CollaborationStatus(status)))

    async def remove_member(self):
        response = await self.owner.client.delete(f"{self.path}/members/{self.member.id}")
        response.raise_for_status()


async def insert_workspace(context, owner, member, **columns):
    collaboration = await insert_collaboration(
        context, owner, status="in_progress", members=[member], **columns
    )
    return Workspace(context, collaboration.id, owner, member)
