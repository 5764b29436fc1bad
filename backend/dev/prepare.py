"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import click
import psycopg
from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.config import load_dev_config
from dev.demo import describe_logins, seed_demo_hostels
from dev.storage import create_database_if_missing
from topsheet.app import create_app
from topsheet.config import REDIS_TIMEOUT_OPTIONS


@click.command()
@click.option("--demo/--no-demo", default=True, help="Seed the demo hostels if they are missing.")
def prepare_database(demo: bool) -> None:
    config = load_dev_config()
    try:
        create_database_if_missing(config)
    except psycopg.Error as error:
        address = config.database_url.set(drivername="postgresql")
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at {address}: start it or set DATABASE_URL ({cause})."
        ) from error
    try:
        with Redis.from_url(config.redis_url, **REDIS_TIMEOUT_OPTIONS) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(
            f"Cannot use Redis at {make_url(config.redis_url)}: start it or set REDIS_URL."
        ) from error

    with create_app(config).app_context():
        upgrade()
        if demo:
            seed_demo_hostels()
            click.echo(describe_logins())


if __name__ == "__main__":
    prepare_database()
