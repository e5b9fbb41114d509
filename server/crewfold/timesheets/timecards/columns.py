from decimal import Decimal

from crewfold.core.tables import Column, DateCell, HoursCell, TextCell
from crewfold.timesheets.models import MAX_NOTE_LENGTH

# An empty or zero hours cell is a day off, so the minimum is checked after reading.
COLUMNS = [
    Column("date", "Date", DateCell(), aliases=("Work date", "Start date", "Day"), is_required=True),
    Column(
        "hours",
        "Hours",
        HoursCell(min_value=Decimal(0)),
        aliases=("Hours worked", "Total hours", "Hrs", "Duration", "Time spent"),
        is_required=True,
        allows_empty=True,
    ),
    Column("project", "Project", TextCell(), aliases=("Project name", "Job")),
    Column("task", "Task", TextCell(), aliases=("Task name", "Activity")),
    Column("note", "Note", TextCell(MAX_NOTE_LENGTH), aliases=("Notes", "Description", "Comments", "Remarks")),
    Column("entry_id", "Entry ID", TextCell()),
]
