"""Builds the production verifiers. A store without credentials gets none and is never called."""

from typing import Self

import httpx
import jwt
from pydantic import FilePath, model_validator

from teamwright.billing.app_store import AppStoreVerifier
from teamwright.billing.google_play import GooglePlayVerifier, ServiceAccount
from teamwright.config import EnvironmentSettings
from teamwright.stores import ReceiptVerifier, Store

APP_STORE_URL = "https://api.storekit.apple.com"
APP_STORE_SANDBOX_URL = "https://api.storekit-sandbox.apple.com"
GOOGLE_PLAY_URL = "https://androidpublisher.googleapis.com"
# A verification makes up to three requests, and the app waits 15 seconds.
REQUEST_TIMEOUT_SECONDS = 4


class StoreSettings(EnvironmentSettings):
    app_store_issuer_id: str = ""
    app_store_key_id: str = ""
    app_store_key_file: FilePath | None = None
    google_play_key_file: FilePath | None = None

    @model_validator(mode="after")
    def check_app_store_credentials(self) -> Self:
        values = (self.app_store_issuer_id, self.app_store_key_id, self.app_store_key_file)
        if any(values) and not all(values):
            raise ValueError(
                "APP_STORE_ISSUER_ID, APP_STORE_KEY_ID and APP_STORE_KEY_FILE must be set together"
            )
        return self


def create_receipt_verifiers(settings: StoreSettings) -> dict[Store, ReceiptVerifier]:
    client = httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS)
    verifiers: dict[Store, ReceiptVerifier] = {}
    if settings.app_store_key_file:
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            client=client,
            production_url=APP_STORE_URL,
            sandbox_url=APP_STORE_SANDBOX_URL,
            issuer_id=settings.app_store_issuer_id,
            key_id=settings.app_store_key_id,
            private_key=jwt.Key.load(settings.app_store_key_file.read_text(), "ES256"),
        )
    if settings.google_play_key_file:
        account = ServiceAccount.model_validate_json(settings.google_play_key_file.read_bytes())
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(client, GOOGLE_PLAY_URL, account)
    return verifiers
