import pytest

from teamwright.community import listing
from tests.support.community import (
    accept_answer,
    list_thread_ids,
    post_answer,
    post_thread,
    upvote_post,
)
from tests.support.database import record_queries


async def test_the_newest_thread_comes_first_by_default(author):
    older = await post_thread(author)
    newer = await post_thread(author)

    assert await list_thread_ids(author) == [newer["id"], older["id"]]


async def test_most_useful_adds_the_upvotes_on_answers(author, reader):
    with_two_upvotes = await post_thread(author)
    await upvote_post(reader, with_two_upvotes)
    await upvote_post(author, await post_answer(reader, with_two_upvotes))
    with_one_upvote = await post_thread(author)
    await upvote_post(reader, with_one_upvote)

    thread_ids = await list_thread_ids(author, sort="useful")

    assert thread_ids == [with_two_upvotes["id"], with_one_upvote["id"]]


async def test_most_useful_breaks_ties_by_acceptance_and_then_by_age(author, reader):
    accepted, older, newer = [await post_thread(author) for _ in range(3)]
    await accept_answer(author, await post_answer(reader, accepted))

    thread_ids = await list_thread_ids(author, sort="useful")

    assert thread_ids == [accepted["id"], newer["id"], older["id"]]


@pytest.mark.parametrize("sort", ["newest", "useful"])
async def test_a_new_thread_between_two_pages_repeats_and_skips_nothing(author, sort):
    expected_ids = [(await post_thread(author))["id"] for _ in range(4)][::-1]
    first_page = (await author.client.get("/threads", params={"sort": sort, "limit": 2})).json()

    await post_thread(author)
    remaining_ids = await list_thread_ids(author, sort=sort, cursor=first_page["nextCursor"])

    assert [thread["id"] for thread in first_page["items"]] + remaining_ids == expected_ids


async def test_the_kind_filter_excludes_other_kinds(author, thread):
    insight = await post_thread(author, kind="insight")

    assert await list_thread_ids(author, kind="insight") == [insight["id"]]


async def test_the_tag_filter_matches_the_normalized_key(author, thread):
    tagged = await post_thread(author, tags=["Café culture", "Pricing"])

    assert await list_thread_ids(author, tag=" cafe  CULTURE") == [tagged["id"]]


async def test_an_unknown_tag_matches_nothing(author, thread):
    assert await list_thread_ids(author, tag="no such tag") == []


@pytest.mark.parametrize("query", ["C++", "malmo", "100%", "worksh", "tooling"])
async def test_search_finds_words_and_prefixes_in_title_body_and_tags(author, thread, query):
    match = await post_thread(
        author, title="A C++ workshop", body="In Malmö, 100% free.", tags=["Tooling"]
    )

    assert await list_thread_ids(author, q=query) == [match["id"]]


async def test_search_follows_an_edit(author, thread):
    await author.client.patch(f"/threads/{thread['id']}", json={"title": "About vesting"})

    assert await list_thread_ids(author, q="vesting") == [thread["id"]]


@pytest.mark.parametrize(
    "params", [{"q": "a\x00"}, {"tag": "a\x00"}, {"q": "x" * 101}, {"cursor": "x"}, {"sort": "x"}]
)
async def test_an_invalid_query_is_refused(author, params):
    assert (await author.client.get("/threads", params=params)).status_code == 422


@pytest.mark.parametrize(("thread_count", "is_capped"), [(2, False), (3, True)])
async def test_the_total_count_stops_at_its_cap(monkeypatch, author, thread_count, is_capped):
    monkeypatch.setattr(listing, "MAX_COUNTED_THREADS", 2)
    for _ in range(thread_count):
        await post_thread(author)

    page = (await author.client.get("/threads")).json()

    assert (page["totalCount"], page["isCountCapped"]) == (2, is_capped)


async def test_popular_tags_are_ordered_by_use(author):
    await post_thread(author, tags=["Alpha", "Zeta"])
    await post_thread(author, tags=["Zeta"])

    page = (await author.client.get("/threads/tags")).json()

    assert [tag["name"] for tag in page["items"]] == ["Zeta", "Alpha"]


async def test_the_query_count_does_not_grow_with_the_page(context, create_member, reader):
    for _ in range(5):
        await post_thread(await create_member())

    with record_queries(context) as short_page_queries:
        await list_thread_ids(reader, limit=1)
    with record_queries(context) as long_page_queries:
        await list_thread_ids(reader, limit=5)

    assert len(long_page_queries) == len(short_page_queries)
