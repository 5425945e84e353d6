import pytest

from teamwright.pagination import encode_cursor
from tests.support.discover import list_titles

UUID_TEXT = "00000000-0000-4000-8000-000000000000"


@pytest.fixture
async def catalog(publish):
    await publish(
        title="Game engine",
        type="project",
        model="paid",
        remote=True,
        roles=[{"skills": ["C++", "React Native"]}],
    )
    await publish(
        title="Game studio",
        type="business",
        model="equity",
        city="Malmö",
        roles=[{"skills": ["C#"]}],
    )
    await publish(
        title="Soil study", type="research", model="paid", city="Oslo", roles=[{"skills": ["C"]}]
    )


@pytest.mark.usefixtures("catalog")
@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({"type": "business"}, {"Game studio"}),
        ({"type": ["project", "research"]}, {"Game engine", "Soil study"}),
        ({"model": "paid"}, {"Game engine", "Soil study"}),
        ({"skill": "c"}, {"Soil study"}),
        ({"skill": "c++"}, {"Game engine"}),
        ({"skill": ["C#", "C"]}, {"Game studio", "Soil study"}),
        ({"skill": "react  Native "}, {"Game engine"}),
        ({"skill": "No such skill"}, set()),
        ({"remote": True}, {"Game engine"}),
        ({"remote": False}, {"Game studio", "Soil study"}),
        ({"city": " malmo"}, {"Game studio"}),
        ({"model": "paid", "city": "Oslo"}, {"Soil study"}),
        ({"q": "game", "model": "paid"}, {"Game engine"}),
        ({"q": "game", "skill": "C#", "type": "business", "city": "Malmö"}, {"Game studio"}),
    ],
    ids=str,
)
async def test_filters_select_collaborations(viewer, params, expected_titles):
    assert set(await list_titles(viewer, **params)) == expected_titles


async def test_skill_filter_ignores_full_roles(viewer, publish, create_member):
    await publish(roles=[{"skills": ["Figma"], "seats": 1, "members": [await create_member()]}])

    assert await list_titles(viewer, skill="Figma") == []


@pytest.mark.parametrize(
    "params",
    [
        {"type": "hobby"},
        {"model": "free"},
        {"remote": "maybe"},
        {"saved": "maybe"},
        {"skill": " "},
        {"skill": "a\0"},
        {"skill": "x" * 41},
        {"skill": [f"skill {index}" for index in range(21)]},
        {"q": "a\0"},
        {"q": "x" * 101},
        {"city": "a\0"},
        {"limit": 0},
        {"limit": 101},
    ],
    ids=lambda params: ascii(params)[:30],
)
async def test_malformed_filter_is_refused(viewer, params):
    response = await viewer.client.get("/collaborations", params=params)

    assert response.status_code == 422


@pytest.mark.parametrize("path", ["/collaborations", "/recommendations"])
@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "ö",
        encode_cursor([1]),
        encode_cursor([2**40, "2027-01-01T00:00:00Z", UUID_TEXT]),
        encode_cursor([1, "0001-01-01T00:00:00+14:00", UUID_TEXT]),
        encode_cursor([1, "2027-01-01T00:00:00Z", "not a uuid"]),
    ],
)
async def test_malformed_cursor_is_refused(viewer, path, cursor):
    response = await viewer.client.get(path, params={"cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cursor"])
