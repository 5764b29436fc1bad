import json

import pytest
from marshmallow import Schema

from tests.support.database import load_rows
from topsheet.models import Bed, Room
from topsheet.schemas.building import BedSchema, RoomSchema


@pytest.mark.parametrize(("model", "schema"), [(Bed, BedSchema()), (Room, RoomSchema())])
def test_flat_dump_gives_the_json_of_marshmallow(app, hostel, room, model, schema):
    hostel.manager.clean_beds(room.bed_ids[:1])
    rows = load_rows(app, model, hostel_id=hostel.id)

    expected_json = json.dumps(Schema.dump(schema, rows, many=True))

    assert json.dumps(schema.dump(rows, many=True)) == expected_json
