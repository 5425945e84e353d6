"""A member with activity in every area, and a reader of every GET route about it."""

import re
from dataclasses import dataclass
from itertools import product

from tests.support.collaborations import insert_collaboration
from tests.support.community import (
    accept_answer,
    post_answer,
    post_thread,
    send_report,
    upvote_post,
)
from tests.support.members import SignedInMember
from tests.support.profiles import complete_workspace, encode_image, send_avatar, send_endorsement
from tests.support.workspaces import Workspace, insert_workspace

# Each occurs only in the subject's profile.
PROFILE = {
    "display_name": "Wilhelmina Quist",
    "headline": "Zeppelin navigator",
    "bio": "Raised among xylophones.",
    "city": "Qaanaaq Heights",
    "skills": ["Falconry"],
    "interests": ["Numismatics"],
    "lat": 77.4712,
    "lng": -69.2311,
}
# Occurs in everything that the subject wrote outside the profile.
WRITTEN_TEXT = "Marmalade remark"
REQUIRED_QUERY_VALUES = {"kind": "skill", "q": "a"}


@dataclass
class MemberData:
    subject: SignedInMember
    # The subject's teammate, who is also a moderator and so can open every route.
    reader: SignedInMember
    joined: Workspace
    owned: Workspace
    completed: Workspace
    # Values for each path parameter of the OpenAPI file.
    path_values: dict[str, list[object]]


async def add_workspace_activity(workspace, subject):
    await workspace.create_task(subject, assignee=subject, title=WRITTEN_TEXT, state="done")
    await workspace.create_task(subject, assignee=subject, title=WRITTEN_TEXT)
    await workspace.create_message(subject, body=WRITTEN_TEXT)


async def add_community_activity(subject, reader):
    """Return the ids of a thread by each member."""
    own_thread = await post_thread(subject, title=WRITTEN_TEXT, body=WRITTEN_TEXT)
    await accept_answer(subject, await post_answer(reader, own_thread))
    other_thread = await post_thread(reader)
    await accept_answer(reader, await post_answer(subject, other_thread, WRITTEN_TEXT))
    await upvote_post(subject, other_thread)
    return [own_thread["id"], other_thread["id"]]


async def create_member_data(context, create_member):
    subject = await create_member(**PROFILE)
    reader = await create_member(is_moderator=True, plan="pro")
    avatar = (await send_avatar(subject, encode_image())).raise_for_status().json()

    joined = await insert_workspace(context, reader, subject)
    owned = await insert_workspace(context, subject, reader, need=WRITTEN_TEXT)
    completed = await insert_workspace(context, reader, subject)
    for workspace in (joined, owned, completed):
        await add_workspace_activity(workspace, subject)
    await complete_workspace(completed)
    (await send_endorsement(reader, subject, completed)).raise_for_status()
    (await send_endorsement(subject, reader, completed)).raise_for_status()

    listing = await insert_collaboration(context, subject, roles=[{"skills": ["Writing"]}])
    applied = await insert_collaboration(context, reader)
    path = f"/roles/{applied.role_ids[0]}/applications"
    (await subject.client.post(path, json={"pitch": WRITTEN_TEXT})).raise_for_status()
    (await subject.client.put(f"/collaborations/{applied.id}/save")).raise_for_status()

    thread_ids = await add_community_activity(subject, reader)
    return MemberData(
        subject,
        reader,
        joined,
        owned,
        completed,
        path_values={
            "member_id": [subject.id],
            "collaboration_id": [joined.id, owned.id, completed.id, listing.id, applied.id],
            "role_id": [*applied.role_ids, *listing.role_ids],
            "thread_id": thread_ids,
            "avatar_id": [avatar["avatarUrl"].rpartition("/")[2]],
        },
    )


async def report_subject(member_data):
    (await send_report(member_data.reader, "member", member_data.subject.id)).raise_for_status()


async def call_every_get_route(app, client, member_data):
    """Return the responses by route template. A new path parameter raises `KeyError`."""
    link = (await member_data.reader.client.post("/members/me/exports")).raise_for_status().json()
    path_values = member_data.path_values | {"token": [link["url"].rpartition("/")[2]]}
    responses = {}
    for template, operations in app.openapi()["paths"].items():
        if "get" not in operations:
            continue
        query = {
            parameter["name"]: REQUIRED_QUERY_VALUES[parameter["name"]]
            for parameter in operations["get"].get("parameters", [])
            if parameter["in"] == "query" and parameter["required"]
        }
        names = re.findall(r"{(\w+)}", template)
        responses[template] = [
            await client.get(template.format(**dict(zip(names, values, strict=True))), params=query)
            for values in product(*(path_values[name] for name in names))
        ]
    return responses


def find_routes_containing(responses, texts):
    """Return each (route template, text) pair in which a response holds the text."""
    return {
        (template, text)
        for template, route_responses in responses.items()
        for response in route_responses
        for text in texts
        if text.casefold() in response.text.casefold()
    }
