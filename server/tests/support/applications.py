PITCH = "I designed the intake flow for a telehealth service."


async def post_application(member, role_id, pitch=PITCH):
    return await member.client.post(f"/roles/{role_id}/applications", json={"pitch": pitch})


async def create_application(member, role_id, pitch=PITCH):
    """Apply, and return the application's id."""
    return (await post_application(member, role_id, pitch)).raise_for_status().json()["id"]


async def post_action(member, application_id, action, **body):
    """`action` is "accept", "decline" or "withdraw"."""
    return await member.client.post(f"/applications/{application_id}/{action}", json=body or None)


async def post_invitation(owner, role_id, member):
    body = {"memberId": str(member.id)}
    return await owner.client.post(f"/roles/{role_id}/invitations", json=body)


async def list_items(member, path, **params):
    return (await member.client.get(path, params=params)).raise_for_status().json()["items"]


async def list_own_statuses(member):
    return [item["status"] for item in await list_items(member, "/members/me/applications")]


def get_refusal(response):
    return response.status_code, response.json().get("code")
