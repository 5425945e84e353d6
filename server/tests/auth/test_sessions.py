from datetime import timedelta

import jwt
from sqlalchemy import select

from teamwright.auth.cleanup import delete_expired_rows
from teamwright.members.models import Session
from tests.support.clients import create_client
from tests.support.database import execute_statement


async def test_request_without_a_token_is_refused(client):
    assert (await client.get("/members/me")).status_code == 401


async def test_sign_out_revokes_the_token(create_member):
    member = await create_member()

    await member.client.post("/auth/logout")

    assert (await member.client.get("/members/me")).status_code == 401


async def test_expired_token_is_refused(create_member, monkeypatch):
    monkeypatch.setattr("teamwright.members.sessions.SESSION_LIFETIME", timedelta(seconds=-1))
    member = await create_member()

    assert (await member.client.get("/members/me")).status_code == 401


async def test_token_signed_with_another_secret_is_refused(app, create_member):
    member = await create_member()
    claims = jwt.decode(member.token, options={"verify_signature": False})

    client = create_client(app, jwt.encode(claims, jwt.Key.load("x" * 32, "HS256")))

    assert (await client.get("/members/me")).status_code == 401


async def test_cleanup_deletes_only_expired_sessions(context, create_member, monkeypatch):
    current_member = await create_member()
    monkeypatch.setattr("teamwright.members.sessions.SESSION_LIFETIME", timedelta(seconds=-1))
    await create_member()

    await delete_expired_rows(context)

    member_ids = (await execute_statement(context, select(Session.member_id))).scalars().all()
    assert member_ids == [current_member.id]
