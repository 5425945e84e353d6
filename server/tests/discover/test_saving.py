from tests.support.discover import list_titles


async def test_saved_filter_lists_only_saved_collaborations(viewer, publish):
    collaboration = await publish(title="Saved")
    await publish(title="Not saved")

    await viewer.client.put(f"/collaborations/{collaboration.id}/save")

    assert await list_titles(viewer, saved=True) == ["Saved"]


async def test_saving_is_private_to_the_member(viewer, owner, publish):
    collaboration = await publish()

    await viewer.client.put(f"/collaborations/{collaboration.id}/save")

    assert await list_titles(owner, saved=True) == []


async def test_saving_twice_succeeds(viewer, publish):
    path = f"/collaborations/{(await publish()).id}/save"
    await viewer.client.put(path)

    assert (await viewer.client.put(path)).status_code == 204


async def test_unsaving_removes_it_from_the_filter(viewer, publish):
    path = f"/collaborations/{(await publish()).id}/save"
    await viewer.client.put(path)

    await viewer.client.delete(path)

    assert await list_titles(viewer, saved=True) == []


async def test_another_members_draft_cannot_be_saved(viewer, publish):
    draft = await publish(status="draft")

    response = await viewer.client.put(f"/collaborations/{draft.id}/save")

    assert response.status_code == 404
