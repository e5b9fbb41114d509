"""The columns of the employee file, shared by the template, the import and the export."""

from dataclasses import dataclass
from decimal import Decimal

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from schwifty import IBAN
from schwifty.exceptions import SchwiftyException

from crewfold.core.tables import CellType, Column, DateCell, DecimalCell, MoneyCell, TextCell
from crewfold.core.tables.cells import InvalidCellError, quote_cell
from crewfold.core.tables.notation import Notation
from crewfold.leave.models import ANNUAL_CODE, LeaveType
from crewfold.people.models import Employee

PROFILE_KEYS = ("name", "department", "join_date", "job_title", "email", "phone")
PAY_DETAIL_KEYS = ("iban", "opening_gratuity")
PAY_RATE_KEYS = ("monthly_basic", "monthly_allowances")
LEAVE_DAYS = DecimalCell(max_value=Decimal(999))

ALIASES = {
    "employee_number": ("Employee no", "Employee ID", "Employee code", "Emp no", "Emp ID", "Staff number", "Staff ID"),
    "name": ("Full name", "Employee name"),
    "department": ("Dept",),
    "join_date": ("Joining date", "Date of joining", "Hire date", "Start date", "Joined", "DOJ"),
    "monthly_basic": ("Basic salary", "Basic pay", "Basic"),
    "monthly_allowances": ("Allowances", "Allowance"),
    "job_title": ("Designation", "Position"),
    "manager": ("Manager employee number", "Manager ID", "Manager", "Reports to", "Manager name"),
    "email": ("Email address", "Work email"),
    "phone": ("Phone number", "Mobile", "Mobile number"),
    "opening_gratuity": ("Opening gratuity balance", "Gratuity balance"),
    f"opening_leave.{ANNUAL_CODE}": ("Opening leave balance", "Opening annual leave", "Leave balance"),
}


@dataclass(frozen=True)
class EmailCell(TextCell):
    def parse(self, cell: object, notation: Notation) -> str:
        text = super().parse(cell, notation)
        try:
            validate_email(text)
        except ValidationError as error:
            raise InvalidCellError(f"{quote_cell(text)} is not an email address.") from error
        return text


class IbanCell:
    def parse(self, cell: object, notation: Notation) -> str:
        try:
            return IBAN(str(cell)).compact
        except SchwiftyException as error:
            raise InvalidCellError(f"{quote_cell(cell)} is not a valid IBAN. Check each character.") from error


def get_max_length(field_name: str) -> int:
    return int(Employee._meta.get_field(field_name).max_length)  # type: ignore[union-attr,arg-type]


def get_leave_key(leave_type: LeaveType) -> str:
    return f"opening_leave.{leave_type.code}"


def get_leave_title(leave_type: LeaveType) -> str:
    return "Opening leave" if leave_type.code == ANNUAL_CODE else f"Opening leave: {leave_type.name}"


def list_columns(*, currency: str, leave_types: list[LeaveType]) -> list[Column]:
    money = MoneyCell(currency)
    required: list[tuple[str, str, CellType]] = [
        ("employee_number", "Employee number", TextCell(get_max_length("employee_number"))),
        ("name", "Name", TextCell(get_max_length("name"))),
        ("department", "Department", TextCell(get_max_length("department"))),
        ("join_date", "Join date", DateCell()),
        ("monthly_basic", "Monthly basic", money),
    ]
    optional: list[tuple[str, str, CellType]] = [
        ("monthly_allowances", "Monthly allowances", money),
        ("job_title", "Job title", TextCell(get_max_length("job_title"))),
        ("manager", "Manager number", TextCell(get_max_length("name"))),
        ("email", "Email", EmailCell(get_max_length("email"))),
        ("phone", "Phone", TextCell(get_max_length("phone"))),
        ("iban", "IBAN", IbanCell()),
        ("opening_gratuity", "Opening gratuity", money),
        *((get_leave_key(leave_type), get_leave_title(leave_type), LEAVE_DAYS) for leave_type in leave_types),
    ]
    return [
        Column(key, title, cell_type, aliases=ALIASES.get(key, ()), is_required=index < len(required))
        for index, (key, title, cell_type) in enumerate(required + optional)
    ]
