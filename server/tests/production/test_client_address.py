import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from landside.auth.dependencies import ClientAddress
from landside.serving import create_server_config

PROXY_NETWORK = "10.0.0.0/8"
PROXY_ADDRESS = "10.1.2.3"
PHONE_ADDRESS = "203.0.113.7"
FORGED_ADDRESS = "198.51.100.1"


@pytest.mark.parametrize(
    ("trusted_proxies", "peer_address", "forwarded_for", "expected_address"),
    [
        ([], "127.0.0.1", FORGED_ADDRESS, "127.0.0.1"),
        ([PROXY_NETWORK], PHONE_ADDRESS, FORGED_ADDRESS, PHONE_ADDRESS),
        ([PROXY_NETWORK], PROXY_ADDRESS, PHONE_ADDRESS, PHONE_ADDRESS),
        ([PROXY_NETWORK], PROXY_ADDRESS, f"{FORGED_ADDRESS}, {PHONE_ADDRESS}", PHONE_ADDRESS),
    ],
    ids=["no_proxy", "untrusted_peer", "trusted_peer", "forged_prefix"],
)
def test_forwarded_address_is_used_only_behind_a_trusted_proxy(
    trusted_proxies, peer_address, forwarded_for, expected_address
):
    app = FastAPI()

    @app.get("/")
    def get_address(address: ClientAddress):
        return address

    config = create_server_config(app, host="127.0.0.1", port=0, trusted_proxies=trusted_proxies)
    config.load()
    client = TestClient(config.loaded_app, client=(peer_address, 50000))

    assert client.get("/", headers={"X-Forwarded-For": forwarded_for}).json() == expected_address
