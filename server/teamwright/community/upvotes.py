from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, select, text

from teamwright.community.counters import refresh_thread_counters
from teamwright.community.models import Post, Thread, Upvote
from teamwright.context import Transaction
from teamwright.errors import ForbiddenError
from teamwright.members.models import Member
from teamwright.trust.ledger import award_points, revoke_points
from teamwright.trust.models import TrustEventKind

# Plain SQL, because SQLAlchemy compiles an ON CONFLICT statement again on every execution.
INSERT_UPVOTE = text("""
    INSERT INTO upvotes (id, post_id, member_id) VALUES (gen_random_uuid(), :post_id, :voter_id)
    ON CONFLICT DO NOTHING RETURNING id
""")
DELETE_UPVOTE = (
    delete(Upvote)
    .where(Upvote.post_id == bindparam("post_id"), Upvote.member_id == bindparam("voter_id"))
    .returning(Upvote.id)
    .execution_options(dml_strategy="core_only")
)
UPVOTED_IDS = select(Upvote.post_id).where(
    Upvote.member_id == bindparam("voter_id"), Upvote.post_id.in_(bindparam("post_ids"))
)


async def add_upvote(db: Transaction, voter: Member, thread: Thread, post: Post) -> None:
    """`post` is the locked `thread` or one of its answers. A repeated call changes nothing."""
    if post.author_id == voter.id:
        raise ForbiddenError("own_post", "You can't upvote your own post.")
    upvote_id = await db.scalar(INSERT_UPVOTE, {"post_id": post.id, "voter_id": voter.id})
    if upvote_id:
        post.upvotes += 1
        await award_points(db, post.author_id, TrustEventKind.UPVOTE_RECEIVED, upvote_id)
        await refresh_thread_counters(db, thread)


async def remove_upvote(db: Transaction, voter: Member, thread: Thread, post: Post) -> None:
    upvote_id = await db.scalar(DELETE_UPVOTE, {"post_id": post.id, "voter_id": voter.id})
    if upvote_id:
        post.upvotes -= 1
        await revoke_points(db, TrustEventKind.UPVOTE_RECEIVED, upvote_id)
        await refresh_thread_counters(db, thread)


async def delete_upvotes(db: Transaction, post_ids: Sequence[UUID]) -> None:
    """Remove the upvotes of posts that are being deleted, and the points they earned."""
    upvote_ids = await db.scalars(
        delete(Upvote).where(Upvote.post_id.in_(post_ids)).returning(Upvote.id)
    )
    await revoke_points(db, TrustEventKind.UPVOTE_RECEIVED, *upvote_ids)


async def load_upvoted_ids(db: Transaction, voter: Member, posts: Sequence[Post]) -> set[UUID]:
    parameters = {"voter_id": voter.id, "post_ids": [post.id for post in posts]}
    return set(await db.scalars(UPVOTED_IDS, parameters))
