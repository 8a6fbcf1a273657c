import csv
from datetime import timedelta

import pytest

from landside.statements.service import calculate_gst_cents
from tests.support.payouts import add_bank_account, adjust_balance, create_payout


def get_document(driver, document_format):
    return driver.get_json("/statements/document", period="month", format=document_format)


def read_csv_rows(driver):
    return list(csv.reader(get_document(driver, "csv")["content"].lstrip("\ufeff").splitlines()))


@pytest.fixture
def april_driver(factory, operator, driver, clock):
    """Earned A$75.00 in March. In April: A$75.00, a debit of A$5.00 and a payout of A$20.00."""
    factory.create_trip(driver, "completed")
    clock.shift(timedelta(days=31))
    factory.create_trip(driver, "completed", bookingReference="B-1042")
    clock.shift(timedelta(hours=1))
    adjust_balance(operator, driver, -500)
    clock.shift(timedelta(hours=1))
    create_payout(driver, add_bank_account(driver), 2000)
    return driver


def test_totals_lead_from_the_opening_to_the_closing_balance(april_driver):
    assert april_driver.get_json("/statements", period="month")["totals"] == {
        "tripCount": 1,
        "openingBalanceCents": 7500,
        "grossCents": 9100,
        "commissionCents": -1600,
        "adjustmentsCents": -500,
        "payoutsCents": -2000,
        "feesCents": 0,
        "refundsCents": 0,
        "closingBalanceCents": 12_500,
        "grossGstCents": 827,
        "commissionGstCents": 145,
    }


@pytest.mark.parametrize(
    ("date", "expected_days"),
    [("2027-03-02", ("2027-01-01", "2027-03-31")), ("2026-10-01", ("2026-10-01", "2026-12-31"))],
)
def test_quarter_is_a_bas_quarter(driver, date, expected_days):
    period = driver.get_json("/statements", period="quarter", date=date)["period"]

    assert (period["firstDay"], period["lastDay"]) == expected_days


@pytest.mark.parametrize(("cents", "expected_gst"), [(0, 0), (1100, 100), (1105, 100), (1106, 101)])
def test_gst_is_one_eleventh_to_the_nearest_cent(cents, expected_gst):
    assert calculate_gst_cents(cents) == expected_gst


def test_csv_lists_a_trip_with_gross_commission_and_balance(april_driver):
    assert read_csv_rows(april_driver)[-3] == [
        *("2027-04-02", "06:00", "Trip", "Melbourne Airport to Melbourne", "B-1042"),
        *("91.00", "-16.00", "75.00", "150.00"),
    ]


def test_csv_lists_a_cancellation_fee_with_no_commission(factory, operator, driver):
    order = factory.create_trip(driver, "en_route", bookingReference="B-1042")
    operator.post(f"/operator/orders/{order['id']}/cancel").raise_for_status()

    assert read_csv_rows(driver)[-1][3:8] == [
        *("Melbourne Airport to Melbourne (cancelled)", "B-1042"),
        *("25.00", "0.00", "25.00"),
    ]


def test_csv_running_balance_ends_at_the_closing_balance(april_driver):
    rows = read_csv_rows(april_driver)

    assert ["Closing balance", rows[-1][-1]] in rows


@pytest.mark.parametrize("reason", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_text_is_never_a_formula(operator, driver, reason):
    adjust_balance(operator, driver, 100, reason=reason)

    assert read_csv_rows(driver)[-1][3] == f"'{reason}"


def test_csv_keeps_commas_quotes_and_accents(operator, driver):
    adjust_balance(operator, driver, 100, reason='Café, "north" side')

    assert read_csv_rows(driver)[-1][3] == 'Café, "north" side'


def test_html_escapes_the_drivers_name_and_the_reason(factory, operator):
    driver = factory.create_driver(name="<b>Driver</b>")
    adjust_balance(operator, driver, 100, reason="<b>Toll</b>")

    html = get_document(driver, "html")["content"]

    assert (html.count("<b>"), html.count("&lt;b&gt;")) == (0, 2)


def test_html_marks_gst_as_a_guide(april_driver):
    html = get_document(april_driver, "html")["content"]

    assert "A$8.27" in html
    assert "A guide for your BAS" in html


def test_document_is_named_for_its_period(driver):
    assert get_document(driver, "csv")["name"] == "Landside-statement-March-2027"
