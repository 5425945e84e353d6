import pytest

from tests.support.discover import list_titles


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"title": "Beekeeping guide"}, id="title"),
        pytest.param({"need": "Someone who knows beekeeping."}, id="need"),
        pytest.param({"topics": ["Beekeeping"]}, id="topic"),
        pytest.param({"roles": [{"name": "Beekeeping mentor"}]}, id="role name"),
        pytest.param({"roles": [{"skills": ["Beekeeping"]}]}, id="skill"),
    ],
)
async def test_search_covers_each_field(viewer, publish, fields):
    await publish(title="Unrelated")
    await publish(**fields)

    assert await list_titles(viewer, q="beekeeping") == [
        fields.get("title", "Booking app for rural clinics")
    ]


@pytest.mark.parametrize(
    ("q", "matching_text", "other_text"),
    [
        ("malmo", "Cycling in Malmö", "Cycling in Malta"),
        ("MALMÖ", "Cycling in Malmo", "Cycling in Malta"),
        ("React  Native ", "react native app", "react web app"),
        ("photog", "Photography course", "Photo course"),
        ("lab mob", "Mobile repair lab", "Mobile repair van"),
        ("art", "Art fair", "Startup fair"),
        ("C++", "Engine in C++, mostly", "Engine in C# or C"),
        ("c#", "Tools in (C#)", "Tools in C++ or C"),
        (".NET", "Port to .NET", "A network on the net"),
        (".net", "Port to ASP.NET", "A network on the net"),
        ("js", "A Node.js service", "A Java service"),
        ("100%", "100% remote", "1000 users, 100 a day"),
        ("%", "A 5% share", "A fair share"),
        ("_", "Rename user_id", "Rename it"),
        ("'", "O'Neill's shop", "The shop"),
        ("o’neill", "O'Neill's shop", "The shop"),
        ('"design system"', "A design system", "A design studio"),
        ("\\", "A back\\slash", "A slash"),
        ("tea & !(cake):*", "Tea and cake", "Tea alone"),
        ("🚀", "Launch 🚀", "Launch 🎉"),
        ("設計", "東京でアプリを設計する", "東京でアプリを開発する"),
        ("アプリ", "東京でアプリを設計する", "東京でプリントする"),
        ("京", "東京の庭", "大阪の庭"),
        ("python开发", "招聘Python开发者", "招聘Java开发者"),
        ("ออกแบบ", "นักออกแบบแอป", "นักเขียนแอป"),
        ("디자", "앱 디자이너를 찾습니다", "앱 개발자를 찾습니다"),
        ("किता", "किताब की दुकान", "कातिब की दुकान"),
        ("ДИЗАЙ", "Нужен дизайнер", "Нужен инженер"),
    ],
)
async def test_search_finds_only_the_matching_text(viewer, publish, q, matching_text, other_text):
    for text in (matching_text, other_text):
        await publish(title=text, need="")

    assert await list_titles(viewer, q=q) == [matching_text]


async def test_blank_search_lists_everything(viewer, publish):
    await publish(title="Anything")

    assert await list_titles(viewer, q="   ") == ["Anything"]


async def test_need_of_one_very_long_word_is_searchable(viewer, publish):
    await publish(title="Long word", need="ä" * 1500 + "я" * 1500)

    assert await list_titles(viewer, q="aaa") == ["Long word"]


async def test_results_are_in_match_order(viewer, publish):
    await publish(title="Garden design", roles=[{"skills": ["Figma"]}])
    await publish(title="Garden sales")

    assert await list_titles(viewer, q="garden") == ["Garden design", "Garden sales"]


async def test_search_follows_an_edit(viewer, owner, publish):
    collaboration = await publish(title="Garden design", remote=True)

    await owner.client.patch(f"/collaborations/{collaboration.id}", json={"title": "Roof design"})

    assert await list_titles(viewer, q="garden") == []
    assert await list_titles(viewer, q="roof") == ["Roof design"]
