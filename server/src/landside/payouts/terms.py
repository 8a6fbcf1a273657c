"""The minimum, fee and arrival estimate of each kind of payout."""

from enum import StrEnum, auto

from landside.config import Settings
from landside.payouts.models import PayoutMethodKind

# Applies before the fee.
MIN_PAYOUT_CENTS = 2000


class ArrivalEstimate(StrEnum):
    WITHIN_MINUTES = auto()
    ONE_TO_TWO_BUSINESS_DAYS = auto()


ARRIVAL_ESTIMATES = {
    PayoutMethodKind.BANK: ArrivalEstimate.ONE_TO_TWO_BUSINESS_DAYS,
    PayoutMethodKind.CARD: ArrivalEstimate.WITHIN_MINUTES,
}


def get_fee_cents(settings: Settings, kind: PayoutMethodKind) -> int:
    return settings.card_payout_fee_cents if kind == PayoutMethodKind.CARD else 0
