import asyncio

import pytest
from sqlalchemy import func, select, update

from teamwright.auth.models import Challenge
from teamwright.mail.models import OutgoingMail
from teamwright.members.models import Member
from tests.support.database import execute_statement
from tests.support.mail import read_code

EMAIL = "sam@example.com"
WRONG_CODE_MESSAGE = "That code isn't right. Check the email and try again."
UNUSABLE_CODE_MESSAGE = "This code no longer works. Ask for a new one."


@pytest.fixture(autouse=True)
def fix_generated_code(monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 12345)


async def request_code(client, email=EMAIL):
    return (await client.post("/auth/code/request", json={"email": email})).json()["challengeId"]


async def verify_code(client, challenge_id, code):
    return await client.post("/auth/code/verify", json={"challengeId": challenge_id, "code": code})


async def test_mailed_code_creates_an_account_for_an_unknown_address(client, context):
    challenge_id = await request_code(client)

    response = await verify_code(client, challenge_id, await read_code(context, EMAIL))

    assert response.json()["member"]["email"] == EMAIL


async def test_no_account_exists_before_the_code_is_verified(client, context):
    await client.post("/auth/signup", json={"email": EMAIL, "password": "correct horse"})

    assert (await execute_statement(context, select(func.count(Member.id)))).scalar() == 0


@pytest.mark.parametrize("code", ["012 345", "012345 ", "012-345", "０１２３４５"])
async def test_code_is_accepted_as_people_paste_it(client, code):
    response = await verify_code(client, await request_code(client), code)

    assert response.status_code == 200


async def test_address_with_capitals_and_spaces_reaches_the_same_account(client):
    first = await verify_code(client, await request_code(client, EMAIL), "012345")
    second = await verify_code(client, await request_code(client, "Sam@Example.com "), "012345")

    assert second.json()["member"]["id"] == first.json()["member"]["id"]


async def test_code_works_once_under_concurrent_attempts(client):
    challenge_id = await request_code(client)

    responses = await asyncio.gather(*(verify_code(client, challenge_id, "012345") for _ in "123"))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_sixth_attempt_is_refused_even_with_the_right_code(client):
    challenge_id = await request_code(client)
    for _ in range(5):
        await verify_code(client, challenge_id, "999999")

    response = await verify_code(client, challenge_id, "012345")

    assert response.json()["fields"] == {"code": UNUSABLE_CODE_MESSAGE}


async def test_only_five_concurrent_attempts_are_compared(client):
    challenge_id = await request_code(client)

    responses = await asyncio.gather(
        *(verify_code(client, challenge_id, "999999") for _ in range(20))
    )

    messages = [response.json()["message"] for response in responses]
    assert messages.count(WRONG_CODE_MESSAGE) == 5


async def test_expired_code_is_refused(client, context):
    challenge_id = await request_code(client)
    await execute_statement(context, update(Challenge).values(expires_at=func.now()))

    response = await verify_code(client, challenge_id, "012345")

    assert response.json()["fields"] == {"code": UNUSABLE_CODE_MESSAGE}


async def test_code_is_not_stored_as_plain_text(client, context):
    await request_code(client)

    statement = select(Challenge.code_digest, OutgoingMail.encrypted_content).join(
        OutgoingMail, OutgoingMail.id.is_not(None)
    )
    assert "012345" not in str((await execute_statement(context, statement)).one())


async def test_sixth_code_request_for_one_address_is_rate_limited(client):
    for _ in range(5):
        await request_code(client)

    response = await client.post("/auth/code/request", json={"email": EMAIL})

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_requests_from_one_client_address_are_rate_limited(client, context, monkeypatch):
    monkeypatch.setattr(context.settings, "auth_requests_per_address", 2)
    await request_code(client, "first@example.com")
    await request_code(client, "second@example.com")

    response = await client.post("/auth/code/request", json={"email": "third@example.com"})

    assert response.status_code == 429
