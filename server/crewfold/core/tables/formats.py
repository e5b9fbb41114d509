"""What the reader and the writer agree on."""

import re
from enum import StrEnum


class TableFormat(StrEnum):
    XLSX = "xlsx"
    CSV = "csv"


CONTENT_TYPES = {
    TableFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    TableFormat.CSV: "text/csv",
}
FORMULA_PREFIX = re.compile(r"'*[=+\-@\t\r]")


def escape_csv_text(text: str) -> str:
    """Prefix an apostrophe to `text` that a spreadsheet program would evaluate as a formula."""
    return f"'{text}" if FORMULA_PREFIX.match(text) else text


def unescape_csv_text(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_PREFIX.match(text) else text
