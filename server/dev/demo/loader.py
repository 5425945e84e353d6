from sqlalchemy import select

from dev.demo.activity import load_activity
from dev.demo.collaborations import load_collaborations
from dev.demo.community import load_community
from dev.demo.dataset import DemoDataset
from dev.demo.endorsements import load_endorsements
from dev.demo.members import load_members
from dev.demo.workspaces import load_workspaces
from teamwright.context import AppContext, open_transaction
from teamwright.members.models import Member


async def load_demo_data(context: AppContext) -> None:
    """Load the demo data, unless the database already has a member."""
    async with open_transaction(context) as db:
        if await db.scalar(select(Member.id).limit(1)):
            return
        dataset = DemoDataset()
        await load_members(db, dataset)
        await load_collaborations(db, dataset)
        await load_workspaces(db, dataset)
        await load_endorsements(db, dataset)
        await load_community(db, dataset)
        await load_activity(db, dataset)
