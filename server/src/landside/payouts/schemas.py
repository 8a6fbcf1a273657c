from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from landside.auth.schemas import Password
from landside.fields import CalendarDate, Cents, LineText
from landside.payouts.bank_fields import AccountName, AccountNumber, Bsb
from landside.payouts.models import BatchStatus, PayoutMethodKind, PayoutStatus
from landside.payouts.terms import ArrivalEstimate
from landside.schemas import ApiModel, Page, RequestModel


class PasswordRequest(RequestModel):
    password: Password


class BankAccountRequest(PasswordRequest):
    account_name: AccountName
    bsb: Bsb
    account_number: AccountNumber


class DefaultMethodRequest(RequestModel):
    default_method_id: UUID


class PayoutMethodResponse(ApiModel):
    id: UUID
    kind: PayoutMethodKind
    label: str = Field(examples=["Bank account ···4821"])
    is_default: bool
    last_four: str
    account_name: str | None
    bsb: str | None


class PayoutTerms(ApiModel):
    kind: PayoutMethodKind
    fee_cents: int
    arrival_estimate: ArrivalEstimate


class PayoutMethodsResponse(Page[PayoutMethodResponse]):
    terms: list[PayoutTerms] = Field(description="One for each kind of method that is offered.")


class CardSetupResponse(ApiModel):
    id: UUID


class CardFormResponse(ApiModel):
    form_url: str
    return_url: str


class QuoteRequest(RequestModel):
    method_id: UUID
    amount_cents: Cents = Field(description="What leaves the balance, the fee included.")


class PayoutRequest(QuoteRequest):
    fee_cents: Cents = Field(description="The quoted fee that the driver confirmed.")


class QuoteResponse(ApiModel):
    method_id: UUID
    amount_cents: int
    fee_cents: int
    received_cents: int
    arrival_estimate: ArrivalEstimate


class PayoutResponse(QuoteResponse):
    """Times carry the UTC offset of the driver's time zone."""

    id: UUID
    driver_id: UUID
    reference: str
    method: PayoutMethodResponse
    status: PayoutStatus
    created_at: datetime
    processing_at: datetime | None
    paid_at: datetime | None
    failed_at: datetime | None
    failure_reason: str | None


class FailureRequest(RequestModel):
    reason: LineText = Field(description="The driver sees this.")


class BatchRequest(RequestModel):
    processing_date: CalendarDate | None = Field(None, description="By default, today in Sydney.")


class BatchResponse(ApiModel):
    id: UUID
    status: BatchStatus
    processing_date: date
    payout_count: int
    total_cents: int
    created_at: datetime
