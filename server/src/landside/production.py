"""The production settings and adapters, which `landside api`, `worker` and `beat` run with."""

from typing import Annotated

import structlog
from pydantic import BeforeValidator, IPvAnyNetwork, SecretStr, field_validator
from pydantic_settings import NoDecode

from landside.adapters import Adapters
from landside.config import Settings
from landside.context import AppContext, create_context
from landside.logs import configure_logging
from landside.mail.smtp import SmtpMailSender, SmtpSettings
from landside.payouts.card_gateway import create_card_gateway
from landside.storage.s3 import S3FileStorage, S3Settings

DEVELOPMENT_SECRET_PREFIX = "development-only-"


def split_list(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


class ProductionSettings(SmtpSettings, S3Settings, Settings):
    trusted_proxies: Annotated[
        tuple[IPvAnyNetwork, ...], NoDecode, BeforeValidator(split_list)
    ] = ()

    @field_validator("jwt_secret", "encryption_secret")
    @classmethod
    def reject_development_secret(cls, secret: SecretStr) -> SecretStr:
        if secret.get_secret_value().startswith(DEVELOPMENT_SECRET_PREFIX):
            raise ValueError("is a published development value; use `openssl rand -base64 32`")
        return secret


def create_production_context(settings: ProductionSettings) -> AppContext:
    configure_logging(structlog.processors.JSONRenderer())
    adapters = Adapters(
        mail_sender=SmtpMailSender(settings),
        file_storage=S3FileStorage(settings),
        card_gateway=create_card_gateway(settings),
    )
    return create_context(settings, adapters)
