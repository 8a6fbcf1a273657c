"""Past trips and payouts for development drivers. They are backdated, which no endpoint allows."""

import random
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.card_gateway import build_card
from dev.stops import ADDRESSES, build_airport_stop
from landside.clock import get_current_time, get_start_of_day
from landside.config import Settings
from landside.drivers.models import Driver
from landside.earnings.ledger import record_earning, record_payout, record_refund, sum_amounts
from landside.earnings.models import LedgerEntry, LedgerEntryKind
from landside.encryption import create_cipher
from landside.flights.models import Flight, FlightMovement
from landside.orders.enums import Direction, OrderStatus, OrderType
from landside.orders.models import Order, Stop
from landside.payouts.models import Payout, PayoutMethod, PayoutMethodKind, PayoutStatus
from landside.payouts.terms import get_fee_cents

HISTORY_DAY_COUNT = 45
PAYOUT_INTERVAL_DAYS = 5
FAILED_PAYOUT_AGE_DAYS = 15
ADJUSTMENT_AGE_DAYS = 2
TRIP_HOURS = range(5, 23, 2)
TRIP_DURATION = timedelta(minutes=32)
LOW_BALANCE_CENTS = 1500
AIRLINES_BY_TERMINAL = {"T1": "QF", "T2": "SQ", "T3": "VA", "T4": "JQ"}
COMMISSION_RATE_BPS = 2000


def create_landed_flight(session: Session, driver: Driver, order: Order) -> Flight:
    landed_at = order.scheduled_pickup_at - timedelta(minutes=20)
    local_time = landed_at.astimezone(driver.zone)
    identity = {
        "number": f"{AIRLINES_BY_TERMINAL[str(order.terminal)]}{400 + local_time.hour * 3}",
        "airport_code": order.airport_code,
        "movement": FlightMovement.ARRIVAL,
        "local_date": local_time.date(),
    }
    return session.scalar(select(Flight).filter_by(**identity)) or Flight(
        **identity,
        scheduled_at=landed_at,
        landed_at=landed_at,
        observed_at=landed_at,
        terminal=order.terminal,
        remote_city="Singapore" if order.terminal == "T2" else "Sydney",
    )


def create_trip(
    session: Session, generator: random.Random, driver: Driver, completed_at: datetime
) -> None:
    direction = generator.choice(list(Direction))
    is_from_airport = direction == Direction.FROM_AIRPORT
    terminal = generator.choice(list(AIRLINES_BY_TERMINAL))
    airport = Stop(
        **build_airport_stop("MEL", terminal, "pickup" if is_from_airport else "dropoff")
    )
    address = Stop(**generator.choice(ADDRESSES))
    pickup_at = completed_at - TRIP_DURATION
    order = Order(
        booking_reference=f"B-{uuid4().hex[:8].upper()}",
        type=OrderType.RESERVATION,
        direction=direction,
        status=OrderStatus.COMPLETED,
        driver_id=driver.id,
        created_at=pickup_at - timedelta(days=2),
        airport_code="MEL",
        terminal=terminal,
        pickup=airport if is_from_airport else address,
        dropoff=address if is_from_airport else airport,
        distance_km=round(generator.uniform(18, 32), 1),
        estimated_trip_minutes=TRIP_DURATION // timedelta(minutes=1),
        scheduled_pickup_at=pickup_at,
        passenger_first_name="Passenger",
        passenger_phone="+61491570157",
        passengers=generator.randint(1, 3),
        bags=generator.randint(0, 3),
        fare_cents=generator.randrange(6500, 11_500, 50),
        tolls_cents=generator.choice([0, 600, 1040]),
        airport_fee_cents=500 if is_from_airport else 0,
        commission_rate_bps=COMMISSION_RATE_BPS,
        en_route_at=pickup_at - timedelta(minutes=30),
        arrived_at=pickup_at - timedelta(minutes=5),
        on_board_at=pickup_at,
        completed_at=completed_at,
    )
    if is_from_airport:
        order.flight = create_landed_flight(session, driver, order)
    session.add(order)
    session.flush()
    record_earning(session, order, completed_at)


def build_adjustment(driver: Driver, at: datetime) -> LedgerEntry:
    return LedgerEntry(
        driver_id=driver.id,
        kind=LedgerEntryKind.ADJUSTMENT,
        amount_cents=1040,
        reason="CityLink toll missing from the fare",
        occurred_at=at,
        available_at=at,
    )


def build_methods(settings: Settings, driver: Driver) -> list[PayoutMethod]:
    """Return a bank account, which is the default, and a card that the fake gateway pays."""
    cipher, card = create_cipher(settings), build_card("0417")
    return [
        PayoutMethod(
            driver_id=driver.id,
            kind=PayoutMethodKind.BANK,
            is_default=True,
            account_name=driver.name,
            bsb="063-000",
            encrypted_destination=cipher.encrypt(b"00004821"),
            last_four="4821",
        ),
        PayoutMethod(
            driver_id=driver.id,
            kind=PayoutMethodKind.CARD,
            encrypted_destination=cipher.encrypt(card.token.encode()),
            last_four=card.last_four,
        ),
    ]


def create_paid_payout(
    session: Session, settings: Settings, method: PayoutMethod, at: datetime, remainder_cents: int
) -> Payout:
    """Withdraw all but `remainder_cents` of what was available at `at`."""
    available_cents = session.execute(
        select(sum_amounts()).where(
            LedgerEntry.driver_id == method.driver_id, LedgerEntry.available_at <= at
        )
    ).scalar_one()
    step = timedelta(hours=12) if method.kind == PayoutMethodKind.BANK else timedelta(minutes=1)
    payout = Payout(
        driver_id=method.driver_id,
        idempotency_key=uuid4().hex,
        method=method,
        amount_cents=available_cents - remainder_cents,
        fee_cents=get_fee_cents(settings, method.kind),
        status=PayoutStatus.PAID,
        created_at=at,
        processing_at=at + step,
        paid_at=at + 2 * step,
    )
    session.add(payout)
    record_payout(session, payout)
    return payout


def decline_payout(session: Session, payout: Payout) -> None:
    payout.status = PayoutStatus.FAILED
    payout.paid_at = None
    payout.failed_at = payout.created_at + timedelta(minutes=2)
    payout.failure_reason = "The card issuer declined the payment."
    record_refund(session, payout, payout.failed_at)


def seed_history(session: Session, settings: Settings, driver: Driver) -> None:
    """Several weeks of trips up to now, an adjustment, and payouts by both methods."""
    generator, now = random.Random(1), get_current_time()
    methods = build_methods(settings, driver)
    session.add_all(methods)
    for age_days in range(HISTORY_DAY_COUNT, -1, -1):
        day = now.astimezone(driver.zone).date() - timedelta(days=age_days)
        midnight = get_start_of_day(day, driver.zone)
        for hour in sorted(generator.sample(TRIP_HOURS, generator.randint(2, 5))):
            completed_at = midnight + timedelta(hours=hour, minutes=generator.randrange(60))
            if completed_at < now:
                create_trip(session, generator, driver, completed_at)

        evening = midnight + timedelta(hours=22, minutes=15)
        if age_days == ADJUSTMENT_AGE_DAYS:
            session.add(build_adjustment(driver, evening - timedelta(hours=6)))
        if age_days in range(PAYOUT_INTERVAL_DAYS, HISTORY_DAY_COUNT, PAYOUT_INTERVAL_DAYS):
            payout = create_paid_payout(session, settings, methods[age_days % 2], evening, 0)
            if age_days == FAILED_PAYOUT_AGE_DAYS:
                decline_payout(session, payout)


def seed_low_balance(session: Session, settings: Settings, driver: Driver) -> None:
    """One trip, and a payout that leaves A$15.00, which is below the minimum."""
    now = get_current_time()
    bank_account, _card = build_methods(settings, driver)
    create_trip(session, random.Random(2), driver, now - timedelta(days=3))
    create_paid_payout(session, settings, bank_account, now - timedelta(days=2), LOW_BALANCE_CENTS)
