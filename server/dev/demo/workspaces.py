from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import update

from dev.demo.dataset import DemoDataset, read_data_file
from teamwright.collaborations.access import list_team_ids
from teamwright.collaborations.models import Collaboration, Membership
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.trust.ledger import award_points
from teamwright.trust.models import TrustEventKind
from teamwright.workspace.models import Message, ReadMarker, Task, TaskState

Entry = dict[str, Any]


def build_task(
    dataset: DemoDataset, collaboration: Collaboration, entry: Entry, created_at: datetime
) -> Task:
    task = Task(
        id=uuid4(),
        collaboration_id=collaboration.id,
        client_id=uuid4().hex,
        creator_id=collaboration.owner_id,
        title=entry["title"],
        state=TaskState(entry.get("state", "done")),
        created_at=created_at,
    )
    if "assignee" in entry:
        task.assignee_id = dataset.members[entry["assignee"]].id
    if "due_in_days" in entry:
        task.due_date = get_current_time().date() + timedelta(days=entry["due_in_days"])
    return task


async def add_tasks(
    db: Transaction, dataset: DemoDataset, collaboration: Collaboration, entries: list[Entry]
) -> None:
    """Space the tasks and their points evenly over the time that the team has worked."""
    start_time = collaboration.started_at or collaboration.created_at + timedelta(days=1)
    interval = ((collaboration.ended_at or get_current_time()) - start_time) / (len(entries) + 1)
    tasks = [
        build_task(dataset, collaboration, entry, start_time + interval * index)
        for index, entry in enumerate(entries)
    ]
    db.add_all(tasks)
    for task in tasks:
        if task.state is TaskState.DONE:
            await award_points(
                db,
                task.assignee_id,
                TrustEventKind.TASK_DONE,
                task.id,
                collaboration_id=collaboration.id,
                created_at=task.created_at + interval,
            )


async def add_messages(
    db: Transaction, dataset: DemoDataset, collaboration: Collaboration, entry: Entry
) -> None:
    end_time = collaboration.ended_at or get_current_time()
    db.add_all(
        Message(
            collaboration_id=collaboration.id,
            sequence=sequence,
            client_id=uuid4().hex,
            author_id=dataset.members[author_key].id,
            body=body,
            sent_at=end_time - timedelta(hours=hours_ago),
        )
        for sequence, (author_key, hours_ago, body) in enumerate(entry["messages"], start=1)
    )
    unread_counts = {
        dataset.members[key].id: count for key, count in entry.get("unread_counts", {}).items()
    }
    db.add_all(
        ReadMarker(
            member_id=member_id,
            collaboration_id=collaboration.id,
            last_read_sequence=len(entry["messages"]) - unread_counts.get(member_id, 0),
        )
        for member_id in await list_team_ids(db, collaboration)
    )


async def set_responsibilities(
    db: Transaction, dataset: DemoDataset, collaboration: Collaboration, texts: dict[str, str]
) -> None:
    for key, text in texts.items():
        member_id = dataset.members[key].id
        if member_id == collaboration.owner_id:
            collaboration.owner_responsibilities = text
        else:
            await db.execute(
                update(Membership)
                .filter_by(collaboration_id=collaboration.id, member_id=member_id)
                .values(responsibilities=text)
            )


async def load_workspaces(db: Transaction, dataset: DemoDataset) -> None:
    for key, entry in read_data_file("workspaces").items():
        collaboration = dataset.collaborations[key]
        await add_tasks(db, dataset, collaboration, entry["tasks"])
        await add_messages(db, dataset, collaboration, entry)
        await set_responsibilities(db, dataset, collaboration, entry.get("responsibilities", {}))
