"""Runs the migrations against the application's database."""

from alembic import context

from topsheet.extensions import db
from topsheet.models import Base

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
