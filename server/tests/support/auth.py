from tests.support.factories import PASSWORD


def log_in(client, email, password=PASSWORD):
    """Sign in on another device than the factory's, which replaces that session."""
    body = {"email": email, "password": password, "deviceId": "device-b"}
    return client.post("/auth/login", json=body)
