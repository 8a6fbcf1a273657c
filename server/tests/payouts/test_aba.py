import json
import subprocess
from dataclasses import replace
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.settings import PROJECT_ROOT
from landside.payouts.aba import AbaSettings, Transfer, build_aba_file
from landside.payouts.bank_fields import DISALLOWED_ABA_CHARACTER

PROCESSING_DATE = date(2027, 3, 2)
PAYER = AbaSettings(
    bank="WBC",
    user_id="012345",
    account_name="Example Airport Transfers Pty Ltd",
    bsb="032-000",
    account_number="123456",
)
TRANSFERS = [
    Transfer("063-000", "00124821", "Driver One", 64_210, "LS0123456789AB"),
    Transfer("733-100", "999999999", "Driver Two & Co. Chauffeur Services Pty Ltd", 2001, "LS1"),
    Transfer("012-002", "1234", "Driver O'Three", 10_000_000, "LSFFFFFFFFFFFF"),
]
GENERATOR_SCRIPT = """
const Aba = require('aba-generator');
const { header, transactions } = JSON.parse(process.argv[1]);
process.stdout.write(new Aba({ header }).generate(transactions));
"""


def build_transaction(transfer, transaction_code):
    return {
        "bsb": transfer.bsb,
        "account": transfer.account_number,
        "transactionCode": transaction_code,
        "amount": transfer.amount_cents / 100,
        "accountTitle": transfer.account_name,
        "reference": transfer.reference,
        "traceBsb": PAYER.bsb,
        "traceAccount": PAYER.account_number,
        "remitter": PAYER.account_name,
    }


def run_independent_writer(transactions):
    """Return the file that npm's aba-generator writes."""
    header = {
        "bank": PAYER.bank,
        "user": PAYER.account_name,
        "userNumber": int(PAYER.user_id),
        "description": "DRIVER PAY",
        "date": "020327",
    }
    argument = json.dumps({"header": header, "transactions": transactions})
    return subprocess.check_output(["node", "-e", GENERATOR_SCRIPT, argument], cwd=PROJECT_ROOT)


def build_detail_record(**changes):
    transfer = replace(TRANSFERS[0], **changes)
    _header, detail, _trailer = build_aba_file(PAYER, PROCESSING_DATE, [transfer]).split(b"\r\n")
    return detail


def test_file_equals_the_independent_writers():
    expected = run_independent_writer([build_transaction(transfer, 50) for transfer in TRANSFERS])

    assert build_aba_file(PAYER, PROCESSING_DATE, TRANSFERS) == expected


def test_balanced_file_equals_the_independent_writers():
    debit = Transfer(PAYER.bsb, PAYER.account_number, PAYER.account_name, 10_066_211, "DRIVER PAY")
    credits = [build_transaction(transfer, 50) for transfer in TRANSFERS]
    expected = run_independent_writer([*credits, build_transaction(debit, 13)])
    payer = PAYER.model_copy(update={"has_balancing_debit": True})

    assert build_aba_file(payer, PROCESSING_DATE, TRANSFERS) == expected


@pytest.mark.parametrize(
    ("account_name", "expected_text"),
    [
        ("Drïvér Ønë", "Driver One"),
        ("Driver \N{TAXI}\ufe0f One", "Driver One"),
        ("Driver\r\nOne", "Driver One"),
        ("Driver O\N{RIGHT SINGLE QUOTATION MARK}Ne", "Driver O'Ne"),
        ("Tài Xế Một", "Tai Xe Mot"),
    ],
)
def test_account_name_is_transliterated(account_name, expected_text):
    assert build_detail_record(account_name=account_name)[30:62] == expected_text.encode().ljust(32)


@settings(derandomize=True, database=None, deadline=None)
@given(st.text())
def test_any_account_name_gives_a_valid_record(account_name):
    record = build_detail_record(account_name=account_name)

    assert len(record) == 120
    assert not DISALLOWED_ABA_CHARACTER.search(record.decode("ascii"))


def test_amount_that_does_not_fit_is_never_truncated():
    with pytest.raises(ValueError, match="does not fit in 10 digits"):
        build_detail_record(amount_cents=10**10)
