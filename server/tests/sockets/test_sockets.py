from threading import Event

import pytest

from landside.clock import get_current_time
from landside.locations.store import save_fixes
from landside.sockets import namespace, server
from landside.sockets.connection import MAX_EVENTS_PER_WINDOW
from tests.support.api_clients import NEAR_AIRPORT
from tests.support.auth import log_in


@pytest.fixture
def flush_event(monkeypatch):
    """Set once the replica has saved a batch of positions."""
    event = Event()

    def save_and_signal(redis, fixes):
        save_fixes(redis, fixes)
        event.set()

    monkeypatch.setattr(server, "save_fixes", save_and_signal)
    return event


def test_driver_online_over_the_socket_receives_an_offer(factory, driver, connect, flush_event):
    phone = connect(driver.token)
    phone.call("online", {"online": True})
    phone.emit("location", {**NEAR_AIRPORT, "at": get_current_time().isoformat()})
    flush_event.wait(10)

    order = factory.create_order()

    name, payload = phone.receive_event()
    assert (name, payload["orderId"]) == ("offer", order["id"])


def test_missed_event_is_delivered_on_connect(factory, driver, connect):
    driver.go_online()
    factory.create_order()

    assert connect(driver.token).receive_event()[0] == "offer"


@pytest.mark.parametrize("token", [None, 7, "not a token"])
def test_handshake_without_a_valid_token_is_refused(connect, token):
    assert connect(token).refusal_code == "invalid_token"


def test_handshake_of_a_replaced_session_is_refused(client, driver, connect):
    log_in(client, driver.email).raise_for_status()

    assert connect(driver.token).refusal_code == "session_replaced"


def test_login_on_another_replica_disconnects_the_first_phone(client, driver, connect):
    phone = connect(driver.token)

    log_in(client, driver.email).raise_for_status()

    phone.wait_for_disconnect()
    assert [name for name, _ in phone.events] == ["session_replaced"]


def test_replaced_socket_receives_no_later_event(client, factory, operator, driver, connect):
    order = factory.create_reservation(driver=driver)
    phone = connect(driver.token)
    log_in(client, driver.email).raise_for_status()

    operator.post(f"/operator/orders/{order['id']}/cancel")

    phone.wait_for_disconnect()
    assert [name for name, _ in phone.events] == ["session_replaced"]


def test_suspension_disconnects_with_its_code(operator, driver, connect):
    phone = connect(driver.token)

    operator.post(f"/operator/drivers/{driver.id}/suspend")

    name, payload = phone.receive_event()
    assert (name, payload["code"]) == ("session_ended", "account_suspended")


@pytest.mark.parametrize(
    "arguments",
    [
        ["location"],
        ["location", "text", "extra"],
        ["location", {"lat": 91, "lng": 0, "at": "2027-03-02T06:00:00Z"}],
        ["location", {"lat": float("nan"), "lng": 0, "at": "2027-03-02T06:00:00Z"}],
        ["online", {"online": "maybe"}],
        ["unknown", {}],
    ],
)
def test_malformed_event_leaves_the_connection_open(driver, connect, arguments):
    phone = connect(driver.token)

    phone.emit(*arguments)

    assert phone.call("online", {"online": True}) == {"online": True}


@pytest.mark.parametrize("name", ["connect", "disconnect"])
def test_event_with_a_reserved_name_is_ignored(factory, driver, connect, name):
    phone = connect(driver.token)

    phone.emit(name, {}, {"token": factory.create_driver().token})

    phone.call("online", {"online": True})
    assert driver.get_json("/me/state")["online"] is True


def test_event_past_the_rate_limit_is_refused(driver, connect):
    phone = connect(driver.token)
    for _ in range(MAX_EVENTS_PER_WINDOW):
        phone.emit("location", {})

    assert phone.call("online", {"online": True})["code"] == "rate_limited"


def test_handshake_that_gets_no_thread_in_time_is_refused_as_unavailable(
    driver, connect, monkeypatch
):
    monkeypatch.setattr(namespace, "THREAD_WAIT_TIMEOUT_SECONDS", 0)

    assert connect(driver.token).refusal_code == "service_unavailable"
