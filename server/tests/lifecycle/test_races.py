"""Each test sends two conflicting requests at once, in both orders."""

import asyncio

import pytest

from tests.support.collaborations import insert_collaboration


@pytest.fixture(params=[1, -1], ids=["in_order", "reversed"])
def send_together(request):
    """Return a function that runs requests concurrently and returns their status codes."""

    async def send_requests(*requests):
        responses = await asyncio.gather(*requests[:: request.param])
        return tuple(response.status_code for response in responses[:: request.param])

    return send_requests


async def test_accept_against_cancel_leaves_a_consistent_state(
    create_team, create_member, send_together
):
    team, applicant = await create_team(), await create_member()
    application = await team.send_application(applicant)

    status_codes = await send_together(
        team.owner.client.post(f"/applications/{application['id']}/accept"),
        team.owner.client.post(f"{team.path}/cancel"),
    )

    detail = await team.fetch_detail(applicant)
    role = detail["roles"][0]
    assert detail["status"] == "cancelled"
    assert (status_codes, role["application"]["status"], role["filled"], len(detail["team"])) in [
        ((200, 200), "accepted", 2, 2),
        ((409, 200), "declined", 1, 1),
    ]


async def test_accept_against_a_seat_reduction_never_overfills_the_role(
    create_team, create_member, send_together
):
    team = await create_team()
    application = await team.send_application(await create_member())
    role = {"id": str(team.role_id), "name": "Designer", "seats": 1}

    status_codes = await send_together(
        team.owner.client.post(f"/applications/{application['id']}/accept"),
        team.owner.client.patch(team.path, json={"roles": [role]}),
    )

    assert status_codes in [(200, 422), (409, 200)]


async def test_leave_against_remove_frees_one_seat(create_team, send_together):
    team = await create_team()

    status_codes = await send_together(
        team.member.client.post(f"{team.path}/leave"),
        team.owner.client.delete(f"{team.path}/members/{team.member.id}"),
    )

    assert status_codes in [(200, 404), (403, 200)]
    assert (await team.fetch_detail(team.owner))["roles"][0]["filled"] == 0


async def test_complete_against_cancel_has_one_winner(create_team, send_together):
    team = await create_team("in_progress")

    status_codes = await send_together(
        team.owner.client.post(f"{team.path}/complete"),
        team.owner.client.post(f"{team.path}/cancel"),
    )

    detail = await team.fetch_detail(team.owner)
    assert (status_codes, detail["status"], detail["owner"]["trustScore"]) in [
        ((200, 409), "completed", 40),
        ((409, 200), "cancelled", 0),
    ]


async def test_two_owners_on_each_others_teams_complete_without_a_deadlock(
    context, create_member, send_together
):
    first, second = await create_member(), await create_member()
    requests = []
    for owner, member in [(first, second), (second, first)]:
        collaboration = await insert_collaboration(
            context, owner, status="in_progress", members=[member]
        )
        requests.append(owner.client.post(f"/collaborations/{collaboration.id}/complete"))

    assert await send_together(*requests) == (200, 200)
