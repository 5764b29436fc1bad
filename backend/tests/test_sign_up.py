import re

from tests.support.client import Client
from tests.support.concurrency import run_concurrently
from tests.support.hostel import PASSWORD, build_sign_up, generate_email

SIGN_UP_PATH = "/auth/manager/signup"


def test_sign_up_creates_a_hostel_on_the_free_plan(anonymous):
    hostel = anonymous.post(SIGN_UP_PATH, build_sign_up(language="it"))["hostel"]

    assert (hostel["name"], hostel["plan"], hostel["defaultLanguage"]) == (
        "Casa Azul",
        "free",
        "it",
    )


def test_new_hostel_has_no_floors(app, anonymous):
    manager = Client(app, anonymous.post(SIGN_UP_PATH, build_sign_up()))

    assert manager.get("/board")["floors"] == []


def test_hostel_codes_have_six_unambiguous_characters(anonymous):
    codes = [anonymous.post(SIGN_UP_PATH, build_sign_up())["hostel"]["code"] for _ in range(15)]

    assert all(re.fullmatch("[2-9A-HJKMNP-Z]{6}", code) for code in codes)


def test_user_language_is_null_until_chosen(manager):
    assert manager.get("/me")["user"]["language"] is None


def test_email_is_trimmed_and_case_insensitive(anonymous):
    email = generate_email()
    anonymous.post(SIGN_UP_PATH, build_sign_up(email=f" {email.upper()} "))

    session = anonymous.post("/auth/manager/login", {"email": email.title(), "password": PASSWORD})

    assert session["user"]["email"] == email


def test_only_one_of_two_parallel_sign_ups_gets_an_address(anonymous):
    body = build_sign_up()

    results = run_concurrently(*[lambda: anonymous.get_error("POST", SIGN_UP_PATH, body)] * 2)

    assert sorted(results) == [(201, None), (409, "email_taken")]


def test_unknown_time_zone_is_refused_by_field(anonymous):
    response = anonymous.request("POST", SIGN_UP_PATH, build_sign_up(timeZone="Mars/Olympus"))

    assert list(response.json["details"]["fieldErrors"]) == ["timeZone"]


def test_password_of_seven_characters_is_refused(anonymous):
    body = build_sign_up(password="1234567")

    assert anonymous.get_error("POST", SIGN_UP_PATH, body) == (422, "validation_failed")
