from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    URL,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Text,
    create_engine,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

from landside.clock import get_current_time
from landside.config import DatabaseSettings

POOL_TIMEOUT_SECONDS = 10
SESSION_SETTINGS = {
    "timezone": "UTC",
    # A request that waits for a stalled transaction's lock gets a 503 before the app's timeout.
    "lock_timeout": "10s",
    # PostgreSQL releases the locks of a process whose host has vanished after 20 s, not 2 hours.
    "tcp_keepalives_idle": 5,
    "tcp_keepalives_interval": 5,
    "tcp_keepalives_count": 3,
}
CONNECTION_OPTIONS = {
    "connect_timeout": 3,
    # With these three, a query fails within 10 s when the database's host has vanished.
    "keepalives_idle": 3,
    "keepalives_interval": 2,
    "tcp_user_timeout": 7000,
    "options": " ".join(f"-c {name}={value}" for name, value in SESSION_SETTINGS.items()),
}

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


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
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        # Stored as text, so that a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=settings.database_pool_size,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Parameters hold personal data, and would otherwise appear in logged exceptions.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Serialise the transactions that may insert the row `name`, which has no row lock yet."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))
