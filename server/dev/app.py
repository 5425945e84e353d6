from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import routes
from dev.services import create_dev_services
from dev.settings import create_dev_settings
from teamwright.config import Settings
from teamwright.main import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app(settings: Settings | None = None) -> FastAPI:
    """The API with stand-ins, the `/dev` routes, and CORS for the browser preview."""
    app = create_app(settings or create_dev_settings(), create_dev_services())
    app.include_router(routes.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
