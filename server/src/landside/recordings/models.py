from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from landside.database import CreationTime
from landside.storage.models import StoredFile


class Recording(StoredFile):
    """One segment of a trip's audio."""

    __tablename__ = "recordings"
    __table_args__ = (Index(None, "order_id", "started_at", "id"), Index(None, "created_at"))

    # Chosen by the phone, which makes a repeated upload harmless.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    started_at: Mapped[datetime]
    duration_sec: Mapped[int]
    # False until the file is stored.
    uploaded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    @property
    def storage_key(self) -> str:
        return f"recordings/{self.id}.m4a"
