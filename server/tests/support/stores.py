"""Loopback HTTP servers that answer in the documented shapes of the two stores."""

import asyncio
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import count
from uuid import UUID

import jwt
from aiohttp import web
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from teamwright.billing.app_store import AppStoreVerifier
from teamwright.billing.google_play import GooglePlayVerifier, ServiceAccount
from teamwright.database import get_current_time
from teamwright.stores import Store

APP_ID = "app.teamwright"
PERIOD = timedelta(days=10)
EC_KEY = ec.generate_private_key(ec.SECP256R1())
RSA_KEY = rsa.generate_private_key(65537, 2048)
EC_SIGNING_KEY = jwt.Key.load(EC_KEY, "ES256")
EC_PUBLIC_KEY = jwt.Key.load(EC_KEY.public_key(), "ES256")
RSA_PUBLIC_KEY = jwt.Key.load(RSA_KEY.public_key(), "RS256")
# Tests move the server's clock, and PyJWT reads the real one.
JWT_OPTIONS = {"verify_iat": False, "require": ["iat", "exp"]}
identifiers = count(2_000_000_000_000_001)


def export_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def convert_to_milliseconds(timestamp):
    return int(timestamp.timestamp() * 1000)


@dataclass
class Purchase:
    """The store's record. A test changes it to renew, cancel or refund."""

    member_id: UUID | None
    product_id: str = "creators_monthly"
    # One of: active, grace_period, on_hold, expired, revoked.
    status: str = "active"
    # In a grace period, this is the end of that period.
    expires_at: datetime = field(
        default_factory=lambda: get_current_time().replace(microsecond=0) + PERIOD
    )
    will_renew: bool = True
    app_id: str = APP_ID
    is_sandbox: bool = False
    next_product_id: str | None = None
    replaced_id: str | None = None
    is_acknowledged: bool = False
    id: str = field(default_factory=lambda: str(next(identifiers)))


class LocalStore:
    def __init__(self):
        self.purchases = {}
        self.request_count = 0
        # When set, an async function that answers in place of the store, or returns None.
        self.interceptor = None

        @web.middleware
        async def intercept_request(request, handler):
            self.request_count += 1
            response = await self.interceptor(request) if self.interceptor else None
            return await handler(request) if response is None else response

        self.app = web.Application(middlewares=[intercept_request])

    def add_purchase(self, member, **fields):
        purchase = Purchase(member and member.id, **fields)
        self.purchases[purchase.id] = purchase
        return purchase

    def fail_requests(self, status, path_prefix="/", **response_options):
        async def respond_with_error(request):
            if request.path.startswith(path_prefix):
                return web.Response(status=status, **response_options)
            return None

        self.interceptor = respond_with_error

    def stall_requests(self):
        self.interceptor = lambda _request: asyncio.Event().wait()

    def submit_receipt(self, member, receipt):
        return member.client.post(
            "/billing/receipts", json={"store": self.name, "receipt": receipt}
        )

    def submit_purchase(self, member, purchase):
        return self.submit_receipt(member, self.create_receipt(purchase))

    async def buy_product(self, member, **fields):
        purchase = self.add_purchase(member, **fields)
        (await self.submit_purchase(member, purchase)).raise_for_status()
        return purchase


class LocalAppStore(LocalStore):
    name = Store.APP_STORE
    STATUSES = {"active": 1, "expired": 2, "on_hold": 3, "grace_period": 4, "revoked": 5}  # noqa: RUF012

    def __init__(self):
        super().__init__()
        self.app.router.add_get("/{environment}/inApps/v1/subscriptions/{id}", self.get_statuses)

    def create_verifier(self, client, url):
        return AppStoreVerifier(
            client=client,
            production_url=f"{url}/production",
            sandbox_url=f"{url}/sandbox",
            issuer_id="issuer",
            key_id="key",
            private_key=EC_SIGNING_KEY,
        )

    def create_receipt(self, purchase):
        is_in_grace = purchase.status == "grace_period"
        expires_at = purchase.expires_at - 2 * PERIOD if is_in_grace else purchase.expires_at
        transaction = {
            "originalTransactionId": purchase.id,
            "bundleId": purchase.app_id,
            "productId": purchase.product_id,
            "expiresDate": convert_to_milliseconds(expires_at),
            "environment": "Sandbox" if purchase.is_sandbox else "Production",
        }
        if purchase.member_id:
            transaction["appAccountToken"] = str(purchase.member_id)
        if purchase.status == "revoked":
            transaction["revocationDate"] = convert_to_milliseconds(get_current_time())
        return jwt.encode(transaction, EC_SIGNING_KEY)

    async def get_statuses(self, request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        claims = jwt.decode(
            token, EC_PUBLIC_KEY, ["ES256"], JWT_OPTIONS, audience="appstoreconnect-v1"
        )
        key_id = jwt.get_unverified_header(token)["kid"]
        if (claims["iss"], claims["bid"], key_id) != ("issuer", APP_ID, "key"):
            return web.Response(status=401)
        purchase = self.purchases.get(request.match_info["id"])
        if not purchase or purchase.is_sandbox != (request.match_info["environment"] == "sandbox"):
            error = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
            return web.json_response(error, status=404)

        renewal = {
            "autoRenewStatus": int(purchase.will_renew),
            "autoRenewProductId": purchase.next_product_id or purchase.product_id,
        }
        if purchase.status == "grace_period":
            renewal["gracePeriodExpiresDate"] = convert_to_milliseconds(purchase.expires_at)
        item = {
            "originalTransactionId": purchase.id,
            "status": self.STATUSES[purchase.status],
            "signedTransactionInfo": self.create_receipt(purchase),
            "signedRenewalInfo": jwt.encode(renewal, EC_SIGNING_KEY),
        }
        group = {"subscriptionGroupIdentifier": "1", "lastTransactions": [item]}
        return web.json_response({"bundleId": purchase.app_id, "data": [group]})


class LocalGooglePlay(LocalStore):
    name = Store.GOOGLE_PLAY
    STATES = {  # noqa: RUF012
        "active": "ACTIVE",
        "grace_period": "IN_GRACE_PERIOD",
        "on_hold": "ON_HOLD",
        "expired": "EXPIRED",
        "revoked": "EXPIRED",
    }

    def __init__(self):
        super().__init__()
        prefix = "/androidpublisher/v3/applications/{app_id}/purchases"
        self.app.router.add_post("/token", self.create_access_token)
        self.app.router.add_get(prefix + "/subscriptionsv2/tokens/{id}", self.get_subscription)
        self.app.router.add_post(
            prefix + "/subscriptions/{product_id}/tokens/{id}:acknowledge",
            self.acknowledge_purchase,
        )

    def create_verifier(self, client, url):
        account = ServiceAccount(
            client_email="api@example.com",
            private_key=export_key(RSA_KEY),
            token_uri=f"{url}/token",
        )
        return GooglePlayVerifier(client, url, account)

    def create_receipt(self, purchase):
        return purchase.id

    async def create_access_token(self, request):
        form = await request.post()
        claims = jwt.decode(
            form["assertion"], RSA_PUBLIC_KEY, ["RS256"], JWT_OPTIONS, audience=str(request.url)
        )
        if (form["grant_type"], claims["iss"], claims["scope"]) != (
            "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "api@example.com",
            "https://www.googleapis.com/auth/androidpublisher",
        ):
            return web.json_response({"error": "invalid_grant"}, status=400)
        return web.json_response(
            {"access_token": "abc", "expires_in": 3599, "token_type": "Bearer"}
        )

    def require_purchase(self, request):
        if request.headers["Authorization"] != "Bearer abc":
            raise web.HTTPUnauthorized
        purchase = self.purchases.get(request.match_info["id"])
        if not purchase or purchase.app_id != request.match_info["app_id"]:
            raise web.HTTPBadRequest
        return purchase

    async def get_subscription(self, request):
        purchase = self.require_purchase(request)
        is_cancelled = purchase.status == "active" and not purchase.will_renew
        state = "CANCELED" if is_cancelled else self.STATES[purchase.status]
        acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
        line_item = {
            "productId": purchase.product_id,
            "expiryTime": purchase.expires_at.strftime("%Y-%m-%dT%H:%M:%S.%f000Z"),
            "offerDetails": {"basePlanId": "base"},
            "autoRenewingPlan": {"autoRenewEnabled": True} if purchase.will_renew else {},
        }
        body = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [line_item],
        }
        if purchase.member_id:
            account = {"obfuscatedExternalAccountId": str(purchase.member_id)}
            body["externalAccountIdentifiers"] = account
        if purchase.replaced_id:
            body["linkedPurchaseToken"] = purchase.replaced_id
        return web.json_response(body)

    async def acknowledge_purchase(self, request):
        purchase = self.require_purchase(request)
        purchase.is_acknowledged = purchase.product_id == request.match_info["product_id"]
        return web.Response(status=204)
