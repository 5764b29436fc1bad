import pytest


def test_user_chooses_a_language(housekeeper):
    housekeeper.patch("/me", {"language": "it"})

    assert housekeeper.get("/me")["user"]["language"] == "it"


def test_manager_changes_the_hostel_settings(manager, housekeeper):
    values = {"name": "Casa Roja", "defaultLanguage": "es", "timeZone": "Europe/Madrid"}

    manager.patch("/hostel", values)

    assert values.items() <= housekeeper.get("/me")["hostel"].items()


def test_hostel_change_is_announced_to_housekeepers(manager, housekeeper, events):
    manager.patch("/hostel", {"defaultLanguage": "es"})

    assert events.get_names(housekeeper) == ["account.updated"]


def test_plan_cannot_be_changed_through_the_api(manager):
    assert manager.get_error("PATCH", "/hostel", {"plan": "pro"}) == (422, "validation_failed")


@pytest.mark.parametrize("time_zone", ["Factory", "localtime"])
def test_time_zone_that_phones_cannot_display_is_refused(manager, time_zone):
    error = manager.get_error("PATCH", "/hostel", {"timeZone": time_zone})

    assert error == (422, "validation_failed")
