import random
from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.demo.dataset import DemoDataset, get_past_time, read_data_file
from teamwright.community.counters import refresh_thread_counters
from teamwright.community.models import Answer, Post, Thread, Upvote
from teamwright.community.schemas import ThreadContent
from teamwright.community.threads import write_content
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.moderation.models import ReportTargetType
from teamwright.moderation.reports import create_report
from teamwright.moderation.schemas import ReportCreate
from teamwright.trust.ledger import award_points
from teamwright.trust.models import TrustEventKind

MAX_UPVOTE_DELAY = timedelta(days=10)
ACCEPTANCE_DELAY = timedelta(hours=3)


async def add_upvotes(db: Transaction, dataset: DemoDataset, post: Post) -> None:
    # Seeding with the text picks the same voters on every load.
    generator = random.Random(post.body)
    candidates = [member for member in dataset.members.values() if member.id != post.author_id]
    max_delay = min(MAX_UPVOTE_DELAY, get_current_time() - post.created_at)
    for voter in generator.sample(candidates, post.upvotes):
        created_at = post.created_at + max_delay * generator.random()
        upvote = Upvote(id=uuid4(), post_id=post.id, member_id=voter.id, created_at=created_at)
        db.add(upvote)
        await award_points(
            db, post.author_id, TrustEventKind.UPVOTE_RECEIVED, upvote.id, created_at=created_at
        )


async def add_post(
    db: Transaction, dataset: DemoDataset, post: Post, entry: Mapping[str, Any]
) -> None:
    post.author_id = dataset.members[entry["author"]].id
    post.upvotes = entry.get("upvotes", 0)
    db.add(post)
    await db.flush()
    await add_upvotes(db, dataset, post)
    target_type = ReportTargetType.THREAD if isinstance(post, Thread) else ReportTargetType.ANSWER
    for reporter_key, reason in entry.get("reports", {}).items():
        content = ReportCreate(target_type=target_type, target_id=post.id, reason=reason)
        report = await create_report(db, dataset.members[reporter_key], content)
        report.created_at = post.created_at + (get_current_time() - post.created_at) / 2


async def add_answer(
    db: Transaction, dataset: DemoDataset, thread: Thread, entry: Mapping[str, Any]
) -> None:
    created_at = thread.created_at + timedelta(hours=entry["hours_later"])
    answer = Answer(thread_id=thread.id, body=entry["body"], created_at=created_at)
    await add_post(db, dataset, answer, entry)
    if entry.get("is_accepted"):
        thread.accepted_answer_id = answer.id
        await award_points(
            db,
            answer.author_id,
            TrustEventKind.ANSWER_ACCEPTED,
            answer.id,
            created_at=created_at + ACCEPTANCE_DELAY,
        )


async def load_community(db: Transaction, dataset: DemoDataset) -> None:
    data = read_data_file("community")
    for entry in data["threads"]:
        thread = Thread(created_at=get_past_time(entry["days_ago"]))
        await write_content(db, thread, ThreadContent.model_validate(entry))
        await add_post(db, dataset, thread, entry)
        for answer_entry in entry.get("answers", []):
            await add_answer(db, dataset, thread, answer_entry)
        await refresh_thread_counters(db, thread)

    for entry in data["collaboration_reports"]:
        content = ReportCreate(
            target_type=ReportTargetType.COLLABORATION,
            target_id=dataset.collaborations[entry["collaboration"]].id,
            reason=entry["reason"],
        )
        report = await create_report(db, dataset.members[entry["reporter"]], content)
        report.created_at = get_past_time(entry["days_ago"])
