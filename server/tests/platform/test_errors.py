import pytest

from teamwright.request_log import configure_logging

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_reports_ok(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


async def test_unknown_route_uses_the_error_format(client):
    assert (await client.get("/unknown")).json()["code"] == "not_found"


async def test_body_over_one_megabyte_is_refused(client):
    response = await client.post("/auth/login", json={"email": "a" * 2**20})

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


async def test_streamed_body_over_one_megabyte_is_refused(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 2**19

    response = await client.post("/auth/login", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[" * 100_000], ids=["cut", "binary", "nested"])
async def test_unreadable_body_is_a_client_error(client, body):
    response = await client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)


async def test_log_of_a_failed_request_holds_no_input(client, monkeypatch, capsys):
    async def raise_error(_db, _kind, query, _limit):
        raise RuntimeError(query)

    monkeypatch.setattr("teamwright.tags.service.suggest_tags", raise_error)
    configure_logging()

    await client.get("/tags", params={"kind": "skill", "q": "private-text"})

    log = capsys.readouterr().out
    assert '"error_type": "RuntimeError"' in log
    assert "private-text" not in log
