from marshmallow import fields

from topsheet.schemas.base import ResponseSchema


class LiveBoardSchema(ResponseSchema):
    """What the Live board shows on top of the rooms, beds and assignments of GET /board."""

    ticket_counts = fields.Dict(
        keys=fields.UUID(),
        values=fields.Integer(),
        metadata={"description": "The tickets that are not fixed, by room id."},
    )
    extra_minutes = fields.Dict(
        keys=fields.UUID(),
        values=fields.Integer(),
        metadata={"description": "Today's extra time, by housekeeper id."},
    )
