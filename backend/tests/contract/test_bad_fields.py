"""Every field of every JSON body refuses unstorable values and values past its limits."""

import json
from uuid import uuid4

import pytest

from tests.contract.document import PATH_PARAMETER, get_permitted_role, list_body_fields
from tests.support.plans import set_plan

# As deep as Python's JSON decoder still parses.
NESTED_ARRAY = json.loads("[" * 500 + "]" * 500)


@pytest.fixture
def find_accepted_fields(app, hostel, manager, housekeeper):
    """Sends `build_value(schema)` in each field that has `keyword`, and lists those not refused."""
    set_plan(app, hostel.code, "pro")
    clients = {"manager": manager, "housekeeper": housekeeper}

    def is_refused(method, path, name, value):
        client = clients[get_permitted_role(method, path)]
        response = client.request(method, PATH_PARAMETER.sub(str(uuid4()), path), {name: value})
        field_errors = response.json["details"].get("fieldErrors", {})
        return response.status_code == 422 and any(key.startswith(name) for key in field_errors)

    def find_fields(keyword, build_value):
        fields = [field for field in list_body_fields() if keyword in field[3]]
        assert fields, f"No field has {keyword}."
        return [
            f"{method} {path} {name}"
            for method, path, name, schema in fields
            if not is_refused(method, path, name, build_value(schema))
        ]

    return find_fields


@pytest.mark.parametrize(
    "value",
    [
        pytest.param("bunk\x00bed", id="NUL"),
        pytest.param("bunk\ud800bed", id="lone surrogate"),
        pytest.param(NESTED_ARRAY, id="deep nesting"),
    ],
)
def test_every_field_refuses_an_unstorable_value(find_accepted_fields, value):
    assert find_accepted_fields("type", lambda _: value) == []


@pytest.mark.parametrize(
    ("keyword", "build_value"),
    [
        ("maxLength", lambda limit: "a" * (limit + 1)),
        ("maxItems", lambda limit: [uuid4() for _ in range(limit + 1)]),
        ("maximum", lambda limit: limit + 1),
    ],
)
def test_every_field_refuses_a_value_past_its_limit(find_accepted_fields, keyword, build_value):
    assert find_accepted_fields(keyword, lambda schema: build_value(schema[keyword])) == []
