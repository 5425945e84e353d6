from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from teamwright.context import Database
from teamwright.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(db: Database) -> Health:
    """Succeed only when the database answers."""
    await db.execute(select(1))
    return Health(status="ok")
