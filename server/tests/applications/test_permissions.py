"""The owner-only routes, and final decisions. tests/lifecycle has the full table of actions."""

import pytest

from tests.support.applications import create_application, get_refusal, post_action
from tests.support.collaborations import insert_collaboration

OWNER_ROUTES = [
    ("POST", "/roles/{role_id}/applications/decline"),
    ("GET", "/roles/{role_id}/suggested-members"),
    ("GET", "/collaborations/{id}/applications"),
    ("GET", "/collaborations/{id}/staffing"),
]
STATUS_BY_ACTION = {"accept": "accepted", "decline": "declined", "withdraw": "withdrawn"}


@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
@pytest.mark.parametrize(
    ("status", "expected_codes"),
    [
        ("draft", [200, 404]),
        ("open", [200, 403, 403]),
        ("in_progress", [200, 403, 403]),
        ("completed", [200, 403, 403]),
        ("cancelled", [200, 403, 403]),
    ],
)
async def test_only_the_owner_manages_applicants(
    context, create_member, owner, applicant, method, path, status, expected_codes
):
    team = [] if status == "draft" else [await create_member()]
    collaboration = await insert_collaboration(context, owner, status=status, members=team)
    path = path.format(id=collaboration.id, role_id=collaboration.role_ids[0])

    responses = [await viewer.client.request(method, path) for viewer in (owner, applicant, *team)]

    assert [response.status_code for response in responses] == expected_codes


@pytest.mark.parametrize("second_action", STATUS_BY_ACTION)
@pytest.mark.parametrize("first_action", STATUS_BY_ACTION)
async def test_a_decided_application_is_final(
    owner, applicant, role_id, first_action, second_action
):
    actors = {"accept": owner, "decline": owner, "withdraw": applicant}
    application_id = await create_application(applicant, role_id)
    await post_action(actors[first_action], application_id, first_action)

    response = await post_action(actors[second_action], application_id, second_action)

    assert get_refusal(response) == (409, "application_not_pending")
    assert response.json()["message"].endswith(f"already {STATUS_BY_ACTION[first_action]}.")
