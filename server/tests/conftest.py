import pytest
import time_machine
from fastapi.testclient import TestClient

from dev.adapters import create_fake_adapters
from dev.databases import (
    check_redis,
    create_temporary_database,
    delete_all_rows,
    delete_own_redis_keys,
    replace_url_path,
)
from dev.settings import load_development_settings
from landside.auth.passwords import password_context
from landside.context import create_context
from landside.main import create_app
from landside.operators.models import ApiKeyRole
from tests.support.clock import START_TIME
from tests.support.factories import Factory

TEST_REDIS_DATABASE_INDEX = 1
# No process listens on port 1, so drive times fall back to the straight-line estimate.
UNREACHABLE_ROUTING_URL = "http://127.0.0.1:1"


@pytest.fixture(scope="session", autouse=True)
def use_fast_password_hashes():
    password_context.update(argon2__memory_cost=64, argon2__rounds=1)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(load_development_settings().database_url) as url:
        yield url


@pytest.fixture(scope="session")
def redis_url():
    url = replace_url_path(load_development_settings().redis_url, TEST_REDIS_DATABASE_INDEX)
    check_redis(url)
    return url


@pytest.fixture
def setting_overrides():
    """Override this fixture in a test module to change settings."""
    return {}


@pytest.fixture
def settings(database_url, redis_url, setting_overrides):
    test_settings = {
        "database_url": database_url,
        "redis_url": redis_url,
        "routing_url": UNREACHABLE_ROUTING_URL,
        # Longer than any test moves the clock.
        "access_token_ttl_seconds": 400 * 24 * 3600,
    }
    return load_development_settings(**(test_settings | setting_overrides))


@pytest.fixture
def clock():
    """The server's clock, stopped at START_TIME. Move it with shift() or move_to()."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def context(settings, clock, tmp_path):
    context = create_context(settings, create_fake_adapters(settings, tmp_path))
    delete_all_rows(context.engine)
    delete_own_redis_keys(context.redis)
    yield context
    context.close()


@pytest.fixture
def client(context):
    with TestClient(create_app(context)) as client:
        yield client


@pytest.fixture
def factory(context, client):
    return Factory(context, client)


@pytest.fixture
def operator(factory):
    """An API client with an operator key."""
    return factory.operator


@pytest.fixture
def flight_feed(factory):
    return factory.create_api_client(ApiKeyRole.FLIGHT_FEED)


@pytest.fixture
def driver(factory):
    """An API client for an approved driver who is signed in and offline."""
    return factory.create_driver()
