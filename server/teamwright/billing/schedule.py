"""How long a subscription grants its plan, and when the store is asked about it again."""

from datetime import datetime, timedelta

from teamwright.billing.models import Subscription
from teamwright.stores import SubscriptionState

CHECK_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=15)
RENEWAL_WINDOW = timedelta(hours=1)
OUTAGE_TOLERANCE = timedelta(days=3)
# Both stores can recover a failed payment for this long after expiry.
RECOVERY_PERIOD = timedelta(days=60)


def compute_access_end(subscription: Subscription, now: datetime) -> datetime | None:
    """Return when `subscription` stops granting its plan, or None if it grants nothing at `now`.

    A due renewal is presumed paid until the store answers otherwise, for `OUTAGE_TOLERANCE`.
    """
    if subscription.is_replaced or subscription.state is SubscriptionState.INACTIVE:
        return None
    access_end = subscription.expires_at
    is_renewing = subscription.state is SubscriptionState.ACTIVE and subscription.will_renew
    if is_renewing and now >= subscription.expires_at - RENEWAL_WINDOW:
        access_end += OUTAGE_TOLERANCE
    return access_end if access_end > now else None


def compute_next_check(subscription: Subscription, now: datetime) -> datetime | None:
    expires_at = subscription.expires_at
    if subscription.is_replaced or now > expires_at + RECOVERY_PERIOD:
        return None
    if subscription.state is SubscriptionState.INACTIVE:
        return now + CHECK_INTERVAL
    if now < expires_at - RENEWAL_WINDOW:
        return min(now + CHECK_INTERVAL, expires_at - RENEWAL_WINDOW)
    if now < expires_at:
        return min(now + RETRY_INTERVAL, expires_at)
    return now + RETRY_INTERVAL
