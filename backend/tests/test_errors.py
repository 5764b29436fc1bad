"""Bad input gets a 4xx in the one error shape."""

import pytest


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param(b"{", (400, "bad_request"), id="truncated"),
        pytest.param(b'{"name": "\xff"}', (400, "bad_request"), id="not UTF-8"),
        pytest.param(b"[" * 100_000, (400, "bad_request"), id="deep nesting"),
        pytest.param(b"1" * 10_000, (400, "bad_request"), id="long integer"),
        pytest.param(b"[]", (422, "validation_failed"), id="not an object"),
        pytest.param(b'{"name": "   "}', (422, "validation_failed"), id="blank"),
        pytest.param(rb'{"name": "a\u0000"}', (422, "validation_failed"), id="NUL"),
        pytest.param(rb'{"name": "\ud800"}', (422, "validation_failed"), id="lone surrogate"),
        pytest.param(b" " * (1024 * 1024 + 1), (413, "body_too_large"), id="over 1 MB"),
    ],
)
def test_bad_body_is_refused(manager, body, expected_error):
    error = manager.get_error("POST", "/floors", data=body, content_type="application/json")

    assert error == expected_error


def test_unknown_route_has_the_error_shape(anonymous):
    assert anonymous.request("GET", "/unknown").json.keys() == {"errorCode", "message", "details"}


def test_nested_field_error_has_a_dotted_path(manager):
    body = {"changes": [{"bedId": "not-a-uuid", "state": "toClean"}]}

    response = manager.request("PATCH", "/beds", body)

    assert list(response.json["details"]["fieldErrors"]) == ["changes.0.bedId"]


def test_error_response_carries_the_server_time(anonymous, clock):
    server_time = anonymous.request("GET", "/me").headers["X-Server-Time"]

    assert server_time.startswith("2027-03-10T09:00:")
