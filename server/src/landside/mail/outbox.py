from datetime import timedelta

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from landside.clock import get_current_time
from landside.config import Settings
from landside.encryption import create_cipher
from landside.mail.models import OutboxMail
from landside.mail.sender import Mail

DEFAULT_MAIL_TTL = timedelta(days=3)

mail_adapter = TypeAdapter(Mail)


def queue_mail(
    session: Session, settings: Settings, mail: Mail, *, ttl: timedelta = DEFAULT_MAIL_TTL
) -> None:
    """Store `mail` in this transaction. The worker sends it, and retries until `ttl` has passed."""
    now = get_current_time()
    ciphertext = create_cipher(settings).encrypt(mail_adapter.dump_json(mail))
    session.add(OutboxMail(ciphertext=ciphertext, next_attempt_at=now, expires_at=now + ttl))


def decrypt_mail(settings: Settings, outbox_mail: OutboxMail) -> Mail:
    return mail_adapter.validate_json(create_cipher(settings).decrypt(outbox_mail.ciphertext))
