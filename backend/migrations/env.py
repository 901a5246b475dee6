from alembic import context

from roomwright.database import create_database_engine
from roomwright.settings import DatabaseSettings, load_settings
from roomwright.tables import metadata

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
