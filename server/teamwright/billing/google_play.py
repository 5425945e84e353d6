"""Verifies subscriptions with the Google Play Developer API."""

import re
from datetime import timedelta
from typing import Annotated

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, SecretStr

from teamwright.billing.store_requests import APP_ID, check_success, parse_body, send_request
from teamwright.database import get_current_time
from teamwright.schemas import Schema
from teamwright.stores import InvalidReceiptError, StoreSubscription, SubscriptionState

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
ACCESS_TOKEN_MARGIN = timedelta(minutes=1)
# A token becomes a URL path segment, so it must not hold a delimiter or be a dot segment.
PURCHASE_TOKEN = re.compile(r"[\w-][\w.-]{0,2000}", re.ASCII)
# Google answers 400 for another app's token, and 410 for one that expired over 60 days ago.
UNKNOWN_TOKEN_STATUSES = (400, 404, 410)
GRANTING_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionState.GRACE_PERIOD,
}


class ServiceAccount(BaseModel):
    """The fields used from the JSON key file that Google Cloud issues."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(Schema):
    access_token: str
    expires_in: int


class AutoRenewingPlan(Schema):
    # Google omits a field whose value is false.
    auto_renew_enabled: bool = False


class LineItem(Schema):
    product_id: str
    # Absent until the item is paid for.
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(Schema):
    subscription_state: str
    line_items: Annotated[list[LineItem], Field(min_length=1)]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


def convert_purchase(purchase_token: str, purchase: SubscriptionPurchase) -> StoreSubscription:
    now = get_current_time()
    item = max(purchase.line_items, key=lambda item: item.expiry_time or now)
    expires_at = item.expiry_time or now
    state = GRANTING_STATES.get(purchase.subscription_state, SubscriptionState.INACTIVE)
    will_renew = item.auto_renewing_plan.auto_renew_enabled
    if expires_at <= now and not will_renew:
        state = SubscriptionState.INACTIVE
    return StoreSubscription(
        external_id=purchase_token,
        product_id=item.product_id,
        state=state,
        expires_at=expires_at,
        will_renew=will_renew,
        account_token=purchase.external_account_identifiers.obfuscated_external_account_id,
        replaced_external_id=purchase.linked_purchase_token,
        needs_acknowledgement=state is not SubscriptionState.INACTIVE
        and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )


class GooglePlayVerifier:
    def __init__(self, client: httpx.AsyncClient, api_url: str, account: ServiceAccount) -> None:
        self.client = client
        self.purchases_url = f"{api_url}/androidpublisher/v3/applications/{APP_ID}/purchases"
        self.account = account
        self.private_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self.access_token = ""
        self.access_token_expires_at = get_current_time()

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        if not PURCHASE_TOKEN.fullmatch(receipt):
            raise InvalidReceiptError
        return await self.fetch_subscription(receipt)

    async def fetch_subscription(self, external_id: str) -> StoreSubscription:
        response = await self.call_api("GET", f"/subscriptionsv2/tokens/{external_id}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError
        return convert_purchase(external_id, parse_body(response, SubscriptionPurchase))

    async def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        if subscription.needs_acknowledgement:
            path = f"/subscriptions/{subscription.product_id}/tokens/{subscription.external_id}"
            check_success(await self.call_api("POST", f"{path}:acknowledge"))

    async def call_api(self, method: str, path: str) -> httpx.Response:
        if self.access_token_expires_at <= get_current_time():
            await self.renew_access_token()
        headers = {"Authorization": f"Bearer {self.access_token}"}
        return await send_request(self.client, method, self.purchases_url + path, headers=headers)

    async def renew_access_token(self) -> None:
        now = get_current_time()
        claims = {
            "iss": self.account.client_email,
            "scope": SCOPE,
            "aud": self.account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self.private_key)
        form = {"grant_type": GRANT_TYPE, "assertion": assertion}
        response = await send_request(self.client, "POST", self.account.token_uri, data=form)
        token = parse_body(response, TokenResponse)
        self.access_token = token.access_token
        self.access_token_expires_at = (
            now + timedelta(seconds=token.expires_in) - ACCESS_TOKEN_MARGIN
        )
