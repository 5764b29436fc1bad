"""Settings, read from environment variables."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "MEDIA_DIRECTORY",
    "CONTACT_EMAIL",
    "SMTP_URL",
)
MIN_SECRET_KEY_LENGTH = 32
DEFAULT_SMTP_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}

# A Redis server that hangs must not hang the requests that publish to it.
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


@dataclass(frozen=True)
class Config:
    database_url: URL
    redis_url: str
    redis_namespace: str
    secret_key: str
    media_directory: Path
    trusted_proxy_count: int
    # The operator's address, which the app and the privacy page show.
    contact_email: str
    mail_sender: str
    smtp_url: URL


def load_config(environment: Mapping[str, str]) -> Config:
    """Build the settings, or exit with a message that names the missing or invalid variable."""
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise SystemExit(f"Missing environment variables: {', '.join(missing_names)}.")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise SystemExit(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

    proxy_count = environment.get("TRUSTED_PROXY_COUNT") or "0"
    if not proxy_count.isdecimal():
        raise SystemExit("TRUSTED_PROXY_COUNT must be an integer of 0 or more.")
    database_url = _parse_url("DATABASE_URL", environment["DATABASE_URL"])

    return Config(
        database_url=database_url.set(drivername="postgresql+psycopg"),
        redis_url=environment["REDIS_URL"],
        redis_namespace=environment.get("REDIS_NAMESPACE") or "topsheet",
        secret_key=environment["SECRET_KEY"],
        media_directory=Path(environment["MEDIA_DIRECTORY"]).resolve(),
        trusted_proxy_count=int(proxy_count),
        contact_email=environment["CONTACT_EMAIL"],
        mail_sender=environment.get("MAIL_SENDER") or environment["CONTACT_EMAIL"],
        smtp_url=_parse_smtp_url(environment["SMTP_URL"]),
    )


def _parse_smtp_url(text: str) -> URL:
    prefixes = tuple(f"{scheme}://" for scheme in DEFAULT_SMTP_PORTS)
    if not text.startswith(prefixes):
        raise SystemExit(f"SMTP_URL must start with one of {', '.join(prefixes)}.")
    url = _parse_url("SMTP_URL", text)
    return url.set(port=url.port or DEFAULT_SMTP_PORTS[url.drivername])


def _parse_url(variable_name: str, text: str) -> URL:
    try:
        return make_url(text)
    except (ArgumentError, ValueError):
        # The value and the cause can hold a password.
        raise SystemExit(f"{variable_name} is not a valid URL.") from None
