from dataclasses import dataclass
from typing import Any
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from landside.database import Base
from landside.geometry import Point


@dataclass(frozen=True)
class Terminal:
    code: str
    name: str
    pickup_point: Point
    dropoff_point: Point
    meeting_instructions: str


terminals_adapter = TypeAdapter(list[Terminal])


class Airport(Base):
    __tablename__ = "airports"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    # A column, because a table would add a query to every read of an order.
    terminal_records: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

    @property
    def terminals(self) -> list[Terminal]:
        return terminals_adapter.validate_python(self.terminal_records)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def find_terminal(self, code: str | None) -> Terminal | None:
        return next((terminal for terminal in self.terminals if terminal.code == code), None)
