import asyncio
from enum import StrEnum, auto

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import EmailStr, Field, NameEmail, SecretStr
from pydantic_settings import BaseSettings

from landside.mail.sender import Mail, MailDeliveryError

SMTP_TIMEOUT_SECONDS = 10
SENDER_NAME = "Landside"


class SmtpSecurity(StrEnum):
    STARTTLS = auto()
    TLS = auto()
    NONE = auto()


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self.client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == SmtpSecurity.STARTTLS,
                MAIL_SSL_TLS=settings.smtp_security == SmtpSecurity.TLS,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME=SENDER_NAME,
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    def send_mail(self, mail: Mail) -> None:
        message = MessageSchema(
            recipients=[NameEmail(name="", email=mail.recipient)],
            subject=mail.subject,
            body=mail.body,
            subtype=MessageType.plain,
        )
        try:
            asyncio.run(self.client.send_message(message))
        except ConnectionErrors as error:
            raise MailDeliveryError(str(error)) from None
        except SMTPException as error:
            # The server's reply can quote the recipient, so only its class is reported.
            raise MailDeliveryError(type(error).__name__) from None
