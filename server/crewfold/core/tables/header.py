"""Finds the header row below any titles, and matches its cells to the declared columns."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from crewfold.core.tables.cells import normalise_label
from crewfold.core.tables.sheets import Sheet, create_file_error
from crewfold.core.tables.size_limits import MAX_HEADER_ROW_NUMBER
from crewfold.core.tables.table import Column

TITLE_NOTE = re.compile(r"\s*[(\[].*[)\]]\W*$")


@dataclass(frozen=True)
class Header:
    """`sheet.rows` continues with the row below the header."""

    sheet: Sheet
    row_number: int
    cells: list[object]
    column_indexes: dict[str, int]


def find_column_indexes(cells: list[object], column: Column) -> list[int]:
    """Return the indexes of the cells with the column's most preferred name, ignoring a note such as `(AED)`."""
    titles = [cell if isinstance(cell, str) else "" for cell in cells]
    for labels in (titles, [TITLE_NOTE.sub("", title) for title in titles]):
        normalised_labels = [normalise_label(label) for label in labels]
        for name in map(normalise_label, (column.title, *column.aliases)):
            if name in normalised_labels:
                return [index for index, label in enumerate(normalised_labels) if label == name]
    return []


def check_unique_columns(row_number: int, indexes_by_key: dict[str, list[int]], columns: Sequence[Column]) -> None:
    for column in columns:
        if len(indexes_by_key[column.key]) > 1:
            raise create_file_error(
                "duplicate_column",
                detail=f"column {column.key!r} matches indexes {indexes_by_key[column.key]}",
                message=f"Row {row_number} has the column {column.title} more than once. Keep only one.",
            )


def find_header(sheets: list[Sheet], columns: Sequence[Column]) -> Header:
    required_columns = [column for column in columns if column.is_required]
    fewest_missing = [column.title for column in required_columns]
    for sheet in sheets:
        for row_number, cells in enumerate(islice(sheet.rows, MAX_HEADER_ROW_NUMBER), start=1):
            missing = [column.title for column in required_columns if not find_column_indexes(cells, column)]
            if missing:
                fewest_missing = min(fewest_missing, missing, key=len)
                continue
            indexes_by_key = {column.key: find_column_indexes(cells, column) for column in columns}
            check_unique_columns(row_number, indexes_by_key, columns)
            return Header(sheet, row_number, cells, {key: found[0] for key, found in indexes_by_key.items() if found})
    raise create_file_error(
        "missing_columns",
        detail=f"no header in the first {MAX_HEADER_ROW_NUMBER} rows has the columns {fewest_missing}",
        message=f"Add {'this column' if len(fewest_missing) == 1 else 'these columns'}: {', '.join(fewest_missing)}.",
    )
