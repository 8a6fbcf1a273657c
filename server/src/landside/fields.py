"""Input types that several request schemas share. Each normalises what people ordinarily type."""

from datetime import UTC, date, datetime
from typing import Annotated
from zoneinfo import available_timezones

import phonenumbers
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic_core import PydanticCustomError

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_AMOUNT_CENTS = 10_000_000
TIME_ZONE_NAMES = available_timezones()

SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"
# PostgreSQL cannot store NUL in text.
MULTILINE_PATTERN = r"^[^\x00]*$"


def constrain_line(max_length: int) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=1, max_length=max_length, pattern=SINGLE_LINE_PATTERN
    )


def normalize_phone_number(text: str) -> str:
    """Return the number in E.164 format. A number without a country code is Australian."""
    error = PydanticCustomError("invalid_phone_number", "value is not a valid phone number")
    try:
        number = phonenumbers.parse(text, "AU")
    except phonenumbers.NumberParseException:
        raise error from None
    if not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "year_out_of_range", f"year must be between {MIN_YEAR} and {MAX_YEAR}"
        )
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise PydanticCustomError(
            "unknown_time_zone", "value is not an IANA time zone such as Australia/Melbourne"
        )
    return name


def convert_blank_to_none(value: object) -> object:
    """Forms and spreadsheet exports send an absent value as an empty string."""
    return None if isinstance(value, str) and not value.strip() else value


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def join_lines(value: object) -> object:
    """A pasted address or name can hold line breaks, tabs and no-break spaces."""
    return collapse_whitespace(value) if isinstance(value, str) else value


def normalize_keyword(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


BLANK_AS_NONE = BeforeValidator(convert_blank_to_none)
ANY_CASE = BeforeValidator(normalize_keyword)

ShortText = Annotated[str, constrain_line(100), BeforeValidator(join_lines)]
LineText = Annotated[str, constrain_line(200), BeforeValidator(join_lines)]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=1000, pattern=MULTILINE_PATTERN)
]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
PhoneNumber = Annotated[str, constrain_line(40), AfterValidator(normalize_phone_number)]
TimeZoneName = Annotated[str, constrain_line(60), AfterValidator(validate_time_zone)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]

# The bounding box of mainland Australia, Tasmania and Lord Howe Island.
Latitude = Annotated[float, Field(ge=-44.0, le=-9.0, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=112.0, le=160.0, allow_inf_nan=False)]
