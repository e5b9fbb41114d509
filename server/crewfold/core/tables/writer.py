"""The one writer of tables. Text stays text, and numbers and dates keep their types."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal
from itertools import chain, islice
from typing import Any

from crewfold.core.formatting import format_number
from crewfold.core.memory import release_memory_after
from crewfold.core.tables.formats import TableFormat, escape_csv_text
from crewfold.core.tables.notation import list_number_readings

# A datetime is written as it reads in its own timezone, so convert it to the organisation's first.
CellValue = str | int | float | Decimal | date | None

# XML cannot hold these.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f]")
MIN_COLUMN_WIDTH = 12
MAX_COLUMN_WIDTH = 48
WIDTH_SAMPLE_ROW_COUNT = 100
WORKBOOK_OPTIONS = {
    # Each row goes to a temporary file when the next one starts.
    "constant_memory": True,
    "default_date_format": "yyyy-mm-dd",
    "remove_timezone": True,
    "strings_to_formulas": False,
    "strings_to_urls": False,
}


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
        cell.value = CONTROL_CHARACTERS.sub("", value) or None
        cell.data_type = "s"
    else:
        cell.value = value.replace(tzinfo=None) if isinstance(value, datetime) else value


def write_csv(titles: Sequence[str], rows: Iterable[Sequence[CellValue]]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(build_csv_row(titles))
    writer.writerows(map(build_csv_row, rows))
    # Excel reads a file as UTF-8 only when it has a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def calculate_column_width(values: Iterable[CellValue]) -> int:
    return min(max(MIN_COLUMN_WIDTH, *(len(str(value)) + 2 for value in values)), MAX_COLUMN_WIDTH)


def write_workbook(titles: Sequence[str], rows: Iterable[Sequence[CellValue]]) -> bytes:
    from xlsxwriter import Workbook

    remaining_rows = iter(rows)
    sample_rows = list(islice(remaining_rows, WIDTH_SAMPLE_ROW_COUNT))
    output = io.BytesIO()
    with Workbook(output, WORKBOOK_OPTIONS) as workbook:
        worksheet = workbook.add_worksheet()
        worksheet.freeze_panes(1, 0)
        for column_index, values in enumerate(zip(titles, *sample_rows, strict=False)):
            worksheet.set_column(column_index, column_index, calculate_column_width(values))
        worksheet.write_row(0, 0, titles, workbook.add_format({"bold": True}))
        datetime_format = workbook.add_format({"num_format": "yyyy-mm-dd h:mm:ss"})
        for row_index, row in enumerate(chain(sample_rows, remaining_rows), start=1):
            for column_index, value in enumerate(row):
                match value:
                    case None | "":
                        pass
                    case str():
                        worksheet.write_string(row_index, column_index, CONTROL_CHARACTERS.sub("", value))
                    case datetime():
                        worksheet.write_datetime(row_index, column_index, value, datetime_format)
                    case date():
                        worksheet.write_datetime(row_index, column_index, value)
                    case _:
                        worksheet.write_number(row_index, column_index, value)
    return output.getvalue()


@release_memory_after
def write_table(titles: Sequence[str], rows: Iterable[Sequence[CellValue]], table_format: TableFormat) -> bytes:
    return write_csv(titles, rows) if table_format == TableFormat.CSV else write_workbook(titles, rows)
