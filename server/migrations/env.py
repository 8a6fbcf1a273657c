from alembic import context

from landside.config import DatabaseSettings, load_settings
from landside.database import create_database_engine
from landside.models import metadata

settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
engine = create_database_engine(settings)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
