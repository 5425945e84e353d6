"""A member's own trust events, each with its cause."""

from sqlalchemy import func, select

from teamwright.collaborations.models import Collaboration
from teamwright.community.models import Answer, Thread, Upvote
from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.members.visibility import load_member_summaries
from teamwright.pagination import Page, PageRequest, fetch_page
from teamwright.profiles.schemas import TrustEventDetail
from teamwright.trust.models import Endorsement, TrustEvent, TrustEventKind
from teamwright.workspace.models import Task

POST_ID = func.coalesce(Upvote.post_id, TrustEvent.source_id)
# Source ids are unique across tables, so each join matches only the kinds that it describes.
EVENTS_WITH_CAUSES = (
    select(
        TrustEvent.id,
        TrustEvent.kind,
        TrustEvent.points,
        TrustEvent.created_at,
        TrustEvent.collaboration_id,
        Thread.id.label("thread_id"),
        func.coalesce(Collaboration.title, Thread.title).label("subject_title"),
        func.coalesce(Task.title, Endorsement.skill).label("detail"),
        Endorsement.from_id,
    )
    .select_from(TrustEvent)
    .outerjoin(Collaboration, Collaboration.id == TrustEvent.collaboration_id)
    .outerjoin(Task, Task.id == TrustEvent.source_id)
    .outerjoin(Endorsement, Endorsement.id == TrustEvent.source_id)
    .outerjoin(Upvote, Upvote.id == TrustEvent.source_id)
    .outerjoin(Answer, Answer.id == POST_ID)
    .outerjoin(
        Thread,
        (Thread.id == func.coalesce(Answer.thread_id, POST_ID))
        & (~Thread.hidden | (Thread.author_id == TrustEvent.member_id)),
    )
)


async def list_trust_events(
    db: Transaction, member: Member, kind: TrustEventKind | None, page: PageRequest
) -> Page[TrustEventDetail]:
    statement = EVENTS_WITH_CAUSES.where(TrustEvent.member_id == member.id)
    if kind:
        statement = statement.where(TrustEvent.kind == kind)
    rows, cursor = await fetch_page(db, statement, [TrustEvent.created_at, TrustEvent.id], page)
    endorsers = await load_member_summaries(db, {row.from_id for row in rows if row.from_id})
    items = [
        TrustEventDetail.model_validate(row._asdict() | {"endorser": endorsers.get(row.from_id)})
        for row in rows
    ]
    return Page(items=items, next_cursor=cursor)
