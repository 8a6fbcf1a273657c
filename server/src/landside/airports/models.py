from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from landside.database import Base
from landside.geometry import Point


class Terminal(Base):
    __tablename__ = "terminals"

    airport_code: Mapped[str] = mapped_column(ForeignKey("airports.code"), primary_key=True)
    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    pickup_point: Mapped[Point] = composite(
        mapped_column("pickup_lat"), mapped_column("pickup_lng")
    )
    dropoff_point: Mapped[Point] = composite(
        mapped_column("dropoff_lat"), mapped_column("dropoff_lng")
    )
    meeting_instructions: Mapped[str]


class Airport(Base):
    __tablename__ = "airports"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    terminals: Mapped[list[Terminal]] = relationship(
        cascade="all, delete-orphan", order_by=Terminal.code, lazy="selectin"
    )

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def find_terminal(self, code: str | None) -> Terminal | None:
        return next((terminal for terminal in self.terminals if terminal.code == code), None)
