import pytest


async def set_responsibilities(workspace, editor, subject, text="Sensors"):
    path = f"{workspace.path}/members/{subject.id}"
    return await editor.client.patch(path, json={"responsibilities": text})


async def list_field(workspace, field):
    return [teammate[field] for teammate in await workspace.list_items("members")]


async def test_team_starts_with_the_owner(workspace):
    team = await workspace.list_items("members")

    assert [(row["member"]["displayName"], row["isOwner"], row["roleName"]) for row in team] == [
        ("Maya Lindqvist", True, None),
        ("Jun Watanabe", False, "Designer"),
    ]


async def test_former_member_is_not_listed(workspace):
    await workspace.remove_member()

    assert await list_field(workspace, "isOwner") == [True]


async def test_hidden_field_stays_hidden_from_the_team(workspace):
    await workspace.member.client.patch("/members/me/privacy", json={"city": "hidden"})

    assert (await list_field(workspace, "member"))[1]["city"] is None


async def test_tasks_are_counted_for_their_assignee(workspace):
    for state in ("todo", "doing", "done"):
        await workspace.create_task(assignee=workspace.member, state=state)

    assert await list_field(workspace, "openTaskCount") == [0, 2]
    assert await list_field(workspace, "doneTaskCount") == [0, 1]


@pytest.mark.parametrize(
    ("editor", "subject", "expected"),
    [
        ("owner", "owner", ["Sensors", None]),
        ("owner", "member", [None, "Sensors"]),
        ("member", "member", [None, "Sensors"]),
    ],
)
async def test_owner_or_that_member_edits_responsibilities(workspace, editor, subject, expected):
    await set_responsibilities(workspace, getattr(workspace, editor), getattr(workspace, subject))

    assert await list_field(workspace, "responsibilities") == expected


async def test_member_cannot_edit_the_responsibilities_of_another(workspace):
    response = await set_responsibilities(workspace, workspace.member, workspace.owner)

    assert response.status_code == 403


async def test_blank_text_clears_responsibilities(workspace):
    await set_responsibilities(workspace, workspace.member, workspace.member)

    response = await set_responsibilities(workspace, workspace.member, workspace.member, "  ")

    assert response.json()["responsibilities"] is None


async def test_outsider_cannot_be_given_responsibilities(workspace, create_member):
    response = await set_responsibilities(workspace, workspace.owner, await create_member())

    assert response.status_code == 404
