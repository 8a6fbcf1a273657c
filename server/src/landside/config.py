from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field, NonNegativeInt, PositiveInt, SecretStr, ValidationError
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

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    redis_url: str = Field(pattern=r"^rediss?://")
    routing_url: str = Field(pattern=r"^https?://")
    # Only the worker for the traffic queue needs this.
    traffic_extract_path: Path | None = None

    jwt_secret: StrongSecret
    encryption_secret: StrongSecret
    access_token_ttl_seconds: PositiveInt = 15 * 60

    dispatch_phone: PhoneNumber
    relay_phone: PhoneNumber | None = None
    cancellation_fee_cents: NonNegativeInt = 2500
    card_payout_fee_cents: NonNegativeInt = 150


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = []
        for detail in error.errors():
            variable = str(detail["loc"][0]).upper() if detail["loc"] else "Settings"
            reason = detail["msg"].removeprefix("Value error, ")
            lines.append(f"{variable}: {'is not set' if detail['type'] == 'missing' else reason}")
        raise SystemExit("\n".join(lines)) from None
