import pytest


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
def test_health_endpoint_succeeds_without_a_credential(client, path):
    assert client.get(path).json() == {"status": "ok"}
