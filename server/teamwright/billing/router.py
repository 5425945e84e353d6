from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from teamwright.billing import service
from teamwright.billing.rechecks import recheck_due_subscriptions, update_expiring_plans
from teamwright.billing.schemas import BillingStatus, ReceiptSubmission
from teamwright.context import Database
from teamwright.jobs import run_periodically
from teamwright.members.dependencies import CurrentMember


@asynccontextmanager
async def run_rechecks(app: FastAPI) -> AsyncIterator[None]:
    async with (
        run_periodically(recheck_due_subscriptions, app.state.context, interval_seconds=60),
        run_periodically(update_expiring_plans, app.state.context, interval_seconds=60),
    ):
        yield


router = APIRouter(prefix="/billing", tags=["billing"], lifespan=run_rechecks)


@router.get("/status")
async def get_billing_status(db: Database, member: CurrentMember) -> BillingStatus:
    return await service.load_billing_status(db, member)


@router.post("/receipts")
async def submit_receipt(
    db: Database, member: CurrentMember, body: ReceiptSubmission
) -> BillingStatus:
    await service.redeem_receipt(db, member, body)
    return await service.load_billing_status(db, member)
