"""Writes ABA (BECS Direct Entry) files: ASCII records of 120 bytes, separated by CRLF."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated

from pydantic import BaseModel, StringConstraints

from landside.payouts.bank_fields import AccountName, AccountNumber, Bsb, convert_to_aba_text

RECORD_LENGTH = 120
CREDIT_CODE = "50"
DEBIT_CODE = "13"
FILE_DESCRIPTION = "DRIVER PAY"


class AbaSettings(BaseModel):
    """The operator's account. The bank issues `user_id` and names its own abbreviation."""

    bank: Annotated[str, StringConstraints(to_upper=True, pattern=r"^[A-Za-z]{3}$")]
    user_id: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
    account_name: AccountName
    bsb: Bsb
    account_number: AccountNumber
    has_balancing_debit: bool = False


@dataclass(frozen=True)
class Transfer:
    bsb: str
    account_number: str
    account_name: str
    amount_cents: int
    reference: str


def format_text(text: str, width: int) -> str:
    return convert_to_aba_text(text)[:width].ljust(width)


def format_number(number: int, width: int) -> str:
    if not 0 <= number < 10**width:
        raise ValueError(f"number={number} does not fit in {width} digits")
    return f"{number:0{width}d}"


def format_header(payer: AbaSettings, processing_date: date) -> str:
    fields = [
        "0".ljust(18),
        "01",  # The reel sequence number.
        payer.bank.ljust(10),
        format_text(payer.account_name, 26),
        payer.user_id,
        format_text(FILE_DESCRIPTION, 12),
        processing_date.strftime("%d%m%y"),
    ]
    return "".join(fields).ljust(RECORD_LENGTH)


def format_detail(payer: AbaSettings, transfer: Transfer, transaction_code: str) -> str:
    fields = [
        "1",
        transfer.bsb,
        transfer.account_number.rjust(9),
        " ",
        transaction_code,
        format_number(transfer.amount_cents, 10),
        format_text(transfer.account_name, 32),
        format_text(transfer.reference, 18),
        payer.bsb,
        payer.account_number.rjust(9),
        format_text(payer.account_name, 16),
        format_number(0, 8),  # Tax withheld.
    ]
    return "".join(fields)


def format_trailer(credit_cents: int, debit_cents: int, detail_count: int) -> str:
    fields = [
        "7999-999".ljust(20),
        format_number(credit_cents - debit_cents, 10),
        format_number(credit_cents, 10),
        format_number(debit_cents, 10),
        " " * 24,
        format_number(detail_count, 6),
    ]
    return "".join(fields).ljust(RECORD_LENGTH)


def build_aba_file(payer: AbaSettings, processing_date: date, transfers: list[Transfer]) -> bytes:
    details = [format_detail(payer, transfer, CREDIT_CODE) for transfer in transfers]
    credit_cents = sum(transfer.amount_cents for transfer in transfers)
    debit_cents = credit_cents if payer.has_balancing_debit else 0
    if debit_cents:
        debit = Transfer(
            payer.bsb, payer.account_number, payer.account_name, debit_cents, FILE_DESCRIPTION
        )
        details.append(format_detail(payer, debit, DEBIT_CODE))
    records = [
        format_header(payer, processing_date),
        *details,
        format_trailer(credit_cents, debit_cents, len(details)),
    ]
    return "\r\n".join(records).encode("ascii")
