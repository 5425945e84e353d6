"""Creates and reads posts, upvotes and reports through the routes."""

from uuid import uuid4

from teamwright.context import open_transaction
from teamwright.trust.ledger import award_points
from teamwright.trust.models import TrustEventKind

THREAD_CONTENT = {
    "kind": "question",
    "title": "How do you split equity?",
    "body": "A developer wants to join six months in.",
}


async def post_thread(author, **content):
    response = await author.client.post("/threads", json=THREAD_CONTENT | content)
    return response.raise_for_status().json()


async def post_answer(author, thread, body="Stay close to an even split."):
    response = await author.client.post(f"/threads/{thread['id']}/answers", json={"body": body})
    return response.raise_for_status().json()


def get_post_path(post):
    return f"/answers/{post['id']}" if "threadId" in post else f"/threads/{post['id']}"


async def upvote_post(voter, post):
    return (await voter.client.put(f"{get_post_path(post)}/upvote")).raise_for_status().json()


async def accept_answer(author, answer):
    return (await author.client.post(f"/answers/{answer['id']}/accept")).raise_for_status().json()


async def fetch_thread(viewer, thread):
    return (await viewer.client.get(f"/threads/{thread['id']}")).raise_for_status().json()


async def list_thread_ids(viewer, **params):
    page = (await viewer.client.get("/threads", params=params)).raise_for_status().json()
    return [thread["id"] for thread in page["items"]]


async def list_answers(viewer, thread):
    response = await viewer.client.get(f"/threads/{thread['id']}/answers")
    return response.raise_for_status().json()["items"]


async def list_notification_kinds(member):
    page = (await member.client.get("/notifications")).raise_for_status().json()
    return [notification["kind"] for notification in page["items"]]


async def fetch_trust_score(member):
    return (await member.client.get("/members/me")).raise_for_status().json()["trustScore"]


async def raise_score_to_120(context, member):
    """The score is clamped at 0, so a penalty shows only against earlier points."""
    async with open_transaction(context) as db:
        for _ in range(3):
            await award_points(db, member.id, TrustEventKind.COLLAB_COMPLETED, uuid4())


def send_report(reporter, target_type, target_id, reason="Spam"):
    """Return the response, whatever its status."""
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason}
    return reporter.client.post("/reports", json=body)


async def report_as_new_members(create_member, target_type, target_id, reporter_count=1):
    for _ in range(reporter_count):
        (await send_report(await create_member(), target_type, target_id)).raise_for_status()


def send_decision(moderator, decision, target_type, target_id):
    """Return the response, whatever its status."""
    body = {"targetType": target_type, "targetId": str(target_id), "decision": decision}
    return moderator.client.post("/moderation/decisions", json=body)


async def list_queue(moderator):
    return (await moderator.client.get("/moderation/queue")).raise_for_status().json()["items"]


async def post_message(author, collaboration, body):
    response = await author.client.post(
        f"/collaborations/{collaboration.id}/messages",
        json={"clientId": str(uuid4()), "body": body},
    )
    return response.raise_for_status().json()
