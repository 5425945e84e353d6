"""Each test saves from a form that was loaded before another save."""

import asyncio
from dataclasses import dataclass
from uuid import uuid4

import pytest

from teamwright.collaborations.listing_models import MAX_ROLES
from teamwright.workspace.milestones import MAX_MILESTONES
from tests.support.drafts import create_draft, publish_draft
from tests.support.members import SignedInMember


@dataclass
class Form:
    """An edit form that keeps the `detail` it loaded, whatever is saved later."""

    owner: SignedInMember
    detail: dict

    async def save_rows(self, name, rows):
        body = {name: rows, f"base{name.title()}": self.detail[name]}
        return await self.owner.client.patch(f"/collaborations/{self.detail['id']}", json=body)


@pytest.fixture
async def form(create_member):
    owner = await create_member()
    draft = await create_draft(
        owner,
        roles=[{"name": "Designer"}, {"name": "Developer"}],
        milestones=[build_milestone("Pilot")],
    )
    await publish_draft(owner, draft)
    return Form(owner, draft)


def build_role(name):
    return {"id": str(uuid4()), "name": name}


def build_milestone(title):
    return {"id": str(uuid4()), "title": title, "dueDate": "2027-03-12"}


def list_role_names(response):
    return [role["name"] for role in response.json()["roles"]]


def list_milestone_titles(response):
    return [milestone["title"] for milestone in response.json()["milestones"]]


async def test_a_role_added_by_another_save_is_kept(form):
    roles = form.detail["roles"]
    await form.save_rows("roles", [*roles, build_role("Writer")])

    response = await form.save_rows("roles", [*roles, build_role("Tester")])

    assert list_role_names(response) == ["Designer", "Developer", "Tester", "Writer"]


async def test_applications_to_a_role_added_by_another_save_stay_pending(form, create_member):
    roles, applicant = form.detail["roles"], await create_member()
    writer = (await form.save_rows("roles", [*roles, build_role("Writer")])).json()["roles"][2]
    await applicant.client.post(f"/roles/{writer['id']}/applications", json={"pitch": "Hello"})

    response = await form.save_rows("roles", roles[:1])

    assert response.json()["pendingApplicationCount"] == 1


async def test_simultaneous_saves_keep_every_new_role(form):
    roles = form.detail["roles"]
    names = ["Tester", "Translator", "Writer"]

    await asyncio.gather(*(form.save_rows("roles", [*roles, build_role(name)]) for name in names))

    response = await form.owner.client.get(f"/collaborations/{form.detail['id']}")
    assert sorted(list_role_names(response)) == ["Designer", "Developer", *names]


async def test_changes_to_different_fields_of_a_role_are_merged(form):
    designer, developer = form.detail["roles"]
    await form.save_rows("roles", [designer | {"seats": 3, "skills": ["Figma"]}, developer])

    response = await form.save_rows("roles", [designer | {"name": "Lead designer"}, developer])

    expected_role = designer | {"name": "Lead designer", "seats": 3, "skills": ["Figma"]}
    assert response.json()["roles"] == [expected_role, developer]


async def test_the_later_change_to_the_same_field_is_stored(form):
    designer, developer = form.detail["roles"]
    await form.save_rows("roles", [designer | {"name": "UX designer"}, developer])

    response = await form.save_rows("roles", [designer | {"name": "Lead designer"}, developer])

    assert list_role_names(response) == ["Lead designer", "Developer"]


async def test_an_unedited_role_that_another_save_deleted_stays_deleted(form):
    designer, developer = form.detail["roles"]
    await form.save_rows("roles", [designer])

    response = await form.save_rows("roles", [designer, developer, build_role("Writer")])

    assert list_role_names(response) == ["Designer", "Writer"]


async def test_an_edited_role_that_another_save_deleted_is_added_again(form):
    designer, developer = form.detail["roles"]
    await form.save_rows("roles", [designer])

    response = await form.save_rows("roles", [designer, developer | {"seats": 2}])

    assert list_role_names(response) == ["Designer", "Developer"]


async def test_a_retry_does_not_duplicate_a_new_role(form):
    roles = [*form.detail["roles"], build_role("Writer")]
    await form.save_rows("roles", roles)

    response = await form.save_rows("roles", roles)

    assert list_role_names(response) == ["Designer", "Developer", "Writer"]


async def test_a_retry_adds_a_new_role_that_another_save_deleted(form):
    roles = [*form.detail["roles"], build_role("Writer")]
    other_form = Form(form.owner, (await form.save_rows("roles", roles)).json())
    await other_form.save_rows("roles", form.detail["roles"])

    response = await form.save_rows("roles", roles)

    assert list_role_names(response) == ["Designer", "Developer", "Writer"]


async def test_a_new_role_can_be_deleted_by_the_id_that_added_it(form):
    roles = [*form.detail["roles"], build_role("Writer")]
    await form.save_rows("roles", roles)
    saved_form = Form(form.owner, form.detail | {"roles": roles})

    response = await saved_form.save_rows("roles", roles[:2])

    assert list_role_names(response) == ["Designer", "Developer"]


async def test_merged_roles_cannot_exceed_the_limit(form):
    roles = form.detail["roles"]
    await form.save_rows("roles", roles + [build_role("Writer") for _ in range(MAX_ROLES - 2)])

    response = await form.save_rows("roles", [*roles, build_role("Tester")])

    assert response.json()["fields"].keys() == {"roles"}


async def test_a_milestone_added_in_the_workspace_is_kept(form):
    path = f"/collaborations/{form.detail['id']}/milestones"
    await form.owner.client.post(path, json={"title": "Launch", "dueDate": "2027-04-01"})

    response = await form.save_rows("milestones", [])

    assert list_milestone_titles(response) == ["Launch"]


async def test_a_due_date_changed_in_the_workspace_survives_a_rename(form):
    pilot = form.detail["milestones"][0]
    await form.owner.client.patch(f"/milestones/{pilot['id']}", json={"dueDate": "2027-04-01"})

    response = await form.save_rows("milestones", [pilot | {"title": "Trial"}])

    assert response.json()["milestones"] == [pilot | {"title": "Trial", "dueDate": "2027-04-01"}]


async def test_an_edited_milestone_that_was_deleted_in_the_workspace_is_added_again(form):
    pilot = form.detail["milestones"][0]
    await form.owner.client.delete(f"/milestones/{pilot['id']}")

    response = await form.save_rows("milestones", [pilot | {"title": "Trial"}])

    assert list_milestone_titles(response) == ["Trial"]


async def test_merged_milestones_cannot_exceed_the_limit(form):
    await form.save_rows("milestones", [build_milestone("Demo") for _ in range(MAX_MILESTONES)])

    response = await form.save_rows("milestones", [build_milestone("Launch")])

    assert response.json()["fields"].keys() == {"milestones"}
