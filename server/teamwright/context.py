"""The objects that one worker shares between requests, and its unit of work."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Annotated

import socketio
import structlog
from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from teamwright.config import Settings
from teamwright.database import is_database_unavailable, is_deadlock
from teamwright.errors import ServiceUnavailableError
from teamwright.services import Services

logger = structlog.get_logger()

CONNECTION_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    engine: AsyncEngine
    socket_server: socketio.AsyncServer
    checkout_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


class Transaction(AsyncSession):
    """The database session of one request, socket event or background job."""

    def __init__(self, context: AppContext) -> None:
        super().__init__(context.engine, expire_on_commit=False)
        self.context = context
        self.commit_callbacks: list[Callable[[], Awaitable[None]]] = []


async def check_out_connection(db: Transaction) -> None:
    """Take connections in arrival order. The pool alone lets a new request pass its waiters."""
    async with asyncio.timeout(CONNECTION_TIMEOUT_SECONDS), db.context.checkout_lock:
        await db.connection()


@asynccontextmanager
async def open_transaction(context: AppContext) -> AsyncIterator[Transaction]:
    """Commit on exit and then run `commit_callbacks`; roll back on an exception."""
    try:
        async with Transaction(context) as db:
            await check_out_connection(db)
            yield db
            await db.commit()
    except Exception as error:
        if is_deadlock(error):
            logger.exception("database_deadlock")
            message = "Someone changed this at the same moment. Try again."
            raise ServiceUnavailableError("concurrent_change", message) from error
        if not is_database_unavailable(error):
            raise
        logger.warning("database_unavailable", error_type=type(error).__name__)
        message = "Teamwright is unavailable right now. Try again in a moment."
        raise ServiceUnavailableError("unavailable", message) from error
    for callback in db.commit_callbacks:
        try:
            await callback()
        except Exception:
            # The write is durable, so the caller must still receive a success response.
            logger.exception("commit_callback_failed")


async def provide_transaction(request: Request) -> AsyncIterator[Transaction]:
    async with open_transaction(request.app.state.context) as db:
        yield db


# Function scope commits before the response is sent.
Database = Annotated[Transaction, Depends(provide_transaction, scope="function")]
