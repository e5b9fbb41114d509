"""The one writer of tables. Text stays text, and numbers and dates keep their types."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal
from itertools import islice
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from crewfold.core.formatting import format_number
from crewfold.core.tables.formats import TableFormat, escape_csv_text
from crewfold.core.tables.notation import list_number_readings

# A datetime is written as it reads in its own timezone, so convert it to the organisation's first.
CellValue = str | int | float | Decimal | date | None

MIN_COLUMN_WIDTH = 12
MAX_COLUMN_WIDTH = 48
WIDTH_SAMPLE_ROW_COUNT = 100


def format_csv_cell(value: CellValue) -> str:
    match value:
        case None:
            return ""
        case str():
            return escape_csv_text(value)
        case datetime():
            return f"{value:%Y-%m-%d %H:%M}"
        case date():
            return value.isoformat()
    text = format_number(Decimal(str(value)))
    # 1.125 could be read as a number of thousands, and 1.1250 cannot.
    return f"{text}0" if len(set(list_number_readings(text).values())) > 1 else text


def build_csv_row(values: Sequence[CellValue]) -> list[str]:
    return [format_csv_cell(value) for value in values]


def set_cell_value(cell: Any, value: CellValue) -> None:
    """Set an openpyxl `cell`, which by default stores text that starts with `=` as a formula."""
    if isinstance(value, str):
        cell.value = ILLEGAL_CHARACTERS_RE.sub("", value) or None
        cell.data_type = "s"
    else:
        cell.value = value.replace(tzinfo=None) if isinstance(value, datetime) else value


def create_cell(worksheet: Any, value: CellValue) -> Any:
    cell = WriteOnlyCell(worksheet)
    set_cell_value(cell, value)
    return cell


def write_csv(titles: Sequence[str], rows: Iterable[Sequence[CellValue]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(build_csv_row(titles))
    writer.writerows(map(build_csv_row, rows))
    # Excel reads a file as UTF-8 only when it has a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def write_workbook(titles: Sequence[str], rows: Iterable[Sequence[CellValue]]) -> bytes:
    workbook = Workbook(write_only=True)
    worksheet = workbook.create_sheet("Sheet1")
    worksheet.freeze_panes = "A2"
    remaining_rows = iter(rows)
    sample_rows = list(islice(remaining_rows, WIDTH_SAMPLE_ROW_COUNT))
    for index, values in enumerate(zip(titles, *sample_rows, strict=False)):
        width = max(MIN_COLUMN_WIDTH, *(len(str(value)) + 2 for value in values))
        worksheet.column_dimensions[get_column_letter(index + 1)].width = min(width, MAX_COLUMN_WIDTH)
    title_cells = [create_cell(worksheet, title) for title in titles]
    for cell in title_cells:
        cell.font = Font(bold=True)
    worksheet.append(title_cells)
    for row_batch in (sample_rows, remaining_rows):
        for row in row_batch:
            worksheet.append([None if value is None else create_cell(worksheet, value) for value in row])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def write_table(titles: Sequence[str], rows: Iterable[Sequence[CellValue]], table_format: TableFormat) -> bytes:
    return write_csv(titles, rows) if table_format == TableFormat.CSV else write_workbook(titles, rows)
