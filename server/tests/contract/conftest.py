import pytest

from dev.card_gateway import create_card_gateway_app
from dev.routing_engine import run_routing_engine
from tests.contract.resources import create_resources
from tests.support.http_server import serve_app


@pytest.fixture(scope="session")
def service_settings():
    with run_routing_engine() as routing, serve_app(create_card_gateway_app()) as gateway_url:
        yield {"routing_url": routing.routing_url, "card_gateway_url": gateway_url}


@pytest.fixture
def setting_overrides(service_settings):
    return service_settings


@pytest.fixture
def resources(factory, driver):
    return create_resources(factory, driver)
