from enum import StrEnum

from teamwright.members.models import Plan
from teamwright.schemas import Schema


class BillingPeriod(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Product(Schema):
    # The same id names the product in both stores.
    id: str
    plan: Plan
    period: BillingPeriod


PRODUCTS = {
    f"{plan}_{period}": Product(id=f"{plan}_{period}", plan=plan, period=period)
    for plan in (Plan.CREATORS, Plan.PRO)
    for period in BillingPeriod
}
