from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from landside.database import Base


class PasswordReset(Base):
    """The latest code that was requested for an email, whether or not a driver has that email."""

    __tablename__ = "password_resets"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
