"""Flask extensions. `create_app` binds them to an application."""

from flask import current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_sqlalchemy import SQLAlchemy

from topsheet.config import Config
from topsheet.models import Base

# Routes serialize rows after the commit; expiring them would reload each one.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


def get_config() -> Config:
    config: Config = current_app.config["TOPSHEET"]
    return config
