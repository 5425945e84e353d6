from datetime import timedelta

import structlog

from teamwright.applications.counts import count_pending_applications
from teamwright.billing.models import Subscription
from teamwright.billing.products import PRODUCTS
from teamwright.billing.schemas import (
    BillingStatus,
    PlanUsage,
    ReceiptSubmission,
    SubscriptionDetail,
)
from teamwright.billing.subscriptions import (
    find_buyer_id,
    find_current_subscription,
    find_subscription,
    lock_subscriptions,
    save_subscription,
)
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import (
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    ServiceUnavailableError,
)
from teamwright.lifecycle.publishing import count_active_collaborations
from teamwright.members.models import Member, Plan
from teamwright.members.plans import PLAN_LIMITS, get_effective_expiry, get_effective_plan
from teamwright.members.sessions import InvalidSessionError
from teamwright.rate_limits.service import RateLimit, record_attempt
from teamwright.stores import (
    InvalidReceiptError,
    StoreSubscription,
    StoreUnavailableError,
    SubscriptionState,
)

logger = structlog.get_logger()

RECEIPTS_PER_MEMBER = RateLimit("receipts", max_requests=30, window=timedelta(minutes=15))


async def verify_with_store(db: Transaction, body: ReceiptSubmission) -> StoreSubscription:
    verifier = db.context.services.receipt_verifiers.get(body.store)
    if verifier is None:
        raise ConflictError("store_not_configured", "Plans can't be bought through this store yet.")
    try:
        reported = await verifier.verify_receipt(body.receipt)
    except InvalidReceiptError as error:
        raise InvalidInputError(
            {"receipt": "The store doesn't recognise this purchase."}
        ) from error
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", store=body.store, reason=str(error))
        raise ServiceUnavailableError(
            "store_unavailable", "We couldn't reach the store. Try again in a few minutes."
        ) from error
    if reported.product_id not in PRODUCTS:
        raise InvalidInputError({"receipt": "This purchase isn't a Teamwright plan."})
    return reported


async def redeem_receipt(db: Transaction, member: Member, body: ReceiptSubmission) -> None:
    await record_attempt(db, RECEIPTS_PER_MEMBER, member.id)
    requested_at = get_current_time()
    reported = await verify_with_store(db, body)

    await lock_subscriptions(db)
    # A deletion, or another request for the same receipt, can commit during the store's request.
    await db.refresh(member)
    if member.deleted_at:
        raise InvalidSessionError
    stored = await find_subscription(db, body.store, reported.external_id)
    owner_id = await find_buyer_id(db, reported) or (stored.member_id if stored else member.id)
    if owner_id != member.id:
        raise ForbiddenError(
            "subscription_of_another_member",
            "This store account's subscription belongs to another Teamwright account. "
            "Sign in to that account to use or change it.",
        )
    if reported.state is SubscriptionState.INACTIVE or (stored and stored.is_replaced):
        raise ConflictError("subscription_inactive", "This subscription isn't active any more.")
    await save_subscription(
        db, body.store, reported, stored, owner_id=member.id, requested_at=requested_at
    )


def describe_subscription(subscription: Subscription) -> SubscriptionDetail:
    is_changing = (
        subscription.will_renew and subscription.next_product_id != subscription.product_id
    )
    return SubscriptionDetail(
        store=subscription.store,
        product=PRODUCTS[subscription.product_id],
        next_product=PRODUCTS.get(subscription.next_product_id or "") if is_changing else None,
        state=subscription.state,
        expires_at=subscription.expires_at,
        will_renew=subscription.will_renew,
    )


async def load_billing_status(db: Transaction, member: Member) -> BillingStatus:
    plan = get_effective_plan(member)
    is_paid = plan is not Plan.FREE
    subscription = await find_current_subscription(db, member.id, get_current_time())
    return BillingStatus(
        plan=plan,
        plan_expires_at=get_effective_expiry(member),
        subscription=describe_subscription(subscription) if subscription and is_paid else None,
        usage=PlanUsage(
            active_collaborations=await count_active_collaborations(db, member.id),
            pending_applications=await count_pending_applications(db, member.id),
        ),
        limits_by_plan=PLAN_LIMITS,
        products=list(PRODUCTS.values()),
        available_stores=list(db.context.services.receipt_verifiers),
    )
