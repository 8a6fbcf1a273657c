from pathlib import Path
from typing import Annotated, Self, TypeVar

from pydantic import (
    AfterValidator,
    Field,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from landside.fields import PhoneNumber
from landside.payouts.aba import AbaSettings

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

    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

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

    # From ABA_BANK, ABA_USER_ID and so on. Without it, no bank batch can be created.
    aba: AbaSettings | None = None
    # Without an address, the card method is not offered.
    card_gateway_url: str | None = Field(None, pattern=r"^https?://")
    card_gateway_api_key: SecretStr | None = None
    card_gateway_timeout_seconds: PositiveFloat = 10
    # Below the minimum payout, so that the driver always receives something.
    card_payout_fee_cents: int = Field(150, ge=0, le=1000)

    @model_validator(mode="after")
    def require_card_gateway_api_key(self) -> Self:
        if self.card_gateway_url and self.card_gateway_api_key is None:
            raise ValueError("CARD_GATEWAY_URL is set, but CARD_GATEWAY_API_KEY is not")
        return self


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = []
        for detail in error.errors():
            names = [part.upper() for part in detail["loc"] if isinstance(part, str)]
            variable = "_".join(names) or "Settings"
            reason = detail["msg"].removeprefix("Value error, ")
            lines.append(f"{variable}: {'is not set' if detail['type'] == 'missing' else reason}")
        raise SystemExit("\n".join(lines)) from None
