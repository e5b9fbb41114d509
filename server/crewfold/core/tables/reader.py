"""The one reader of uploaded tables."""

from collections.abc import Iterator, Sequence
from typing import Protocol

from crewfold.core.tables.cells import DateCell, DecimalCell, InvalidCellError, normalise_label
from crewfold.core.tables.formats import TableFormat
from crewfold.core.tables.header import Header, find_header
from crewfold.core.tables.notation import Notation, infer_notation
from crewfold.core.tables.sheets import MAX_FILE_BYTES, list_sheets
from crewfold.core.tables.size_limits import MAX_ROW_COUNT, create_row_limit_error
from crewfold.core.tables.table import CellError, Column, Row, Table, TableLayout

FORMULA_ERRORS = ("#NULL!", "#DIV/0!", "#VALUE!", "#REF!", "#NAME?", "#NUM!", "#N/A")
TOTAL_LABELS = {"total", "totals", "subtotal", "grandtotal", "totalhours"}

CellsByRowNumber = dict[int, list[object]]


class Readable(Protocol):
    def read(self, size: int, /) -> bytes: ...


def collect_body_rows(header: Header) -> CellsByRowNumber:
    """Return the rows below the header, padded to its width, without empty rows and repeated headers."""
    body_rows: CellsByRowNumber = {}
    for row_number, cells in enumerate(header.sheet.rows, start=header.row_number + 1):
        if cells.count(None) == len(cells) or cells == header.cells:
            continue
        if len(body_rows) == MAX_ROW_COUNT:
            raise create_row_limit_error()
        body_rows[row_number] = cells + [None] * (len(header.cells) - len(cells))
    return body_rows


def iterate_texts(header: Header, body_rows: CellsByRowNumber, columns: list[Column], cell_type: type) -> Iterator[str]:
    indexes = [header.column_indexes[column.key] for column in columns if isinstance(column.cell_type, cell_type)]
    return (cell for cells in body_rows.values() for index in indexes if isinstance(cell := cells[index], str))


def parse_cell(cell: object, column: Column, notation: Notation) -> object:
    if cell is None:
        if column.is_required and not column.allows_empty:
            raise InvalidCellError("This cell is empty. Fill it in.")
        return None
    if cell in FORMULA_ERRORS:
        raise InvalidCellError(f"This cell shows the formula error {cell}. Correct it or type the value.")
    return column.cell_type.parse(cell, notation)


def is_total_row(cells: list[object]) -> bool:
    return normalise_label(str(next(cell for cell in cells if cell is not None))) in TOTAL_LABELS


def add_row(table: Table, row_number: int, cells: list[object], columns: Sequence[Column], notation: Notation) -> None:
    layout = table.layout
    values: dict[str, object] = dict.fromkeys(layout.column_indexes)
    errors = []
    for column in columns:
        try:
            values[column.key] = parse_cell(cells[layout.column_indexes[column.key]], column, notation)
        except InvalidCellError as error:
            errors.append(CellError(row_number, table.titles_by_key[column.key], str(error)))
    if layout.table_format == TableFormat.CSV and any(cells[len(layout.header_titles) :]):
        message = (
            f"This row has more cells than the header. Put quotes around values that contain “{layout.delimiter}”."
        )
        errors = [CellError(row_number, layout.header_titles[-1], message)]
    if not (errors and is_total_row(cells)):
        table.errors += errors
        table.rows.append(Row(row_number, values, is_valid=not errors))


def build_layout(header: Header, body_rows: CellsByRowNumber) -> TableLayout:
    return TableLayout(
        table_format=header.sheet.table_format,
        sheet_name=header.sheet.name,
        delimiter=header.sheet.delimiter,
        encoding=header.sheet.encoding,
        header_row_number=header.row_number,
        header_titles=["" if cell is None else str(cell) for cell in header.cells],
        column_indexes=header.column_indexes,
        last_row_number=max(body_rows, default=header.row_number),
    )


def read_table(file: Readable, columns: Sequence[Column]) -> Table:
    """Read `columns` from a .csv or .xlsx `file`.

    A file that cannot be read at all raises a `DomainError`. Invalid cells are collected in `Table.errors`.
    """
    header = find_header(list_sheets(file.read(MAX_FILE_BYTES + 1)), columns)
    body_rows = collect_body_rows(header)
    present_columns = [column for column in columns if column.key in header.column_indexes]
    notation = infer_notation(
        date_texts=iterate_texts(header, body_rows, present_columns, DateCell),
        number_texts=iterate_texts(header, body_rows, present_columns, DecimalCell),
        delimiter=header.sheet.delimiter,
    )
    layout = build_layout(header, body_rows)
    titles_in_file = {key: layout.header_titles[index] for key, index in header.column_indexes.items()}
    table = Table(layout, titles_by_key={column.key: column.title for column in columns} | titles_in_file)
    for row_number, cells in body_rows.items():
        add_row(table, row_number, cells, present_columns, notation)
    return table
