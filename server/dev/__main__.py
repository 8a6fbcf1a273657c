"""The development entry point, `python -m dev`: the real server with fake adapters."""

import logging
from threading import Thread

import structlog
import typer
from celery.beat import Scheduler, Service

from dev.adapters import create_fake_adapters
from dev.app import create_development_app
from dev.databases import check_redis, drop_database, prepare_database, replace_url_path
from dev.seed import seed_if_empty
from dev.settings import load_development_settings
from dev.simulator.runner import run_simulator
from landside.config import Settings
from landside.context import AppContext, create_context
from landside.logs import configure_logging
from landside.periodic import DEFAULT_QUEUE
from landside.routing.tasks import TRAFFIC_QUEUE
from landside.serving import serve_api, serve_worker
from landside.worker import create_worker

E2E_REDIS_DATABASE_INDEX = 2

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_entry_settings(*, is_e2e: bool) -> Settings:
    """End-to-end tests use their own database and Redis index on the same servers."""
    settings = load_development_settings()
    if not is_e2e:
        return settings
    database_name = settings.database_url.partition("?")[0].rpartition("/")[2]
    return load_development_settings(
        database_url=replace_url_path(settings.database_url, f"{database_name}_e2e"),
        redis_url=replace_url_path(settings.redis_url, E2E_REDIS_DATABASE_INDEX),
    )


def create_development_context(settings: Settings) -> AppContext:
    configure_logging(structlog.dev.ConsoleRenderer(colors=False), logging.WARNING)
    return create_context(settings, create_fake_adapters(settings))


@cli.command("prepare")
def prepare_services(e2e: bool = False) -> None:
    """Check PostgreSQL and Redis, then create, migrate and seed the database."""
    settings = load_entry_settings(is_e2e=e2e)
    check_redis(settings.redis_url)
    if e2e:
        drop_database(settings.database_url)
    prepare_database(settings.database_url)
    if not e2e:
        seed_if_empty(create_development_context(settings))


@cli.command("api")
def run_api(port: int, host: str = "127.0.0.1", e2e: bool = False) -> None:
    context = create_development_context(load_entry_settings(is_e2e=e2e))
    serve_api(create_development_app(context, is_e2e=e2e), host=host, port=port)


@cli.command("worker")
def run_worker(e2e: bool = False) -> None:
    """Run the scheduler and a worker for every queue in one process."""
    context = create_development_context(load_entry_settings(is_e2e=e2e))
    scheduler = Service(create_worker(context), scheduler_cls=Scheduler)
    Thread(target=scheduler.start, daemon=True).start()
    serve_worker(context, [DEFAULT_QUEUE, TRAFFIC_QUEUE])


cli.command("simulator")(run_simulator)

cli()
