from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from landside.database import Base, PrimaryKey


class OutboxMail(Base):
    """A mail that has not been sent yet. The row is deleted once it is sent or expires."""

    __tablename__ = "outbox_mail"

    id: Mapped[PrimaryKey]
    # Encrypted, because a body can hold a password reset code.
    ciphertext: Mapped[bytes]
    failure_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
