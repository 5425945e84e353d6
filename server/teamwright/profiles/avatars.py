import asyncio
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageOps
from sqlalchemy import bindparam, delete, select

from teamwright.context import Transaction
from teamwright.errors import InvalidInputError, NotFoundError
from teamwright.members.locking import lock_current_member
from teamwright.members.models import Member
from teamwright.profiles.models import Avatar
from teamwright.rate_limits.service import RateLimit, record_attempt

AVATAR_SIZE = (320, 320)
JPEG_QUALITY = 85
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
# A small file can declare dimensions that take gigabytes to decode.
MAX_DECODED_PIXELS = 25_000_000
UPLOADS_PER_MEMBER = RateLimit(
    "avatar_upload", 30, timedelta(hours=1), "That's a lot of photos. Try again in an hour."
)
TOO_MANY_PIXELS = {"photo": "That photo is too large. Choose a smaller one."}
NOT_AN_IMAGE = {"photo": "That file isn't a photo we can read. Choose a JPEG or PNG."}

DELETE_AVATAR = (
    delete(Avatar)
    .where(Avatar.member_id == bindparam("member_id"))
    .execution_options(dml_strategy="core_only")
)


def crop_upright_square(photo: bytes) -> Image.Image:
    with Image.open(BytesIO(photo), formats=INPUT_FORMATS) as image:
        # A JPEG then decodes at a fraction of its size.
        image.draft("RGB", AVATAR_SIZE)
        if image.width * image.height > MAX_DECODED_PIXELS:
            raise InvalidInputError(TOO_MANY_PIXELS)
        # Resizing takes twice as long with an alpha channel.
        mode = "RGBA" if image.has_transparency_data else "RGB"
        upright = ImageOps.exif_transpose(image).convert(mode)
        return ImageOps.fit(upright, AVATAR_SIZE)


def encode_avatar(photo: bytes) -> bytes:
    """Return `photo` as a square JPEG without metadata."""
    try:
        square = crop_upright_square(photo)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(TOO_MANY_PIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(NOT_AN_IMAGE) from error
    # Only pixels reach the new image, so no EXIF, XMP or comment does.
    avatar = Image.new("RGB", AVATAR_SIZE, "white")
    avatar.paste(square, mask=square if square.mode == "RGBA" else None)
    output = BytesIO()
    avatar.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


async def remove_avatar(db: Transaction, member: Member) -> None:
    await lock_current_member(db, member)
    await db.execute(DELETE_AVATAR, {"member_id": member.id})
    member.avatar_id = None


async def replace_avatar(db: Transaction, member: Member, photo: bytes) -> None:
    # This commits, so no connection is held while the photo is decoded.
    await record_attempt(db, UPLOADS_PER_MEMBER, member.id)
    jpeg = await asyncio.to_thread(encode_avatar, photo)
    await remove_avatar(db, member)
    member.avatar_id = uuid4()
    db.add(Avatar(id=member.avatar_id, member_id=member.id, jpeg=jpeg))


async def load_avatar(db: Transaction, avatar_id: UUID) -> bytes:
    jpeg = await db.scalar(select(Avatar.jpeg).where(Avatar.id == avatar_id))
    if jpeg is None:
        raise NotFoundError("This photo has been removed.")
    return jpeg
