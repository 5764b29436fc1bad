"""The errors that the API reports. The app translates each `ErrorCode`."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    LIMIT_EXCEEDED = auto()
    BODY_TOO_LARGE = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    INVALID_CREDENTIALS = auto()
    SIGN_IN_LOCKED = auto()
    INVALID_TOKEN = auto()
    SESSION_ENDED = auto()
    ACCOUNT_ERASED = auto()
    PASSWORD_CHANGE_REQUIRED = auto()
    WRONG_PASSWORD = auto()
    PASSWORD_UNCHANGED = auto()
    INVALID_RESET_CODE = auto()
    WRONG_HOSTEL_CODE = auto()
    FORBIDDEN = auto()
    PLAN_REQUIRED = auto()

    EMAIL_TAKEN = auto()
    USERNAME_TAKEN = auto()
    LAST_MANAGER = auto()
    USER_INACTIVE = auto()
    ROOM_NAME_TAKEN = auto()
    BED_LABEL_TAKEN = auto()
    LAST_BED = auto()
    ROOM_WITHOUT_BEDS = auto()
    STALE_FLOOR_ORDER = auto()

    CLOCK_SKEW = auto()
    STALE_DATE = auto()
    REQUEST_ALREADY_RESOLVED = auto()
    INVALID_IMAGE = auto()


class ApiError(Exception):
    """A refused request. `details` holds the optional attributes of `ErrorDetailsSchema`."""

    def __init__(self, status: int, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details


def check_limit(count: int, maximum: int, limit_name: str) -> None:
    """Refuse a `count` above `maximum`. `limit_name` is the limit's key in the `Limits` schema."""
    if count > maximum:
        raise ApiError(
            422,
            ErrorCode.LIMIT_EXCEEDED,
            f"{count} exceeds the limit {limit_name} of {maximum}.",
            limit_name=limit_name,
            maximum=maximum,
        )
