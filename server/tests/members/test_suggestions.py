async def list_names(client, path, **params):
    return [item["name"] for item in (await client.get(path, params=params)).json()["items"]]


async def test_skill_suggestions_match_the_start_of_any_word(client):
    assert await list_names(client, "/tags", kind="skill", q="nativ") == ["React Native"]


async def test_percent_sign_is_not_a_wildcard(client):
    assert await list_names(client, "/tags", kind="skill", q="%") == []


async def test_tag_that_a_member_created_is_not_suggested(client, create_member):
    await create_member(skills=["Zither tuning"])

    assert await list_names(client, "/tags", kind="skill", q="zither") == []


async def test_city_suggestions_ignore_accents(client):
    assert await list_names(client, "/cities", q="malmo") == ["Malmö"]


async def test_nearest_city_prefers_the_large_city_to_its_suburb(client):
    response = await client.post("/cities/nearest", json={"lat": 48.84, "lng": 2.25})

    assert response.json() == {"name": "Paris", "country": "France"}


async def test_coordinate_far_from_any_city_is_not_found(client):
    assert (await client.post("/cities/nearest", json={"lat": 0, "lng": -30})).status_code == 404
