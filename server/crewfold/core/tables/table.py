"""What an importer declares, and what the reader returns."""

from dataclasses import dataclass, field
from typing import Any

from crewfold.core.errors import RuleError
from crewfold.core.tables.cells import CellType
from crewfold.core.tables.formats import TableFormat

MAX_REPORTED_ERRORS = 100


@dataclass(frozen=True)
class Column:
    """A required column must be in the header, and filled in every row unless `allows_empty`."""

    key: str
    title: str
    cell_type: CellType
    aliases: tuple[str, ...] = ()
    is_required: bool = False
    allows_empty: bool = False


@dataclass(frozen=True)
class Row:
    """`number` is the row's number in a spreadsheet program.

    `values` has the key of every column in the file. An empty or invalid cell is None.
    """

    number: int
    values: dict[str, Any]
    is_valid: bool


@dataclass(frozen=True)
class CellError:
    row: int
    column: str
    message: str


@dataclass(frozen=True)
class TableLayout:
    """Where the table is in its file, for appending rows. Row numbers start at 1, and column indexes at 0."""

    table_format: TableFormat
    sheet_name: str | None
    delimiter: str | None
    encoding: str | None
    header_row_number: int
    header_titles: list[str]
    column_indexes: dict[str, int]
    last_row_number: int


@dataclass(frozen=True)
class ImportReport:
    row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    error_count: int
    cell_errors: list[CellError]
    ignored_columns: list[str]


@dataclass
class Table:
    layout: TableLayout
    titles_by_key: dict[str, str]
    rows: list[Row] = field(default_factory=list)
    errors: list[CellError] = field(default_factory=list)

    def has_column(self, key: str) -> bool:
        return key in self.layout.column_indexes

    def add_error(self, row_number: int, key: str, message: str) -> None:
        self.errors.append(CellError(row_number, self.titles_by_key[key], message))

    def list_first_errors(self) -> list[CellError]:
        return sorted(self.errors, key=lambda error: error.row)[:MAX_REPORTED_ERRORS]

    def raise_for_errors(self) -> None:
        if not self.errors:
            return
        errors = self.list_first_errors()
        fields = [f"Row {error.row}, {error.column}: {error.message}" for error in errors]
        raise RuleError(
            "invalid_rows",
            detail=f"file has {len(self.errors)} invalid cells, first in row {errors[0].row}, {errors[0].column!r}",
            message=f"Nothing was imported. {fields[0]}",
            fields={"file": fields},
        )

    def build_report(self, *, created_count: int, updated_count: int = 0) -> ImportReport:
        used_indexes = set(self.layout.column_indexes.values())
        titles = self.layout.header_titles
        return ImportReport(
            row_count=len(self.rows),
            created_count=0 if self.errors else created_count,
            updated_count=0 if self.errors else updated_count,
            unchanged_count=0 if self.errors else len(self.rows) - created_count - updated_count,
            error_count=len(self.errors),
            cell_errors=self.list_first_errors(),
            ignored_columns=[title for index, title in enumerate(titles) if title and index not in used_indexes],
        )
