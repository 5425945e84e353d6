import re
from uuid import uuid4

import pytest


async def fetch_stylesheet(client, page_path):
    page = await client.get(page_path)
    [href] = re.findall(r'<link rel="stylesheet" href="(.+?)">', page.text)
    return await client.get(page.url.join(href))


@pytest.mark.parametrize(
    "path_template",
    [
        "/p/{member_id}",
        "/p/{unknown_id}",
        "/share/collaborations/{unknown_id}",
        "/share/collaborations/3f2a",
    ],
)
async def test_stylesheet_link_resolves(client, create_member, path_template):
    path = path_template.format(member_id=(await create_member()).id, unknown_id=uuid4())

    stylesheet = await fetch_stylesheet(client, path)

    assert stylesheet.headers["Content-Type"].startswith("text/css")


@pytest.mark.parametrize("path", ["/p/3f2a", "/share/collaborations/3f2a"])
async def test_truncated_link_gets_a_page_that_names_the_cause(client, path):
    page = await client.get(path)

    assert "This link is incomplete." in page.text


async def test_every_font_of_the_stylesheet_is_served(client):
    stylesheet = await fetch_stylesheet(client, f"/p/{uuid4()}")

    font_paths = re.findall(r"url\((.+?)\)", stylesheet.text)
    fonts = [await client.get(stylesheet.url.join(path)) for path in font_paths]

    assert {font.content[:4] for font in fonts} == {b"wOF2"}


async def test_content_security_policy_allows_only_the_own_origin(client):
    policy = (await client.get(f"/p/{uuid4()}")).headers["Content-Security-Policy"]

    sources = {source for directive in policy.split(";") for source in directive.split()[1:]}

    assert sources == {"'none'", "'self'"}
