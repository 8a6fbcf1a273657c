"""Production settings with generated secrets, in which every address is on loopback."""

import json
import secrets

# No process listens on this port.
CLOSED_PORT = 1


def build_setting_values(**overrides):
    return {
        "routing_url": f"http://127.0.0.1:{CLOSED_PORT}",
        "jwt_secret": secrets.token_urlsafe(32),
        "encryption_secret": secrets.token_urlsafe(32),
        "dispatch_phone": "03 7010 1234",
        "smtp_host": "127.0.0.1",
        "smtp_port": CLOSED_PORT,
        "smtp_security": "none",
        "mail_from": "dispatch@example.com",
        "s3_bucket": "landside",
        "s3_region": "us-east-1",
        "s3_endpoint_url": f"http://127.0.0.1:{CLOSED_PORT}",
        "s3_access_key_id": "test",
        "s3_secret_access_key": secrets.token_urlsafe(32),
        **overrides,
    }


def build_environment(setting_values):
    return {
        name.upper(): json.dumps(value) if isinstance(value, dict) else str(value)
        for name, value in setting_values.items()
    }
