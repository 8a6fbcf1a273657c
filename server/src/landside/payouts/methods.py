"""Lists, adds and removes a driver's payout methods."""

from uuid import UUID

import limits
from sqlalchemy import select
from sqlalchemy.orm import Session

from landside.auth.passwords import verify_password
from landside.clock import get_current_time
from landside.config import Settings
from landside.context import AppContext
from landside.drivers.models import Driver
from landside.drivers.queries import get_driver, lock_driver
from landside.encryption import create_cipher
from landside.errors import InvalidFieldError
from landside.payouts.emails import queue_method_added_mail
from landside.payouts.errors import PayoutMethodLimitError, PayoutMethodNotFoundError
from landside.payouts.models import PayoutMethod, PayoutMethodKind
from landside.payouts.schemas import BankAccountRequest
from landside.rate_limits import RateLimit

MAX_METHOD_COUNT = 10
PASSWORD_LIMIT = RateLimit("payout_password", limits.parse_many("5/minute; 20/hour"))


def list_offered_kinds(context: AppContext) -> list[PayoutMethodKind]:
    return list(PayoutMethodKind) if context.adapters.card_gateway else [PayoutMethodKind.BANK]


def list_methods(session: Session, driver_id: UUID) -> list[PayoutMethod]:
    statement = (
        select(PayoutMethod)
        .where(PayoutMethod.driver_id == driver_id, PayoutMethod.removed_at.is_(None))
        .order_by(PayoutMethod.created_at, PayoutMethod.kind, PayoutMethod.id)
    )
    return list(session.scalars(statement))


def list_usable_methods(
    context: AppContext, session: Session, driver_id: UUID
) -> list[PayoutMethod]:
    offered_kinds = list_offered_kinds(context)
    return [method for method in list_methods(session, driver_id) if method.kind in offered_kinds]


def get_usable_method(
    context: AppContext, session: Session, driver_id: UUID, method_id: UUID
) -> PayoutMethod:
    for method in list_usable_methods(context, session, driver_id):
        if method.id == method_id:
            return method
    raise PayoutMethodNotFoundError(f"method_id={method_id} is not one of the driver's methods")


def decrypt_destination(settings: Settings, method: PayoutMethod) -> str:
    return create_cipher(settings).decrypt(method.encrypted_destination).decode()


def confirm_password(context: AppContext, driver_id: UUID, password: str) -> None:
    PASSWORD_LIMIT.consume(context, str(driver_id))
    with context.begin_transaction() as session:
        password_hash = get_driver(session, driver_id).password_hash
    if not verify_password(password, password_hash):
        raise InvalidFieldError("password", "incorrect_password", "password is incorrect")
    PASSWORD_LIMIT.reset(context, str(driver_id))


def find_same_destination(
    settings: Settings, methods: list[PayoutMethod], bsb: str | None, destination: str
) -> PayoutMethod | None:
    for method in methods:
        if method.bsb == bsb and decrypt_destination(settings, method) == destination:
            return method
    return None


def store_method(
    session: Session, settings: Settings, driver: Driver, method: PayoutMethod, destination: str
) -> PayoutMethod:
    """Add `method` for the locked `driver`.

    A repeated request returns the existing method. The same account under a new name replaces it.
    """
    methods = list_methods(session, driver.id)
    if existing := find_same_destination(settings, methods, method.bsb, destination):
        if existing.account_name == method.account_name:
            return existing
        mark_removed(session, existing)
        methods.remove(existing)
    if len(methods) >= MAX_METHOD_COUNT:
        raise PayoutMethodLimitError(f"driver has MAX_METHOD_COUNT={MAX_METHOD_COUNT} methods")
    method.driver_id = driver.id
    method.is_default = not any(other.is_default for other in methods)
    method.encrypted_destination = create_cipher(settings).encrypt(destination.encode())
    session.add(method)
    session.flush()
    queue_method_added_mail(session, settings, driver, method)
    return method


def add_bank_account(
    session: Session, settings: Settings, driver_id: UUID, request: BankAccountRequest
) -> PayoutMethod:
    method = PayoutMethod(
        kind=PayoutMethodKind.BANK,
        account_name=request.account_name,
        bsb=request.bsb,
        last_four=request.account_number[-4:],
    )
    driver = lock_driver(session, driver_id)
    return store_method(session, settings, driver, method, request.account_number)


def mark_removed(session: Session, method: PayoutMethod) -> None:
    method.removed_at = get_current_time()
    method.is_default = False
    # The unique index allows the next default only after this one is cleared.
    session.flush()


def set_default_method(
    context: AppContext, session: Session, driver_id: UUID, method_id: UUID
) -> None:
    lock_driver(session, driver_id)
    new_default = get_usable_method(context, session, driver_id, method_id)
    for method in list_methods(session, driver_id):
        method.is_default = False
    session.flush()
    new_default.is_default = True


def remove_method(context: AppContext, session: Session, driver_id: UUID, method_id: UUID) -> None:
    """A payout that was already requested still goes to the removed method."""
    lock_driver(session, driver_id)
    mark_removed(session, get_usable_method(context, session, driver_id, method_id))
    remaining = list_methods(session, driver_id)
    if remaining and not any(method.is_default for method in remaining):
        remaining[0].is_default = True
