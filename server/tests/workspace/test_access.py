import pytest

READ_ROUTES = [
    ("GET", f"{{workspace}}/{resource}")
    for resource in ("workspace", "tasks", "messages", "milestones", "members")
]
WRITE_ROUTES = [
    ("POST", "{workspace}/tasks"),
    ("PATCH", "/tasks/{task_id}"),
    ("DELETE", "/tasks/{task_id}"),
    ("POST", "{workspace}/messages"),
    ("DELETE", "/messages/{message_id}"),
    ("POST", "{workspace}/milestones"),
    ("PATCH", "/milestones/{milestone_id}"),
    ("DELETE", "/milestones/{milestone_id}"),
    ("PATCH", "{workspace}/members/{member_id}"),
]
ALL_ROUTES = [*READ_ROUTES, *WRITE_ROUTES, ("PUT", "{workspace}/read-marker")]
# Valid for every route, since each ignores the fields of the others.
BODY = {
    "clientId": "new",
    "title": "Title",
    "body": "Body",
    "dueDate": "2027-03-12",
    "responsibilities": "Sensors",
    "lastReadSequence": 1,
}


@pytest.fixture
async def request_routes(workspace):
    """Return a function that requests routes as a member, and returns their distinct statuses."""
    path_values = {
        "workspace": workspace.path,
        "task_id": (await workspace.create_task())["id"],
        "message_id": (await workspace.create_message())["id"],
        "milestone_id": (await workspace.create_milestone())["id"],
        "member_id": workspace.member.id,
    }

    async def request_as(member, routes):
        responses = [
            await member.client.request(method, path.format(**path_values), json=BODY)
            for method, path in routes
        ]
        return {response.status_code for response in responses}

    return request_as


async def test_outsider_reaches_nothing(request_routes, create_member):
    assert await request_routes(await create_member(), ALL_ROUTES) == {404}


async def test_removed_member_reaches_nothing(request_routes, workspace):
    await workspace.remove_member()

    assert await request_routes(workspace.member, ALL_ROUTES) == {404}


async def test_draft_has_no_workspace(request_routes, workspace):
    await workspace.set_status("draft")

    assert await request_routes(workspace.owner, ALL_ROUTES) == {404}


async def test_workspace_is_writable_from_publication(request_routes, workspace):
    await workspace.set_status("open")

    assert await request_routes(workspace.owner, WRITE_ROUTES) == {200, 201, 204}


@pytest.mark.parametrize("status", ["completed", "cancelled"])
async def test_ended_workspace_refuses_writes(request_routes, workspace, status):
    await workspace.set_status(status)

    assert await request_routes(workspace.owner, WRITE_ROUTES) == {409}


async def test_ended_workspace_stays_readable(request_routes, workspace):
    await workspace.set_status("completed")

    assert await request_routes(workspace.member, READ_ROUTES) == {200}


@pytest.mark.parametrize(("status", "expected"), [("in_progress", False), ("cancelled", True)])
async def test_overview_tells_whether_the_workspace_is_read_only(workspace, status, expected):
    await workspace.set_status(status)

    overview = (await workspace.member.client.get(f"{workspace.path}/workspace")).json()

    assert overview["isReadOnly"] is expected
