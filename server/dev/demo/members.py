from datetime import timedelta

from dev.demo.dataset import DemoDataset, get_past_time, read_data_file
from teamwright.auth.passwords import hash_password
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member, Plan
from teamwright.members.schemas import MemberUpdate
from teamwright.members.service import update_member

DEMO_EMAIL_DOMAIN = "example.com"
DEMO_PASSWORD = "teamwright-demo"


async def load_members(db: Transaction, dataset: DemoDataset) -> None:
    password_hash = await hash_password(DEMO_PASSWORD)
    for index, (key, profile) in enumerate(read_data_file("members").items()):
        member = Member(
            email=f"{key}@{DEMO_EMAIL_DOMAIN}",
            password_hash=password_hash,
            is_moderator=profile.get("is_moderator", False),
            created_at=get_past_time(600 - index),
        )
        if "plan" in profile:
            member.plan = Plan(profile["plan"])
            member.plan_expires_at = get_current_time() + timedelta(days=300)
        db.add(member)
        await update_member(db, member, MemberUpdate.model_validate(profile))
        dataset.members[key] = member
    await db.flush()
