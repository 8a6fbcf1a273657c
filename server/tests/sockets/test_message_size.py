import json

import pytest

ONLINE_PACKET = "421" + json.dumps(["online", {"online": True}])


@pytest.mark.parametrize(
    ("size", "expected_reply"), [(8 * 1024 - 1, '431[{"online":true}]'), (8 * 1024 + 1, "")]
)
def test_message_over_8_kib_closes_the_socket(driver, connect, size, expected_reply):
    phone = connect(driver.token)

    phone.websocket.send(ONLINE_PACKET.ljust(size))

    assert phone.websocket.recv() == expected_reply
