"""Each action, for each kind of viewer, in each state."""

import pytest

from teamwright.applications.models import Application, ApplicationStatus
from teamwright.context import open_transaction
from tests.support.applications import get_refusal, post_action, post_application, post_invitation
from tests.support.collaborations import insert_collaboration

VIEWERS = ("owner", "teammate", "applicant", "visitor")
ACTIVE_STATUSES = {
    "apply": (403, 409, 409, 201),
    "accept": (200, 403, 403, 403),
    "decline": (200, 403, 403, 403),
    "withdraw": (404, 404, 200, 404),
    "decline_rest": (200, 403, 403, 403),
    "invite": (201, 403, 403, 403),
    "list_applications": (200, 403, 403, 403),
    "list_suggestions": (200, 403, 403, 403),
    "get_staffing": (200, 403, 403, 403),
}
ENDED_STATUSES = ACTIVE_STATUSES | {
    "apply": (403, 409, 409, 409),
    "accept": (409, 403, 403, 403),
    "decline": (409, 403, 403, 403),
    "withdraw": (404, 404, 409, 404),
    "invite": (409, 403, 403, 403),
}
# The HTTP status for each of VIEWERS, by state and action.
EXPECTED_STATUSES = {
    "open": ACTIVE_STATUSES,
    "in_progress": ACTIVE_STATUSES,
    "completed": ENDED_STATUSES,
    "cancelled": ENDED_STATUSES,
}
# A draft has no team and no applications: the statuses for its owner and for a visitor.
DRAFT_STATUSES = {
    "apply": (403, 404),
    "invite": (409, 404),
    "list_applications": (200, 404),
    "list_suggestions": (200, 404),
    "get_staffing": (200, 404),
}


async def insert_application(context, collaboration, member, status):
    async with open_transaction(context) as db:
        application = Application(
            collaboration_id=collaboration.id,
            role_id=collaboration.role_ids[0],
            member_id=member.id,
            pitch="An earlier pitch.",
            status=ApplicationStatus(status),
        )
        db.add(application)
    return application.id


async def send_action(action, viewer, collaboration, *, invitee, application_id=None):
    role_id = collaboration.role_ids[0]
    client = viewer.client
    requests = {
        "apply": lambda: post_application(viewer, role_id),
        "accept": lambda: post_action(viewer, application_id, "accept"),
        "decline": lambda: post_action(viewer, application_id, "decline"),
        "withdraw": lambda: post_action(viewer, application_id, "withdraw"),
        "decline_rest": lambda: client.post(f"/roles/{role_id}/applications/decline"),
        "invite": lambda: post_invitation(viewer, role_id, invitee),
        "list_applications": lambda: client.get(f"/collaborations/{collaboration.id}/applications"),
        "list_suggestions": lambda: client.get(f"/roles/{role_id}/suggested-members"),
        "get_staffing": lambda: client.get(f"/collaborations/{collaboration.id}/staffing"),
    }
    return await requests[action]()


@pytest.mark.parametrize("action", ACTIVE_STATUSES)
@pytest.mark.parametrize("state", EXPECTED_STATUSES)
async def test_each_viewer_gets_the_expected_status(context, create_member, state, action):
    members = {name: await create_member() for name in (*VIEWERS, "invitee")}
    application_status = "pending" if state in ("open", "in_progress") else "declined"

    async def send_on_new_collaboration(viewer):
        collaboration = await insert_collaboration(
            context, members["owner"], status=state, members=[members["teammate"]]
        )
        application_id = await insert_application(
            context, collaboration, members["applicant"], application_status
        )
        return await send_action(
            action, viewer, collaboration, invitee=members["invitee"], application_id=application_id
        )

    statuses = [(await send_on_new_collaboration(members[name])).status_code for name in VIEWERS]

    assert tuple(statuses) == EXPECTED_STATUSES[state][action]


@pytest.mark.parametrize("action", DRAFT_STATUSES)
async def test_a_draft_gives_the_expected_status(context, create_member, owner, applicant, action):
    draft = await insert_collaboration(context, owner, status="draft")
    invitee = await create_member()

    responses = [
        await send_action(action, viewer, draft, invitee=invitee) for viewer in (owner, applicant)
    ]

    assert tuple(response.status_code for response in responses) == DRAFT_STATUSES[action]


@pytest.mark.parametrize("action", ["accept", "decline", "withdraw"])
@pytest.mark.parametrize("status", ["accepted", "declined", "withdrawn"])
async def test_a_decided_application_is_final(
    context, owner, applicant, collaboration, status, action
):
    application_id = await insert_application(context, collaboration, applicant, status)

    response = await post_action(
        applicant if action == "withdraw" else owner, application_id, action
    )

    assert get_refusal(response) == (409, "application_not_pending")
    assert response.json()["message"] == f"This application was already {status}."
