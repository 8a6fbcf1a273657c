import os
import secrets

import pytest
from typer.testing import CliRunner

from dev.settings import DEFAULTS, PROJECT_ROOT
from landside.cli import cli
from landside.config import load_settings
from landside.production import ProductionSettings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://127.0.0.1:1/landside",
    "REDIS_URL": "redis://127.0.0.1:1/0",
    "ROUTING_URL": "http://127.0.0.1:1",
    "JWT_SECRET": secrets.token_urlsafe(32),
    "ENCRYPTION_SECRET": secrets.token_urlsafe(32),
    "DISPATCH_PHONE": "03 7010 1234",
    "S3_BUCKET": "landside",
    "SMTP_HOST": "127.0.0.1",
    "MAIL_FROM": "dispatch@example.com",
}


@pytest.fixture
def set_environment(monkeypatch):
    """Replace the whole environment, so that none of the host's variables is read."""
    return lambda variables: monkeypatch.setattr(os, "environ", variables)


def list_error_lines(command="api"):
    result = CliRunner().invoke(cli, [command])
    assert result.exit_code == 1
    return result.output.splitlines()


@pytest.mark.parametrize("command", ["api", "worker", "traffic-worker", "beat"])
def test_command_prints_one_line_for_each_missing_variable(set_environment, command):
    set_environment({})

    assert list_error_lines(command) == [f"{name}: is not set" for name in REQUIRED_VARIABLES]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "tooShort"),
        ("JWT_SECRET", DEFAULTS["jwt_secret"]),
        ("ENCRYPTION_SECRET", "ab" * 32),
        ("ENCRYPTION_SECRET", DEFAULTS["encryption_secret"]),
        ("DATABASE_URL", "mysql://user:hunter2@127.0.0.1/landside"),
        ("REDIS_URL", "127.0.0.1:6379"),
        ("SMTP_PORT", "70000"),
        ("TRUSTED_PROXIES", "*"),
    ],
)
def test_invalid_variable_is_named_without_its_value(set_environment, name, value):
    set_environment(REQUIRED_VARIABLES | {name: value})

    [line] = list_error_lines()

    assert (line.partition(":")[0], value in line) == (name, False)


def test_traffic_worker_requires_the_traffic_extract(set_environment):
    set_environment(dict(REQUIRED_VARIABLES))

    assert list_error_lines("traffic-worker")[0].startswith("TRAFFIC_EXTRACT_PATH: ")


def test_trusted_proxies_is_a_comma_separated_list(set_environment):
    set_environment(REQUIRED_VARIABLES | {"TRUSTED_PROXIES": "10.0.0.0/8, ::1"})

    networks = load_settings(ProductionSettings).trusted_proxies

    assert [str(network) for network in networks] == ["10.0.0.0/8", "::1/128"]


def test_every_setting_is_documented():
    text = (PROJECT_ROOT / "docs" / "deployment.md").read_text()

    assert [
        name for name in ProductionSettings.model_fields if f"`{name.upper()}" not in text
    ] == []
