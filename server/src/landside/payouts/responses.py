from uuid import UUID

from sqlalchemy.orm import Session

from landside.clock import convert_optional_time
from landside.context import AppContext
from landside.payouts.methods import list_offered_kinds, list_usable_methods
from landside.payouts.models import Payout
from landside.payouts.schemas import (
    PayoutMethodResponse,
    PayoutMethodsResponse,
    PayoutResponse,
    PayoutTerms,
)
from landside.payouts.terms import ARRIVAL_ESTIMATES, get_fee_cents


def build_methods_response(
    context: AppContext, session: Session, driver_id: UUID
) -> PayoutMethodsResponse:
    methods = list_usable_methods(context, session, driver_id)
    return PayoutMethodsResponse(
        items=[PayoutMethodResponse.model_validate(method) for method in methods],
        terms=[
            PayoutTerms(
                kind=kind,
                fee_cents=get_fee_cents(context.settings, kind),
                arrival_estimate=ARRIVAL_ESTIMATES[kind],
            )
            for kind in list_offered_kinds(context)
        ],
    )


def build_payout_response(payout: Payout) -> PayoutResponse:
    zone = payout.driver.zone
    return PayoutResponse(
        id=payout.id,
        driver_id=payout.driver_id,
        reference=payout.reference,
        method_id=payout.method_id,
        method=PayoutMethodResponse.model_validate(payout.method),
        amount_cents=payout.amount_cents,
        fee_cents=payout.fee_cents,
        received_cents=payout.received_cents,
        arrival_estimate=ARRIVAL_ESTIMATES[payout.method.kind],
        status=payout.status,
        created_at=payout.created_at.astimezone(zone),
        processing_at=convert_optional_time(payout.processing_at, zone),
        paid_at=convert_optional_time(payout.paid_at, zone),
        failed_at=convert_optional_time(payout.failed_at, zone),
        failure_reason=payout.failure_reason,
    )
