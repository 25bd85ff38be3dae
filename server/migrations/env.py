import os
from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from portone.core.database import build_database_url
from portone.core.models import Base

# Importing the routes registers every feature's models.
import_module("portone.api")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(build_database_url(database_url, "psycopg"), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
