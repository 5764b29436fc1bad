"""Keeps slow work from holding up the other requests of a gevent worker."""

from collections.abc import Callable
from threading import BoundedSemaphore
from typing import ParamSpec, TypeVar

from gevent import get_hub
from gevent.util import wrap_errors

from topsheet.errors import ApiError
from topsheet.extensions import db

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

# Bounds the memory of hashing and image decoding, and leaves processor time for the event loop.
_thread_slots = BoundedSemaphore(1)


def run_in_thread(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Run a CPU-bound `function` off the event loop. It has no application context."""
    with _thread_slots:
        # The pool prints the traceback of whatever is raised in it, so a refusal is returned.
        result = get_hub().threadpool.apply(wrap_errors((ApiError,), function), args, kwargs)
    if isinstance(result, ApiError):
        raise result
    return result


def release_connection() -> None:
    """Return the database connection to the pool before a long wait. Not for use in a write."""
    db.session.commit()
