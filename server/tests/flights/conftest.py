import pytest

from tests.support.flights import build_arrival


@pytest.fixture
def order(factory, driver):
    """The driver's reservation for QF437, which arrives at 13:45 for a 14:05 pick-up."""
    return factory.create_reservation(flight=build_arrival(), driver=driver)
