"""Applies row changes to a copy of an uploaded timecard, and leaves the rest of the file as it is."""

import csv
import io
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from decimal import Decimal
from itertools import count
from typing import Any

from crewfold.core.tables import TableFormat, TableLayout, build_csv_row, set_cell_value
from crewfold.core.tables.sheets import MAX_SHEET_COLUMNS
from crewfold.core.tables.writer import CellValue
from crewfold.timesheets.timecards.columns import COLUMNS

ADDED_COLUMN_WIDTH = 38
DURATION_FORMAT = "[h]:mm"

# By column key.
RowValues = Mapping[str, CellValue]


@dataclass
class RowChanges:
    updated_rows: dict[int, RowValues] = field(default_factory=dict)
    cleared_row_numbers: list[int] = field(default_factory=list)
    appended_rows: list[RowValues] = field(default_factory=list)


def assign_missing_columns(layout: TableLayout, *, first_free_index: int) -> dict[str, int]:
    missing_keys = [column.key for column in COLUMNS if column.key not in layout.column_indexes]
    return dict(zip(missing_keys, count(first_free_index)))


def get_column_titles(keys: Mapping[str, int]) -> RowValues:
    return {column.key: column.title for column in COLUMNS if column.key in keys}


def edit_csv(content: bytes, layout: TableLayout, changes: RowChanges) -> bytes:
    delimiter = str(layout.delimiter)
    text = content.decode(str(layout.encoding)).removeprefix("\ufeff")
    rows = list(csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True))
    added_indexes = assign_missing_columns(layout, first_free_index=len(layout.header_titles))
    column_indexes = layout.column_indexes | added_indexes
    column_count = len(layout.header_titles) + len(added_indexes)

    def write_row(cells: list[str], values: RowValues) -> list[str]:
        cells = cells + [""] * (column_count - len(cells))
        for key, cell in zip(values, build_csv_row(list(values.values())), strict=True):
            # Spreadsheet programs that write semicolons between cells read a decimal comma.
            cells[column_indexes[key]] = cell.replace(".", ",") if key == "hours" and delimiter == ";" else cell
        return cells

    for row_number, values in {
        layout.header_row_number: get_column_titles(added_indexes),
        **changes.updated_rows,
    }.items():
        rows[row_number - 1] = write_row(rows[row_number - 1], values)
    for row_number in sorted(changes.cleared_row_numbers):
        rows[row_number - 1] = [""] * column_count
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter)
    writer.writerows(rows[: layout.last_row_number])
    writer.writerows(write_row([], values) for values in changes.appended_rows)
    return output.getvalue().encode("utf-8-sig")


def find_first_free_column_index(content: bytes, layout: TableLayout, *, column_count: int) -> int:
    """Skip the columns that hold values without having a title."""
    from openpyxl import load_workbook

    header_width = len(layout.header_titles)
    if column_count <= header_width:
        return header_width
    # Iterating over an editable worksheet would create every empty cell of the range.
    worksheet: Any = load_workbook(io.BytesIO(content), read_only=True)[str(layout.sheet_name)]
    worksheet.reset_dimensions()
    rows = worksheet.iter_rows(min_row=layout.header_row_number, max_row=layout.last_row_number, values_only=True)
    used_numbers = (
        number for row in rows for number, value in enumerate(row[:MAX_SHEET_COLUMNS], start=1) if value is not None
    )
    return max(header_width, max(used_numbers, default=0))


def edit_workbook(content: bytes, layout: TableLayout, changes: RowChanges) -> bytes:
    from openpyxl import load_workbook
    from openpyxl.cell.cell import MergedCell
    from openpyxl.styles import Font
    from openpyxl.styles.numbers import is_date_format
    from openpyxl.utils import get_column_letter

    workbook = load_workbook(io.BytesIO(content))
    worksheet: Any = workbook[str(layout.sheet_name)]
    first_free_index = find_first_free_column_index(content, layout, column_count=worksheet.max_column)
    added_indexes = assign_missing_columns(layout, first_free_index=first_free_index)
    column_indexes = layout.column_indexes | added_indexes
    first_hours_cell = worksheet.cell(layout.header_row_number + 1, column_indexes["hours"] + 1)
    uses_durations = is_date_format(first_hours_cell.number_format)

    def write_row(row_number: int, values: RowValues) -> None:
        for key, value in values.items():
            cell = worksheet.cell(row_number, column_indexes[key] + 1)
            if isinstance(cell, MergedCell):
                continue
            if isinstance(value, Decimal) and (uses_durations or is_date_format(cell.number_format)):
                cell.number_format = DURATION_FORMAT
                cell.value = timedelta(hours=float(value))
            else:
                set_cell_value(cell, value)

    write_row(layout.header_row_number, get_column_titles(added_indexes))
    for index in added_indexes.values():
        worksheet.cell(layout.header_row_number, index + 1).font = Font(bold=True)
        worksheet.column_dimensions[get_column_letter(index + 1)].width = ADDED_COLUMN_WIDTH
    for row_number in changes.cleared_row_numbers:
        # Deleting the row would shift the cells that formulas refer to.
        for column_number in range(1, max(len(layout.header_titles), *column_indexes.values()) + 2):
            if not isinstance(cell := worksheet.cell(row_number, column_number), MergedCell):
                cell.value = None
    for row_number, values in changes.updated_rows.items():
        write_row(row_number, values)
    last_row_number = max([layout.last_row_number, *(cells.max_row for cells in worksheet.merged_cells.ranges)])
    for row_number, values in enumerate(changes.appended_rows, start=last_row_number + 1):
        write_row(row_number, values)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def edit_timecard(content: bytes, layout: TableLayout, changes: RowChanges) -> bytes:
    edit_file = edit_csv if layout.table_format == TableFormat.CSV else edit_workbook
    return edit_file(content, layout, changes)
