from sqlalchemy import select, update

from teamwright.applications.models import Application
from teamwright.collaborations.listing_models import Listing
from teamwright.collaborations.models import Milestone
from tests.support.collaborations import count_collaborations, insert_collaboration
from tests.support.database import execute_statement
from tests.support.drafts import create_draft, publish_draft

PILOT = {"title": "Pilot", "dueDate": "2027-03-12"}


async def patch_collaboration(owner, collaboration_id, **changes):
    return await owner.client.patch(f"/collaborations/{collaboration_id}", json=changes)


async def test_a_draft_needs_only_a_title(create_member):
    owner = await create_member()

    response = await owner.client.post("/collaborations", json={"title": "Tool library"})

    assert (response.status_code, response.json()["status"]) == (201, "draft")


async def test_an_absent_field_keeps_its_value(create_member):
    owner = await create_member()
    draft = await create_draft(owner, topics=["Health"], remote=False, milestones=[PILOT])

    response = await patch_collaboration(owner, draft["id"], title="A better title")

    edited = response.json()
    save_metadata = {name: edited[name] for name in ("updatedAt", "saveIds")}
    assert edited == draft | {"title": "A better title"} | save_metadata


async def test_editing_a_milestone_keeps_its_done_state(context, create_member):
    owner = await create_member()
    draft = await create_draft(owner, milestones=[PILOT])
    await publish_draft(owner, draft)
    await execute_statement(context, update(Milestone).values(done=True))
    renamed = draft["milestones"][0] | {"title": "Pilot in two clinics"}

    response = await patch_collaboration(owner, draft["id"], milestones=[renamed])

    assert response.json()["milestones"] == [renamed | {"done": True}]


async def test_an_omitted_milestone_is_deleted(create_member):
    owner = await create_member()
    draft = await create_draft(owner, milestones=[PILOT])

    response = await patch_collaboration(owner, draft["id"], milestones=[])

    assert response.json()["milestones"] == []


async def test_roles_keep_their_ids_when_reordered(create_member):
    owner = await create_member()
    draft = await create_draft(owner, roles=[{"name": "Designer"}, {"name": "Developer"}])

    response = await patch_collaboration(owner, draft["id"], roles=draft["roles"][::-1])

    assert response.json()["roles"] == draft["roles"][::-1]


async def test_the_id_of_another_collaborations_role_adds_a_role(create_member):
    owner, other_owner = await create_member(), await create_member()
    other_role = (await create_draft(other_owner))["roles"][0]

    draft = await create_draft(owner, roles=[other_role])

    assert draft["roles"][0]["id"] != other_role["id"]


async def test_seats_cannot_drop_below_filled(context, create_member):
    owner = await create_member()
    members = [await create_member(), await create_member()]
    collaboration = await insert_collaboration(context, owner, members=members)
    role = {"id": str(collaboration.role_ids[0]), "name": "Designer", "seats": 1}

    response = await patch_collaboration(owner, collaboration.id, roles=[role])

    assert response.json()["fields"].keys() == {"roles[0].seats"}


async def test_a_role_with_members_cannot_be_deleted(context, create_member):
    owner = await create_member()
    collaboration = await insert_collaboration(context, owner, members=[await create_member()])

    response = await patch_collaboration(owner, collaboration.id, roles=[{"name": "Developer"}])

    assert response.json()["fields"] == {
        "roles": "“Designer” has members. Remove them before you delete the role."
    }


async def test_deleting_a_role_declines_its_pending_applications(context, create_member):
    owner, applicant = await create_member(), await create_member()
    collaboration = await insert_collaboration(context, owner)
    path = f"/roles/{collaboration.role_ids[0]}/applications"
    await applicant.client.post(path, json={"pitch": "Hello"})

    await patch_collaboration(owner, collaboration.id, roles=[{"name": "Developer"}])

    status = (await execute_statement(context, select(Application.status))).scalar_one()
    assert status == "declined"


async def test_a_published_collaboration_keeps_at_least_one_role(context, create_member):
    owner = await create_member()
    collaboration = await insert_collaboration(context, owner)

    response = await patch_collaboration(owner, collaboration.id, roles=[])

    assert response.json()["fields"] == {"roles": "Add at least one role"}


async def test_editing_roles_updates_the_listing(context, create_member):
    owner = await create_member()
    collaboration = await insert_collaboration(context, owner)
    role = {"name": "Developer", "skills": ["Python", "SQL", "Go"]}

    await patch_collaboration(owner, collaboration.id, roles=[role])

    skill_ids = (await execute_statement(context, select(Listing.open_skill_ids))).scalar_one()
    assert len(skill_ids) == 3


async def test_deleting_a_draft_removes_it(context, create_member):
    owner = await create_member()
    draft = await create_draft(owner, milestones=[PILOT])

    await owner.client.delete(f"/collaborations/{draft['id']}")

    assert await count_collaborations(context) == 0
