"""The airports, API keys and drivers of a new development database. The simulator adds orders."""

from datetime import timedelta
from functools import cache
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.accounts import ACCOUNTS, DriverAccount
from dev.seed_earnings import seed_history, seed_low_balance
from dev.stops import AIRPORT_NAMES, TERMINALS, TIME_ZONE, format_terminal_name
from landside.airports.models import Airport
from landside.airports.schemas import AirportRequest, TerminalRequest
from landside.airports.service import save_airport
from landside.auth.passwords import hash_password
from landside.clock import get_current_time
from landside.context import AppContext
from landside.drivers.models import Driver, Vehicle
from landside.operators.api_keys import store_api_key
from landside.operators.models import ApiKeyRole

MEETING_INSTRUCTIONS = {
    "T1": "Meet at baggage carousel 3",
    "T2": "Meet in the arrivals hall, door 3",
    "T3": "Meet at the foot of the escalators",
    "T4": "Meet beside the baggage office",
}
MAX_SEDAN_SEATS = 4
EARNINGS_SEEDS = {"history": seed_history, "low_balance": seed_low_balance}

hash_password_once = cache(hash_password)


def seed_airports(session: Session) -> None:
    for code, name in AIRPORT_NAMES.items():
        terminals = [
            TerminalRequest(
                code=terminal["terminal"],
                name=format_terminal_name(terminal["terminal"]),
                pickup_point=terminal["pickup"],
                dropoff_point=terminal["dropoff"],
                meeting_instructions=MEETING_INSTRUCTIONS[terminal["terminal"]],
            )
            for terminal in TERMINALS
            if terminal["airportCode"] == code
        ]
        request = AirportRequest(name=name, time_zone=TIME_ZONE, terminals=terminals)
        save_airport(session, code, request)


def seed_api_keys(session: Session) -> None:
    keys = {
        ApiKeyRole.OPERATOR: ACCOUNTS.operator_api_key,
        ApiKeyRole.FLIGHT_FEED: ACCOUNTS.flight_feed_api_key,
    }
    for role, key in keys.items():
        store_api_key(session, name="development", role=role, key=key)


def seed_driver(context: AppContext, session: Session, account: DriverAccount) -> Driver:
    make, model = ("Lexus", "ES") if account.seats <= MAX_SEDAN_SEATS else ("Kia", "Carnival")
    today = get_current_time().astimezone(ZoneInfo(TIME_ZONE)).date()
    driver = Driver(
        email=account.email,
        password_hash=hash_password_once(account.password),
        name=account.name,
        phone="+61491570156",
        status=account.status,
        vehicle=Vehicle(make, model, "1AB2CD", account.seats),
        licence_expiry=today + timedelta(days=account.licence_days_left),
        time_zone=TIME_ZONE,
        map_consent_shown=account.map_consent_shown,
        recording_enabled=account.recording_enabled,
    )
    session.add(driver)
    session.flush()
    if account.earnings:
        EARNINGS_SEEDS[account.earnings](session, context.settings, driver)
    return driver


def seed_if_empty(context: AppContext) -> None:
    with context.begin_transaction() as session:
        if session.scalar(select(Airport.code).limit(1)):
            return
        seed_airports(session)
        seed_api_keys(session)
        for account in ACCOUNTS.drivers:
            seed_driver(context, session, account)
