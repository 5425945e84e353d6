"""Verifies subscriptions with the App Store Server API."""

import re
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated, Any

import httpx
import jwt
from pydantic import AwareDatetime, BeforeValidator

from teamwright.billing.store_requests import APP_ID, parse_body, send_request
from teamwright.database import get_current_time
from teamwright.schemas import Schema
from teamwright.stores import InvalidReceiptError, StoreSubscription, SubscriptionState

TOKEN_LIFETIME = timedelta(minutes=5)
TRANSACTION_ID = re.compile(r"[0-9]{1,32}")
INVALID_TRANSACTION_ID = 4000006
TRANSACTION_ID_NOT_FOUND = 4040010
# The other statuses are 2 (expired), 3 (billing retry) and 5 (revoked).
GRANTING_STATES = {1: SubscriptionState.ACTIVE, 4: SubscriptionState.GRACE_PERIOD}


def decode_payload(signed_value: str) -> dict[str, Any]:
    """Skips the signature: a value either came from Apple over TLS, or only supplies an id."""
    try:
        return jwt.decode(signed_value, options={"verify_signature": False})
    except jwt.InvalidTokenError as error:
        raise ValueError("signed_value is not a JWS") from error


class TransactionInfo(Schema):
    bundle_id: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: str | None = None


class RenewalInfo(Schema):
    auto_renew_status: bool
    auto_renew_product_id: str | None = None
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(Schema):
    original_transaction_id: str
    status: int
    signed_transaction_info: Annotated[TransactionInfo, BeforeValidator(decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(decode_payload)]


class SubscriptionGroup(Schema):
    last_transactions: list[LastTransaction]


class StatusResponse(Schema):
    data: list[SubscriptionGroup]


def get_error_code(response: httpx.Response) -> object:
    try:
        return response.json()["errorCode"]
    except (ValueError, KeyError, TypeError):
        return None


def convert_transaction(item: LastTransaction) -> StoreSubscription:
    transaction, renewal = item.signed_transaction_info, item.signed_renewal_info
    state = GRANTING_STATES.get(item.status, SubscriptionState.INACTIVE)
    grace_end = (
        renewal.grace_period_expires_date if state is SubscriptionState.GRACE_PERIOD else None
    )
    return StoreSubscription(
        external_id=item.original_transaction_id,
        product_id=transaction.product_id,
        state=SubscriptionState.INACTIVE if transaction.revocation_date else state,
        expires_at=grace_end or transaction.expires_date,
        will_renew=renewal.auto_renew_status,
        account_token=transaction.app_account_token,
        next_product_id=renewal.auto_renew_product_id,
    )


@dataclass(frozen=True, kw_only=True)
class AppStoreVerifier:
    client: httpx.AsyncClient
    production_url: str
    sandbox_url: str
    issuer_id: str
    key_id: str
    private_key: jwt.Key

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        try:
            external_id = str(decode_payload(receipt).get("originalTransactionId"))
        except ValueError as error:
            raise InvalidReceiptError from error
        if not TRANSACTION_ID.fullmatch(external_id):
            raise InvalidReceiptError
        return await self.fetch_subscription(external_id)

    async def fetch_subscription(self, external_id: str) -> StoreSubscription:
        response = await self.request_statuses(external_id)
        if get_error_code(response) in (INVALID_TRANSACTION_ID, TRANSACTION_ID_NOT_FOUND):
            raise InvalidReceiptError
        # The response lists all of the customer's subscriptions in this app.
        for group in parse_body(response, StatusResponse).data:
            for item in group.last_transactions:
                is_this_app = item.signed_transaction_info.bundle_id == APP_ID
                if is_this_app and item.original_transaction_id == external_id:
                    return convert_transaction(item)
        raise InvalidReceiptError

    async def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """The App Store has no server-side acknowledgement. The app finishes the transaction."""

    async def request_statuses(self, external_id: str) -> httpx.Response:
        path = f"/inApps/v1/subscriptions/{external_id}"
        headers = {"Authorization": f"Bearer {self.create_token()}"}
        production = await send_request(
            self.client, "GET", self.production_url + path, headers=headers
        )
        # App Review buys in the sandbox, and production answers 401 until the first release.
        is_unauthorized = production.status_code == httpx.codes.UNAUTHORIZED
        if not is_unauthorized and get_error_code(production) != TRANSACTION_ID_NOT_FOUND:
            return production
        sandbox = await send_request(self.client, "GET", self.sandbox_url + path, headers=headers)
        # After a 401, the sandbox's "not found" does not prove that production lacks the id.
        return production if is_unauthorized and not sandbox.is_success else sandbox

    def create_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.issuer_id,
            "bid": APP_ID,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, headers={"kid": self.key_id})
