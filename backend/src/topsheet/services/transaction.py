"""The steps that every write to a hostel shares."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import bindparam, select

from topsheet.clock import get_now
from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import Hostel
from topsheet.realtime.publisher import disconnect_socket, publish_event
from topsheet.services.daily_reset import reset_day
from topsheet.services.event_routing import RoutedEvent, route_events
from topsheet.services.hostel_write import HostelWrite
from topsheet.task_queue import enqueue_task

logger = logging.getLogger(__name__)

_HOSTEL_LOCK_QUERY = (
    select(Hostel)
    .where(Hostel.id == bindparam("hostel_id"))
    .with_for_update(key_share=True)  # FOR NO KEY UPDATE
    .execution_options(populate_existing=True)
)


@contextmanager
def begin_write(hostel_id: UUID) -> Iterator[HostelWrite]:
    """Lock the hostel, run the block, commit once, then publish events and enqueue tasks.

    The lock makes a hostel's writes serial. Do slow work, such as hashing, before the block.
    """
    try:
        hostel = _lock_hostel(hostel_id)
        write = HostelWrite(hostel, get_now(), hostel.revision + 1)
        if write.now >= hostel.next_reset_at:
            reset_day(write)
        yield write
        events: list[RoutedEvent] = []
        if write.changed_beds or write.events:
            hostel.revision = write.revision
            events = route_events(write)
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
    _run_side_effects(write, events)


def reset_day_if_due(hostel: Hostel) -> None:
    """Bring `hostel` to the current date before a read. Takes the lock only if a reset is due."""
    if get_now() >= hostel.next_reset_at:
        with begin_write(hostel.id):
            pass


def _lock_hostel(hostel_id: UUID) -> Hostel:
    hostel = db.session.scalar(_HOSTEL_LOCK_QUERY, {"hostel_id": hostel_id})
    if hostel is None:
        raise ApiError(401, ErrorCode.ACCOUNT_ERASED, f"Hostel {hostel_id} was erased.")
    return hostel


def _run_side_effects(write: HostelWrite, events: list[RoutedEvent]) -> None:
    """A failure is only logged: the write is committed, and phones catch up by polling."""
    try:
        for event in events:
            publish_event(event.name, event.payload, event.session_ids)
        for socket_id in write.ended_socket_ids:
            disconnect_socket(socket_id)
        for task_call in write.task_calls:
            enqueue_task(task_call)
    except Exception:
        logger.exception("Side effects failed for hostel %s", write.hostel.id)
