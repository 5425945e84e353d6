from sqlalchemy import insert, select, update

from teamwright.applications.closing import withdraw_applications_between
from teamwright.collaborations.listing_models import Listing
from teamwright.collaborations.models import Membership, Role
from teamwright.context import open_transaction
from teamwright.database import get_current_time
from teamwright.members.models import Block, Member
from tests.support.applications import (
    create_application,
    get_refusal,
    list_items,
    list_own_statuses,
    post_action,
)
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement


async def test_accepting_adds_a_membership(context, owner, applicant, role_id):
    await post_action(owner, await create_application(applicant, role_id), "accept")

    result = await execute_statement(context, select(Membership.member_id, Membership.role_id))
    assert result.all() == [(applicant.id, role_id)]


async def test_accepting_fills_one_seat(context, owner, applicant, role_id):
    await post_action(owner, await create_application(applicant, role_id), "accept")

    assert (await execute_statement(context, select(Role.filled))).scalar_one() == 1


async def test_a_filled_role_stops_matching_in_discover(context, owner, applicant, role_id):
    await post_action(owner, await create_application(applicant, role_id), "accept")

    assert (await execute_statement(context, select(Listing.open_skill_ids))).scalar_one() == []


async def test_accepting_withdraws_other_applications_to_that_collaboration_only(
    context, owner, applicant, role_id
):
    collaboration = await insert_collaboration(context, owner, roles=[{}, {}])
    await create_application(applicant, role_id)
    application_ids = [await create_application(applicant, id) for id in collaboration.role_ids]

    await post_action(owner, application_ids[0], "accept")

    assert await list_own_statuses(applicant) == ["pending", "withdrawn", "accepted"]


async def test_other_applications_stay_pending_when_the_last_seat_fills(
    create_member, owner, applicant, role_id
):
    await create_application(applicant, role_id)

    await post_action(owner, await create_application(await create_member(), role_id), "accept")

    [application] = await list_items(applicant, "/members/me/applications")
    assert (application["status"], application["role"]["filled"]) == ("pending", 1)


async def test_accepting_into_a_full_role_is_refused(create_member, owner, applicant, role_id):
    application_id = await create_application(applicant, role_id)
    await post_action(owner, await create_application(await create_member(), role_id), "accept")

    response = await post_action(owner, application_id, "accept")

    assert get_refusal(response) == (409, "role_full")


async def test_a_suspended_applicant_cannot_be_accepted(context, owner, applicant, role_id):
    application_id = await create_application(applicant, role_id)
    suspension = update(Member).values(suspended_at=get_current_time())
    await execute_statement(context, suspension.where(Member.id == applicant.id))

    response = await post_action(owner, application_id, "accept")

    assert get_refusal(response) == (409, "applicant_unavailable")


async def test_a_blocking_applicant_cannot_be_accepted(context, owner, applicant, role_id):
    application_id = await create_application(applicant, role_id)
    block = insert(Block).values(blocker_id=applicant.id, blocked_id=owner.id)
    await execute_statement(context, block)

    response = await post_action(owner, application_id, "accept")

    assert get_refusal(response) == (409, "applicant_unavailable")


async def test_the_applicant_reads_the_decline_note(owner, applicant, role_id):
    application_id = await create_application(applicant, role_id)

    await post_action(owner, application_id, "decline", note=" We need Swedish. ")

    [application] = await list_items(applicant, "/members/me/applications")
    assert (application["status"], application["declineNote"]) == ("declined", "We need Swedish.")


async def test_a_blank_decline_note_is_stored_as_null(owner, applicant, role_id):
    application_id = await create_application(applicant, role_id)

    response = await post_action(owner, application_id, "decline", note="  ")

    assert response.json()["declineNote"] is None


async def test_decline_the_rest_declines_only_that_role(context, owner, applicant):
    collaboration = await insert_collaboration(context, owner, roles=[{}, {}])
    for role_id in collaboration.role_ids:
        await create_application(applicant, role_id)

    response = await owner.client.post(f"/roles/{collaboration.role_ids[1]}/applications/decline")

    assert response.json() == {"declinedCount": 1}
    assert await list_own_statuses(applicant) == ["pending", "declined"]


async def test_decline_the_rest_keeps_the_accepted_member(create_member, owner, applicant, role_id):
    await create_application(await create_member(), role_id)
    await post_action(owner, await create_application(applicant, role_id), "accept")

    await owner.client.post(f"/roles/{role_id}/applications/decline", json={"note": "Filled."})

    assert await list_own_statuses(applicant) == ["accepted"]


async def test_withdrawing_between_two_members_spares_other_owners(
    context, create_member, owner, applicant, role_id
):
    other_collaboration = await insert_collaboration(context, await create_member())
    await create_application(applicant, role_id)
    await create_application(applicant, other_collaboration.role_ids[0])

    async with open_transaction(context) as db:
        await withdraw_applications_between(db, owner.id, applicant.id)

    assert await list_own_statuses(applicant) == ["pending", "withdrawn"]
