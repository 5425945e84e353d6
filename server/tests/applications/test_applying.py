from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert, update

from teamwright.collaborations.models import Role
from teamwright.database import get_current_time
from teamwright.members.models import Block, Member
from tests.support.applications import (
    create_application,
    get_refusal,
    list_items,
    list_own_statuses,
    post_action,
    post_application,
)
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement


async def apply_to_new_roles(context, owner, applicant, role_count):
    collaboration = await insert_collaboration(context, owner, roles=[{}] * role_count)
    return [await create_application(applicant, role_id) for role_id in collaboration.role_ids]


async def test_an_application_starts_pending(applicant, role_id):
    response = await post_application(applicant, role_id, "  I can start in May.\r\n")

    assert response.status_code == 201
    assert (response.json()["status"], response.json()["pitch"]) == (
        "pending",
        "I can start in May.",
    )


async def test_a_retry_returns_the_same_application(applicant, role_id):
    first_id = await create_application(applicant, role_id)

    assert await create_application(applicant, role_id) == first_id


async def test_a_retry_does_not_notify_the_owner_again(owner, applicant, role_id):
    await create_application(applicant, role_id)
    await create_application(applicant, role_id)

    assert len(await list_items(owner, "/notifications")) == 1


async def test_a_retry_after_the_acceptance_returns_the_application(owner, applicant, role_id):
    await post_action(owner, await create_application(applicant, role_id), "accept")

    response = await post_application(applicant, role_id)

    assert response.json()["status"] == "accepted"


async def test_a_retry_of_the_last_allowed_application_succeeds(context, owner, applicant, role_id):
    await apply_to_new_roles(context, owner, applicant, 4)
    application_id = await create_application(applicant, role_id)

    assert await create_application(applicant, role_id) == application_id


async def test_a_second_pitch_for_a_pending_role_is_refused(applicant, role_id):
    await create_application(applicant, role_id)

    response = await post_application(applicant, role_id, "Another pitch.")

    assert get_refusal(response) == (409, "already_applied")


async def test_a_member_can_apply_again_after_withdrawing(applicant, role_id):
    await post_action(applicant, await create_application(applicant, role_id), "withdraw")

    await create_application(applicant, role_id)

    assert await list_own_statuses(applicant) == ["pending", "withdrawn"]


async def test_a_member_can_apply_again_after_a_decline(owner, applicant, role_id):
    await post_action(owner, await create_application(applicant, role_id), "decline")

    await create_application(applicant, role_id)

    assert await list_own_statuses(applicant) == ["pending", "declined"]


async def test_a_sixth_application_to_one_role_in_a_day_is_refused(applicant, role_id):
    for _ in range(5):
        await post_action(applicant, await create_application(applicant, role_id), "withdraw")

    assert get_refusal(await post_application(applicant, role_id)) == (429, "rate_limited")


async def test_a_full_role_refuses_applications(context, create_member, owner, applicant):
    roles = [{"seats": 1, "members": [await create_member()]}]
    collaboration = await insert_collaboration(context, owner, roles=roles)

    response = await post_application(applicant, collaboration.role_ids[0])

    assert get_refusal(response) == (409, "role_full")


async def test_a_deleted_role_refuses_applications(context, applicant, role_id):
    await execute_statement(context, update(Role).values(deleted_at=get_current_time()))

    assert (await post_application(applicant, role_id)).status_code == 404


async def test_an_unknown_role_is_not_found(applicant):
    assert (await post_application(applicant, uuid4())).status_code == 404


async def test_a_blocked_member_cannot_apply(context, owner, applicant, role_id):
    block = insert(Block).values(blocker_id=owner.id, blocked_id=applicant.id)
    await execute_statement(context, block)

    assert (await post_application(applicant, role_id)).status_code == 404


async def test_a_suspended_owner_takes_no_applications(context, owner, applicant, role_id):
    suspension = update(Member).where(Member.id == owner.id).values(suspended_at=get_current_time())
    await execute_statement(context, suspension)

    assert (await post_application(applicant, role_id)).status_code == 404


@pytest.mark.parametrize(
    ("pitch", "message"),
    [
        ("   ", "This can't be empty."),
        ("a\x00b", "This contains a character that can't be saved."),
        ("🙂" * 1001, "Use at most 1,000 characters."),
    ],
    ids=["spaces", "nul", "too_long"],
)
async def test_an_invalid_pitch_gets_a_message_on_its_field(applicant, role_id, pitch, message):
    response = await post_application(applicant, role_id, pitch)

    assert response.json()["fields"] == {"pitch": message}


async def test_the_pitch_limit_counts_code_points(applicant, role_id):
    assert (await post_application(applicant, role_id, "🙂" * 1000)).status_code == 201


@pytest.mark.parametrize(("plan", "limit"), [("free", 5), ("creators", 20)])
async def test_the_plan_limits_pending_applications(
    context, create_member, owner, role_id, plan, limit
):
    applicant = await create_member(plan=plan)
    await apply_to_new_roles(context, owner, applicant, limit)

    response = await post_application(applicant, role_id)

    assert get_refusal(response) == (403, "plan_limit_reached")


async def test_pro_has_no_limit(context, create_member, owner, role_id):
    applicant = await create_member(plan="pro")
    await apply_to_new_roles(context, owner, applicant, 20)

    assert (await post_application(applicant, role_id)).status_code == 201


async def test_an_expired_plan_has_the_free_limit(context, create_member, owner, role_id):
    applicant = await create_member(plan="pro")
    await apply_to_new_roles(context, owner, applicant, 6)
    yesterday = get_current_time() - timedelta(days=1)
    await execute_statement(context, update(Member).values(plan_expires_at=yesterday))

    response = await post_application(applicant, role_id)

    assert response.json()["message"] == "Free covers 5 pending applications."


async def test_withdrawing_frees_the_allowance(context, owner, applicant):
    application_ids = await apply_to_new_roles(context, owner, applicant, 5)

    await post_action(applicant, application_ids[0], "withdraw")

    response = await applicant.client.get("/members/me/application-allowance")
    assert response.json() == {"pendingCount": 4, "limit": 5}
