from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from landside.orders.pricing import Breakdown


def test_net_is_gross_minus_commission_on_the_fare_only(factory):
    assert factory.create_order()["fare"] == {
        "fareCents": 8000,
        "tollsCents": 600,
        "airportFeeCents": 500,
        "waitingCents": 0,
        "cancellationFeeCents": 0,
        "commissionRateBps": 2000,
        "commissionCents": 1600,
        "netCents": 7500,
        "currency": "AUD",
    }


@pytest.mark.parametrize(("fare_cents", "expected_cents"), [(24, 2), (25, 3), (35, 4)])
def test_half_a_cent_of_commission_rounds_up(fare_cents, expected_cents):
    breakdown = Breakdown(commission_rate_bps=1000, waiting_cents=0, fare_cents=fare_cents)

    assert breakdown.commission_cents == expected_cents


@settings(derandomize=True, deadline=None)
@given(fare_cents=st.integers(0, 10**7), rate_bps=st.integers(0, 10_000))
def test_commission_equals_decimal_rounding(fare_cents, rate_bps):
    expected_cents = (Decimal(fare_cents * rate_bps) / 10_000).to_integral_value(ROUND_HALF_UP)

    breakdown = Breakdown(commission_rate_bps=rate_bps, waiting_cents=0, fare_cents=fare_cents)

    assert breakdown.commission_cents == expected_cents
