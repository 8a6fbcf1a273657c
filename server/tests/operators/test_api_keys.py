import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from landside.cli import cli
from landside.operators.models import ApiKey
from tests.support.api_clients import ApiClient


@pytest.fixture
def run_cli(database_url):
    def run_command(*arguments):
        result = CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})
        assert result.exit_code == 0, result.output
        return result.stdout.strip()

    return run_command


@pytest.fixture
def key(context, run_cli):
    return run_cli("api-key", "create", "bookings")


def test_created_key_opens_the_operator_api(client, key):
    assert ApiClient(client, key).get("/operator/orders").status_code == 200


def test_key_is_stored_only_as_a_hash(context, key):
    with context.begin_transaction() as session:
        row = session.execute(select(ApiKey.__table__)).one()

    assert key not in str(row)


def test_revoked_key_is_refused(client, run_cli, key):
    api_key_id = run_cli("api-key", "list").split()[0]

    run_cli("api-key", "revoke", api_key_id)

    assert ApiClient(client, key).get("/operator/orders").json()["code"] == "invalid_api_key"
