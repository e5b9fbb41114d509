"""Reads the .csv and .xlsx files that users bring, and writes the ones that they download."""

from crewfold.core.tables.cells import CellType, ChoiceCell, DateCell, DecimalCell, HoursCell, MoneyCell, TextCell
from crewfold.core.tables.download import TABLE_DOWNLOAD_SCHEMA, build_table_response, get_requested_format
from crewfold.core.tables.formats import TableFormat
from crewfold.core.tables.reader import read_table
from crewfold.core.tables.serializers import ImportReportSerializer, ImportUploadSerializer
from crewfold.core.tables.table import CellError, Column, ImportReport, Row, Table, TableLayout
from crewfold.core.tables.writer import build_csv_row, set_cell_value, write_table

__all__ = [
    "TABLE_DOWNLOAD_SCHEMA",
    "CellError",
    "CellType",
    "ChoiceCell",
    "Column",
    "DateCell",
    "DecimalCell",
    "HoursCell",
    "ImportReport",
    "ImportReportSerializer",
    "ImportUploadSerializer",
    "MoneyCell",
    "Row",
    "Table",
    "TableFormat",
    "TableLayout",
    "TextCell",
    "build_csv_row",
    "build_table_response",
    "get_requested_format",
    "read_table",
    "set_cell_value",
    "write_table",
]
