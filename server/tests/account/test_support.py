async def test_support_contact_is_the_configured_address(context, client):
    assert (await client.get("/support")).json() == {"email": context.settings.support_email}
