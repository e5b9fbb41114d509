"""Input past a limit in docs/security.md is refused within the caps of `limit_resources`."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook
from PIL import Image

from crewfold.attendance.tests.factories import encode_image
from crewfold.timesheets.models import SyncStatus, Timecard
from crewfold.timesheets.services.sync import mark_sync_queued, run_queued_sync
from tests.security.calls import send_call, try_call
from tests.security.limits import limit_resources
from tests.security.routes import ROUTES, Route

MEGABYTE = 1024 * 1024
SHEET = "xl/worksheets/sheet1.xml"
TIMECARD = Route("POST", "/timesheets/timecard")
# Part, the end tag to insert before, the XML to insert and its repeat count.
OVERSIZED_WORKBOOKS = {
    "padding": (SHEET, b"</sheetData>", b" ", 60 * MEGABYTE),
    "rows": (SHEET, b"</sheetData>", b"<row><c><v>1</v></c></row>", 30_000),
    "empty-cells": (SHEET, b"</row></sheetData>", b"<c/>", 10_000_000),
    "cells-in-one-row": (SHEET, b"</row></sheetData>", b"<c/>", 900_000),
    "styles": ("xl/styles.xml", b"</cellXfs>", b"<xf/>", 900_000),
    "merged-range": (SHEET, b"</worksheet>", b'<mergeCells><mergeCell ref="D5:XFD1048576"/></mergeCells>', 1),
    "linked-range": (SHEET, b"</worksheet>", b'<hyperlinks><hyperlink ref="D5:XFD1048576"/></hyperlinks>', 1),
}
ARRAY_FIELDS = [
    (route, field_path)
    for route in ROUTES
    for field_path, schema in route.body_fields.items()
    if schema.get("type") == "array"
]
SEARCH_ROUTES = [route for route in ROUTES if "search" in route.query_fields]


def build_workbook(part_name, end_tag, xml, repeat_count):
    workbook, source, output = Workbook(), BytesIO(), BytesIO()
    workbook.active.append(["Date", "Hours"])
    workbook.active.append(["2026-11-25", 8])
    workbook.save(source)
    with ZipFile(source) as original, ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for name in original.namelist():
            content = original.read(name)
            if name == part_name:
                assert end_tag in content
                content = content.replace(end_tag, xml * repeat_count + end_tag)
            archive.writestr(name, content)
    return output.getvalue()


def try_within_limits(client, call):
    with limit_resources():
        return try_call(client, call)


@pytest.mark.parametrize("name", OVERSIZED_WORKBOOKS)
def test_oversized_workbook_is_413(name, demo, samples):
    call = samples[TIMECARD].replace_field(("file",), build_workbook(*OVERSIZED_WORKBOOKS[name]))

    assert try_within_limits(demo.client, call).status_code == 413


def test_empty_cells_in_the_last_column_are_skipped(demo, samples):
    content = build_workbook(SHEET, b"</sheetData>", b'<row><c r="XFD1"/></row>', 20_000)

    assert try_within_limits(demo.client, samples[TIMECARD].replace_field(("file",), content)).status_code == 200


def test_timecard_with_a_distant_cell_is_synced(demo, samples):
    cells = b'<c r="A900000" t="str"><v>2026-11-26</v></c><c r="B900000"><v>8</v></c><c r="GR900000"/>'
    content = build_workbook(SHEET, b"</sheetData>", b'<row r="900000">%s</row>' % cells, 1)
    send_call(demo.client, samples[TIMECARD].replace_field(("file",), content))
    mark_sync_queued(actor=demo.user)

    with limit_resources():
        run_queued_sync(demo.user.employee_id)

    assert Timecard.objects.get(employee=demo.user.employee).sync_status == SyncStatus.IDLE


@pytest.mark.parametrize(
    ("filler", "repeat_count", "expected_status"),
    [(b"2026-11-25,8\n", 700_000, 413), (b",", 10 * MEGABYTE, 413), (b"9", 9 * MEGABYTE, 422)],
    ids=["rows", "bytes", "one-cell"],
)
def test_oversized_csv_is_refused(filler, repeat_count, expected_status, demo, samples):
    call = samples[TIMECARD].replace_field(("file",), b"Date,Hours\n" + filler * repeat_count)

    assert try_within_limits(demo.client, call).status_code == expected_status


@pytest.mark.parametrize("edge_pixels", [5001, 20_000])
def test_image_with_too_many_pixels_is_413(edge_pixels, demo, samples):
    selfie = encode_image(Image.new("1", (edge_pixels, edge_pixels)), "PNG")
    call = samples[Route("POST", "/face/verify")].replace_field(("selfie",), selfie)

    assert try_within_limits(demo.client, call).status_code == 413


@pytest.mark.parametrize(
    ("path", "field_name", "size_bytes"),
    [("/face/verify", "selfie", 10 * MEGABYTE + 1), ("/letters/{id}/pdf", "file", 5 * MEGABYTE + 1)],
)
def test_oversized_file_is_413(path, field_name, size_bytes, demo, samples):
    call = samples[Route("POST", path)].replace_field((field_name,), bytes(size_bytes))

    assert try_within_limits(demo.client, call).status_code == 413


@pytest.mark.parametrize(("route", "field_path"), ARRAY_FIELDS, ids=str)
def test_oversized_array_is_refused_without_checking_its_items(route, field_path, demo, samples):
    response = try_within_limits(demo.client, samples[route].replace_field(field_path, [{}] * 200_000))

    assert (response.status_code, len(response.json()["fields"])) == (422, 1)


def test_oversized_data_map_is_refused_without_checking_its_keys(demo, samples):
    call = samples[Route("POST", "/bundle-items")].replace_field(("data",), dict.fromkeys(range(50_000), 0))

    response = try_within_limits(demo.client, call)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["data"])


@pytest.mark.parametrize("route", SEARCH_ROUTES, ids=str)
def test_oversized_search_is_422(route, demo, samples):
    call = samples[route].replace_query(search=" ".join(map(str, range(100))))

    assert try_within_limits(demo.client, call).status_code == 422


def test_quantity_beyond_decimal_precision_is_422(demo, samples):
    call = samples[Route("POST", "/inventory/{id}/adjust")].replace_field(("qty",), 10**400)

    assert try_within_limits(demo.client, call).status_code == 422


def test_oversized_leave_range_is_422(demo, samples):
    call = samples[Route("POST", "/leave")].replace_field(("to",), "2200-12-31")

    assert try_within_limits(demo.client, call).status_code == 422


@pytest.mark.parametrize("route", [route for route in ROUTES if "from" in route.query_fields], ids=str)
def test_widest_date_range_is_answered_within_the_caps(route, demo, samples):
    time = "T00:00:00Z" if route.query_fields["from"]["format"] == "date-time" else ""
    call = samples[route].replace_query(**{"from": f"1900-01-01{time}", "to": f"2200-12-31{time}"})

    assert try_within_limits(demo.client, call).status_code in (200, 422)
