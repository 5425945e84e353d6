from tests.support.collaborations import insert_collaboration


async def fetch_advice(member):
    return (await member.client.get("/match-advice")).json()


async def test_advice_lists_missing_skills_by_demand(viewer, publish):
    await publish(roles=[{"skills": ["Figma", "Sales", "Welding"]}])
    await publish(roles=[{"skills": ["Figma", "Welding"]}])

    assert (await fetch_advice(viewer))["skills"] == ["Welding", "Sales"]


async def test_advice_lists_missing_topics(viewer, publish):
    await publish(topics=["Health", "Music"])

    assert (await fetch_advice(viewer))["interests"] == ["Music"]


async def test_advice_ignores_the_members_own_listings(context, viewer):
    await insert_collaboration(context, viewer, roles=[{"skills": ["Sales"]}], topics=["Music"])

    assert await fetch_advice(viewer) == {"skills": [], "interests": []}
