"""Turns a file's bytes into rows of cells, within the size limits."""

import csv
import io
import re
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from typing import Any
from zipfile import BadZipFile, ZipFile

from crewfold.core.errors import RuleError, TooLargeError
from crewfold.core.tables.formats import TableFormat, unescape_csv_text
from crewfold.core.tables.size_limits import check_workbook_size

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_SHEET_ROWS = 2**20
MAX_SHEET_COLUMNS = 200
ZIP_SIGNATURE = b"PK\x03\x04"
# Both an encrypted .xlsx and a legacy .xls are OLE compound files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
ENCODINGS = ["utf_8", "utf_16", "cp1252", "cp1256"]
DELIMITERS = ",;\t|"
# Control characters, zero-width spaces and direction marks. The joiners stay, since Persian and Indic names need them.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\ufeff]")
# What zipfile, the XML parsers and openpyxl raise for a damaged workbook.
WORKBOOK_ERRORS = (
    *(BadZipFile, zlib.error, EOFError, OSError, RuntimeError),
    *(SyntaxError, LookupError, ValueError, TypeError, AttributeError, OverflowError),
)


@dataclass(frozen=True)
class Sheet:
    """One way to read the file: a worksheet, or the text split by one delimiter. An empty cell is None."""

    table_format: TableFormat
    rows: Iterator[list[object]]
    name: str | None = None
    delimiter: str | None = None
    encoding: str | None = None


def create_file_error(code: str, *, detail: str, message: str) -> RuleError:
    return RuleError(code, detail=detail, message=message, field="file")


def create_unreadable_error(detail: str) -> RuleError:
    message = "This file is damaged or is not a spreadsheet. Save it again as .xlsx or .csv."
    return create_file_error("unreadable_file", detail=detail, message=message)


def clean_text(text: str) -> str | None:
    return " ".join(INVISIBLE_CHARACTERS.sub("", text).split()) or None


def read_workbook_cell(cell: Any) -> object:
    if isinstance(cell.value, str):
        return clean_text(cell.value)
    # A code such as 0042 is stored as 42 with the number format 0000.
    if type(cell.value) is int and cell.number_format.startswith("00") and not cell.number_format.strip("0"):
        return str(cell.value).zfill(len(cell.number_format))
    return cell.value


def iterate_worksheet_rows(worksheet: Any) -> Iterator[list[object]]:
    # Some programs declare dimensions that are smaller than the data.
    worksheet.reset_dimensions()
    try:
        for cells in islice(worksheet.iter_rows(), MAX_SHEET_ROWS):
            yield [read_workbook_cell(cell) for cell in cells[:MAX_SHEET_COLUMNS]]
    except WORKBOOK_ERRORS as error:
        raise create_unreadable_error(f"worksheet cannot be parsed: {error!r}") from error


def list_workbook_sheets(content: bytes) -> list[Sheet]:
    from openpyxl import load_workbook

    try:
        check_workbook_size(ZipFile(io.BytesIO(content)))
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    except WORKBOOK_ERRORS as error:
        raise create_unreadable_error(f"workbook cannot be opened: {error!r}") from error
    worksheets = sorted(workbook.worksheets, key=lambda worksheet: worksheet is not workbook.active)
    return [
        Sheet(TableFormat.XLSX, iterate_worksheet_rows(worksheet), name=worksheet.title)
        for worksheet in worksheets
        if worksheet.sheet_state == "visible"
    ]


def iterate_csv_rows(text: str, delimiter: str) -> Iterator[list[object]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        for cells in islice(reader, MAX_SHEET_ROWS):
            yield [clean_text(unescape_csv_text(cell)) for cell in cells[:MAX_SHEET_COLUMNS]]
    except csv.Error as error:
        raise create_unreadable_error(f"line {reader.line_num} cannot be parsed: {error}") from error


def list_csv_sheets(content: bytes) -> list[Sheet]:
    from charset_normalizer import from_bytes

    decoded = from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if decoded is None:
        raise create_unreadable_error(f"file is not text in any of {ENCODINGS}")
    return [
        Sheet(TableFormat.CSV, iterate_csv_rows(str(decoded), mark), delimiter=mark, encoding=decoded.encoding)
        for mark in DELIMITERS
    ]


def list_sheets(content: bytes) -> list[Sheet]:
    """Return the candidates for holding the table, the likeliest first. The content decides the format."""
    if len(content) > MAX_FILE_BYTES:
        message = "This file is over 10 MB. Split it and import each part."
        raise TooLargeError("file_too_large", detail=f"file exceeds {MAX_FILE_BYTES} bytes", message=message)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        if ENCRYPTED_STREAM_NAME in content:
            message = "This workbook has a password. Save a copy without it, and choose that copy."
            raise create_file_error("encrypted_workbook", detail="workbook is encrypted", message=message)
        message = "This is an older Excel file (.xls). Save it as .xlsx or .csv."
        raise create_file_error("unsupported_format", detail="file is an OLE compound file", message=message)
    return list_workbook_sheets(content) if content.startswith(ZIP_SIGNATURE) else list_csv_sheets(content)
