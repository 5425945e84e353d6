from uuid import uuid4

from teamwright.members.models import PrivacyField
from tests.support.profiles import fetch_json, set_privacy

MARKUP = '"><script>alert(1)</script>'


async def test_share_url_opens_the_page(client, member):
    share_url = (await fetch_json(client, f"/members/{member.id}"))["shareUrl"]

    assert "<h1>Jun Watanabe</h1>" in (await client.get(share_url)).text


async def test_page_has_public_fields_only_even_with_a_token(completed, member):
    await set_privacy(member, headline="public")

    html = (await member.client.get(f"/p/{member.id}")).text

    texts = ("Engineer", "Osaka", "Sensors.", "Writing", "Urban heat study")
    assert [text for text in texts if text in html] == ["Engineer"]


async def test_public_collaborations_are_listed(completed, client, member):
    await set_privacy(member, collaborations="public")

    assert "Urban heat study" in (await client.get(f"/p/{member.id}")).text


async def test_member_text_is_escaped(client, create_member):
    texts = dict.fromkeys(("display_name", "headline", "bio", "city"), MARKUP)
    member = await create_member(**texts, skills=[MARKUP])
    await set_privacy(member, **dict.fromkeys(PrivacyField, "public"))

    html = (await client.get(f"/p/{member.id}")).text

    assert "<script>" not in html
    assert "&#34;&gt;&lt;script&gt;" in html


async def test_page_is_not_indexed(client, member):
    assert "noindex" in (await client.get(f"/p/{member.id}")).headers["X-Robots-Tag"]


async def test_unknown_member_gets_a_404_page(client):
    response = await client.get(f"/p/{uuid4()}")

    assert (response.status_code, "<h1>Nothing here</h1>" in response.text) == (404, True)
