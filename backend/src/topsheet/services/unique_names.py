"""Compares room names and bed labels at least as strictly as their unique indexes do."""

from collections.abc import Iterable


def find_duplicate_name(existing_names: Iterable[str], new_names: Iterable[str]) -> str | None:
    """Return the first new name that repeats another, ignoring case in any script."""
    seen_keys = set(map(_get_name_key, existing_names))
    for name in new_names:
        if _get_name_key(name) in seen_keys:
            return name
        seen_keys.add(_get_name_key(name))
    return None


def _get_name_key(name: str) -> str:
    # PostgreSQL's lower(), in the unique indexes, maps a dotted capital I to a plain i.
    return name.replace("\N{LATIN CAPITAL LETTER I WITH DOT ABOVE}", "i").casefold()
