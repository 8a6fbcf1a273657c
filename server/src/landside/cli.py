"""The `landside` command."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.config import DatabaseSettings, load_settings
from landside.database import create_database_engine
from landside.main import create_app
from landside.openapi import build_openapi_document
from landside.operators.api_keys import generate_key, store_api_key
from landside.operators.models import ApiKey, ApiKeyRole
from landside.periodic import DEFAULT_QUEUE
from landside.production import ProductionSettings, create_production_context
from landside.routing.tasks import TRAFFIC_QUEUE
from landside.serving import serve_api, serve_beat, serve_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
api_key_cli = typer.Typer(no_args_is_help=True, help="Manage operator and flight feed API keys.")
openapi_cli = typer.Typer(no_args_is_help=True, help="Write or check the OpenAPI document.")
cli.add_typer(api_key_cli, name="api-key")
cli.add_typer(openapi_cli, name="openapi")


@cli.command("api")
def run_api(
    host: str = "127.0.0.1", port: Annotated[int, typer.Option(min=1, max=65535)] = 8000
) -> None:
    """Serve HTTP and Socket.IO in one process. Start more of them to add replicas."""
    settings = load_settings(ProductionSettings)
    app = create_app(create_production_context(settings))
    trusted_proxies = [str(network) for network in settings.trusted_proxies]
    serve_api(app, host=host, port=port, trusted_proxies=trusted_proxies)


@cli.command("worker")
def run_worker() -> None:
    """Run the periodic tasks: dispatch, event delivery, mail, payouts and retention."""
    serve_worker(create_production_context(load_settings(ProductionSettings)), [DEFAULT_QUEUE])


@cli.command("traffic-worker")
def run_traffic_worker() -> None:
    """Write live speeds to Valhalla's traffic extract. Run it on Valhalla's host."""
    settings = load_settings(ProductionSettings)
    if settings.traffic_extract_path is None or not settings.traffic_extract_path.is_file():
        raise SystemExit("TRAFFIC_EXTRACT_PATH: must be the path of Valhalla's traffic extract")
    serve_worker(create_production_context(settings), [TRAFFIC_QUEUE])


@cli.command("beat")
def run_beat() -> None:
    """Queue the periodic tasks for the workers."""
    serve_beat(create_production_context(load_settings(ProductionSettings)))


@contextmanager
def begin_transaction() -> Iterator[Session]:
    engine = create_database_engine(load_settings(DatabaseSettings))
    try:
        with Session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()


@api_key_cli.command("create")
def create_api_key(name: str, role: ApiKeyRole = ApiKeyRole.OPERATOR) -> None:
    """Print a new key. Only its hash is stored, so it cannot be shown again."""
    key = generate_key()
    with begin_transaction() as session:
        store_api_key(session, name=name, role=role, key=key)
    typer.echo(key)


@api_key_cli.command("list")
def list_api_keys() -> None:
    """Print the id, role, state and name of each key."""
    with begin_transaction() as session:
        for api_key in session.scalars(select(ApiKey).order_by(ApiKey.created_at)):
            state = "revoked" if api_key.revoked_at else "active"
            typer.echo(f"{api_key.id}\t{api_key.role}\t{state}\t{api_key.name}")


@api_key_cli.command("revoke")
def revoke_api_key(api_key_id: UUID) -> None:
    """Refuse the key from the next request on."""
    with begin_transaction() as session:
        api_key = session.get(ApiKey, api_key_id)
        if api_key is None:
            raise typer.BadParameter(f"api_key_id={api_key_id} does not exist")
        api_key.revoked_at = api_key.revoked_at or get_current_time()


def render_openapi_document() -> str:
    return json.dumps(build_openapi_document(), indent=2, sort_keys=True) + "\n"


@openapi_cli.command("write")
def write_openapi_document(path: Path) -> None:
    path.write_text(render_openapi_document())


@openapi_cli.command("check")
def check_openapi_document(path: Path) -> None:
    if path.read_text() != render_openapi_document():
        raise SystemExit(f"{path} is out of date; run `npm run generate:api`")
