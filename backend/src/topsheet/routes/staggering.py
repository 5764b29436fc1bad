import time
from functools import wraps
from threading import Lock
from typing import Any

from topsheet.routes.authorization import View

# Shorter than hashing a password or re-encoding a photo, so it does not lower their throughput.
START_INTERVAL_SECONDS = 0.02

_start_lock = Lock()


def stagger_requests(view: View) -> View:
    """Start the requests of a burst one by one, so that other requests run between them.

    The lock is released before the view runs, so a slow client cannot hold it.
    """

    @wraps(view)
    def staggered_view(*args: Any, **kwargs: Any) -> Any:
        with _start_lock:
            time.sleep(START_INTERVAL_SECONDS)
        return view(*args, **kwargs)

    return staggered_view
