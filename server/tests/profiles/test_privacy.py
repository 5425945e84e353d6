import pytest

from teamwright.members.models import PrivacyField
from tests.support.member_data import (
    PROFILE,
    call_every_get_route,
    create_member_data,
    find_routes_containing,
    report_subject,
)
from tests.support.profiles import fetch_json, fetch_trust, send_endorsement, set_privacy

HIDDEN_TEXTS = [
    *(PROFILE[field] for field in ("headline", "bio", "city")),
    *PROFILE["skills"],
    *PROFILE["interests"],
    # The coordinates as stored. Each follows a colon, in compact and in indented JSON.
    *(":77.47", ":-69.23", ": 77.47", ": -69.23"),
]


async def fetch_member(client, member, **params):
    return await fetch_json(client, f"/members/{member.id}", **params)


@pytest.mark.parametrize("is_signed_in", [True, False])
async def test_no_get_route_reveals_hidden_values(
    app, context, client, create_member, is_signed_in
):
    member_data = await create_member_data(context, create_member)
    await set_privacy(member_data.subject, **dict.fromkeys(PrivacyField, "hidden"))
    await report_subject(member_data)

    reader_client = member_data.reader.client if is_signed_in else client
    responses = await call_every_get_route(app, reader_client, member_data)

    assert find_routes_containing(responses, [*HIDDEN_TEXTS, member_data.subject.email]) == set()
    assert find_routes_containing(responses, [PROFILE["display_name"]])


async def test_route_sweep_gets_a_success_from_every_route(app, context, create_member):
    member_data = await create_member_data(context, create_member)

    responses = await call_every_get_route(app, member_data.reader.client, member_data)

    refused_routes = [
        template
        for template, route_responses in responses.items()
        if not any(response.is_success for response in route_responses)
    ]
    assert refused_routes == []


@pytest.mark.parametrize("field", ["headline", "bio", "city", "skills"])
@pytest.mark.parametrize(
    ("visibility", "expected_viewers"),
    [
        ("public", ["self", "member", "signed_out"]),
        ("members", ["self", "member"]),
        ("hidden", ["self"]),
    ],
)
async def test_visibility_selects_the_viewers(
    client, owner, member, field, visibility, expected_viewers
):
    await set_privacy(member, **{field: visibility})

    clients = {"self": member.client, "member": owner.client, "signed_out": client}
    viewers = [name for name in clients if (await fetch_member(clients[name], member))[field]]

    assert viewers == expected_viewers


async def test_changing_one_field_keeps_the_others(member):
    await set_privacy(member, city="hidden")

    privacy = (await set_privacy(member, bio="public"))["privacy"]

    assert (privacy["city"], privacy["bio"], privacy["skills"]) == ("hidden", "public", "members")


async def test_trust_score_cannot_be_hidden(member):
    response = await member.client.patch("/members/me/privacy", json={"trustScore": "hidden"})

    assert response.status_code == 422


async def test_hidden_collaborations_are_not_listed(completed, owner, member):
    await set_privacy(member, collaborations="hidden")

    page = await fetch_json(owner.client, f"/members/{member.id}/completed-collaborations")

    assert page["items"] == []


async def test_hidden_collaborations_leave_only_the_score(completed, owner, member):
    await set_privacy(member, collaborations="hidden")

    trust = await fetch_trust(owner.client, member)

    assert trust["trustScore"] == 40
    assert [trust["completedCount"], trust["teammateCount"], trust["rolesHeld"]] == [None] * 3
    assert not any(entry["points"] for entry in trust["pointsByKind"])


async def test_hidden_endorsements_are_not_counted(completed, owner, member):
    await send_endorsement(owner, member, completed)
    await set_privacy(member, endorsements="hidden")

    trust = await fetch_trust(owner.client, member)

    assert (trust["endorsementCount"], trust["endorsedSkills"]) == (None, None)


async def test_endorsements_do_not_reveal_hidden_skills(completed, owner, member):
    await send_endorsement(owner, member, completed, "Writing")
    await set_privacy(member, skills="hidden")

    trust = await fetch_trust(owner.client, member)

    assert (trust["endorsementCount"], trust["endorsedSkills"]) == (1, None)


@pytest.mark.parametrize("audience", ["members", "public"])
async def test_view_as_matches_what_that_audience_gets(client, owner, member, audience):
    await set_privacy(member, headline="public", city="hidden")

    preview = await fetch_member(member.client, member, viewAs=audience)

    assert preview == await fetch_member(owner.client if audience == "members" else client, member)


async def test_view_as_gives_a_signed_out_reader_no_more(client, member):
    assert (await fetch_member(client, member, viewAs="members"))["city"] is None


async def test_blocked_member_sees_only_public_fields(owner, member):
    await set_privacy(member, headline="public")
    await member.client.put(f"/members/{owner.id}/block")

    profile = await fetch_member(owner.client, member)

    assert (profile["headline"], profile["city"]) == ("Engineer", None)


async def test_only_the_blocker_is_told_of_a_block(owner, member):
    await member.client.put(f"/members/{owner.id}/block")

    assert (await fetch_member(member.client, owner))["isBlocked"]
    assert not (await fetch_member(owner.client, member))["isBlocked"]
