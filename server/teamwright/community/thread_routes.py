from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from teamwright.community import listing, threads, upvotes
from teamwright.community.access import load_visible_thread
from teamwright.community.details import build_thread_detail
from teamwright.community.schemas import (
    ThreadCreate,
    ThreadDetail,
    ThreadPage,
    ThreadTag,
    ThreadUpdate,
)
from teamwright.context import Database
from teamwright.members.dependencies import CurrentMember
from teamwright.pagination import Page, Paging

router = APIRouter(prefix="/threads")


@router.get("")
async def list_threads(
    db: Database,
    member: CurrentMember,
    filters: Annotated[listing.ThreadFilters, Depends()],
    page: Paging,
) -> ThreadPage:
    return await listing.list_threads(db, member, filters, page)


@router.post("", status_code=201)
async def create_thread(db: Database, member: CurrentMember, content: ThreadCreate) -> ThreadDetail:
    thread = await threads.create_thread(db, member, content)
    return await build_thread_detail(db, member, thread)


@router.get("/tags")
async def list_popular_thread_tags(db: Database, member: CurrentMember) -> Page[ThreadTag]:
    return await listing.list_popular_tags(db, member)


@router.get("/{thread_id}")
async def get_thread(db: Database, member: CurrentMember, thread_id: UUID) -> ThreadDetail:
    thread = await load_visible_thread(db, member, thread_id)
    return await build_thread_detail(db, member, thread)


@router.patch("/{thread_id}")
async def update_thread(
    db: Database, member: CurrentMember, thread_id: UUID, changes: ThreadUpdate
) -> ThreadDetail:
    thread = await load_visible_thread(db, member, thread_id, lock=True)
    await threads.update_thread(db, member, thread, changes)
    return await build_thread_detail(db, member, thread)


@router.delete("/{thread_id}", status_code=204)
async def delete_thread(db: Database, member: CurrentMember, thread_id: UUID) -> None:
    thread = await load_visible_thread(db, member, thread_id, lock=True)
    await threads.delete_thread(db, member, thread)


@router.put("/{thread_id}/upvote")
async def add_thread_upvote(db: Database, member: CurrentMember, thread_id: UUID) -> ThreadDetail:
    thread = await load_visible_thread(db, member, thread_id, lock=True)
    await upvotes.add_upvote(db, member, thread, thread)
    return await build_thread_detail(db, member, thread)


@router.delete("/{thread_id}/upvote")
async def remove_thread_upvote(
    db: Database, member: CurrentMember, thread_id: UUID
) -> ThreadDetail:
    thread = await load_visible_thread(db, member, thread_id, lock=True)
    await upvotes.remove_upvote(db, member, thread, thread)
    return await build_thread_detail(db, member, thread)
