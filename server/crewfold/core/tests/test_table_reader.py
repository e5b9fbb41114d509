import io
import zipfile
from datetime import date, time
from decimal import Decimal

import pytest
from openpyxl import Workbook

from crewfold.core.errors import DomainError
from crewfold.core.tables import Column, DateCell, DecimalCell, HoursCell, TextCell, read_table

COLUMNS = [
    Column("name", "Name", TextCell(), aliases=("Full name",), is_required=True),
    Column("day", "Join date", DateCell(), is_required=True),
    Column("amount", "Amount", DecimalCell()),
    Column("hours", "Hours", HoursCell()),
]
EXPECTED_VALUES = {"name": "José", "day": date(2027, 3, 25), "amount": Decimal("1250.50")}


def read_text(text, encoding="utf-8"):
    return read_table(io.BytesIO(text.encode(encoding)), COLUMNS)


def create_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_workbook(workbook):
    return read_table(io.BytesIO(save_workbook(workbook)), COLUMNS)


def get_refusal(content):
    with pytest.raises(DomainError) as refusal:
        read_table(io.BytesIO(content), COLUMNS)
    return refusal.value


@pytest.mark.parametrize(
    "text",
    [
        "Name,Join date,Amount\nJosé,2027-03-25,1250.50",
        "Name;Join date;Amount\r\nJosé;25.03.2027;1.250,50\r\n",
        "AMOUNT (AED)\tjoin_date\tFull Name\n1,250.50\t3/25/27\t José ",
        'Staff list, March\n\nName,Join date,Amount\n,,\nJosé,25 Mar 2027,"AED 1,250.50"\nTotal,,1250.50',
        'Name,Join date,Amount\nJosé,"March 25, 2027",1 250.5\nName,Join date,Amount',
    ],
)
def test_read_table_gives_the_same_row_for_each_spelling(text):
    table = read_text(text)

    assert ([row.values for row in table.rows], table.errors) == ([EXPECTED_VALUES], [])


@pytest.mark.parametrize(
    ("name", "encoding"),
    [("José", "utf-8-sig"), ("José", "utf-16"), ("José Müller", "cp1252"), ("محمد عبد الله", "cp1256")],
)
def test_read_table_decodes_what_excel_saves(name, encoding):
    assert read_text(f"Name,Join date\n{name},2027-03-25", encoding).rows[0].values["name"] == name


def test_read_table_reads_typed_workbook_cells():
    workbook = create_workbook(["Name", "Join date", "Amount"], ["José", date(2027, 3, 25), 1250.5])

    assert read_workbook(workbook).rows[0].values == EXPECTED_VALUES


def test_read_table_keeps_the_leading_zeros_that_a_workbook_shows():
    workbook = create_workbook(["Name", "Join date"], [42, date(2027, 3, 25)])
    workbook.active["A2"].number_format = "0000"

    assert read_workbook(workbook).rows[0].values["name"] == "0042"


def test_read_table_reports_where_the_table_is():
    workbook = create_workbook(["Timecard"], [], [None, "Join date", "Name"], [None, date(2027, 3, 25), "José"])

    layout = read_workbook(workbook).layout

    assert (layout.header_row_number, layout.column_indexes, layout.last_row_number) == (3, {"name": 2, "day": 1}, 4)


def test_read_table_names_an_ambiguous_date():
    [error] = read_text("Name,Join date\nA,2027-01-05\nB,03/04/2027").errors

    assert (error.row, error.column) == (3, "Join date")
    assert "3 April or 4 March" in error.message


@pytest.mark.parametrize(("other", "expected"), [("25/04/2027", date(2027, 4, 3)), ("04/25/2027", date(2027, 3, 4))])
def test_read_table_takes_the_date_order_from_another_row(other, expected):
    assert read_text(f"Name,Join date\nA,03/04/2027\nB,{other}").rows[0].values["day"] == expected


def test_read_table_does_not_trust_contradicting_date_orders():
    table = read_text("Name,Join date\nA,03/04/2027\nB,25/04/2027\nC,04/25/2027")

    assert [error.row for error in table.errors] == [2]


@pytest.mark.parametrize("text", ["March 2027", "25 March", "31/02/2027", "soon", "7", "0001-01-01"])
def test_read_table_refuses_an_incomplete_or_impossible_date(text):
    assert [error.column for error in read_text(f"Name,Join date\nA,{text}").errors] == ["Join date"]


@pytest.mark.parametrize("text", ["3.500", "3,500", "NaN", "1,2,3", "-5", "1e99", "5%", "#N/A"])
def test_read_table_refuses_an_ambiguous_or_invalid_number(text):
    assert [error.column for error in read_text(f"Name;Join date;Amount\nA;2027-03-25;{text}").errors] == ["Amount"]


def test_read_table_takes_the_decimal_mark_from_another_row():
    table = read_text("Name;Join date;Amount\nA;2027-03-25;3.500\nB;2027-03-25;12,5")

    assert [row.values["amount"] for row in table.rows] == [3500, Decimal("12.5")]


def test_read_table_refuses_a_row_that_an_unquoted_comma_shifted():
    [error] = read_text("Name,Join date,Amount\nA,2027-03-25,3,500").errors

    assert "more cells than the header" in error.message


@pytest.mark.parametrize("cell", [7.5, "7,5", "7:30", "7h 30m", "7.5 hrs", "7.500", time(7, 30)])
def test_read_table_reads_hours(cell):
    workbook = create_workbook(["Name", "Join date", "Hours"], ["A", date(2027, 3, 25), cell])

    assert read_workbook(workbook).rows[0].values["hours"] == Decimal("7.5")


def test_read_table_names_missing_columns():
    assert get_refusal(b"Name,Amount\nA,1").message == "Add this column: Join date."


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"Name,Join date,name\n", "duplicate_column"),
        (save_workbook(create_workbook(["Name"]))[:900], "unreadable_file"),
        (b"\xd0\xcf\x11\xe0" + "EncryptedPackage".encode("utf-16-le"), "encrypted_workbook"),
        (b"\xd0\xcf\x11\xe0", "unsupported_format"),
        (b"Name,Join date\n" + b"A,2027-03-25\n" * 20_001, "too_many_rows"),
        (b" " * (10 * 1024 * 1024 + 1), "file_too_large"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_read_table_refuses_an_unusable_file(content, expected_code):
    assert get_refusal(content).code == expected_code


def test_read_table_refuses_a_workbook_that_expands_past_the_limit():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(51 * 1024 * 1024))

    assert get_refusal(output.getvalue()).code == "workbook_too_large"


def test_read_table_refuses_too_many_workbook_rows_before_parsing_them():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("xl/worksheets/sheet1.xml", "<row><c><v>1</v></c></row>" * 21_000)

    assert get_refusal(output.getvalue()).code == "too_many_rows"
