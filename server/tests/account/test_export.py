from datetime import timedelta

from teamwright.account.export import SECTIONS
from teamwright.metadata import load_metadata
from tests.support.clients import create_client
from tests.support.collaborations import insert_collaboration
from tests.support.member_data import PROFILE, WRITTEN_TEXT
from tests.support.profiles import fetch_json


async def create_export_url(member):
    return (await member.client.post("/members/me/exports")).raise_for_status().json()["url"]


def test_every_table_that_names_a_member_is_exported():
    table_names = {
        table.name
        for table in load_metadata().sorted_tables
        if any(key.column.table.name == "members" for key in table.foreign_keys)
    }

    section_table_names = {section.column.table.name for section in SECTIONS.values()}

    # The first two are exported as "photo" and within "profile". The last is transient.
    assert table_names - section_table_names == {
        "avatars",
        "privacy_settings",
        "socket_connections",
    }


async def test_export_holds_the_profile_and_written_text(client, member_data):
    content = await fetch_json(client, await create_export_url(member_data.subject))

    assert content["profile"]["bio"] == PROFILE["bio"]
    assert content["photo"].startswith("data:image/jpeg;base64,/9j/")
    for section in (
        "collaborations",
        "applications",
        "createdTasks",
        "messages",
        "threads",
        "answers",
    ):
        assert WRITTEN_TEXT in str(content[section]), section


async def test_export_holds_no_password_hash(client, create_member):
    member = await create_member()
    (
        await member.client.put("/auth/password", json={"password": "correct horse"})
    ).raise_for_status()

    assert "argon2" not in (await client.get(await create_export_url(member))).text


async def test_browser_saves_the_export_as_a_file(client, create_member):
    response = await client.get(await create_export_url(await create_member()))

    assert response.headers["Content-Disposition"].startswith("attachment")


async def test_expired_link_is_refused(client, create_member, monkeypatch):
    monkeypatch.setattr("teamwright.account.export.LINK_LIFETIME", timedelta(minutes=-1))

    assert (await client.get(await create_export_url(await create_member()))).status_code == 404


async def test_signing_out_revokes_the_link(client, create_member):
    member = await create_member()
    url = await create_export_url(member)

    await member.client.post("/auth/logout")

    assert (await client.get(url)).status_code == 404


async def test_link_token_is_not_a_session_token(app, create_member):
    token = (await create_export_url(await create_member())).rpartition("/")[2]

    assert (await create_client(app, token).get("/members/me")).status_code == 401


async def test_export_omits_the_tasks_of_a_workspace_that_the_member_left(
    client, context, create_member
):
    member = await create_member()
    collaboration = await insert_collaboration(context, await create_member(), members=[member])
    path = f"/collaborations/{collaboration.id}"
    task = {"clientId": "task", "title": "Draft the survey"}
    (await member.client.post(f"{path}/tasks", json=task)).raise_for_status()
    await member.client.post(f"{path}/leave")

    content = await fetch_json(client, await create_export_url(member))

    assert content["createdTasks"] == []
