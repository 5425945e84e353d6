import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import func, select

from teamwright.profiles.models import Avatar
from tests.support.database import execute_statement
from tests.support.profiles import encode_image, send_avatar

ROTATE_90_CLOCKWISE = 6


async def upload_avatar(member, photo):
    """Return the avatar's address."""
    return (await send_avatar(member, photo)).raise_for_status().json()["avatarUrl"]


async def convert_photo(member, photo):
    response = await member.client.get(await upload_avatar(member, photo))
    return Image.open(BytesIO(response.content))


async def test_phone_photo_becomes_a_small_square_jpeg(member):
    avatar = await convert_photo(member, encode_image(Image.new("RGB", (8064, 6048), "teal")))

    assert (avatar.format, avatar.size) == ("JPEG", (320, 320))


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGBA", "PNG"), ("P", "GIF"), ("RGB", "WEBP"), ("CMYK", "JPEG"), ("L", "JPEG")],
)
async def test_common_formats_are_accepted(member, mode, image_format):
    response = await send_avatar(member, encode_image(Image.new(mode, (40, 30)), image_format))

    assert response.status_code == 200


async def test_orientation_is_applied(member):
    photo = Image.new("RGB", (400, 400), "black")
    photo.paste("white", (0, 0, 200, 400))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    avatar = (await convert_photo(member, encode_image(photo, exif=exif))).convert("1")

    top_right, bottom_left = avatar.getpixel((300, 20)), avatar.getpixel((20, 300))
    assert (top_right, bottom_left) == (255, 0)


async def test_metadata_is_removed(client, member):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"
    photo = encode_image(exif=exif, comment="secret", xmp=b"secret")

    response = await client.get(await upload_avatar(member, photo))

    assert (photo.count(b"secret"), response.content.count(b"secret")) == (3, 0)


async def test_transparent_pixels_become_white(member):
    avatar = await convert_photo(member, encode_image(Image.new("RGBA", (40, 40)), "PNG"))

    assert avatar.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"Just text", b"<svg xmlns='http://www.w3.org/2000/svg'/>", encode_image()[:400]],
    ids=["text", "svg", "truncated"],
)
async def test_file_that_is_not_a_photo_is_refused(member, content):
    response = await send_avatar(member, content)

    assert (response.status_code, response.json()["message"]) == (
        422,
        "That file isn't a photo we can read. Choose a JPEG or PNG.",
    )


@pytest.mark.parametrize("side", [6000, 14_000])
async def test_small_file_with_too_many_pixels_is_refused(member, side):
    response = await send_avatar(member, encode_image(Image.new("1", (side, side)), "PNG"))

    assert response.json()["message"] == "That photo is too large. Choose a smaller one."


async def test_file_over_15_mb_is_refused(member):
    response = await send_avatar(member, bytes(15 * 1024 * 1024 + 1))

    assert response.json()["message"] == "That is too large. The limit is 15 MB."


async def test_refused_upload_keeps_the_current_avatar(client, member):
    url = await upload_avatar(member, encode_image())

    await send_avatar(member, b"Just text")

    assert (await client.get(url)).status_code == 200


async def test_concurrent_uploads_leave_one_avatar(context, member):
    await asyncio.gather(*(upload_avatar(member, encode_image()) for _ in range(4)))

    assert (await execute_statement(context, select(func.count(Avatar.id)))).scalar() == 1


async def test_removed_avatar_is_no_longer_served(client, member):
    url = await upload_avatar(member, encode_image())

    response = await member.client.delete("/members/me/avatar")

    assert response.json()["avatarUrl"] is None
    assert (await client.get(url)).status_code == 404
