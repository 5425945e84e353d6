"""Creates collaborations through the routes."""


def build_draft_body(**fields):
    return {
        "title": "Booking app for rural clinics",
        "type": "project",
        "need": "Twelve clinics still book by phone.",
        "model": "paid",
        "startDate": "2027-02-01",
        "targetEndDate": "2027-05-30",
        "roles": [{"name": "Product designer", "skills": ["Figma"], "seats": 1}],
        **fields,
    }


async def create_draft(owner, **fields):
    """Return the response body of a draft that is complete enough to publish."""
    response = await owner.client.post("/collaborations", json=build_draft_body(**fields))
    assert response.status_code == 201, response.text
    return response.json()


async def publish_draft(owner, draft):
    return await owner.client.post(f"/collaborations/{draft['id']}/publish")
