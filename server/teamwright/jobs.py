import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import structlog

from teamwright.context import AppContext

logger = structlog.get_logger()

Job = Callable[[AppContext], Awaitable[None]]


@asynccontextmanager
async def run_periodically(
    job: Job, context: AppContext, interval_seconds: float
) -> AsyncIterator[None]:
    """Repeat `job` while the block is open. Every worker runs it, so it must lock its rows."""

    async def repeat_job() -> None:
        while True:
            try:
                await job(context)
            except Exception:
                logger.exception("job_failed", job=job.__name__)
            await asyncio.sleep(interval_seconds)

    task = asyncio.create_task(repeat_job())
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])
