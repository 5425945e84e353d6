import os
import sys
from asyncio import create_subprocess_exec
from pathlib import Path
from subprocess import PIPE

import pytest

from teamwright.moderation.command import UnknownMemberError, run_action
from tests.support.collaborations import insert_collaboration
from tests.support.community import send_decision, send_report


async def test_the_command_appoints_a_moderator_with_only_a_database_url(context, reader):
    process = await create_subprocess_exec(
        *(sys.executable, "-m", "teamwright.moderation.command", "appoint", reader.email.upper()),
        cwd=Path(__file__).parents[2],
        env={**os.environ, "DATABASE_URL": context.settings.database_url},
        stdout=PIPE,
    )
    output, _ = await process.communicate()

    assert output.decode().strip() == f"{reader.email} is a moderator."
    assert (await reader.client.get("/moderation/queue")).status_code == 200


async def test_a_removed_moderator_loses_the_queue_at_once(context, moderator):
    await run_action(context.settings, "remove", moderator.email)

    assert (await moderator.client.get("/moderation/queue")).status_code == 403


async def test_lifting_a_suspension_lists_the_members_collaborations_again(
    context, moderator, author, reader
):
    collaboration = await insert_collaboration(context, author)
    await send_report(reader, "member", author.id)
    (await send_decision(moderator, "suspend", "member", author.id)).raise_for_status()

    await run_action(context.settings, "unsuspend", author.email)

    page = (await reader.client.get("/collaborations")).json()
    assert [item["id"] for item in page["items"]] == [str(collaboration.id)]


async def test_an_unknown_address_is_named_in_the_error(context):
    with pytest.raises(UnknownMemberError, match=r"nobody@example\.com"):
        await run_action(context.settings, "appoint", "nobody@example.com")
