"""Stores what a store reported, and derives members' plans from it."""

from collections.abc import Iterable
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, func, select

from teamwright.billing.models import Subscription
from teamwright.billing.products import PRODUCTS
from teamwright.billing.schedule import compute_access_end, compute_next_check
from teamwright.collaborations.listings import refresh_owner_listings
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.members.locking import lock_members
from teamwright.members.models import Member, Plan
from teamwright.stores import Store, StoreSubscription

SUBSCRIPTIONS_LOCK = select(func.pg_advisory_xact_lock(func.hashtext("subscriptions")))
SUBSCRIPTION_BY_EXTERNAL_ID = select(Subscription).where(
    Subscription.store == bindparam("store"), Subscription.external_id == bindparam("external_id")
)
SUBSCRIPTIONS_BY_MEMBER = select(Subscription).where(
    Subscription.member_id == bindparam("member_id")
)


async def lock_subscriptions(db: Transaction) -> None:
    """Serialize all subscription writes, which are rare and can span rows and members.

    Take this after the store has answered, and before `lock_members`.
    """
    await db.execute(SUBSCRIPTIONS_LOCK)


async def find_subscription(db: Transaction, store: Store, external_id: str) -> Subscription | None:
    parameters = {"store": store, "external_id": external_id}
    return (await db.scalars(SUBSCRIPTION_BY_EXTERNAL_ID, parameters)).one_or_none()


async def find_current_subscription(
    db: Transaction, member_id: UUID, now: datetime
) -> Subscription | None:
    """Return the subscription that grants the member's highest plan at `now`."""
    subscriptions = await db.scalars(SUBSCRIPTIONS_BY_MEMBER, {"member_id": member_id})
    return max(
        (item for item in subscriptions if compute_access_end(item, now)),
        key=lambda item: (PRODUCTS[item.product_id].plan is Plan.PRO, item.expires_at),
        default=None,
    )


async def find_buyer_id(db: Transaction, reported: StoreSubscription) -> UUID | None:
    """Return the member that the store names, unless that account was deleted.

    The store keeps billing after a deletion, so the payer may restore the plan on a new account.
    """
    try:
        buyer_id = UUID(reported.account_token or "")
    except ValueError:
        return None
    buyer = await db.get(Member, buyer_id)
    return None if buyer and buyer.deleted_at else buyer_id


async def update_plans(db: Transaction, member_ids: Iterable[UUID]) -> None:
    now = get_current_time()
    for member in (await lock_members(db, member_ids)).values():
        subscription = await find_current_subscription(db, member.id, now)
        plan = PRODUCTS[subscription.product_id].plan if subscription else Plan.FREE
        expires_at = compute_access_end(subscription, now) if subscription else None
        if (plan, expires_at) != (member.plan, member.plan_expires_at):
            member.plan, member.plan_expires_at = plan, expires_at
            await refresh_owner_listings(db, member.id)


async def save_subscription(
    db: Transaction,
    store: Store,
    reported: StoreSubscription,
    subscription: Subscription | None,
    *,
    owner_id: UUID,
    requested_at: datetime,
) -> None:
    """Record the store's answer to a request made at `requested_at`.

    `subscription` is the stored row, if there is one, read after `lock_subscriptions`.
    """
    if subscription is None:
        subscription = Subscription(store=store, external_id=reported.external_id)
        subscription.member_id = owner_id
    elif subscription.checked_at > requested_at:
        # A slow response must not overwrite the answer to a later request.
        return
    member_ids = {owner_id, subscription.member_id}

    subscription.member_id = owner_id
    subscription.product_id = reported.product_id
    subscription.next_product_id = reported.next_product_id
    subscription.state = reported.state
    subscription.expires_at = reported.expires_at
    subscription.will_renew = reported.will_renew
    subscription.checked_at = requested_at
    subscription.next_check_at = compute_next_check(subscription, get_current_time())
    db.add(subscription)

    replaced_id = reported.replaced_external_id
    if replaced_id and (replaced := await find_subscription(db, store, replaced_id)):
        replaced.is_replaced = True
        replaced.next_check_at = None
        member_ids.add(replaced.member_id)

    await update_plans(db, member_ids)
    verifier = db.context.services.receipt_verifiers[store]
    db.commit_callbacks.append(partial(verifier.acknowledge_subscription, reported))
