"""Defaults that let development and tests run against local services with nothing to edit."""

import os
from pathlib import Path
from typing import Any

from landside.config import Settings

PROJECT_ROOT = Path(__file__).parents[2]

DEFAULTS: dict[str, Any] = {
    "database_url": "postgresql://127.0.0.1:5432/landside_development",
    "redis_url": "redis://127.0.0.1:6379/0",
    "routing_url": "http://127.0.0.1:8002",
    "jwt_secret": "development-only-jwt-secret-0123456789",
    "encryption_secret": "development-only-encryption-secret-0123456789",
    # Numbers that ACMA reserves for fictional use.
    "dispatch_phone": "03 7010 1234",
    "relay_phone": "03 7010 5678",
    "card_gateway_api_key": "development-only-card-gateway-key",
    "aba": {
        "bank": "CBA",
        "user_id": "000000",
        "account_name": "Landside Development",
        "bsb": "063-000",
        "account_number": "10000001",
    },
}


def load_development_settings(**overrides: Any) -> Settings:
    """Take each setting from `overrides`, else the environment, else DEFAULTS."""
    defaults = {name: value for name, value in DEFAULTS.items() if not os.environ.get(name.upper())}
    return Settings(**(defaults | overrides))
