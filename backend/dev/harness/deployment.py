import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from dev.harness.process import ServerProcess, find_free_port
from dev.storage import create_database_if_missing, drop_storage
from topsheet.config import Config, load_config

PRODUCTION_ENTRY = "topsheet.wsgi:app"


@dataclass(frozen=True)
class Deployment:
    url: str
    config: Config
    api: ServerProcess
    task_worker: ServerProcess


@contextmanager
def run_deployment(
    directory: Path,
    database_url: str,
    redis_url: str,
    *,
    api_entry: str = PRODUCTION_ENTRY,
    api_worker_count: int = 2,
) -> Iterator[Deployment]:
    """Run gunicorn and Celery on a new database, which is dropped afterwards.

    `directory` receives the logs and the media files.
    """
    environment = {
        **os.environ,
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "REDIS_NAMESPACE": f"topsheet_{secrets.token_hex(4)}",
        "SECRET_KEY": secrets.token_hex(32),
        "MEDIA_DIRECTORY": str(directory / "media"),
        "CONTACT_EMAIL": "operator@example.com",
        # Nothing listens there, so no mail leaves.
        "SMTP_URL": f"smtp://127.0.0.1:{find_free_port()}",
    }
    config = load_config(environment)
    address = f"127.0.0.1:{find_free_port()}"
    api = ServerProcess(
        _build_command(
            "gunicorn -c python:topsheet.gunicorn_config "
            f"--bind {address} --workers {api_worker_count} {api_entry}"
        ),
        directory / "api.log",
        "Listening at",
        env=environment,
    )
    task_worker = ServerProcess(
        _build_command("celery -A topsheet.worker worker --concurrency 1 --loglevel info"),
        directory / "worker.log",
        " ready.",
        env=environment,
    )

    create_database_if_missing(config)
    try:
        migration_command = _build_command(f"flask --app {PRODUCTION_ENTRY} db upgrade")
        subprocess.run(migration_command, env=environment, check=True)
        with api, task_worker:
            yield Deployment(f"http://{address}", config, api, task_worker)
    finally:
        drop_storage(config)


def _build_command(module_and_arguments: str) -> list[str]:
    return [sys.executable, "-m", *module_and_arguments.split()]
