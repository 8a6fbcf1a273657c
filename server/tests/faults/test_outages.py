"""What a request gets while a service is down. The client's timeout is the app's."""

import signal
import socket
import time
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import httpx2
import pytest

from landside.dispatch.service import OFFER_TIMEOUT
from landside.drivers.queries import lock_driver
from tests.faults.clients import APP_TIMEOUT_SECONDS, DriverSocket
from tests.faults.faults import stop_services
from tests.faults.processes import check_url, wait_until
from tests.support.api_clients import NEAR_AIRPORT
from tests.support.factories import PASSWORD, Factory
from tests.support.payouts import create_card_setup
from tests.support.uploads import upload_document

# Long enough for a backoff that doubles from 1 s to reach 32 s.
LONG_OUTAGE_SECONDS = 32


@pytest.fixture
def client(cluster):
    url = cluster.replicas[0].url
    with httpx2.Client(base_url=url, timeout=APP_TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


@pytest.fixture
def factory(cluster, client):
    return Factory(cluster.context, client)


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("service_name", ["postgres", "redis"])
def test_replica_is_live_but_not_ready(cluster, client, service_name):
    with stop_services(getattr(cluster, service_name)):
        statuses = [client.get(f"/health/{name}").status_code for name in ("live", "ready")]

    assert statuses == [200, 503]


def test_request_gets_503_without_postgres(cluster, driver):
    with stop_services(cluster.postgres):
        assert get_error(driver.get("/me")) == (503, "service_unavailable")


def test_login_gets_503_without_redis(cluster, client, driver):
    body = {"email": driver.email, "password": PASSWORD, "deviceId": "device-b"}

    with stop_services(cluster.redis):
        assert get_error(client.post("/auth/login", json=body)) == (503, "service_unavailable")


@pytest.mark.parametrize("service_name", ["redis", "valhalla", "s3", "smtp", "card_gateway"])
def test_trip_can_be_booked_and_driven_without(cluster, factory, driver, service_name):
    with stop_services(getattr(cluster, service_name)):
        assert factory.create_trip(driver, "completed")["status"] == "completed"


def test_route_gets_503_without_valhalla(cluster, factory, driver):
    path = f"/orders/{factory.create_reservation(driver=driver)['id']}/route?leg=dropoff"

    with stop_services(cluster.valhalla):
        assert get_error(driver.get(path)) == (503, "routing_unavailable")


def test_upload_gets_503_without_s3(cluster, driver):
    with stop_services(cluster.s3):
        assert get_error(upload_document(driver)) == (503, "service_unavailable")


def test_card_form_gets_503_without_the_gateway(cluster, driver):
    setup_path = create_card_setup(driver)

    with stop_services(cluster.card_gateway):
        response = driver.post(f"{setup_path}/form")

    assert get_error(response) == (503, "card_gateway_unavailable")


def test_request_gets_503_while_redis_is_frozen(cluster, driver):
    cluster.redis.child.send_signal(signal.SIGSTOP)
    try:
        assert get_error(driver.report_location()) == (503, "service_unavailable")
    finally:
        cluster.redis.child.send_signal(signal.SIGCONT)


def test_request_gets_503_while_a_stalled_transaction_holds_its_lock(cluster, driver):
    with cluster.context.begin_transaction() as session:
        lock_driver(session, driver.id)

        response = driver.put("/me/online", json={"online": False})

    assert get_error(response) == (503, "service_unavailable")


@pytest.fixture
def driver_socket(cluster, driver):
    driver_socket = DriverSocket(cluster.replicas[0].url, driver.token, NEAR_AIRPORT)
    stop_event = Event()
    with ThreadPoolExecutor() as executor:
        executor.submit(driver_socket.run, stop_event)
        yield driver_socket
        stop_event.set()


def test_event_arrives_within_an_offers_lifetime_after_a_long_redis_outage(
    cluster, factory, operator, driver, driver_socket
):
    order = factory.create_reservation(driver=driver)
    with stop_services(cluster.redis):
        time.sleep(LONG_OUTAGE_SECONDS)

    operator.post(f"/operator/orders/{order['id']}/cancel").raise_for_status()

    _name, payload = driver_socket.events.get(timeout=OFFER_TIMEOUT.total_seconds())
    assert payload["kind"] == "cancelled"


def is_refusing_connections(replica):
    try:
        return not check_url(f"{replica.url}/health/live")
    except httpx2.TransportError:
        return True


def test_sigterm_lets_a_request_in_progress_finish(cluster, driver):
    replica, body = cluster.replicas[0], b'{"online": false}'
    head = (
        f"PUT /me/online HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {driver.token}\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n"
        "Expect: 100-continue\r\n\r\n"
    )
    with socket.create_connection(("127.0.0.1", replica.port), APP_TIMEOUT_SECONDS) as connection:
        connection.sendall(head.encode())
        assert connection.recv(1024).startswith(b"HTTP/1.1 100")
        replica.child.send_signal(signal.SIGTERM)
        wait_until(lambda: is_refusing_connections(replica), "the replica stops listening")
        connection.sendall(body)
        status_line = connection.recv(1024).splitlines()[0]
    replica.child.wait(APP_TIMEOUT_SECONDS)
    replica.start()

    assert status_line == b"HTTP/1.1 200 OK"
