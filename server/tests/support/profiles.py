from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

from teamwright.context import open_transaction
from teamwright.database import get_current_time
from teamwright.trust.ledger import award_points
from teamwright.trust.models import TrustEventKind


async def fetch_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def fetch_trust(client, member, **params):
    return await fetch_json(client, f"/members/{member.id}/trust", **params)


async def award_events(context, member, kind, count=1, *, days_ago=0, **options):
    """Award `count` events in one transaction, and return their source ids."""
    source_ids = [uuid4() for _ in range(count)]
    options.setdefault("created_at", get_current_time() - timedelta(days=days_ago))
    async with open_transaction(context) as db:
        for source_id in source_ids:
            await award_points(db, member.id, TrustEventKind(kind), source_id, **options)
    return source_ids


async def set_privacy(member, **visibilities):
    response = await member.client.patch("/members/me/privacy", json=visibilities)
    return response.raise_for_status().json()


async def complete_workspace(workspace):
    (await workspace.owner.client.post(f"{workspace.path}/complete")).raise_for_status()


def send_endorsement(giver, receiver, collaboration, skill="Figma"):
    """Return the response, whatever its status."""
    body = {"toId": str(receiver.id), "skill": skill}
    return giver.client.post(f"/collaborations/{collaboration.id}/endorsements", json=body)


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "teal")).save(output, image_format, **options)
    return output.getvalue()


def send_avatar(member, photo):
    """Return the response, whatever its status."""
    headers = {"Content-Type": "application/octet-stream"}
    return member.client.put("/members/me/avatar", content=photo, headers=headers)
