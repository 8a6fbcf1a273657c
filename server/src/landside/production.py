"""Production entry points: `landside.production:create_api` and `landside worker`."""

import structlog
from starlette.types import ASGIApp

from landside.adapters import Adapters
from landside.config import Settings
from landside.context import AppContext, create_context
from landside.logs import configure_logging
from landside.main import create_app


def create_production_context() -> AppContext:
    configure_logging(structlog.processors.JSONRenderer())
    settings = Settings()
    return create_context(settings, Adapters())


def create_api() -> ASGIApp:
    return create_app(create_production_context())
