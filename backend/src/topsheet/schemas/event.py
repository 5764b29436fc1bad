from enum import StrEnum

from marshmallow import Schema, fields

from topsheet.schemas.base import ResponseSchema
from topsheet.schemas.bed_write import BedUpdateSchema
from topsheet.schemas.notification import NotificationSchema


class EventName(StrEnum):
    BED_UPDATED = "bed.updated"
    BOARD_CHANGED = "board.changed"
    ASSIGNMENT_CREATED = "assignment.created"
    ROOM_UPDATED = "room.updated"
    REQUEST_CREATED = "request.created"
    REQUEST_RESOLVED = "request.resolved"
    INBOX_UPDATED = "inbox.updated"
    NOTIFICATION_PUSHED = "notification.pushed"
    TICKET_UPDATED = "ticket.updated"
    TEAM_UPDATED = "team.updated"
    ACCOUNT_UPDATED = "account.updated"


class ChangeEventSchema(ResponseSchema):
    """Tells a phone to refetch what the event's name refers to."""

    revision = fields.Integer()
    subject_id = fields.UUID(
        allow_none=True, metadata={"description": "The room, request or ticket that changed."}
    )


EVENT_SCHEMAS: dict[EventName, type[ResponseSchema]] = {
    **dict.fromkeys(EventName, ChangeEventSchema),
    EventName.BED_UPDATED: BedUpdateSchema,
    EventName.NOTIFICATION_PUSHED: NotificationSchema,
}

# Publishes the payload type of each event in the OpenAPI document.
ServerEventsSchema = Schema.from_dict(
    {
        name.name: fields.Nested(schema, data_key=name.value, required=True)
        for name, schema in EVENT_SCHEMAS.items()
    }
)
