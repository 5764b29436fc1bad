from functools import cache
from secrets import token_urlsafe

from passlib.hash import argon2

from topsheet.services.blocking import release_connection, run_in_thread

# Loaded lazily, the backend would replace the methods that queued calls already hold.
argon2.set_backend("argon2_cffi")
# OWASP's recommended Argon2id parameters: 19 MiB, two passes, one lane.
_hasher = argon2.using(memory_cost=19 * 1024, rounds=2, parallelism=1)  # type: ignore[no-untyped-call]


def hash_password(password: str) -> str:
    release_connection()
    return str(run_in_thread(_hasher.hash, password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. Without a `password_hash` it fails, at the same cost as a mismatch."""
    release_connection()
    return bool(run_in_thread(_hasher.verify, password, password_hash or _get_unmatchable_hash()))


@cache
def _get_unmatchable_hash() -> str:
    return hash_password(token_urlsafe())
