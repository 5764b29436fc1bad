"""Replaces the in-process application with the production processes on private servers."""

import pytest
import requests
from flask import Flask, abort, request

from dev.harness.deployment import run_deployment
from dev.harness.process import find_free_port
from tests.faults.servers import run_postgres, run_redis
from tests.faults.socket_listener import SocketListener

REQUEST_TIMEOUT_SECONDS = 30


@pytest.fixture(scope="package")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("faults")


@pytest.fixture(scope="package")
def postgres_port():
    return find_free_port()


@pytest.fixture(scope="package")
def redis_port():
    return find_free_port()


@pytest.fixture(scope="package")
def postgres_server(directory, postgres_port):
    with run_postgres(postgres_port, directory / "postgres.log") as server:
        yield server


@pytest.fixture(scope="package")
def redis_server(directory, redis_port):
    with run_redis(redis_port, directory / "redis.log") as server:
        yield server


@pytest.fixture(scope="package")
def deployment(directory, postgres_server, postgres_port, redis_server, redis_port):
    database_url = f"postgresql://topsheet@127.0.0.1:{postgres_port}/topsheet"
    with run_deployment(directory, database_url, f"redis://127.0.0.1:{redis_port}") as running:
        yield running


@pytest.fixture
def app(deployment):
    """Forwards the test client's requests to gunicorn. A broken connection gives a 502."""
    proxy = Flask("proxy", static_folder=None)

    @proxy.before_request
    def forward_request():
        try:
            response = requests.request(
                request.method,
                deployment.url + request.full_path,
                headers={**request.headers, "Accept-Encoding": "identity"},
                data=request.get_data(),
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
            abort(502)
        return response.content, response.status_code, dict(response.headers)

    return proxy


@pytest.fixture
def clock():
    """The deployment runs on the real clock."""


@pytest.fixture
def manager_socket(deployment, manager):
    with SocketListener(deployment.url, manager.session["accessToken"]) as listener:
        yield listener
