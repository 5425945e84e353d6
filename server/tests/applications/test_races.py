"""Each request runs in its own transaction and connection, so these contend in PostgreSQL."""

import asyncio
from collections import Counter

import pytest
from sqlalchemy import func, select

from teamwright.collaborations.models import Membership, Role
from tests.support.applications import (
    create_application,
    list_own_statuses,
    post_action,
    post_application,
    post_invitation,
)
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement

CONTENDER_COUNT = 9
# Starting a pair of requests in both orders lets either one take the lock first.
START_ORDERS = pytest.mark.parametrize("step", [1, -1], ids=["forward", "reversed"])


async def count_statuses(requests):
    return Counter(response.status_code for response in await asyncio.gather(*requests))


async def count_seats(context):
    """Return the number of filled seats and the number of memberships."""
    membership_count = select(func.count()).select_from(Membership).scalar_subquery()
    result = await execute_statement(context, select(func.sum(Role.filled), membership_count))
    return tuple(result.one())


async def test_many_accepts_for_the_last_seat_fill_exactly_one(
    context, create_member, owner, role_id
):
    application_ids = [
        await create_application(await create_member(), role_id) for _ in range(CONTENDER_COUNT)
    ]

    statuses = await count_statuses(post_action(owner, id, "accept") for id in application_ids)

    assert statuses == {200: 1, 409: CONTENDER_COUNT - 1}
    assert await count_seats(context) == (1, 1)


async def test_accepting_one_member_for_several_roles_gives_one_seat(context, owner, applicant):
    collaboration = await insert_collaboration(context, owner, roles=[{}] * 4)
    application_ids = [await create_application(applicant, id) for id in collaboration.role_ids]

    statuses = await count_statuses(post_action(owner, id, "accept") for id in application_ids)

    assert statuses == {200: 1, 409: 3}
    assert await count_seats(context) == (1, 1)


async def test_parallel_applications_never_pass_the_plan_limit(context, owner, applicant):
    collaborations = [await insert_collaboration(context, owner) for _ in range(CONTENDER_COUNT)]

    statuses = await count_statuses(
        post_application(applicant, collaboration.role_ids[0]) for collaboration in collaborations
    )

    assert statuses == {201: 5, 403: CONTENDER_COUNT - 5}
    assert await list_own_statuses(applicant) == ["pending"] * 5


async def test_parallel_retries_create_one_application(applicant, role_id):
    statuses = await count_statuses(
        post_application(applicant, role_id) for _ in range(CONTENDER_COUNT)
    )

    assert statuses == {201: CONTENDER_COUNT}
    assert await list_own_statuses(applicant) == ["pending"]


@START_ORDERS
async def test_accept_against_withdraw_has_one_winner(context, owner, applicant, role_id, step):
    application_id = await create_application(applicant, role_id)
    requests = [
        post_action(owner, application_id, "accept"),
        post_action(applicant, application_id, "withdraw"),
    ]

    statuses = await count_statuses(requests[::step])

    assert statuses == {200: 1, 409: 1}
    outcome = (await list_own_statuses(applicant), await count_seats(context))
    assert outcome in [(["accepted"], (1, 1)), (["withdrawn"], (0, 0))]


@START_ORDERS
async def test_accept_against_decline_the_rest_has_one_winner(
    context, owner, applicant, role_id, step
):
    requests = [
        post_action(owner, await create_application(applicant, role_id), "accept"),
        owner.client.post(f"/roles/{role_id}/applications/decline"),
    ]

    statuses = await count_statuses(requests[::step])

    outcome = (statuses, await list_own_statuses(applicant), await count_seats(context))
    assert outcome in [({200: 2}, ["accepted"], (1, 1)), ({200: 1, 409: 1}, ["declined"], (0, 0))]


@START_ORDERS
async def test_apply_against_cancel_leaves_nothing_pending(
    owner, applicant, collaboration, role_id, step
):
    requests = [
        post_application(applicant, role_id),
        owner.client.post(f"/collaborations/{collaboration.id}/cancel"),
    ]

    statuses = await count_statuses(requests[::step])

    outcome = (statuses, await list_own_statuses(applicant))
    assert outcome in [({201: 1, 200: 1}, ["declined"]), ({409: 1, 200: 1}, [])]


async def test_two_owners_can_accept_each_other_at_once(context, owner, applicant, role_id):
    other_role_id = (await insert_collaboration(context, applicant)).role_ids[0]
    requests = [
        post_action(owner, await create_application(applicant, role_id), "accept"),
        post_action(applicant, await create_application(owner, other_role_id), "accept"),
    ]

    assert await count_statuses(requests) == {200: 2}


async def test_parallel_invitations_of_one_member_send_one(owner, applicant, role_id):
    statuses = await count_statuses(
        post_invitation(owner, role_id, applicant) for _ in range(CONTENDER_COUNT)
    )

    assert statuses == {201: 1, 409: CONTENDER_COUNT - 1}
