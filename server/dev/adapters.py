from pathlib import Path

from dev.file_storage import FakeFileStorage
from dev.mail_sender import FakeMailSender
from dev.settings import PROJECT_ROOT
from landside.adapters import Adapters
from landside.config import Settings
from landside.payouts.card_gateway import create_card_gateway

DATA_DIRECTORY = PROJECT_ROOT / ".cache" / "data"


def create_fake_adapters(settings: Settings, data_directory: Path = DATA_DIRECTORY) -> Adapters:
    return Adapters(
        mail_sender=FakeMailSender(data_directory / "mail.jsonl"),
        file_storage=FakeFileStorage(data_directory / "files"),
        # The fake is a server, dev/card_gateway.py, so development runs the real adapter.
        card_gateway=create_card_gateway(settings),
    )
