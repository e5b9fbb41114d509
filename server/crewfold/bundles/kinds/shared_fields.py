"""Fields that several kinds declare. The services know `dueDate`, `lines`, `payment` and `taxRate` by key."""

from decimal import Decimal

from crewfold.bundles.definitions import DUE_DATE_KEY
from crewfold.bundles.fields import ChoiceField, DateField, EmployeeField, NumberField, TextField

ASSIGNEE = EmployeeField("assignee", "Assigned to", is_summary=True)
DUE_DATE = DateField(DUE_DATE_KEY, "Due", is_summary=True)
NOTES = TextField("notes", "Notes", is_multiline=True)
PAYMENT = ChoiceField(
    "payment",
    "Payment",
    choices={"cash": "Cash", "card": "Card", "account": "On account"},
    default_choice="cash",
    is_required=True,
)
PHONE = TextField("phone", "Phone", is_phone=True)
PRIORITY = ChoiceField(
    "priority",
    "Priority",
    choices={"low": "Low", "normal": "Normal", "urgent": "Urgent"},
    default_choice="normal",
    is_required=True,
)
TAX_RATE = NumberField("taxRate", "Tax rate", max_value=Decimal(100), decimal_places=3, unit="%")
