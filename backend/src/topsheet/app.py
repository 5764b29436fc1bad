"""The application factory."""

from pathlib import Path

from flask import Flask, Response
from flask_compress import Compress
from flask_cors import CORS
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from jwt import Key
from werkzeug.middleware.proxy_fix import ProxyFix

from topsheet import limits
from topsheet.cli import hostels_cli
from topsheet.clock import get_now
from topsheet.config import REDIS_TIMEOUT_OPTIONS, Config
from topsheet.extensions import db, limiter
from topsheet.mail import Mailer, init_mail
from topsheet.realtime.connection import init_sockets
from topsheet.realtime.publisher import init_publisher
from topsheet.routes.error_handlers import register_error_handlers
from topsheet.routes.openapi import init_api
from topsheet.task_queue import init_task_queue

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
SERVER_TIME_HEADER = "X-Server-Time"


def create_app(config: Config, mailer: Mailer | None = None) -> Flask:
    """Build the application. Without a `mailer`, mail goes to the SMTP server in `config`."""
    app = Flask("topsheet", static_folder=None)
    app.config.update(
        TOPSHEET=config,
        SECRET_KEY=config.secret_key,
        JWT_SECRET_KEY=Key.load(config.secret_key, "HS256"),
        MAX_CONTENT_LENGTH=limits.JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=config.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": 10,
            "max_overflow": 10,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            # Keeps users' text out of logged database errors.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
        },
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{config.redis_namespace}:rate_limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
        COMPRESS_ALGORITHM="gzip",
    )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    limiter.init_app(app)
    Compress(app)
    # Requests authenticate with a token and no cookie, so every origin may call the API.
    CORS(app, expose_headers=["ETag", SERVER_TIME_HEADER], max_age=3600)
    init_mail(app, config, mailer)
    init_task_queue(app, config)
    init_publisher(app, config)
    init_sockets(app, config)
    init_api(app)
    register_error_handlers(app)
    app.cli.add_command(hostels_cli)
    app.after_request(add_response_headers)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=config.trusted_proxy_count
    )
    return app


def add_response_headers(response: Response) -> Response:
    # Phones derive their clock offset from this header.
    response.headers[SERVER_TIME_HEADER] = get_now().isoformat(timespec="milliseconds")
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
