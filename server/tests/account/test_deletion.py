import pytest
import socketio
from sqlalchemy import Text, cast, literal_column, select

from teamwright.collaborations.models import Collaboration
from teamwright.metadata import load_metadata
from tests.support.collaborations import insert_collaboration
from tests.support.community import fetch_trust_score
from tests.support.database import execute_statement
from tests.support.mail import read_code
from tests.support.member_data import (
    PROFILE,
    WRITTEN_TEXT,
    call_every_get_route,
    find_routes_containing,
    report_subject,
)
from tests.support.profiles import fetch_json
from tests.support.sockets import open_socket_factory, serve_app, wait_until

MEMBER_CONTENT_ROUTES = {
    "/members/{member_id}",
    "/p/{member_id}",
    "/collaborations/{collaboration_id}",
    "/collaborations/{collaboration_id}/members",
    "/collaborations/{collaboration_id}/messages",
    "/collaborations/{collaboration_id}/tasks",
    "/threads",
    "/threads/{thread_id}",
    "/threads/{thread_id}/answers",
    "/notifications",
    "/members/me/trust-events",
}


async def delete_account(member, **params):
    (await member.client.delete("/members/me", params=params)).raise_for_status()


async def find_tables_containing(context, *texts):
    table_names = set()
    for table in load_metadata().sorted_tables:
        row_text = cast(literal_column(table.name), Text)
        for text in texts:
            statement = select(row_text).select_from(table).where(row_text.icontains(text))
            if (await execute_statement(context, statement)).first():
                table_names.add(table.name)
    return table_names


async def test_routes_that_named_the_member_say_former_member(app, member_data):
    await delete_account(member_data.subject)

    responses = await call_every_get_route(app, member_data.reader.client, member_data)

    routes = {route for route, _ in find_routes_containing(responses, ["Former member"])}
    assert MEMBER_CONTENT_ROUTES - routes == set()


@pytest.mark.parametrize("erase_text", [False, True])
async def test_only_the_avatar_route_stops_opening(app, member_data, erase_text):
    before = await call_every_get_route(app, member_data.reader.client, member_data)
    await delete_account(member_data.subject, eraseText=erase_text)

    after = await call_every_get_route(app, member_data.reader.client, member_data)

    broken_routes = {
        template
        for template in before
        for old, new in zip(before[template], after[template], strict=True)
        if old.is_success and not new.is_success
    }
    assert broken_routes == {"/avatars/{avatar_id}"}


async def test_no_table_keeps_the_profile(context, member_data):
    await report_subject(member_data)

    await delete_account(member_data.subject)

    texts = [PROFILE[field] for field in ("display_name", "headline", "bio", "city")]
    assert await find_tables_containing(context, member_data.subject.email, *texts) == set()


async def test_only_shared_history_keeps_the_member_id(context, member_data):
    await delete_account(member_data.subject)

    assert await find_tables_containing(context, str(member_data.subject.id)) == {
        *("members", "collaborations", "memberships", "applications", "tasks", "messages"),
        *("threads", "answers", "upvotes", "endorsements", "notifications"),
    }


async def test_written_text_stays_by_default(context, member_data):
    await delete_account(member_data.subject)

    assert await find_tables_containing(context, WRITTEN_TEXT) >= {"threads", "answers", "messages"}


async def test_erased_text_is_in_no_table(context, member_data):
    await delete_account(member_data.subject, eraseText=True)

    assert await find_tables_containing(context, WRITTEN_TEXT.split()[0]) == set()


async def test_owned_collaboration_is_cancelled(member_data):
    await delete_account(member_data.subject)

    assert (await fetch_json(member_data.reader.client, member_data.owned.path))[
        "status"
    ] == "cancelled"


async def test_seat_is_freed(member_data):
    await delete_account(member_data.subject)

    collaboration = await fetch_json(member_data.reader.client, member_data.joined.path)

    assert collaboration["roles"][0]["filled"] == 0


async def test_draft_is_deleted(context, create_member):
    member = await create_member()
    await insert_collaboration(context, member, status="draft")

    await delete_account(member)

    assert (await execute_statement(context, select(Collaboration.id))).all() == []


async def test_pending_application_is_withdrawn(member_data):
    await delete_account(member_data.subject)

    assert (await fetch_json(member_data.reader.client, "/members/me/applicants"))["items"] == []


async def test_other_members_keep_their_points(member_data):
    expected_score = await fetch_trust_score(member_data.reader)

    await delete_account(member_data.subject, eraseText=True)

    assert await fetch_trust_score(member_data.reader) == expected_score


async def test_erased_text_includes_milestones(context, member_data):
    await member_data.owned.create_milestone(title=WRITTEN_TEXT)

    await delete_account(member_data.subject, eraseText=True)

    assert "milestones" not in await find_tables_containing(context, WRITTEN_TEXT)


async def test_token_is_refused(create_member):
    member = await create_member()

    await delete_account(member)

    assert (await member.client.get("/members/me")).status_code == 401


async def test_socket_is_closed_and_cannot_reconnect(app, create_member):
    member = await create_member()
    async with serve_app(app) as url, open_socket_factory() as connect_socket:
        client = await connect_socket(url, member)

        await delete_account(member)

        await wait_until(lambda: not client.socket.connected)
        with pytest.raises(socketio.exceptions.ConnectionError):
            await connect_socket(url, member)


async def test_address_registers_again_from_zero(context, client, member_data):
    email = member_data.subject.email
    await delete_account(member_data.subject)

    challenge = (await client.post("/auth/code/request", json={"email": email})).json()
    body = challenge | {"code": await read_code(context, email)}
    member = (await client.post("/auth/code/verify", json=body)).json()["member"]

    assert member["id"] != str(member_data.subject.id)
    assert (member["trustScore"], member["isOnboarded"]) == (0, False)
