from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from httpx import AsyncClient

from teamwright.context import open_transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member, Plan
from teamwright.members.schemas import MemberUpdate
from teamwright.members.service import update_member
from teamwright.members.sessions import create_session
from tests.support.clients import create_client


@dataclass
class SignedInMember:
    id: UUID
    email: str
    token: str
    client: AsyncClient


class MemberFactory:
    def __init__(self, app):
        self.app = app

    async def create_member(self, *, plan=Plan.FREE, is_moderator=False, **profile):
        """Create an onboarded member. `profile` takes the fields of `MemberUpdate`."""
        profile = {"display_name": "Sam Lee", "skills": ["Writing"], **profile}
        async with open_transaction(self.app.state.context) as db:
            member = Member(
                id=uuid4(),
                email=f"{uuid4().hex}@example.com",
                plan=Plan(plan),
                plan_expires_at=get_current_time() + timedelta(days=30),
                is_moderator=is_moderator,
            )
            db.add(member)
            await update_member(db, member, MemberUpdate(**profile))
            await db.flush()
            token = await create_session(db, member, is_email_verified=False)
        return SignedInMember(member.id, member.email, token, create_client(self.app, token))
