from dataclasses import dataclass

from landside.mail.sender import MailSender
from landside.payouts.card_gateway import CardGateway
from landside.storage.files import FileStorage


@dataclass(frozen=True)
class Adapters:
    """The external services that an entry point hands to the API and the worker."""

    mail_sender: MailSender
    file_storage: FileStorage
    card_gateway: CardGateway | None
