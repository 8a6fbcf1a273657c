from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from landside.models import metadata


def test_migrations_match_models(context):
    with context.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []
