"""Turns the changes of a write into payloads, each with the sessions that may receive it."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from topsheet.extensions import db
from topsheet.models import Role, User, UserSession
from topsheet.schemas.bed_write import BedUpdateSchema
from topsheet.schemas.event import ChangeEventSchema, EventName
from topsheet.services.holdings import load_holdings
from topsheet.services.hostel_write import EVERYONE, ChangeEvent, HostelWrite
from topsheet.services.visibility import get_visibility

# A wider change tells phones to refetch the board, which is compressed and cheaper to build.
MAX_BEDS_PER_EVENT = 200

bed_update_schema = BedUpdateSchema()
change_event_schema = ChangeEventSchema()

_LISTENERS_QUERY = (
    select(UserSession.id, User.id, User.role)
    .join(UserSession.user)
    .where(
        UserSession.hostel_id == bindparam("hostel_id"), UserSession.expires_at > bindparam("now")
    )
)


class Listener(NamedTuple):
    session_id: UUID
    user_id: UUID
    role: Role


class RoutedEvent(NamedTuple):
    name: EventName
    payload: Mapping[str, object]
    session_ids: list[UUID]


def route_events(write: HostelWrite) -> list[RoutedEvent]:
    listeners = _load_listeners(write)
    return [
        *_route_bed_updates(write, listeners),
        *(_route_change_event(write, event, listeners) for event in write.events),
    ]


def _load_listeners(write: HostelWrite) -> list[Listener]:
    """Recipients come from the database, so a revoked session's socket receives nothing."""
    rows = db.session.execute(_LISTENERS_QUERY, {"hostel_id": write.hostel.id, "now": write.now})
    return [Listener(*row) for row in rows]


def _route_change_event(
    write: HostelWrite, event: ChangeEvent, listeners: Sequence[Listener]
) -> RoutedEvent:
    session_ids = [
        listener.session_id
        for listener in listeners
        if listener.role in event.roles or listener.user_id in event.user_ids
    ]
    payload = change_event_schema.dump({"revision": write.revision, "subject_id": event.subject_id})
    return RoutedEvent(event.name, payload, session_ids)


def _route_bed_updates(write: HostelWrite, listeners: Sequence[Listener]) -> list[RoutedEvent]:
    if not write.changed_beds:
        return []
    if len(write.changed_beds) > MAX_BEDS_PER_EVENT:
        refetch = ChangeEvent(EventName.BOARD_CHANGED, EVERYONE, frozenset(), None)
        return [_route_change_event(write, refetch, listeners)]

    holdings = load_holdings(write.hostel, [bed.id for bed in write.changed_beds])
    update = bed_update_schema.dump(
        {"date": write.hostel.board_date, "revision": write.revision, "beds": write.changed_beds}
    )
    payloads_by_bed_id = {
        bed.id: payload for bed, payload in zip(write.changed_beds, update["beds"], strict=True)
    }
    session_ids_by_bed_ids: dict[tuple[UUID, ...], list[UUID]] = defaultdict(list)
    for listener in listeners:
        visibility = get_visibility(listener.user_id, listener.role, holdings)
        if bed_ids := tuple(filter(visibility.can_see_bed, payloads_by_bed_id)):
            session_ids_by_bed_ids[bed_ids].append(listener.session_id)

    return [
        RoutedEvent(
            EventName.BED_UPDATED,
            {**update, "beds": [payloads_by_bed_id[bed_id] for bed_id in bed_ids]},
            session_ids,
        )
        for bed_ids, session_ids in session_ids_by_bed_ids.items()
    ]
