from httpx import ASGITransport, AsyncClient


def create_client(app, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return AsyncClient(transport=ASGITransport(app), base_url="http://test", headers=headers)
