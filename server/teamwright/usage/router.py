from fastapi import APIRouter

from teamwright.context import Database
from teamwright.usage.schemas import UsageBatch
from teamwright.usage.service import add_usage

router = APIRouter(tags=["usage"])


@router.post("/usage-events", status_code=204)
async def record_usage(db: Database, batch: UsageBatch) -> None:
    """Add to today's totals. The route takes no token."""
    await add_usage(db, batch)
