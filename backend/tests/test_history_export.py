import codecs
import csv
import io
from datetime import timedelta

import pytest

EXPORT_PATH = "/history/export?startDate=2027-03-10&endDate=2027-03-11"


def read_rows(manager, query="", delimiter=","):
    content = manager.request("GET", EXPORT_PATH + query).data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(content, newline=""), delimiter=delimiter))


def test_export_lists_the_days_activity_in_the_hostels_time(manager, housekeeper, assigned_room):
    housekeeper.clean_beds(assigned_room.bed_ids[:1])
    housekeeper.post("/notes", {"roomId": assigned_room.id, "preset": "outOfLinen", "text": "All"})
    housekeeper.post("/extra-time", {"roomId": assigned_room.id, "minutes": 15, "reason": "Sand"})

    assert [list(row.values()) for row in read_rows(manager)] == [
        ["2027-03-10", "10:00", "Bed cleaned", "Maria", "Dorm 1", "A1", "", ""],
        ["2027-03-10", "10:00", "Note", "Maria", "Dorm 1", "", "", "Out of linen: All"],
        ["2027-03-10", "10:00", "Extra time", "Maria", "Dorm 1", "", "15", "Sand"],
    ]


def test_export_includes_both_ends_of_the_range_and_no_more(manager, room, clock):
    for _ in range(3):
        manager.clean_beds(room.bed_ids[:1])
        clock.shift(timedelta(days=1))

    assert [row["Date"] for row in read_rows(manager)] == ["2027-03-10", "2027-03-11"]


def test_export_is_utf8_with_a_byte_order_mark(manager, room):
    manager.post("/notes", {"roomId": room.id, "text": "Caffè, señor"})

    content = manager.request("GET", EXPORT_PATH).data

    assert content.startswith(codecs.BOM_UTF8)
    assert "Caffè, señor".encode() in content


@pytest.mark.parametrize(
    ("language", "column", "expected"),
    [("it", "Attività", "Letto pulito"), ("es", "Actividad", "Cama limpiada")],
)
def test_italian_and_spanish_are_translated_with_semicolons(
    manager, room, language, column, expected
):
    manager.patch("/me", {"language": language})
    manager.clean_beds(room.bed_ids[:1])

    assert read_rows(manager, delimiter=";")[0][column] == expected


def test_requested_delimiter_overrides_the_language(manager, room):
    manager.clean_beds(room.bed_ids[:1])

    assert read_rows(manager, "&delimiter=%3B", delimiter=";")[0]["Bed"] == "A1"


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_formula_stays_text_in_every_column(hostel, manager, text):
    manager.patch("/me", {"displayName": text})
    room = hostel.create_room(text, [text])
    manager.post("/notes", {"roomId": room.id, "bedId": room.bed_ids[0], "text": f"\t{text}"})

    [row] = read_rows(manager)

    assert [row[column] for column in ("Person", "Room", "Bed", "Details")] == [f"'{text}"] * 4


def test_delimiters_quotes_and_line_breaks_stay_in_one_cell(manager, room):
    text = 'Bunk "B";\nleft, top'
    manager.post("/notes", {"roomId": room.id, "text": text})

    assert [row["Details"] for row in read_rows(manager)] == [text]


@pytest.mark.parametrize(
    ("start_date", "expected_code"),
    [("2027-03-11", "validation_failed"), ("2026-03-09", "limit_exceeded")],
)
def test_reversed_or_too_long_range_is_refused(manager, start_date, expected_code):
    path = f"/history/export?startDate={start_date}&endDate=2027-03-10"

    assert manager.get_error("GET", path) == (422, expected_code)


def test_export_holds_nothing_of_another_hostel(manager, other_hostel):
    other_hostel.manager.clean_beds(other_hostel.create_room().bed_ids)

    assert read_rows(manager) == []
