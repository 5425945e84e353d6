"""Accepts the receipts of the app's billing fake, dev/fakeBilling.js."""

import re
from dataclasses import replace
from datetime import UTC, datetime, timedelta

from teamwright.database import get_current_time
from teamwright.stores import InvalidReceiptError, StoreSubscription, SubscriptionState

EXTERNAL_ID = re.compile(r"(?P<product_id>\w+):(?P<member_id>[\w-]+):(?P<purchase_ms>\d{13})")


class AcceptingVerifier:
    """Every subscription renews forever. Its id holds all its state, so it survives a restart."""

    async def verify_receipt(self, receipt: str) -> StoreSubscription:
        """`receipt` is an external id, followed after a plan change by the id it replaces."""
        external_id, _, replaced_id = receipt.partition(" ")
        subscription = await self.fetch_subscription(external_id)
        return replace(subscription, replaced_external_id=replaced_id or None)

    async def fetch_subscription(self, external_id: str) -> StoreSubscription:
        match = EXTERNAL_ID.fullmatch(external_id)
        if match is None:
            raise InvalidReceiptError
        period = timedelta(days=365 if match["product_id"].endswith("yearly") else 30)
        purchased_at = datetime.fromtimestamp(int(match["purchase_ms"]) / 1000, UTC)
        renewal_count = max(0, (get_current_time() - purchased_at) // period)
        return StoreSubscription(
            external_id=external_id,
            product_id=match["product_id"],
            state=SubscriptionState.ACTIVE,
            expires_at=purchased_at + (renewal_count + 1) * period,
            will_renew=True,
            account_token=match["member_id"],
        )

    async def acknowledge_subscription(self, subscription: StoreSubscription) -> None:
        """The fake store refunds nothing."""
