from contextlib import AsyncExitStack
from typing import cast

from fastapi import APIRouter, Request
from sqlalchemy import select

from dev.database import delete_all_rows
from dev.demo.loader import load_demo_data
from dev.demo.members import DEMO_EMAIL_DOMAIN
from dev.mailbox import InMemoryMailer, Mail
from teamwright.auth.schemas import SignInResponse
from teamwright.auth.service import sign_in
from teamwright.context import AppContext, Database
from teamwright.errors import NotFoundError
from teamwright.mail.outbox import deliver_due_mail
from teamwright.members.models import Member
from teamwright.pagination import Page
from teamwright.schemas import Schema

router = APIRouter(prefix="/dev")
# Served only with `--disposable`, on a database that exists for one test run.
disposable_router = APIRouter(prefix="/dev")

IS_DEMO_MEMBER = Member.email.endswith(f"@{DEMO_EMAIL_DOMAIN}")


class DemoMember(Schema):
    email: str
    display_name: str
    headline: str
    is_moderator: bool


class DemoSignIn(Schema):
    email: str


class Reset(Schema):
    demo_data: bool = False


@router.get("/mail")
async def list_mail(request: Request, to: str | None = None) -> Page[Mail]:
    context: AppContext = request.app.state.context
    await deliver_due_mail(context)
    return Page(items=cast(InMemoryMailer, context.services.mailer).list_mail(to))


@router.get("/members")
async def list_demo_members(db: Database) -> Page[DemoMember]:
    members = await db.scalars(
        select(Member).where(IS_DEMO_MEMBER, Member.display_name != "").order_by(Member.created_at)
    )
    return Page(items=[DemoMember.model_validate(member) for member in members])


@router.post("/sign-in")
async def sign_in_demo_member(db: Database, body: DemoSignIn) -> SignInResponse:
    member = await db.scalar(select(Member).where(IS_DEMO_MEMBER, Member.email == body.email))
    if member is None:
        raise NotFoundError(f"No demo member has the address {body.email}.")
    return await sign_in(db, member, is_email_verified=False)


@disposable_router.post("/reset", status_code=204)
async def reset_database(request: Request, body: Reset) -> None:
    context: AppContext = request.app.state.context
    async with AsyncExitStack() as connections:
        # With one connection left in the pool, no earlier request can deadlock with the deletes.
        for _ in range(context.settings.database_pool_size - 1):
            await connections.enter_async_context(context.engine.connect())
        await delete_all_rows(context.engine)
    cast(InMemoryMailer, context.services.mailer).mails.clear()
    if body.demo_data:
        await load_demo_data(context)
