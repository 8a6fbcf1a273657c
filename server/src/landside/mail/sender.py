from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    """A plain-text email."""

    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server did not accept the mail. The message names no recipient."""


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Hand `mail` to the mail server, or raise MailDeliveryError."""
