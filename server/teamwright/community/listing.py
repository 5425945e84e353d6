"""The Community list. Each sort order reads one index, so its cost is independent of the total."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, false, func, select, true

from teamwright.community.access import IS_THREAD_VISIBLE
from teamwright.community.details import build_post
from teamwright.community.models import Thread, ThreadKind
from teamwright.community.schemas import ThreadPage, ThreadSort, ThreadSummary, ThreadTag
from teamwright.context import Transaction
from teamwright.fields import SearchText
from teamwright.members.models import Member
from teamwright.members.visibility import load_member_summaries
from teamwright.pagination import Page, PageRequest, fetch_page
from teamwright.search import build_search_query, match_search_query
from teamwright.tags.service import find_tags

MAX_COUNTED_THREADS = 500
POPULAR_TAG_COUNT = 24
POPULAR_TAG_SAMPLE_SIZE = 1000

SORT_KEYS = {
    ThreadSort.NEWEST: (Thread.created_at, Thread.id),
    ThreadSort.USEFUL: (
        Thread.total_upvotes,
        Thread.has_accepted_answer,
        Thread.created_at,
        Thread.id,
    ),
}
SUMMARY_COLUMNS = [getattr(Thread, name) for name in ThreadSummary.model_fields if name != "author"]
IS_LISTED = IS_THREAD_VISIBLE & ~Thread.removed


@dataclass(frozen=True)
class ThreadFilters:
    q: Annotated[SearchText, Query()] = ""
    kind: ThreadKind | None = None
    tag: Annotated[SearchText, Query()] = ""
    sort: ThreadSort = ThreadSort.NEWEST


async def build_conditions(db: Transaction, filters: ThreadFilters) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [IS_LISTED]
    if filters.kind:
        conditions.append(Thread.kind == filters.kind)
    if filters.tag:
        tag_ids = [tag.id for tag in (await find_tags(db, [filters.tag])).values()]
        conditions.append(Thread.tag_ids.contains(tag_ids) if tag_ids else false())
    if search_query := build_search_query(filters.q):
        conditions.append(match_search_query(Thread.search_vector, search_query))
    return conditions


async def count_threads(
    db: Transaction, viewer: Member, conditions: list[ColumnElement[bool]]
) -> int:
    """Stop at one more than `MAX_COUNTED_THREADS`, because an exact count reads every row."""
    matches = select(true()).select_from(Thread).where(*conditions).limit(MAX_COUNTED_THREADS + 1)
    statement = select(func.count()).select_from(matches.subquery())
    return (await db.scalars(statement, {"viewer_id": viewer.id})).one()


async def list_threads(
    db: Transaction, viewer: Member, filters: ThreadFilters, page: PageRequest
) -> ThreadPage:
    conditions = await build_conditions(db, filters)
    statement = select(*SUMMARY_COLUMNS).where(*conditions)
    rows, next_cursor = await fetch_page(
        db, statement, SORT_KEYS[filters.sort], page, parameters={"viewer_id": viewer.id}
    )
    authors = await load_member_summaries(db, {row.author_id for row in rows})
    match_count = 0 if page.cursor else await count_threads(db, viewer, conditions)
    return ThreadPage(
        items=[build_post(ThreadSummary, row, author=authors[row.author_id]) for row in rows],
        next_cursor=next_cursor,
        total_count=None if page.cursor else min(match_count, MAX_COUNTED_THREADS),
        is_count_capped=match_count > MAX_COUNTED_THREADS,
    )


async def list_popular_tags(db: Transaction, viewer: Member) -> Page[ThreadTag]:
    """Return the tags that the newest threads use most."""
    newest_threads = (
        select(Thread.tags)
        .where(IS_LISTED)
        .order_by(Thread.created_at.desc())
        .limit(POPULAR_TAG_SAMPLE_SIZE)
        .subquery()
    )
    name = func.unnest(newest_threads.c.tags).label("name")
    names = await db.scalars(
        select(name).group_by(name).order_by(func.count().desc(), name).limit(POPULAR_TAG_COUNT),
        {"viewer_id": viewer.id},
    )
    return Page(items=[ThreadTag(name=name) for name in names])
