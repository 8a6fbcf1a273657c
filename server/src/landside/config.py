from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, NonNegativeInt, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from landside.fields import PhoneNumber

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 12


def validate_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must have at least {MIN_SECRET_LENGTH} characters, "
            f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct; use `openssl rand -base64 32`"
        )
    return secret


StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret_strength)]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and the CLI need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    redis_url: str
    routing_url: str
    # Only the worker for the traffic queue needs this.
    traffic_extract_path: Path | None = None

    jwt_secret: StrongSecret
    encryption_secret: StrongSecret
    access_token_ttl_seconds: PositiveInt = 15 * 60

    dispatch_phone: PhoneNumber
    relay_phone: PhoneNumber | None = None
    cancellation_fee_cents: NonNegativeInt = 2500
    card_payout_fee_cents: NonNegativeInt = 150
