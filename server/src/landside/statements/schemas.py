from enum import StrEnum, auto

from pydantic import Field

from landside.earnings.schemas import PeriodResponse
from landside.schemas import ApiModel


class StatementPeriodKind(StrEnum):
    MONTH = auto()
    QUARTER = auto()


class DocumentFormat(StrEnum):
    HTML = auto()
    CSV = auto()


class StatementTotals(ApiModel):
    """The amounts from `grossCents` to `refundsCents` are signed, and sum to the balance change."""

    trip_count: int
    opening_balance_cents: int
    gross_cents: int
    commission_cents: int
    adjustments_cents: int
    payouts_cents: int
    fees_cents: int
    refunds_cents: int
    closing_balance_cents: int
    gross_gst_cents: int = Field(description="One eleventh of gross: a guide for the BAS.")
    commission_gst_cents: int = Field(description="One eleventh of commission; not negative.")


class StatementResponse(ApiModel):
    period: PeriodResponse
    totals: StatementTotals


class StatementDocument(ApiModel):
    name: str = Field(description="A file name with no extension.")
    content: str
