import pytest
from sqlalchemy import func, update

from teamwright.members.models import Member
from tests.support.clients import create_client
from tests.support.database import execute_statement
from tests.support.mail import read_code
from tests.support.races import send_behind_member_lock

EMAIL = "sam@example.com"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


async def complete_challenge(client, context, path, body):
    challenge = (await client.post(path, json=body)).json()
    code = await read_code(context, body["email"])
    return (await client.post("/auth/code/verify", json={**challenge, "code": code})).json()


async def log_in(client, password=PASSWORD, email=EMAIL):
    return await client.post("/auth/login", json={"email": email, "password": password})


@pytest.fixture
async def password_client(app, client, context):
    """A client whose session was opened with the password."""
    body = {"email": EMAIL, "password": PASSWORD}
    await complete_challenge(client, context, "/auth/signup", body)
    return create_client(app, (await log_in(client)).json()["token"])


async def test_password_sign_in_ignores_case_and_spaces_in_the_address(client, password_client):
    response = await log_in(client, email="Sam@Example.com ")

    assert response.json()["member"]["email"] == EMAIL


async def test_wrong_password_and_unknown_address_get_the_same_response(client, password_client):
    wrong_password = await log_in(client, password="wrong password")
    unknown_address = await log_in(client, email="nobody@example.com")

    assert wrong_password.status_code == unknown_address.status_code == 401
    assert wrong_password.json() == unknown_address.json()


async def test_unverified_sign_up_password_never_reaches_the_account(client, context):
    await client.post("/auth/signup", json={"email": EMAIL, "password": PASSWORD})
    await complete_challenge(client, context, "/auth/code/request", {"email": EMAIL})

    assert (await log_in(client)).status_code == 401


async def test_short_password_gets_a_field_message(client):
    response = await client.post("/auth/signup", json={"email": EMAIL, "password": "short"})

    assert response.json()["fields"] == {"password": "Use at least 8 characters."}


async def test_password_with_a_lone_surrogate_gets_a_field_message(client):
    response = await client.post(
        "/auth/signup",
        content=rb'{"email": "sam@example.com", "password": "password\ud800"}',
        headers={"Content-Type": "application/json"},
    )

    assert list(response.json()["fields"]) == ["password"]


async def test_eleventh_password_attempt_is_rate_limited(client):
    for _ in range(10):
        await log_in(client)

    assert (await log_in(client)).status_code == 429


async def test_successful_sign_ins_are_not_rate_limited(client, password_client):
    for _ in range(10):
        await log_in(client)

    assert (await log_in(client)).status_code == 200


async def test_code_sign_in_ends_a_password_lockout(client, context, password_client):
    for _ in range(10):
        await log_in(client, password="wrong password")

    await complete_challenge(client, context, "/auth/code/request", {"email": EMAIL})

    assert (await log_in(client)).status_code == 200


async def test_suspended_member_is_told_at_sign_in(client, context, password_client):
    await execute_statement(context, update(Member).values(suspended_at=func.now()))

    assert (await log_in(client)).json()["code"] == "account_suspended"


async def test_changing_the_password_requires_the_current_one(password_client):
    response = await password_client.put("/auth/password", json={"password": NEW_PASSWORD})

    assert response.json()["fields"] == {"currentPassword": "Enter your current password."}


async def test_recent_code_sign_in_can_reset_the_password(app, client, context, password_client):
    session = await complete_challenge(client, context, "/auth/code/request", {"email": EMAIL})

    await create_client(app, session["token"]).put(
        "/auth/password", json={"password": NEW_PASSWORD}
    )

    assert (await log_in(client, NEW_PASSWORD)).status_code == 200


async def test_changing_the_password_revokes_only_other_sessions(app, client, password_client):
    other_client = create_client(app, (await log_in(client)).json()["token"])

    await password_client.put(
        "/auth/password", json={"password": NEW_PASSWORD, "currentPassword": PASSWORD}
    )

    assert (await other_client.get("/members/me")).status_code == 401
    assert (await password_client.get("/members/me")).status_code == 200


async def test_revoked_session_cannot_finish_its_password_change(app, context, create_member):
    member = await create_member()
    session = await complete_challenge(
        create_client(app), context, "/auth/code/request", {"email": member.email}
    )
    other_client = create_client(app, session["token"])

    responses = await send_behind_member_lock(
        context,
        member,
        member.client.put("/auth/password", json={"password": PASSWORD}),
        other_client.put("/auth/password", json={"password": NEW_PASSWORD}),
    )

    assert [response.status_code for response in responses] == [204, 401]
