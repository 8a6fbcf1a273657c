from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from landside.database import CreationTime, PrimaryKey
from landside.drivers.models import Driver
from landside.storage.models import StoredFile


class DocumentKind(StrEnum):
    LICENCE = auto()
    REGISTRATION = auto()
    INSURANCE = auto()


class DocumentStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class DriverDocument(StoredFile):
    """One uploaded photo. A new photo is a new row, so a review names the photo that was seen."""

    __tablename__ = "driver_documents"
    __table_args__ = (
        Index(
            "uq_driver_documents_current",
            "driver_id",
            "kind",
            unique=True,
            postgresql_where=text("deletion_due_at IS NULL"),
        ),
        Index(None, "uploaded_at", "id"),
    )

    id: Mapped[PrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.id"))
    driver: Mapped[Driver] = relationship(lazy="joined", innerjoin=True)
    kind: Mapped[DocumentKind]
    status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.PENDING)
    rejection_reason: Mapped[str | None]
    uploaded_at: Mapped[CreationTime]
    # NULL for the driver's current photo. Set until the file is stored, and once it is replaced.
    deletion_due_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def storage_key(self) -> str:
        return f"documents/{self.id}.jpg"
