from landside.adapters import Adapters
from landside.config import Settings


def create_fake_adapters(settings: Settings) -> Adapters:
    return Adapters()
