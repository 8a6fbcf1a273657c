"""Times carry the UTC offset of the driver's time zone. An order keeps its airport's."""

from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from landside.earnings.models import LedgerEntryKind
from landside.earnings.periods import PeriodKind
from landside.fields import MAX_AMOUNT_CENTS, LineText
from landside.orders.schemas import OrderSummary
from landside.schemas import ApiModel, Page, RequestModel


def reject_zero(amount_cents: int) -> int:
    if amount_cents == 0:
        raise PydanticCustomError("zero_amount", "value must not be 0")
    return amount_cents


class AdjustmentRequest(RequestModel):
    amount_cents: Annotated[
        int,
        Field(strict=True, ge=-MAX_AMOUNT_CENTS, le=MAX_AMOUNT_CENTS),
        AfterValidator(reject_zero),
    ] = Field(description="Positive to credit the driver, negative to debit them.")
    reason: LineText = Field(description="The driver sees this.")
    order_id: UUID | None = None


class LedgerEntryResponse(ApiModel):
    id: UUID
    kind: LedgerEntryKind
    amount_cents: int
    occurred_at: datetime
    available_at: datetime
    reason: str | None
    order: OrderSummary | None = Field(description="Null if the order is another driver's now.")
    payout_id: UUID | None
    payout_method_label: str | None


class Totals(ApiModel):
    total_cents: int = Field(default=0, description="Earnings and adjustments; not payouts.")
    trip_count: int = Field(default=0, description="Includes paid cancellations and no-shows.")


class Bucket(Totals):
    starts_at: datetime
    is_current: bool


class PeriodResponse(ApiModel):
    kind: PeriodKind
    first_day: date
    last_day: date
    previous_date: date | None = Field(description="Null if the ledger has nothing earlier.")
    next_date: date | None = Field(description="Null for the current period.")


class EarningsResponse(Page[LedgerEntryResponse]):
    """`items` are the ledger entries of `period`, newest first."""

    today: Totals
    this_week: Totals
    this_month: Totals

    balance_cents: int = Field(description="Negative when the driver owes the operator.")
    withdrawable_cents: int
    pending_cents: int
    fully_available_at: datetime | None = Field(description="When nothing will be pending.")
    minimum_payout_cents: int
    has_entries: bool

    period: PeriodResponse
    period_totals: Totals
    buckets: list[Bucket] = Field(description="The hours of a day, or the days of a longer period.")
