"""Decides who may call a route, and gives the route its caller."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from typing import Any

from flask import g, request

from topsheet.errors import ApiError, ErrorCode
from topsheet.extensions import limiter
from topsheet.models import Plan, Role, User, UserSession
from topsheet.routes.blueprint import Blueprint
from topsheet.services.hostel_write import HostelWrite
from topsheet.services.sessions import (
    TokenType,
    authenticate_token,
    load_session,
    require_permanent_password,
)
from topsheet.services.transaction import begin_write, reset_day_if_due

View = Callable[..., Any]

# For routes that hash a password or decode an image. A hostel's 50 phones share one address.
limit_costly_requests = limiter.limit("300 per minute")


def authorize(
    role: Role | None = None,
    *,
    paid_plan: bool = False,
    allow_temporary_password: bool = False,
    token_types: tuple[TokenType, ...] = ("access",),
) -> Callable[[View], View]:
    """Require a signed-in user, with `role` if given, and bring their hostel to today's date."""

    def decorate(view: View) -> View:
        @wraps(view)
        def authorized_view(*args: Any, **kwargs: Any) -> Any:
            token = request.headers.get("Authorization", "").removeprefix("Bearer ")
            g.user_session = authenticate_token(token, *token_types)
            user = get_current_user()
            if not allow_temporary_password:
                require_permanent_password(user)
            if role and user.role is not role:
                raise ApiError(403, ErrorCode.FORBIDDEN, f"This route requires the role {role}.")
            if paid_plan and user.hostel.plan is Plan.FREE:
                raise ApiError(403, ErrorCode.PLAN_REQUIRED, "This route requires a paid plan.")
            reset_day_if_due(user.hostel)
            return view(*args, **kwargs)

        documented_view: View = Blueprint.doc(security=[{"bearer": []}])(authorized_view)
        return documented_view

    return decorate


def get_current_session() -> UserSession:
    session: UserSession = g.user_session
    return session


def get_current_user() -> User:
    return get_current_session().user


@contextmanager
def begin_current_write() -> Iterator[HostelWrite]:
    """Begin a write to the signed-in user's hostel."""
    session = get_current_session()
    authenticated_revision = session.user.hostel.revision
    with begin_write(session.hostel_id) as write:
        # A write that committed since the authentication may have deactivated or erased the user.
        if write.hostel.revision != authenticated_revision:
            load_session(session.id, session.user_id)
        yield write
