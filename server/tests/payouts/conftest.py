import pytest

from dev.card_gateway import FakeCardGateway, create_card_gateway_app
from tests.support.http_server import serve_app
from tests.support.payouts import add_bank_account, adjust_balance


@pytest.fixture(scope="session")
def gateway_server():
    gateway = FakeCardGateway()
    with serve_app(create_card_gateway_app(gateway)) as url:
        yield gateway, url


@pytest.fixture
def gateway(gateway_server):
    """The state of the fake card gateway, which the real adapter reaches over HTTP."""
    gateway, _url = gateway_server
    gateway.transfers.clear()
    return gateway


@pytest.fixture
def setting_overrides(gateway_server):
    _gateway, url = gateway_server
    return {"card_gateway_url": url}


@pytest.fixture
def funded_driver(operator, driver):
    """A driver who can withdraw A$100.00."""
    adjust_balance(operator, driver, 10_000)
    return driver


@pytest.fixture
def bank_account(driver):
    return add_bank_account(driver)
