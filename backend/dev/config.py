import os
from pathlib import Path

from topsheet.config import Config, load_config

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost:5432/topsheet_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_NAMESPACE": "topsheet_dev",
    "SECRET_KEY": "development-secret-key-not-for-production",
    "MEDIA_DIRECTORY": str(Path(__file__).parent.parent / "instance" / "media"),
    "CONTACT_EMAIL": "operator@example.com",
    "SMTP_URL": "smtp://localhost:1025",
}


def load_dev_config() -> Config:
    return load_config({**DEFAULT_ENVIRONMENT, **os.environ})
