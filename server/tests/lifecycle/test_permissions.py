"""The response status of each action, for each kind of viewer, in each state."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest

from teamwright.applications.models import Application, Invitation
from teamwright.context import open_transaction
from tests.support.collaborations import insert_collaboration
from tests.support.members import SignedInMember

VIEWERS = ("owner", "member", "applicant", "declined", "invited", "visitor")

# Method, path and body. `{application}` is the applicant's and `{member}` is the member.
REQUESTS = {
    "view": ("GET", "/collaborations/{id}", None),
    "edit": ("PATCH", "/collaborations/{id}", {"title": "A better title"}),
    "delete": ("DELETE", "/collaborations/{id}", None),
    "publish": ("POST", "/collaborations/{id}/publish", None),
    "start": ("POST", "/collaborations/{id}/start", None),
    "complete": ("POST", "/collaborations/{id}/complete", None),
    "cancel": ("POST", "/collaborations/{id}/cancel", None),
    "leave": ("POST", "/collaborations/{id}/leave", None),
    "remove": ("DELETE", "/collaborations/{id}/members/{member}", None),
    "apply": ("POST", "/roles/{role}/applications", {"pitch": "A new pitch"}),
    "accept": ("POST", "/applications/{application}/accept", None),
    "decline": ("POST", "/applications/{application}/decline", None),
    "withdraw": ("POST", "/applications/{application}/withdraw", None),
    "invite": ("POST", "/roles/{role}/invitations", None),
}

# Each row has one status per entry of `VIEWERS`. A draft has no members or applicants.
ENDED = {
    "view": (200, 200, 200, 200, 200, 200),
    "edit": (409, 403, 403, 403, 403, 403),
    "delete": (409, 403, 403, 403, 403, 403),
    "publish": (409, 403, 403, 403, 403, 403),
    "start": (409, 403, 403, 403, 403, 403),
    "complete": (409, 403, 403, 403, 403, 403),
    "cancel": (409, 403, 403, 403, 403, 403),
    "leave": (403, 409, 403, 403, 403, 403),
    "remove": (409, 403, 403, 403, 403, 403),
    "apply": (403, 409, 409, 409, 409, 409),
    "accept": (409, 403, 403, 403, 403, 403),
    "decline": (409, 403, 403, 403, 403, 403),
    "withdraw": (404, 404, 409, 404, 404, 404),
    "invite": (409, 403, 403, 403, 403, 403),
}
ACTIVE = ENDED | {
    "edit": (200, 403, 403, 403, 403, 403),
    "cancel": (200, 403, 403, 403, 403, 403),
    "leave": (403, 200, 403, 403, 403, 403),
    "remove": (200, 403, 403, 403, 403, 403),
    "apply": (403, 409, 409, 201, 201, 201),
    "accept": (200, 403, 403, 403, 403, 403),
    "decline": (200, 403, 403, 403, 403, 403),
    "withdraw": (404, 404, 200, 404, 404, 404),
    "invite": (201, 403, 403, 403, 403, 403),
}
EXPECTED_STATUS_CODES = {
    "draft": {
        "view": (200, 404, 404, 404, 404, 404),
        "edit": (200, 404, 404, 404, 404, 404),
        "delete": (204, 404, 404, 404, 404, 404),
        "publish": (200, 404, 404, 404, 404, 404),
        "start": (409, 404, 404, 404, 404, 404),
        "complete": (409, 404, 404, 404, 404, 404),
        "cancel": (409, 404, 404, 404, 404, 404),
        "leave": (403, 404, 404, 404, 404, 404),
        "remove": (409, 404, 404, 404, 404, 404),
        "apply": (403, 404, 404, 404, 404, 404),
        "accept": (404, 404, 404, 404, 404, 404),
        "decline": (404, 404, 404, 404, 404, 404),
        "withdraw": (404, 404, 404, 404, 404, 404),
        "invite": (409, 404, 404, 404, 404, 404),
    },
    "open": ACTIVE | {"start": (200, 403, 403, 403, 403, 403)},
    "in_progress": ACTIVE | {"complete": (200, 403, 403, 403, 403, 403)},
    "completed": ENDED,
    "cancelled": ENDED,
}


@dataclass
class Scenario:
    """The ids that the paths of `REQUESTS` name."""

    id: UUID
    role: UUID
    member: UUID
    application: UUID


async def insert_scenario(context, status, viewers: dict[str, SignedInMember]):
    members = [] if status == "draft" else [viewers["member"]]
    collaboration = await insert_collaboration(
        context, viewers["owner"], status=status, members=members
    )
    scenario = Scenario(collaboration.id, collaboration.role_ids[0], viewers["member"].id, uuid4())
    if status == "draft":
        return scenario
    columns = {"collaboration_id": scenario.id, "role_id": scenario.role, "pitch": "Hello"}
    applicant_status = "pending" if status in ("open", "in_progress") else "declined"
    async with open_transaction(context) as db:
        db.add_all(
            [
                Application(
                    **columns,
                    id=scenario.application,
                    member_id=viewers["applicant"].id,
                    status=applicant_status,
                ),
                Application(**columns, member_id=viewers["declined"].id, status="declined"),
                Invitation(role_id=scenario.role, member_id=viewers["invited"].id),
            ]
        )
    return scenario


@pytest.mark.parametrize("action", REQUESTS)
@pytest.mark.parametrize("status", EXPECTED_STATUS_CODES)
async def test_each_viewer_gets_the_expected_status(context, create_member, status, action):
    viewers = {name: await create_member(plan="pro") for name in VIEWERS}
    method, path, body = REQUESTS[action]
    if action == "invite":
        body = {"memberId": str(viewers["visitor"].id)}

    status_codes = {}
    scenario = None
    for name, viewer in viewers.items():
        scenario = scenario or await insert_scenario(context, status, viewers)
        response = await viewer.client.request(method, path.format(**vars(scenario)), json=body)
        status_codes[name] = response.status_code
        # A refusal changes nothing, so only a success needs a new scenario.
        if response.is_success and method != "GET":
            scenario = None

    assert status_codes == dict(zip(VIEWERS, EXPECTED_STATUS_CODES[status][action], strict=True))
