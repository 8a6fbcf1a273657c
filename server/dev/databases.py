"""Creates, migrates and drops databases on the PostgreSQL server that DATABASE_URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlparse
from uuid import uuid4

import psycopg
import redis
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import Engine, make_url, text

from landside.config import DatabaseSettings
from landside.models import metadata

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
REDIS_KEY_PATTERNS = ("LIMITS:*", "positions:*", "traffic:*")


def replace_url_path(url: str, path: str | int) -> str:
    """Return `url` with another PostgreSQL database name or Redis database index."""
    parts = urlparse(url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{path}{query}"


def connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(url.render_as_string(False), autocommit=True, connect_timeout=3)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot reach PostgreSQL at {make_url(database_url)} ({reason}). "
            "Start it, or set DATABASE_URL."
        ) from None


def check_redis(redis_url: str) -> None:
    try:
        with redis.Redis.from_url(redis_url, socket_connect_timeout=3) as client:
            client.ping()
    except redis.RedisError:
        raise SystemExit(
            f"Cannot reach Redis at {make_url(redis_url)}. Start it, or set REDIS_URL."
        ) from None


def create_database_if_absent(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


def prepare_database(database_url: str) -> None:
    create_database_if_absent(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the same server as `database_url`."""
    temporary_url = replace_url_path(database_url, f"landside_test_{uuid4().hex[:12]}")
    prepare_database(temporary_url)
    try:
        yield temporary_url
    finally:
        drop_database(temporary_url)


def delete_all_rows(engine: Engine) -> None:
    with engine.begin() as connection:
        # The replica role skips foreign keys and triggers. TRUNCATE takes 20 times as long.
        connection.execute(text("SET LOCAL session_replication_role = replica"))
        for table in metadata.tables.values():
            connection.execute(table.delete())


def delete_own_redis_keys(client: redis.Redis) -> None:
    """Leave other keys alone: a developer's Redis can hold another project's data."""
    for pattern in REDIS_KEY_PATTERNS:
        for key in client.scan_iter(pattern):
            client.delete(key)
