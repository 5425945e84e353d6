from tests.support.applications import (
    create_application,
    list_items,
    post_action,
    post_application,
    post_invitation,
)
from tests.support.collaborations import insert_collaboration
from tests.support.mail import read_mail


async def list_activity(member):
    """Return the kind, the actor's name and the detail of each Activity item."""
    return [
        (item["kind"], item["actor"] and item["actor"]["displayName"], item["detail"])
        for item in await list_items(member, "/notifications")
    ]


async def test_the_owner_is_notified_of_an_application(owner, applicant, role_id):
    await create_application(applicant, role_id)

    assert await list_activity(owner) == [("application_received", "Maya Lindqvist", "Designer")]


async def test_the_applicant_is_notified_of_an_acceptance(owner, applicant, role_id):
    await post_action(owner, await create_application(applicant, role_id), "accept")

    assert await list_activity(applicant) == [("application_accepted", "Nadia Okafor", "Designer")]


async def test_decline_the_rest_notifies_each_applicant(create_member, owner, role_id):
    applicants = [await create_member() for _ in range(2)]
    for applicant in applicants:
        await create_application(applicant, role_id)

    await owner.client.post(f"/roles/{role_id}/applications/decline")

    expected_activity = [("application_declined", "Nadia Okafor", "Designer")]
    assert [await list_activity(member) for member in applicants] == [expected_activity] * 2


async def test_cancelling_notifies_applicants_without_an_actor(
    owner, applicant, collaboration, role_id
):
    await create_application(applicant, role_id)

    await owner.client.post(f"/collaborations/{collaboration.id}/cancel")

    assert await list_activity(applicant) == [("application_declined", None, "Designer")]


async def test_the_invitee_is_notified(owner, applicant, role_id):
    await post_invitation(owner, role_id, applicant)

    assert await list_activity(applicant) == [("invited", "Nadia Okafor", "Designer")]


async def test_an_application_is_mailed_with_its_quoted_pitch(context, owner, applicant, role_id):
    await create_application(applicant, role_id, "First line.\nSecond line.")

    [mail] = await read_mail(context, owner.email)

    assert mail.subject == "Maya Lindqvist applied as Designer"
    assert "> First line.\n> Second line." in mail.text


async def test_mail_does_not_reveal_the_other_members_address(context, owner, applicant, role_id):
    await create_application(applicant, role_id)

    [mail] = await read_mail(context, owner.email)

    assert applicant.email not in mail.text


async def test_an_acceptance_is_mailed_with_a_link_to_the_collaboration(
    context, owner, applicant, collaboration, role_id
):
    await post_action(owner, await create_application(applicant, role_id), "accept")

    [mail] = await read_mail(context, applicant.email)

    assert f"/share/collaborations/{collaboration.id}" in mail.text


async def test_a_decline_is_mailed_with_its_note(context, owner, applicant, role_id):
    application_id = await create_application(applicant, role_id)
    await post_action(owner, application_id, "decline", note="We need Swedish.")

    [mail] = await read_mail(context, applicant.email)

    assert "> We need Swedish." in mail.text


async def test_an_invitation_is_mailed(context, owner, applicant, role_id):
    await post_invitation(owner, role_id, applicant)

    [mail] = await read_mail(context, applicant.email)

    assert mail.subject == "Nadia Okafor invited you to apply as Designer"


async def test_the_mail_switch_stops_mail_but_not_activity(context, create_member, applicant):
    owner = await create_member(email_notifications=False)
    await create_application(applicant, (await insert_collaboration(context, owner)).role_ids[0])

    assert (len(await read_mail(context, owner.email)), len(await list_activity(owner))) == (0, 1)


async def test_a_refused_application_sends_no_mail(context, owner, applicant):
    collaboration = await insert_collaboration(context, owner, status="cancelled")

    await post_application(applicant, collaboration.role_ids[0])

    assert await read_mail(context, owner.email) == []
