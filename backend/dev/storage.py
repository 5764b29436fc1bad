"""Creates and drops the database and the Redis keys of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from redis import Redis

from topsheet.config import Config


@contextmanager
def connect_to_server(config: Config) -> Iterator[psycopg.Connection]:
    url = config.database_url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    ) as connection:
        yield connection


def create_database_if_missing(config: Config) -> None:
    name = str(config.database_url.database)
    with connect_to_server(config) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_storage(config: Config) -> None:
    name = sql.Identifier(str(config.database_url.database))
    with connect_to_server(config) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    with Redis.from_url(config.redis_url) as redis:
        for key in redis.scan_iter(f"{config.redis_namespace}:*", count=1000):
            redis.delete(key)
