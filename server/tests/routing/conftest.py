import pytest

from dev.routing_engine import run_routing_engine
from landside.routing import drive_times
from landside.routing.traffic_extract import replace_live_speeds


@pytest.fixture(scope="session")
def routing_settings():
    with run_routing_engine() as routing_settings:
        yield routing_settings


@pytest.fixture
def setting_overrides(routing_settings):
    """Point the server at a real Valhalla that has no live speeds."""
    replace_live_speeds(routing_settings.traffic_extract_path, {})
    return routing_settings._asdict()


@pytest.fixture(autouse=True)
def extend_road_time_timeout(monkeypatch):
    """Keep a busy machine from turning a road time into a straight-line estimate."""
    monkeypatch.setattr(drive_times, "ROAD_TIME_TIMEOUT_SECONDS", 10)
