"""Runs random sequences of money operations against the API and against a simple model."""

from datetime import timedelta
from uuid import UUID, uuid4

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.card_gateway import DECLINED_LAST_FOUR, DELAYED_LAST_FOUR
from landside.clock import get_current_time
from landside.payouts.card_settlement import send_card_payouts
from tests.support import payouts as api
from tests.support.clock import START_TIME

STEP_COUNT = 25
# All steps together stay within the month of START_TIME.
MAX_SHIFT_HOURS = 26
OPENING_CREDIT_CENTS = 10_000


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, factory, clock, gateway):
        super().__init__()
        clock.move_to(START_TIME)
        self.factory, self.clock, self.gateway = factory, clock, gateway
        self.operator, self.driver = factory.operator, factory.create_driver()
        cards = [
            api.add_card(self.driver, n) for n in ("0417", DECLINED_LAST_FOUR, DELAYED_LAST_FOUR)
        ]
        self.methods = [api.add_bank_account(self.driver), *cards]
        # (available_at, amount_cents) of each earning and adjustment.
        self.income = []
        # (method, amount_cents, key, payout) of each accepted request.
        self.requests = []
        self.adjust_balance(OPENING_CREDIT_CENTS)

    def list_payouts(self):
        return self.driver.get_json("/payouts", limit=100)["items"]

    def sum_withdrawn_cents(self):
        return sum(p["amountCents"] for p in self.list_payouts() if p["status"] != "failed")

    def calculate_withdrawable_cents(self):
        available_cents = sum(cents for at, cents in self.income if at <= get_current_time())
        return max(0, available_cents - self.sum_withdrawn_cents())

    @rule(fare_cents=st.integers(1000, 20_000), rate_bps=st.integers(0, 3000))
    def complete_trip(self, fare_cents, rate_bps):
        order = self.factory.create_trip(
            self.driver, "completed", fareCents=fare_cents, commissionRateBps=rate_bps
        )
        self.income.append((get_current_time() + timedelta(hours=24), order["fare"]["netCents"]))

    @rule(amount_cents=st.integers(-8000, 15_000).filter(bool))
    def adjust_balance(self, amount_cents):
        api.adjust_balance(self.operator, self.driver, amount_cents)
        self.income.append((get_current_time(), amount_cents))

    @rule(hours=st.integers(1, MAX_SHIFT_HOURS))
    def advance_clock(self, hours):
        self.clock.shift(timedelta(hours=hours))

    @rule(method_index=st.integers(0, 3), amount=st.integers(1990, 6000) | st.sampled_from("=+"))
    def request_payout(self, method_index, amount):
        """An `amount` of "=" is the whole withdrawable balance, and "+" is one cent more."""
        limit_cents = self.calculate_withdrawable_cents()
        amount_cents = {"=": limit_cents, "+": limit_cents + 1}.get(amount, amount)
        method, key = self.methods[method_index], uuid4().hex
        response = api.send_payout(self.driver, method, amount_cents, key=key)
        assert response.is_success == (2000 <= amount_cents <= limit_cents)
        if response.is_success:
            self.requests.append((method, amount_cents, key, response.json()))

    @precondition(lambda self: self.requests)
    @rule(data=st.data())
    def retry_request(self, data):
        method, amount_cents, key, payout = self.draw_request(data)
        assert api.create_payout(self.driver, method, amount_cents, key=key)["id"] == payout["id"]

    @precondition(lambda self: self.requests)
    @rule(data=st.data())
    def return_payout(self, data):
        *_, payout = self.draw_request(data)
        assert api.send_return(self.operator, payout).status_code in (200, 409)

    @precondition(lambda self: self.requests)
    @rule(batch_action=st.sampled_from(["confirm", "reject"]))
    def settle_payouts(self, batch_action):
        send_card_payouts(self.factory.context)
        response = self.operator.post("/operator/payout-batches")
        if response.is_success:
            path = f"/operator/payout-batches/{response.json()['id']}/{batch_action}"
            self.operator.post(path, json={"reason": "Rejected"}).raise_for_status()

    def draw_request(self, data):
        return self.requests[data.draw(st.integers(0, STEP_COUNT)) % len(self.requests)]

    @invariant()
    def check_every_view_agrees(self):
        earnings = self.driver.get_json("/earnings", period="month", limit=100)
        statement = self.driver.get_json("/statements", period="month")["totals"]
        income_cents = sum(cents for _, cents in self.income)
        withdrawn_cents = self.sum_withdrawn_cents()
        balance_cents = income_cents - withdrawn_cents

        assert earnings["withdrawableCents"] == self.calculate_withdrawable_cents()
        assert earnings["balanceCents"] == statement["closingBalanceCents"] == balance_cents
        assert sum(entry["amountCents"] for entry in earnings["items"]) == balance_cents
        assert earnings["thisMonth"] == earnings["periodTotals"]
        assert earnings["thisMonth"]["totalCents"] == income_cents
        assert sum_fields(statement, "gross", "commission", "adjustments") == income_cents
        assert sum_fields(statement, "payouts", "fees", "refunds") == -withdrawn_cents

    @invariant()
    def check_each_request_pays_once(self):
        payouts = self.list_payouts()
        assert len(payouts) == len(self.requests)
        for payout in payouts:
            if payout["method"]["kind"] == "card" and payout["status"] == "paid":
                assert self.gateway.transfers[UUID(payout["id"])] == payout["receivedCents"]


def sum_fields(totals, *names):
    return sum(totals[f"{name}Cents"] for name in names)


def test_no_payout_overdraws_and_every_view_agrees_to_the_cent(factory, clock, gateway):
    run_state_machine_as_test(
        lambda: LedgerMachine(factory, clock, gateway),
        settings=settings(
            max_examples=6,
            stateful_step_count=STEP_COUNT,
            derandomize=True,
            database=None,
            deadline=None,
        ),
    )
