import base64
import hashlib

from cryptography.fernet import Fernet

from landside.config import Settings


def create_cipher(settings: Settings) -> Fernet:
    key = hashlib.sha256(settings.encryption_secret.get_secret_value().encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))
