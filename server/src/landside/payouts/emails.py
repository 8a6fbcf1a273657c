from sqlalchemy.orm import Session

from landside.config import Settings
from landside.currency import format_currency
from landside.drivers.models import Driver
from landside.mail.outbox import queue_mail
from landside.mail.sender import Mail
from landside.payouts.models import Payout, PayoutMethod


def queue_method_added_mail(
    session: Session, settings: Settings, driver: Driver, method: PayoutMethod
) -> None:
    body = (
        f"Hi {driver.name},\n\n"
        f"{method.label} was added to your Landside payout methods.\n\n"
        "If you didn't add it, reset your password in the app now, then call dispatch on "
        f"{settings.dispatch_phone}.\n"
    )
    queue_mail(session, settings, Mail(driver.email, "A payout method was added", body))


def queue_payout_failed_mail(
    session: Session, settings: Settings, driver: Driver, payout: Payout
) -> None:
    amount = format_currency(payout.amount_cents)
    body = (
        f"Hi {driver.name},\n\n"
        f"Your withdrawal of {amount} to {payout.method.label} didn't go through.\n\n"
        f"Reason: {payout.failure_reason}\n\n"
        f"The full {amount} is back in your Landside balance. Check your payout method in the "
        "app, then withdraw it again.\n"
    )
    queue_mail(session, settings, Mail(driver.email, "Your withdrawal didn't go through", body))
