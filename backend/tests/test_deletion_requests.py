from datetime import datetime, timedelta

import pytest

HOSTEL_PATH = "/hostel/deletion-request"
OWN_PATH = "/me/deletion-request"


def test_every_manager_sees_the_erasure_date_14_days_later(hostel, manager):
    manager.post(HOSTEL_PATH, {"hostelCode": hostel.code})

    marked_hostel = hostel.create_manager().get("/me")["hostel"]

    requested_at = datetime.fromisoformat(marked_hostel["deletionRequestedAt"])
    assert datetime.fromisoformat(marked_hostel["erasesAt"]) == requested_at + timedelta(days=14)


def test_request_is_announced_to_open_phones(hostel, manager, events):
    manager.post(HOSTEL_PATH, {"hostelCode": hostel.code})

    assert events.get_names(manager) == ["account.updated"]


def test_repeated_request_keeps_the_first_date(hostel, manager, clock):
    first_date = manager.post(HOSTEL_PATH, {"hostelCode": hostel.code})["erasesAt"]
    clock.shift(timedelta(days=3))

    assert manager.post(HOSTEL_PATH, {"hostelCode": hostel.code})["erasesAt"] == first_date


def test_another_manager_can_cancel(hostel, manager):
    manager.post(HOSTEL_PATH, {"hostelCode": hostel.code})

    hostel.create_manager().delete(HOSTEL_PATH)

    assert manager.get("/me")["hostel"]["erasesAt"] is None


def test_retyped_code_ignores_case_and_spaces(hostel, manager):
    assert manager.post(HOSTEL_PATH, {"hostelCode": f" {hostel.code.lower()} "})["erasesAt"]


@pytest.mark.parametrize(("role", "path"), [("manager", HOSTEL_PATH), ("housekeeper", OWN_PATH)])
def test_code_of_another_hostel_is_refused(request, other_hostel, role, path):
    caller = request.getfixturevalue(role)

    error = caller.get_error("POST", path, {"hostelCode": other_hostel.code})

    assert error == (422, "wrong_hostel_code")


def test_housekeepers_login_ends_at_once(hostel, housekeeper):
    housekeeper.post(OWN_PATH, {"hostelCode": hostel.code})

    assert housekeeper.get_error("GET", "/me") == (401, "account_erased")
    assert hostel.request_sign_in().status_code == 401


def test_housekeepers_request_does_not_mark_the_hostel(hostel, manager, housekeeper):
    housekeeper.post(OWN_PATH, {"hostelCode": hostel.code})

    assert manager.get("/me")["hostel"]["erasesAt"] is None


@pytest.mark.usefixtures("assigned_room")
def test_housekeepers_unfinished_beds_become_unassigned(hostel, manager, housekeeper):
    housekeeper.post(OWN_PATH, {"hostelCode": hostel.code})

    assert manager.get("/board")["assignments"] == []


def test_manager_cannot_reactivate_the_login(hostel, manager, housekeeper):
    housekeeper.post(OWN_PATH, {"hostelCode": hostel.code})

    error = manager.get_error("PATCH", f"/users/{housekeeper.id}", {"active": True})

    assert error == (404, "not_found")


def request_deletion_as_operator(app, hostel, *options):
    arguments = ["hostels", "request-deletion", hostel.code, "--yes", *options]
    return app.test_cli_runner().invoke(args=arguments)


def test_operator_requests_the_deletion_of_a_hostel(app, hostel):
    result = request_deletion_as_operator(app, hostel)

    assert result.output == "Casa Azul is erased on 2027-03-24.\n"
    assert hostel.manager.get("/me")["hostel"]["erasesAt"].startswith("2027-03-24")


def test_operator_requests_the_deletion_of_a_deactivated_housekeeper(app, hostel, housekeeper):
    hostel.manager.patch(f"/users/{housekeeper.id}", {"active": False})

    request_deletion_as_operator(app, hostel, "--username", "Maria.K")

    assert housekeeper.get_error("GET", "/me") == (401, "account_erased")


def test_operator_request_for_an_unknown_username_marks_nothing(app, hostel):
    result = request_deletion_as_operator(app, hostel, "--username", "nobody")

    assert (result.exit_code, hostel.manager.get("/me")["hostel"]["erasesAt"]) == (2, None)
