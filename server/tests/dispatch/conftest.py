import pytest


@pytest.fixture
def order(factory, driver):
    """An immediate order that is on offer to `driver`."""
    driver.go_online()
    return factory.create_order()


@pytest.fixture
def offer(driver, order):
    return driver.get_offer()
