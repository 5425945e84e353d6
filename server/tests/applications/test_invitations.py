from types import SimpleNamespace
from uuid import uuid4

from sqlalchemy import insert

from teamwright.members.models import Block
from tests.support.applications import (
    create_application,
    get_refusal,
    list_items,
    post_action,
    post_invitation,
)
from tests.support.collaborations import insert_collaboration
from tests.support.database import execute_statement


async def list_invitations(member):
    return await list_items(member, "/members/me/invitations")


async def test_the_invitee_sees_the_role_and_its_owner(owner, applicant, role_id):
    await post_invitation(owner, role_id, applicant)

    [item] = await list_invitations(applicant)

    assert (item["role"]["name"], item["owner"]["displayName"]) == ("Designer", "Nadia Okafor")


async def test_a_member_is_invited_once_per_role(owner, applicant, role_id):
    await post_invitation(owner, role_id, applicant)

    response = await post_invitation(owner, role_id, applicant)

    assert get_refusal(response) == (409, "already_invited")


async def test_an_owner_sends_at_most_20_invitations_a_day(context, owner, applicant, role_id):
    collaboration = await insert_collaboration(context, owner, roles=[{}] * 20)
    for other_role_id in collaboration.role_ids:
        (await post_invitation(owner, other_role_id, applicant)).raise_for_status()

    response = await post_invitation(owner, role_id, applicant)

    assert get_refusal(response) == (429, "rate_limited")


async def test_an_owner_cannot_invite_themselves(owner, role_id):
    assert get_refusal(await post_invitation(owner, role_id, owner)) == (409, "already_member")


async def test_a_pending_applicant_cannot_be_invited(owner, applicant, role_id):
    await create_application(applicant, role_id)

    assert get_refusal(await post_invitation(owner, role_id, applicant)) == (409, "already_applied")


async def test_a_full_role_takes_no_invitations(context, create_member, owner, applicant):
    roles = [{"seats": 1, "members": [await create_member()]}]
    collaboration = await insert_collaboration(context, owner, roles=roles)

    response = await post_invitation(owner, collaboration.role_ids[0], applicant)

    assert get_refusal(response) == (409, "role_full")


async def test_a_hidden_collaboration_takes_no_invitations(context, owner, applicant):
    collaboration = await insert_collaboration(context, owner, hidden=True)

    response = await post_invitation(owner, collaboration.role_ids[0], applicant)

    assert get_refusal(response) == (409, "collaboration_hidden")


async def test_a_blocking_member_looks_like_an_unknown_one(context, owner, applicant, role_id):
    block = insert(Block).values(blocker_id=applicant.id, blocked_id=owner.id)
    await execute_statement(context, block)

    blocked_response = await post_invitation(owner, role_id, applicant)
    unknown_response = await post_invitation(owner, role_id, SimpleNamespace(id=uuid4()))

    assert (blocked_response.status_code, blocked_response.json()) == (404, unknown_response.json())


async def test_applying_answers_the_invitation(owner, applicant, role_id):
    await post_invitation(owner, role_id, applicant)

    await create_application(applicant, role_id)

    assert await list_invitations(applicant) == []


async def test_an_earlier_application_does_not_answer_the_invitation(owner, applicant, role_id):
    await post_action(applicant, await create_application(applicant, role_id), "withdraw")

    await post_invitation(owner, role_id, applicant)

    assert len(await list_invitations(applicant)) == 1


async def test_a_dismissed_invitation_leaves_the_list(owner, applicant, role_id):
    invitation = (await post_invitation(owner, role_id, applicant)).json()

    await applicant.client.post(f"/invitations/{invitation['id']}/dismiss")

    assert await list_invitations(applicant) == []


async def test_only_the_invitee_can_dismiss_an_invitation(owner, applicant, role_id):
    invitation = (await post_invitation(owner, role_id, applicant)).json()

    response = await owner.client.post(f"/invitations/{invitation['id']}/dismiss")

    assert response.status_code == 404


async def test_an_invitation_leaves_the_list_when_its_role_fills(
    create_member, owner, applicant, role_id
):
    await post_invitation(owner, role_id, applicant)

    await post_action(owner, await create_application(await create_member(), role_id), "accept")

    assert await list_invitations(applicant) == []


async def test_an_invitation_leaves_the_list_after_joining_another_role(context, owner, applicant):
    role_ids = (await insert_collaboration(context, owner, roles=[{}, {}])).role_ids
    await post_invitation(owner, role_ids[0], applicant)

    await post_action(owner, await create_application(applicant, role_ids[1]), "accept")

    assert await list_invitations(applicant) == []
