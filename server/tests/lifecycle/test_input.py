import json

import pytest

from tests.support.drafts import build_draft_body, create_draft

ROLE = {"name": "Designer"}
MILESTONE = {"title": "Pilot", "dueDate": "2027-03-12"}


async def post_draft(owner, **fields):
    # `json.dumps` escapes a lone surrogate, which httpx's encoder rejects.
    content = json.dumps(build_draft_body(**fields))
    headers = {"Content-Type": "application/json"}
    return await owner.client.post("/collaborations", content=content, headers=headers)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "        "}, "title"),
        ({"title": "Idea"}, "title"),
        ({"title": "Booking\x00app"}, "title"),
        ({"title": "Booking \ud83d"}, "title"),
        ({"title": None}, "title"),
        ({"need": "a\x00b"}, "need"),
        ({"need": "a" * 3001}, "need"),
        ({"termsNote": "a\x00b"}, "termsNote"),
        ({"city": "a\x00b"}, "city"),
        ({"type": "hobby"}, "type"),
        ({"topics": list("abcdef")}, "topics"),
        ({"startDate": "2027-02-30"}, "startDate"),
        ({"startDate": "0001-01-01"}, "startDate"),
        ({"startDate": "2027-03-12", "targetEndDate": "2027-03-11"}, "targetEndDate"),
        ({"roles": [ROLE] * 21}, "roles"),
        ({"roles": [ROLE, {"name": "   "}]}, "roles[1].name"),
        ({"roles": [ROLE | {"seats": 0}]}, "roles[0].seats"),
        ({"roles": [ROLE | {"seats": 21}]}, "roles[0].seats"),
        ({"roles": [ROLE | {"hoursPerWeek": 2**40}]}, "roles[0].hoursPerWeek"),
        ({"roles": [ROLE | {"skills": ["a\x00b"]}]}, "roles[0].skills[0]"),
        ({"milestones": [MILESTONE] * 51}, "milestones"),
        ({"milestones": [MILESTONE | {"title": " "}]}, "milestones[0].title"),
        ({"milestones": [{"title": "Pilot"}]}, "milestones[0].dueDate"),
    ],
)
async def test_bad_input_is_reported_on_its_field(create_member, fields, expected_field):
    response = await post_draft(await create_member(), **fields)

    assert response.status_code == 422
    assert response.json()["fields"].keys() == {expected_field}


@pytest.mark.parametrize(("emoji_count", "expected_status"), [(100, 201), (101, 422)])
async def test_an_emoji_counts_as_one_character(create_member, emoji_count, expected_status):
    response = await post_draft(await create_member(), title="🚀" * emoji_count)

    assert response.status_code == expected_status


async def test_a_due_date_is_returned_as_the_same_calendar_day(create_member):
    draft = await create_draft(await create_member(), milestones=[MILESTONE])

    assert draft["milestones"][0]["dueDate"] == "2027-03-12"


async def test_a_collaboration_can_end_on_its_start_date(create_member):
    owner = await create_member()

    response = await post_draft(owner, startDate="2027-03-12", targetEndDate="2027-03-12")

    assert response.status_code == 201


async def test_a_start_date_after_the_stored_end_date_is_refused(create_member):
    owner = await create_member()
    draft = await create_draft(owner, targetEndDate="2027-05-30")

    response = await owner.client.patch(
        f"/collaborations/{draft['id']}", json={"startDate": "2027-06-01"}
    )

    assert response.json()["fields"].keys() == {"targetEndDate"}


async def test_skills_are_split_and_deduplicated(create_member):
    role = ROLE | {"skills": ["react native", "React  Native ", "Figma, UX research"]}

    draft = await create_draft(await create_member(), roles=[role])

    assert draft["roles"][0]["skills"] == ["React Native", "Figma", "UX research"]


async def test_a_city_takes_its_known_spelling(create_member):
    draft = await create_draft(await create_member(), city="malmo")

    assert draft["city"] == "Malmö"
