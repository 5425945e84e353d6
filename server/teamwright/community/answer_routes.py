from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from teamwright.community import acceptance, answers, details, upvotes
from teamwright.community.access import load_visible_thread, lock_visible_answer
from teamwright.community.schemas import AnswerCreate, AnswerDetail, AnswerInput
from teamwright.context import Database
from teamwright.members.dependencies import CurrentMember
from teamwright.pagination import Page, Paging

router = APIRouter()


@router.get("/threads/{thread_id}/answers")
async def list_answers(
    db: Database,
    member: CurrentMember,
    thread_id: UUID,
    page: Paging,
    pinned_id: Annotated[UUID | None, Query(alias="pinnedId")] = None,
) -> Page[AnswerDetail]:
    """The answer `pinnedId` comes first, so that a new answer is on the first page."""
    thread = await load_visible_thread(db, member, thread_id)
    return await details.list_answers(db, member, thread, page, pinned_id)


@router.post("/threads/{thread_id}/answers", status_code=201)
async def create_answer(
    db: Database, member: CurrentMember, thread_id: UUID, content: AnswerCreate
) -> AnswerDetail:
    thread, answer = await answers.create_answer(db, member, thread_id, content)
    return await details.build_answer_detail(db, member, thread, answer)


@router.patch("/answers/{answer_id}")
async def update_answer(
    db: Database, member: CurrentMember, answer_id: UUID, content: AnswerInput
) -> AnswerDetail:
    thread, answer = await lock_visible_answer(db, member, answer_id)
    answers.update_answer(member, answer, content.body)
    return await details.build_answer_detail(db, member, thread, answer)


@router.delete("/answers/{answer_id}", status_code=204)
async def delete_answer(db: Database, member: CurrentMember, answer_id: UUID) -> None:
    thread, answer = await lock_visible_answer(db, member, answer_id)
    await answers.delete_answer(db, member, thread, answer)


@router.post("/answers/{answer_id}/accept")
async def accept_answer(db: Database, member: CurrentMember, answer_id: UUID) -> AnswerDetail:
    thread, answer = await lock_visible_answer(db, member, answer_id)
    await acceptance.accept_answer(db, member, thread, answer)
    return await details.build_answer_detail(db, member, thread, answer)


@router.delete("/answers/{answer_id}/accept")
async def unaccept_answer(db: Database, member: CurrentMember, answer_id: UUID) -> AnswerDetail:
    thread, answer = await lock_visible_answer(db, member, answer_id)
    await acceptance.unaccept_answer(db, member, thread, answer)
    return await details.build_answer_detail(db, member, thread, answer)


@router.put("/answers/{answer_id}/upvote")
async def add_answer_upvote(db: Database, member: CurrentMember, answer_id: UUID) -> AnswerDetail:
    thread, answer = await lock_visible_answer(db, member, answer_id)
    await upvotes.add_upvote(db, member, thread, answer)
    return await details.build_answer_detail(db, member, thread, answer)


@router.delete("/answers/{answer_id}/upvote")
async def remove_answer_upvote(
    db: Database, member: CurrentMember, answer_id: UUID
) -> AnswerDetail:
    thread, answer = await lock_visible_answer(db, member, answer_id)
    await upvotes.remove_upvote(db, member, thread, answer)
    return await details.build_answer_detail(db, member, thread, answer)
