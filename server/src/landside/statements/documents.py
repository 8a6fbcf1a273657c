"""Renders a statement as HTML, which the app prints to a PDF, or as CSV."""

import csv
import io
from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from jinja2 import Environment, PackageLoader, StrictUndefined

from landside.clock import get_current_time
from landside.currency import convert_to_dollars, format_currency
from landside.earnings.periods import Period, PeriodKind
from landside.statements.schemas import DocumentFormat, StatementDocument, StatementTotals
from landside.statements.service import Statement, StatementLine

GST_NOTE = (
    "A guide for your BAS, calculated as one eleventh of each total. It excludes adjustments and "
    "instant payout fees, and is not a tax invoice or tax advice."
)
COLUMN_NAMES = [
    *("Date", "Time", "Type", "Description", "Reference"),
    *("Gross", "Commission", "Amount", "Balance"),
]
# A spreadsheet evaluates a cell that starts with one of these.
FORMULA_PREFIXES = ("=", "+", "-", "@")
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"


def format_date(day: date) -> str:
    return f"{day.day} {day:%B %Y}"


templates = Environment(
    loader=PackageLoader("landside.statements"), autoescape=True, undefined=StrictUndefined
)
templates.filters |= {"currency": format_currency, "long_date": format_date}


def format_period_title(period: Period) -> str:
    if period.kind == PeriodKind.MONTH:
        return f"{period.first_day:%B %Y}"
    return f"{period.first_day:%B} to {period.last_day:%B %Y}"


def list_balance_rows(totals: StatementTotals) -> list[tuple[str, int]]:
    return [
        ("Opening balance", totals.opening_balance_cents),
        ("Gross earnings", totals.gross_cents),
        ("Commission", totals.commission_cents),
        ("Adjustments", totals.adjustments_cents),
        ("Withdrawals", totals.payouts_cents),
        ("Instant payout fees", totals.fees_cents),
        ("Withdrawals returned", totals.refunds_cents),
        ("Closing balance", totals.closing_balance_cents),
    ]


def list_gst_rows(totals: StatementTotals) -> list[tuple[str, int]]:
    return [
        ("GST included in gross earnings", totals.gross_gst_cents),
        ("GST included in commission", totals.commission_gst_cents),
    ]


def render_html(statement: Statement) -> str:
    now = get_current_time()
    return templates.get_template("statement.html").render(
        statement=statement,
        title=format_period_title(statement.period),
        issued_on=now.astimezone(statement.period.zone).date(),
        is_partial=now < statement.period.ends_at,
        balance_rows=list_balance_rows(statement.totals),
        gst_rows=list_gst_rows(statement.totals),
        gst_note=GST_NOTE,
    )


def escape_cell(cell: object) -> object:
    """A leading apostrophe makes a spreadsheet keep text as text. Amounts are Decimals."""
    is_formula = isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell


def build_csv_row(line: StatementLine) -> list[str | Decimal]:
    amounts = (line.gross_cents, line.commission_cents, line.amount_cents, line.balance_cents)
    return [
        f"{line.occurred_at:%Y-%m-%d}",
        f"{line.occurred_at:%H:%M}",
        line.type_name,
        line.description,
        line.reference,
        *("" if cents is None else convert_to_dollars(cents) for cents in amounts),
    ]


def render_csv(statement: Statement) -> str:
    totals = statement.totals
    amount_rows = list_balance_rows(totals) + list_gst_rows(totals)
    rows: list[Sequence[object]] = [
        ("Landside statement", format_period_title(statement.period)),
        ("Driver", statement.driver.name),
        ("Currency", "AUD"),
        ("Trips", totals.trip_count),
        *((label, convert_to_dollars(cents)) for label, cents in amount_rows),
        ("GST note", GST_NOTE),
        (),
        COLUMN_NAMES,
        *map(build_csv_row, statement.lines),
    ]
    output = io.StringIO()
    # Every text cell is quoted, so that a spreadsheet that also splits on ";" leaves it whole.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows([escape_cell(cell) for cell in row] for row in rows)
    return BYTE_ORDER_MARK + output.getvalue()


def render_document(statement: Statement, document_format: DocumentFormat) -> StatementDocument:
    render = render_html if document_format == DocumentFormat.HTML else render_csv
    title = format_period_title(statement.period).replace(" ", "-")
    return StatementDocument(name=f"Landside-statement-{title}", content=render(statement))
