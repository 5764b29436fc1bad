import os
from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine
from flask_migrate import upgrade
from redis import Redis

from dev.config import DEFAULT_ENVIRONMENT
from dev.storage import create_database_if_missing, drop_storage
from tests.support.client import Client
from tests.support.events import EventRecorder
from tests.support.hostel import SampleHostel
from tests.support.mail import RecordingMailer
from topsheet.app import create_app
from topsheet.config import load_config
from topsheet.extensions import db

# 10:00 in Europe/Rome, the sample hostel's time zone.
START_TIME = datetime(2027, 3, 10, 9, tzinfo=UTC)


@pytest.fixture(scope="session")
def config(tmp_path_factory):
    """Settings with a database, Redis namespace and media directory of this test run's own."""
    name = f"topsheet_test_{uuid4().hex[:12]}"
    base_config = load_config({**DEFAULT_ENVIRONMENT, **os.environ})
    test_config = replace(
        base_config,
        database_url=base_config.database_url.set(database=name),
        redis_namespace=name,
        media_directory=tmp_path_factory.mktemp("media"),
    )
    create_database_if_missing(test_config)
    yield test_config
    drop_storage(test_config)


@pytest.fixture(scope="session")
def app(config):
    test_app = create_app(config)
    with test_app.app_context():
        upgrade()
    yield test_app
    with test_app.app_context():
        db.engine.dispose()


@pytest.fixture
def clock():
    """The server's clock. It runs from `START_TIME`; `shift` and `move_to` change it."""
    with time_machine.travel(START_TIME) as traveller:
        yield traveller


@pytest.fixture
def anonymous(app):
    return Client(app)


@pytest.fixture
def hostel(app, clock):
    return SampleHostel(app)


@pytest.fixture
def other_hostel(app, clock):
    return SampleHostel(app, hostelName="Harbour Hostel")


@pytest.fixture
def manager(hostel):
    return hostel.manager


@pytest.fixture
def housekeeper(hostel):
    return hostel.create_housekeeper()


@pytest.fixture
def colleague(hostel):
    return hostel.create_housekeeper("tom.s", "Tom")


@pytest.fixture
def room(hostel):
    """An unassigned dorm with four beds."""
    return hostel.create_room()


@pytest.fixture
def assigned_room(hostel, housekeeper, room):
    """`room`, wholly assigned to `housekeeper`."""
    hostel.assign(housekeeper, room)
    return room


@pytest.fixture
def redis(config):
    with Redis.from_url(config.redis_url) as connection:
        yield connection


@pytest.fixture
def events(redis, config):
    recorder = EventRecorder(redis, config)
    yield recorder
    recorder.subscription.close()


@pytest.fixture
def mailer(app, monkeypatch):
    recorder = RecordingMailer()
    monkeypatch.setitem(app.extensions, "mailer", recorder)
    return recorder
