import enum
from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import DateTime, Enum, ForeignKey, Integer, MetaData, Text, exc, func, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from teamwright.config import DatabaseSettings

# The routes run about 300 distinct statements. By default a connection keeps 100 prepared.
STATEMENT_CACHE_SIZE = 1000
SERVER_SETTINGS = {
    # JIT compilation takes longer than the ranking query that triggers it.
    "jit": "off",
    # At the default of 0.1, late pages and recommendations stay on one core and take twice as long.
    "parallel_tuple_cost": "0.001",
    "timezone": "UTC",
}


def get_current_time() -> datetime:
    return datetime.now(UTC)


def list_enum_values(enum_class: type[enum.Enum]) -> list[Any]:
    return [item.value for item in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        list[int]: ARRAY(Integer),
        list[str]: ARRAY(Text),
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=list_enum_values),
    }


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time, server_default=func.now())]
MemberId = Annotated[UUID, mapped_column(ForeignKey("members.id"))]
CollaborationId = Annotated[
    UUID, mapped_column(ForeignKey("collaborations.id", ondelete="CASCADE"))
]


# asyncpg raises these while it connects, and SQLAlchemy does not wrap them.
CONNECT_ERRORS = (OSError, asyncpg.OperatorInterventionError, asyncpg.PostgresConnectionError)


def is_database_unavailable(error: Exception) -> bool:
    """True if connecting failed, the connection was lost, or the pool had none free in time.

    A lost connection invalidates the whole pool, so recovery needs no ping before each request.
    """
    if isinstance(error, exc.DBAPIError):
        return error.connection_invalidated
    return isinstance(error, (*CONNECT_ERRORS, exc.TimeoutError))


def is_deadlock(error: Exception) -> bool:
    """True if PostgreSQL aborted this transaction to let a conflicting one finish."""
    sqlstate = getattr(error.orig, "sqlstate", None) if isinstance(error, exc.DBAPIError) else None
    return bool(sqlstate == asyncpg.DeadlockDetectedError.sqlstate)


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        make_url(settings.database_url).set(drivername="postgresql+asyncpg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Bound parameters hold personal data, and exception messages reach the log.
        hide_parameters=True,
        query_cache_size=STATEMENT_CACHE_SIZE,
        connect_args={
            "prepared_statement_cache_size": STATEMENT_CACHE_SIZE,
            "server_settings": SERVER_SETTINGS,
        },
    )
