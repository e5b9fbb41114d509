"""The size limits of a table. A workbook is checked from its raw XML, which is far quicker than parsing it.

Bytes alone do not bound the cost: openpyxl builds an object for each XML element, and for each cell of a range.
"""

import fnmatch
import re
from zipfile import ZipFile

from crewfold.core.errors import TooLargeError

MAX_ROW_COUNT = 20_000
MAX_HEADER_ROW_NUMBER = 50
MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024
MAX_ELEMENT_COUNT = 2_000_000
# For XML that openpyxl holds in memory as a whole: the styles, or one row.
MAX_TREE_ELEMENT_COUNT = 100_000
MAX_RANGE_CELL_COUNT = 200_000
ROW_END = re.compile(rb"</(?:\w+:)?row>")
RANGE_REFERENCE = re.compile(rb"""(?:mergeCell|hyperlink)\s[^<>]{0,2000}?\bref\s*=\s*["']([^"'<>]*)""")


def create_row_limit_error() -> TooLargeError:
    message = f"This file has over {MAX_ROW_COUNT:,} rows. Split it and import each part."
    return TooLargeError("too_many_rows", detail=f"file exceeds {MAX_ROW_COUNT} rows", message=message)


def check_count(count: int, limit: int, description: str) -> None:
    if count > limit:
        raise TooLargeError(
            "workbook_too_large",
            detail=f"workbook has {count} {description}, limit is {limit}",
            message="This workbook holds too much data. Copy the rows to import into a new one.",
        )


def count_elements(xml: bytes) -> int:
    return xml.count(b"<") - xml.count(b"</")


def count_range_cells(reference: bytes) -> int:
    from openpyxl.utils import range_boundaries

    min_column, min_row, max_column, max_row = (bound or 1 for bound in range_boundaries(reference.decode()))
    return (abs(max_column - min_column) + 1) * (abs(max_row - min_row) + 1)


def check_worksheet_size(xml: bytes) -> None:
    rows = ROW_END.split(xml)
    check_count(max(map(count_elements, rows)), MAX_TREE_ELEMENT_COUNT, "XML elements in one row")
    check_count(
        sum(map(count_range_cells, RANGE_REFERENCE.findall(xml))), MAX_RANGE_CELL_COUNT, "merged or linked cells"
    )
    if sum(b"</v>" in row or b"</is>" in row for row in rows) > MAX_HEADER_ROW_NUMBER + MAX_ROW_COUNT:
        raise create_row_limit_error()


def check_workbook_size(archive: ZipFile) -> None:
    check_count(sum(member.file_size for member in archive.infolist()), MAX_UNCOMPRESSED_BYTES, "uncompressed bytes")
    parts = {member.filename: archive.read(member) for member in archive.infolist()}
    check_count(sum(map(count_elements, parts.values())), MAX_ELEMENT_COUNT, "XML elements")
    check_count(count_elements(parts.get("xl/styles.xml", b"")), MAX_TREE_ELEMENT_COUNT, "style elements")
    for name in fnmatch.filter(parts, "xl/worksheets/*.xml"):
        check_worksheet_size(parts[name])
