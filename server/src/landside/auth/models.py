from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landside.database import Base, CreationTime, PrimaryKey


class SessionEndReason(StrEnum):
    REPLACED = auto()
    LOGGED_OUT = auto()
    SUSPENDED = auto()
    PASSWORD_RESET = auto()


class DriverSession(Base):
    """One sign-in on one device. Tokens, sockets and positions all belong to a session."""

    __tablename__ = "driver_sessions"
    __table_args__ = (
        Index(
            "uq_driver_sessions_active",
            "driver_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    device_id: Mapped[str]
    created_at: Mapped[CreationTime]
    # The later of going online and the last completed trip; NULL while the driver is offline.
    idle_since: Mapped[datetime | None]
    ended_at: Mapped[datetime | None] = mapped_column(index=True)
    end_reason: Mapped[SessionEndReason | None]

    @property
    def is_online(self) -> bool:
        return self.idle_since is not None
