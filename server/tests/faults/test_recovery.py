"""After each fault, with no operator action, every invariant holds."""

import json
import time
from contextlib import closing

import pytest

from tests.faults.drivers import OPENING_BALANCE_CENTS, PAYOUT_CENTS
from tests.faults.faults import FAULTS
from tests.faults.workload import Workload
from tests.support.factories import PASSWORD
from tests.support.uploads import AUDIO

OUTAGE_SECONDS = 6
NET_CENTS_PER_TRIP = 7500


@pytest.fixture(scope="module", params=FAULTS)
def workload(request, cluster):
    """A workload that has run before, during and after the fault. Its sockets are still open."""
    with closing(Workload(cluster)) as workload:
        workload.wait_for_more_trips()
        with FAULTS[request.param](cluster):
            time.sleep(OUTAGE_SECONDS)
        workload.wait_for_more_trips()
        workload.finish_orders()
        yield workload


def query_driver_rows(workload, statement):
    """Run `statement`, whose one parameter is the ids of the workload's drivers."""
    driver_ids = [driver.api.id for driver in workload.all_drivers]
    return workload.cluster.postgres.query(statement, driver_ids)


def wait_for_payout_outcomes(workload):
    statement = "SELECT FROM payouts WHERE driver_id = ANY(%s) AND status NOT IN ('paid', 'failed')"
    workload.wait_until(lambda: not query_driver_rows(workload, statement), "payouts have ended")


def test_no_request_gets_a_500_or_a_timeout(workload):
    assert workload.client.failures == []


def test_confirmed_trips_are_stored_with_every_stage(workload):
    rows = query_driver_rows(
        workload,
        """SELECT id::text FROM orders WHERE driver_id = ANY(%s) AND status = 'completed'
           AND arrived_at <= on_board_at AND on_board_at <= completed_at""",
    )

    assert sorted(order_id for (order_id,) in rows) == sorted(workload.journal.order_ids)


def test_confirmed_cancellations_are_stored(workload):
    rows = query_driver_rows(
        workload, "SELECT id::text FROM orders WHERE driver_id = ANY(%s) AND status = 'cancelled'"
    )

    assert sorted(order_id for (order_id,) in rows) == sorted(workload.journal.cancelled_order_ids)


def test_confirmed_recordings_are_stored(workload):
    contents = {
        workload.operator.get(f"/operator/recordings/{recording_id}/file").content
        for recording_id in workload.journal.recording_ids
    }

    assert contents == {AUDIO}


def test_confirmed_reset_codes_are_emailed(cluster, workload):
    def list_recipients():
        return {message["To"] for message in cluster.smtp.messages if "code" in message["Subject"]}

    assert workload.journal.reset_emails
    workload.wait_until(
        lambda: list_recipients().issuperset(workload.journal.reset_emails), "each code is sent"
    )


def test_each_order_was_confirmed_to_its_one_driver(workload):
    rows = query_driver_rows(
        workload,
        """SELECT id::text, driver_id::text FROM orders
           WHERE driver_id = ANY(%s) AND type = 'immediate'""",
    )

    assert sorted(rows) == sorted(workload.journal.acceptances)


def test_no_offer_stays_pending(workload):
    statement = "SELECT DISTINCT result FROM offers WHERE driver_id = ANY(%s)"
    workload.wait_until(
        lambda: ("pending",) not in query_driver_rows(workload, statement), "no offer is pending"
    )

    assert ("expired",) in query_driver_rows(workload, statement)


def test_every_event_that_still_applies_arrives(cluster, workload):
    wait_for_payout_outcomes(workload)

    def has_received_all(driver):
        rows = cluster.postgres.query(
            "SELECT id::text FROM driver_events WHERE driver_id = %s AND name <> 'offer'",
            driver.api.id,
        )
        return driver.socket.received_event_ids.issuperset(event_id for (event_id,) in rows)

    workload.wait_until(lambda: all(map(has_received_all, workload.all_drivers)), "events arrive")


def test_each_confirmed_payout_is_stored_once(workload):
    rows = query_driver_rows(
        workload,
        "SELECT driver_id::text, idempotency_key, id::text FROM payouts WHERE driver_id = ANY(%s)",
    )

    assert sorted(rows) == sorted(workload.journal.payouts)


def test_gateway_has_transferred_exactly_the_paid_payouts(cluster, workload):
    wait_for_payout_outcomes(workload)

    rows = cluster.postgres.query(
        "SELECT id, amount_cents - fee_cents FROM payouts WHERE status = 'paid'"
    )

    assert dict(rows) == cluster.card_gateway.gateway.transfers


def test_each_balance_reconciles_with_the_trips_and_transfers(cluster, workload):
    wait_for_payout_outcomes(workload)
    transferred_ids = {str(payout_id) for payout_id in cluster.card_gateway.gateway.transfers}

    for driver in workload.drivers:
        driver_id, journal = str(driver.api.id), workload.journal
        trip_count = sum(owner_id == driver_id for _, owner_id in journal.acceptances)
        transfer_count = sum(
            owner_id == driver_id and payout_id in transferred_ids
            for owner_id, _, payout_id in journal.payouts
        )
        assert driver.api.get_json("/earnings")["balanceCents"] == (
            OPENING_BALANCE_CENTS + trip_count * NET_CENTS_PER_TRIP - transfer_count * PAYOUT_CENTS
        )


def test_no_process_has_exited(cluster, workload):
    assert all(process.is_running() for process in cluster.landside_processes)


def test_logs_are_json_with_no_secret_or_personal_data(cluster, workload):
    text = "".join(process.log_path.read_text() for process in cluster.landside_processes)
    private_values = [PASSWORD, workload.operator.token, "Swanston", "491570", "@example.com"]
    private_values += [driver.api.token for driver in workload.all_drivers]

    assert all("event" in json.loads(line) for line in text.splitlines())
    assert [value for value in private_values if value in text] == []
