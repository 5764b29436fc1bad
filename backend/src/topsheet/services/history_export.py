"""The history of a date range as CSV that a spreadsheet opens without an import dialog."""

import csv
import io
from collections.abc import Iterator
from datetime import date, datetime, timedelta
from operator import attrgetter
from typing import NamedTuple
from zoneinfo import ZoneInfo

from topsheet import limits
from topsheet.errors import check_limit
from topsheet.locales import translate_text
from topsheet.models import Hostel, Language, Note
from topsheet.services.history import load_notes, load_work

COLUMNS = ("date", "time", "activity", "person", "room", "bed", "minutes", "text")
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# Excel splits on a semicolon wherever the comma is the decimal separator.
DEFAULT_DELIMITERS = {Language.ENGLISH: ",", Language.ITALIAN: ";", Language.SPANISH: ";"}
FORMULA_PREFIXES = ("=", "+", "-", "@")


class Activity(NamedTuple):
    occurred_at: datetime
    kind: str
    person_name: str
    room_name: str
    bed_label: str = ""
    minutes: int | None = None
    text: str = ""


def export_history(
    hostel: Hostel,
    language: Language,
    start_date: date,
    end_date: date,
    delimiter: str | None = None,
) -> str:
    """Write one row for each cleaning, extra time and note, oldest first, in the hostel's time."""
    day_count = (end_date - start_date).days + 1
    check_limit(day_count, limits.EXPORT_DAYS, "exportDays")
    time_zone = ZoneInfo(hostel.time_zone)

    output = io.StringIO()
    writer = csv.writer(
        output, delimiter=delimiter or DEFAULT_DELIMITERS[language], quoting=csv.QUOTE_NONNUMERIC
    )
    writer.writerow(translate_text(language, f"export.{column}") for column in COLUMNS)
    # One day at a time bounds the memory, and lets other requests run between the queries.
    for day in (start_date + timedelta(days=offset) for offset in range(day_count)):
        for activity in sorted(
            _load_activities(hostel, language, day), key=attrgetter("occurred_at")
        ):
            writer.writerow(
                [
                    day.isoformat(),
                    f"{activity.occurred_at.astimezone(time_zone):%H:%M}",
                    translate_text(language, f"activity.{activity.kind}"),
                    escape_formula(activity.person_name),
                    escape_formula(activity.room_name),
                    escape_formula(activity.bed_label),
                    activity.minutes,
                    escape_formula(activity.text),
                ]
            )
    return BYTE_ORDER_MARK + output.getvalue()


def escape_formula(text: str) -> str:
    """Stored text is trimmed, so no white space can hide a formula's prefix."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def _load_activities(hostel: Hostel, language: Language, day: date) -> Iterator[Activity]:
    for work in load_work(hostel, day):
        name = work.person.display_name
        for cleaning in work.cleanings:
            yield Activity(
                cleaning.occurred_at, "cleaning", name, cleaning.room_name, cleaning.bed_label
            )
        for extra_time in work.extra_times:
            yield Activity(
                extra_time.occurred_at,
                "extra_time",
                name,
                extra_time.room.name,
                minutes=extra_time.minutes,
                text=extra_time.reason or "",
            )
    for note in load_notes(hostel, day):
        yield Activity(
            note.occurred_at,
            "maintenance_note" if note.maintenance else "note",
            note.author.display_name,
            note.room.name,
            note.bed_label or "",
            text=_describe_note(note, language),
        )


def _describe_note(note: Note, language: Language) -> str:
    preset_text = note.preset and translate_text(language, f"preset.{note.preset}")
    return ": ".join(filter(None, [preset_text, note.text]))
