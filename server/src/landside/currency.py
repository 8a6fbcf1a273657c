from decimal import Decimal


def convert_to_dollars(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def format_currency(cents: int) -> str:
    """148620 gives "A$1,486.20". A negative amount starts with a minus sign, U+2212."""
    sign = "\N{MINUS SIGN}" if cents < 0 else ""
    return f"{sign}A${convert_to_dollars(abs(cents)):,}"
