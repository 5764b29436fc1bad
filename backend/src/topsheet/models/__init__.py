"""The database tables. Importing this package registers all of them on `Base.metadata`."""

from topsheet.models.account import (
    Credential,
    PasswordResetCode,
    Role,
    SignInThrottle,
    User,
    UserSession,
)
from topsheet.models.assignment import AssignedBed, Assignment
from topsheet.models.base import ArchivableRecord, Base, HostelRecord, Record
from topsheet.models.bed_event import BedEvent, WriteOutcome
from topsheet.models.building import Bed, BedState, CleanStatus, Floor, Room, RoomType
from topsheet.models.hostel import Hostel, Language, Plan
from topsheet.models.media import Upload
from topsheet.models.notification import Notification, NotificationKind
from topsheet.models.report import ExtraTime, MaintenanceTicket, Note, NotePreset, TicketStatus
from topsheet.models.room_request import ExtraRoomRequest, RequestStatus

__all__ = [
    "ArchivableRecord",
    "AssignedBed",
    "Assignment",
    "Base",
    "Bed",
    "BedEvent",
    "BedState",
    "CleanStatus",
    "Credential",
    "ExtraRoomRequest",
    "ExtraTime",
    "Floor",
    "Hostel",
    "HostelRecord",
    "Language",
    "MaintenanceTicket",
    "Note",
    "NotePreset",
    "Notification",
    "NotificationKind",
    "PasswordResetCode",
    "Plan",
    "Record",
    "RequestStatus",
    "Role",
    "Room",
    "RoomType",
    "SignInThrottle",
    "TicketStatus",
    "Upload",
    "User",
    "UserSession",
    "WriteOutcome",
]
