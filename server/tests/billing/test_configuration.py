import json

import jwt
import pytest
from pydantic import ValidationError

from teamwright.billing.config import StoreSettings, create_receipt_verifiers
from teamwright.stores import Store
from tests.support.stores import EC_KEY, RSA_KEY, export_key


@pytest.fixture(autouse=True)
def clear_store_variables(monkeypatch):
    for name in StoreSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def remove_app_store(context, monkeypatch):
    monkeypatch.delitem(context.services.receipt_verifiers, Store.APP_STORE)


def test_no_credentials_give_no_verifier():
    assert create_receipt_verifiers(StoreSettings()) == {}


def test_app_store_credentials_enable_that_store(tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text(export_key(EC_KEY))
    settings = StoreSettings(
        app_store_issuer_id="issuer", app_store_key_id="key", app_store_key_file=key_file
    )

    assert list(create_receipt_verifiers(settings)) == [Store.APP_STORE]


def test_service_account_enables_google_play(tmp_path):
    key_file = tmp_path / "key.json"
    account = {
        "client_email": "api@example.com",
        "private_key": export_key(RSA_KEY),
        "token_uri": "http://127.0.0.1/token",
    }
    key_file.write_text(json.dumps(account))
    settings = StoreSettings(google_play_key_file=key_file)

    assert list(create_receipt_verifiers(settings)) == [Store.GOOGLE_PLAY]


def test_partial_app_store_credentials_stop_the_server():
    with pytest.raises(ValidationError, match="must be set together"):
        StoreSettings(app_store_key_id="key")


def test_unusable_key_stops_the_server(tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text("not a key")
    settings = StoreSettings(
        app_store_issuer_id="issuer", app_store_key_id="key", app_store_key_file=key_file
    )

    with pytest.raises(jwt.InvalidKeyError):
        create_receipt_verifiers(settings)


@pytest.mark.usefixtures("remove_app_store")
async def test_store_without_credentials_refuses_purchases(member):
    body = {"store": "app_store", "receipt": "anything"}

    response = await member.client.post("/billing/receipts", json=body)

    assert response.json()["message"] == "Plans can't be bought through this store yet."


@pytest.mark.usefixtures("remove_app_store")
async def test_store_without_credentials_is_not_offered(member):
    status = (await member.client.get("/billing/status")).json()

    assert status["availableStores"] == ["google_play"]
