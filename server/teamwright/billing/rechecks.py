"""Brings renewals, refunds and cancellations from the stores while the app is closed."""

from datetime import datetime

import structlog
from sqlalchemy import select

from teamwright.billing.models import Subscription
from teamwright.billing.products import PRODUCTS
from teamwright.billing.schedule import RENEWAL_WINDOW, RETRY_INTERVAL, compute_next_check
from teamwright.billing.subscriptions import (
    find_buyer_id,
    lock_subscriptions,
    save_subscription,
    update_plans,
)
from teamwright.context import AppContext, Transaction, open_transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member
from teamwright.stores import (
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionState,
)

logger = structlog.get_logger()


async def claim_due_subscription(context: AppContext) -> Subscription | None:
    """Postponing the check hides it from other workers, and is its retry if this one fails."""
    now = get_current_time()
    async with open_transaction(context) as db:
        subscription = await db.scalar(
            select(Subscription)
            .where(
                Subscription.next_check_at <= now,
                Subscription.store.in_(context.services.receipt_verifiers),
            )
            .order_by(Subscription.next_check_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if subscription:
            subscription.next_check_at = now + RETRY_INTERVAL
    return subscription


async def apply_store_response(
    db: Transaction,
    stored: Subscription,
    reported: StoreSubscription | None,
    requested_at: datetime,
) -> None:
    if reported and reported.product_id in PRODUCTS:
        owner_id = await find_buyer_id(db, reported) or stored.member_id
        await save_subscription(
            db, stored.store, reported, stored, owner_id=owner_id, requested_at=requested_at
        )
        return
    stored.state = SubscriptionState.INACTIVE
    stored.next_check_at = compute_next_check(stored, get_current_time())
    await update_plans(db, [stored.member_id])


async def recheck_subscription(context: AppContext, claimed: Subscription) -> None:
    verifier = context.services.receipt_verifiers[claimed.store]
    requested_at = get_current_time()
    try:
        reported = await verifier.fetch_subscription(claimed.external_id)
    except InvalidReceiptError:
        reported = None
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", store=claimed.store, reason=str(error))
        return
    async with open_transaction(context) as db:
        await lock_subscriptions(db)
        # Deleting the account during the store's request also deletes this row.
        if stored := await db.get(Subscription, claimed.id):
            await apply_store_response(db, stored, reported, requested_at)


async def recheck_due_subscriptions(context: AppContext) -> None:
    while subscription := await claim_due_subscription(context):
        await recheck_subscription(context, subscription)


async def update_expiring_plans(context: AppContext) -> None:
    """Extends due renewals and ends expired plans. It calls no store, so no outage delays it."""
    async with open_transaction(context) as db:
        member_ids = await db.scalars(
            select(Subscription.member_id)
            .join(Member)
            .where(Member.plan_expires_at <= get_current_time() + RENEWAL_WINDOW)
            .distinct()
        )
    for member_id in member_ids:
        async with open_transaction(context) as db:
            await lock_subscriptions(db)
            await update_plans(db, [member_id])
