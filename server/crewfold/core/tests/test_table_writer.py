import io
from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest
from openpyxl import load_workbook

from crewfold.core.tables import Column, DateCell, DecimalCell, TableFormat, TextCell, read_table, write_table

COLUMNS = [
    Column("name", "Name", TextCell(), is_required=True),
    Column("day", "Date", DateCell()),
    Column("amount", "Amount", DecimalCell(decimal_places=3, min_value=Decimal(-10))),
]


@pytest.mark.parametrize("table_format", TableFormat)
@pytest.mark.parametrize("name", ["=1+1", "'=1+1", "+971 50", "0042", 'A, "B"', "محمد", "{=1+1}", "<r>A & B</r>"])
def test_written_table_reads_back_unchanged(table_format, name):
    values = [name, date(2027, 4, 3), Decimal("-1.125")]

    content = write_table(["Name", "Date", "Amount"], [values], table_format)

    assert list(read_table(io.BytesIO(content), COLUMNS).rows[0].values.values()) == values


def test_workbook_stores_formula_text_as_text():
    content = write_table(["Name"], [["=1+1"]], TableFormat.XLSX)

    assert load_workbook(io.BytesIO(content)).active["A2"].data_type == "s"


def test_csv_escapes_formula_text_and_not_negative_numbers():
    content = write_table(["Name", "Amount"], [["=1+1", -5]], TableFormat.CSV)

    assert content.decode("utf-8-sig").splitlines()[1] == "'=1+1,-5"


def write_cell(value):
    return load_workbook(io.BytesIO(write_table(["Value"], [[value]], TableFormat.XLSX))).active["A2"]


def test_workbook_stores_a_datetime_as_it_reads_in_its_timezone():
    cell = write_cell(datetime(2027, 4, 3, 1, 30, tzinfo=ZoneInfo("Asia/Dubai")))

    assert cell.value.isoformat() == "2027-04-03T01:30:00"


def test_workbook_stores_an_address_without_a_link():
    assert write_cell("https://example.com").hyperlink is None


def test_workbook_drops_control_characters():
    assert write_cell("A\x01B").value == "AB"
