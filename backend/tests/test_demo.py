"""The demo data that `npm run dev` seeds."""

import pytest

from dev.demo import DEMO_HOSTELS, DEMO_PASSWORD, seed_demo_hostels
from tests.support.client import Client


@pytest.fixture(params=DEMO_HOSTELS, ids=lambda demo: demo.plan)
def demo_manager(request, app, anonymous, clock):
    with app.app_context():
        seed_demo_hostels()
    body = {"email": request.param.manager_email, "password": DEMO_PASSWORD}
    return Client(app, anonymous.post("/auth/manager/login", body))


def test_demo_hostel_opens_on_a_morning_in_progress(demo_manager):
    beds = demo_manager.get("/board")["beds"]

    assert {bed["cleanStatus"] for bed in beds} == {"clean", "pending"}


def test_seeding_again_changes_nothing(app, demo_manager):
    board = demo_manager.get("/board")

    with app.app_context():
        seed_demo_hostels()

    assert demo_manager.get("/board") == board
