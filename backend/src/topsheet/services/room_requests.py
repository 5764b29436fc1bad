"""Requests for an extra room, and the managers' answers."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from topsheet.clock import get_now
from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import db
from topsheet.models import ExtraRoomRequest, Notification, NotificationKind, RequestStatus, User
from topsheet.schemas.event import EventName
from topsheet.services.assignments import RoomSelection, assign_beds
from topsheet.services.hostel_write import MANAGERS, HostelWrite
from topsheet.services.inbox import mark_entries_read
from topsheet.services.loaders import load_record, select_records
from topsheet.services.media import check_own_upload
from topsheet.services.notifications import notify_managers, notify_users
from topsheet.services.write_stamp import WriteStamp

ANSWERED_LOOKBACK = timedelta(days=7)
MAX_ANSWERED_COUNT = 30


@dataclass(frozen=True)
class RequestList:
    pending: Sequence[ExtraRoomRequest]
    answered: Sequence[ExtraRoomRequest]


def list_requests(user: User) -> RequestList:
    statement = select_records(ExtraRoomRequest, user.hostel).options(
        joinedload(ExtraRoomRequest.housekeeper),
        joinedload(ExtraRoomRequest.resolved_by),
        joinedload(ExtraRoomRequest.approved_room),
    )
    if not user.is_manager:
        statement = statement.where(ExtraRoomRequest.housekeeper_id == user.id)
    answered = db.session.scalars(
        statement.where(ExtraRoomRequest.resolved_at >= get_now() - ANSWERED_LOOKBACK)
        .order_by(ExtraRoomRequest.resolved_at.desc())
        .limit(MAX_ANSWERED_COUNT)
    ).all()
    pending = db.session.scalars(
        statement.where(ExtraRoomRequest.status == RequestStatus.PENDING).order_by(
            ExtraRoomRequest.occurred_at
        )
    ).all()
    return RequestList(pending, answered)


def create_request(
    write: HostelWrite,
    housekeeper: User,
    stamp: WriteStamp,
    *,
    message: str | None = None,
    photo_id: UUID | None = None,
) -> ExtraRoomRequest:
    """A repeated idempotency key returns the first request."""
    if existing_request := db.session.scalar(
        select(ExtraRoomRequest).filter_by(
            housekeeper_id=housekeeper.id, idempotency_key=stamp.idempotency_key
        )
    ):
        return existing_request

    check_own_upload(housekeeper, photo_id)
    request = ExtraRoomRequest(
        hostel_id=write.hostel.id,
        housekeeper=housekeeper,
        idempotency_key=stamp.idempotency_key,
        occurred_at=stamp.occurred_at,
        message=message or None,
        photo_id=photo_id,
    )
    db.session.add(request)
    db.session.flush()

    write.emit(EventName.REQUEST_CREATED, MANAGERS, [housekeeper.id], request.id)
    notify_managers(write, housekeeper, NotificationKind.REQUEST_NEW, ref_id=request.id)
    return request


def approve_request(
    write: HostelWrite, manager: User, request_id: UUID, room_id: UUID
) -> ExtraRoomRequest:
    request = _load_pending_request(write, request_id)
    # The answer's own entry names the room, so a second entry would repeat it.
    assign_beds(
        write, manager, request.housekeeper_id, [RoomSelection(room_id)], notify_assignee=False
    )
    request.approved_room_id = room_id
    return _resolve_request(write, manager, request, RequestStatus.APPROVED)


def reject_request(
    write: HostelWrite, manager: User, request_id: UUID, reason: str | None = None
) -> ExtraRoomRequest:
    request = _load_pending_request(write, request_id)
    request.reject_reason = reason or None
    return _resolve_request(write, manager, request, RequestStatus.REJECTED)


def _load_pending_request(write: HostelWrite, request_id: UUID) -> ExtraRoomRequest:
    request = load_record(ExtraRoomRequest, write.hostel, request_id)
    if request.status is not RequestStatus.PENDING:
        raise ApiError(
            409,
            ErrorCode.REQUEST_ALREADY_RESOLVED,
            f"Request {request_id} is already {request.status}.",
        )
    return request


def _resolve_request(
    write: HostelWrite, manager: User, request: ExtraRoomRequest, status: RequestStatus
) -> ExtraRoomRequest:
    request.status = status
    request.resolved_by = manager
    request.resolved_at = write.now

    write.emit(EventName.REQUEST_RESOLVED, MANAGERS, [request.housekeeper_id], request.id)
    mark_entries_read(write, manager, Notification.ref_id == request.id)
    notify_users(
        write,
        manager,
        [request.housekeeper_id],
        NotificationKind.REQUEST_RESOLVED,
        ref_id=request.id,
        room_id=request.approved_room_id,
    )
    return request
