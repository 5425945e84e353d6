from datetime import datetime
from typing import Annotated

from pydantic import Field

from teamwright.billing.products import Product
from teamwright.fields import Verbatim
from teamwright.members.models import Plan
from teamwright.members.plans import PlanLimits
from teamwright.schemas import Schema
from teamwright.stores import Store, SubscriptionState


class ReceiptSubmission(Schema):
    store: Store
    # The App Store's signed transaction, with its certificate chain, or a Google Play token.
    receipt: Annotated[str, Field(min_length=1, max_length=20_000), Verbatim]


class SubscriptionDetail(Schema):
    store: Store
    product: Product
    # The product that the subscription renews as, when that differs from `product`.
    next_product: Product | None
    state: SubscriptionState
    expires_at: datetime
    will_renew: bool


class PlanUsage(Schema):
    active_collaborations: int
    pending_applications: int


class BillingStatus(Schema):
    plan: Plan
    plan_expires_at: datetime | None
    subscription: SubscriptionDetail | None
    usage: PlanUsage
    limits_by_plan: dict[Plan, PlanLimits]
    products: list[Product]
    # The stores whose receipts this server can verify. The app sells only through these.
    available_stores: list[Store]
