from datetime import datetime, timedelta
from unittest.mock import patch

import pytest

from tests.support.client import get_error
from tests.support.concurrency import run_concurrently
from tests.support.hostel import PASSWORD, TEMPORARY_PASSWORD
from topsheet.services import passwords

LOGIN_PATH = "/auth/housekeeper/login"

pytestmark = pytest.mark.usefixtures("housekeeper")


def fail_sign_in(hostel, count, username="maria.k"):
    return [hostel.request_sign_in(username, "wrong").status_code for _ in range(count)]


def test_code_and_username_are_trimmed_and_case_insensitive(hostel, anonymous, housekeeper):
    body = {"code": f" {hostel.code.lower()} ", "username": " Maria.K ", "password": PASSWORD}

    assert anonymous.post(LOGIN_PATH, body)["user"]["id"] == housekeeper.id


def test_invisible_marks_of_a_pasted_login_are_ignored(hostel, anonymous, housekeeper):
    code = f"\N{LEFT-TO-RIGHT EMBEDDING}{hostel.code}\N{POP DIRECTIONAL FORMATTING}"
    body = {"code": code, "username": "\N{ZERO WIDTH SPACE} maria.k", "password": PASSWORD}

    assert anonymous.post(LOGIN_PATH, body)["user"]["id"] == housekeeper.id


def test_each_wrong_field_gets_the_same_response(hostel, anonymous):
    body = {"code": hostel.code, "username": "maria.k", "password": PASSWORD}

    responses = [anonymous.request("POST", LOGIN_PATH, {**body, key: "wrong"}) for key in body]

    assert {(get_error(response), response.text) for response in responses} == {
        ((401, "invalid_credentials"), responses[0].text)
    }


def test_unknown_username_costs_a_password_verification(hostel):
    with patch.object(passwords._hasher, "verify", wraps=passwords._hasher.verify) as verify:
        fail_sign_in(hostel, 1, "nobody")

    verify.assert_called_once()


@pytest.mark.parametrize("username", ["maria.k", "nobody"])
def test_fifth_failure_answers_401_and_starts_the_lock(hostel, username):
    assert fail_sign_in(hostel, 6, username) == [401] * 5 + [423]


def test_correct_password_is_refused_for_15_minutes(hostel, clock):
    fail_sign_in(hostel, 5)
    clock.shift(timedelta(minutes=14))

    assert get_error(hostel.request_sign_in()) == (423, "sign_in_locked")


def test_lock_states_its_end_time(hostel):
    fail_sign_in(hostel, 5)

    locked_until = datetime.fromisoformat(hostel.request_sign_in().json["details"]["lockedUntil"])

    assert locked_until.strftime("%H:%M%z") == "09:15+0000"


def test_attempts_during_the_lock_do_not_extend_it(hostel, clock):
    fail_sign_in(hostel, 5)
    clock.shift(timedelta(minutes=14))
    fail_sign_in(hostel, 5)
    clock.shift(timedelta(minutes=1))

    assert hostel.request_sign_in().status_code == 200


def test_failures_older_than_15_minutes_do_not_count(hostel, clock):
    fail_sign_in(hostel, 4)
    clock.shift(timedelta(minutes=15))

    assert fail_sign_in(hostel, 5) == [401] * 5


def test_parallel_guesses_each_count(hostel):
    results = run_concurrently(*[lambda: fail_sign_in(hostel, 1)[0]] * 9)

    assert sorted(results) == [401] * 5 + [423] * 4


def test_success_clears_the_count(hostel):
    fail_sign_in(hostel, 4)
    hostel.sign_in()

    assert fail_sign_in(hostel, 5) == [401] * 5


def test_password_reset_clears_the_lock(hostel, housekeeper):
    fail_sign_in(hostel, 5)

    body = {"temporaryPassword": TEMPORARY_PASSWORD}
    hostel.manager.post(f"/users/{housekeeper.id}/password-reset", body)

    assert hostel.request_sign_in(password=TEMPORARY_PASSWORD).status_code == 200


def test_lock_leaves_the_same_username_in_another_hostel_alone(hostel, other_hostel):
    other_hostel.create_housekeeper()

    fail_sign_in(hostel, 5)

    assert other_hostel.request_sign_in().status_code == 200


def test_manager_is_locked_by_email(manager, anonymous):
    body = {"email": manager.session["user"]["email"], "password": "wrong"}

    statuses = [anonymous.get_error("POST", "/auth/manager/login", body)[0] for _ in range(6)]

    assert statuses == [401] * 5 + [423]


def test_50_phones_can_sign_in_from_one_address(hostel, anonymous):
    body = {"code": hostel.code, "username": "maria.k", "password": PASSWORD}

    assert {anonymous.get_error("POST", LOGIN_PATH, body) for _ in range(50)} == {(200, None)}


def test_one_address_is_limited_to_300_attempts_a_minute(anonymous):
    for _ in range(300):
        anonymous.request("POST", LOGIN_PATH, {})

    assert anonymous.get_error("POST", LOGIN_PATH, {}) == (429, "rate_limited")
