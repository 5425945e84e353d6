"""What the server needs from an app store, in terms that both stores share."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class SubscriptionState(StrEnum):
    ACTIVE = "active"
    # A renewal payment failed, and the store keeps access open while it retries.
    GRACE_PERIOD = "grace_period"
    INACTIVE = "inactive"


@dataclass(frozen=True, kw_only=True)
class StoreSubscription:
    # The App Store's original transaction id, or Google Play's purchase token.
    external_id: str
    product_id: str
    state: SubscriptionState
    expires_at: datetime
    will_renew: bool
    # The member id that the app attached to the purchase. A code redeemed in the store has none.
    account_token: str | None
    next_product_id: str | None = None
    replaced_external_id: str | None = None
    needs_acknowledgement: bool = False


class InvalidReceiptError(Exception):
    """The store has no such subscription for this app."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer. The message holds no identifier, so it can be logged."""


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        """Return the store's current state of the subscription that `receipt` identifies."""

    async def fetch_subscription(self, external_id: str) -> StoreSubscription: ...

    async def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """Tell the store that the plan was granted, where it would otherwise refund it."""
