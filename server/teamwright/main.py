from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI

from teamwright import health
from teamwright.account.router import router as account_router
from teamwright.applications.router import router as applications_router
from teamwright.auth.cleanup import delete_expired_rows
from teamwright.auth.router import router as auth_router
from teamwright.auth.sockets import add_connection_handlers
from teamwright.billing.router import router as billing_router
from teamwright.body_limit import BodyLimitMiddleware
from teamwright.cities.router import router as cities_router
from teamwright.community.router import router as community_router
from teamwright.config import Settings
from teamwright.context import AppContext
from teamwright.database import create_engine
from teamwright.discover.router import router as discover_router
from teamwright.error_handlers import add_error_handlers
from teamwright.errors import ErrorBody
from teamwright.jobs import run_periodically
from teamwright.lifecycle.router import router as lifecycle_router
from teamwright.mail.outbox import deliver_due_mail
from teamwright.members.router import router as members_router
from teamwright.moderation.router import router as moderation_router
from teamwright.notifications.router import router as notifications_router
from teamwright.pages import STATIC_FILES
from teamwright.profiles.router import router as profiles_router
from teamwright.realtime.server import create_socket_server
from teamwright.request_log import RequestLogMiddleware
from teamwright.services import Services
from teamwright.tags.router import router as tags_router
from teamwright.usage.router import router as usage_router
from teamwright.workspace.router import router as workspace_router
from teamwright.workspace.sockets import add_workspace_handlers

# Routes match in order, so `/members/me` must precede the profile routes under `/members/{id}`.
ROUTERS = (
    discover_router,
    members_router,
    lifecycle_router,
    workspace_router,
    applications_router,
    notifications_router,
    community_router,
    account_router,
    moderation_router,
    profiles_router,
    auth_router,
    tags_router,
    cities_router,
    billing_router,
    usage_router,
    health.router,
)


@asynccontextmanager
async def run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with (
        run_periodically(deliver_due_mail, context, interval_seconds=1),
        run_periodically(delete_expired_rows, context, interval_seconds=600),
    ):
        yield
    await context.engine.dispose()


def create_app(settings: Settings, services: Services) -> FastAPI:
    context = AppContext(
        settings, services, create_engine(settings), create_socket_server(settings)
    )
    app = FastAPI(
        title="Teamwright",
        lifespan=run_background_jobs,
        responses={"4XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load their scripts from a third-party host.
        docs=None,
    )
    app.state.context = context
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", STATIC_FILES)

    add_connection_handlers(context)
    add_workspace_handlers(context)
    app.mount("/socket.io", socketio.ASGIApp(context.socket_server))
    return app
