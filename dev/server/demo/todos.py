from datetime import timedelta

from crewfold.todos.services import create_todo
from dev.server.demo.company import DemoCompany

# Title, due date in days from today, and whether it is done, by username.
TODOS: dict[str, list[tuple[str, int | None, bool]]] = {
    "omar": [
        ("Send the level 9 snag list to the consultant", -1, False),
        ("Check anchor torque records for tower B", 0, False),
        ("Book the crane for the glass delivery", 1, False),
        ("Renew my site access pass", 9, False),
        ("Ask Priya for the revised soffit detail", None, False),
        ("Photograph the mock-up panel", None, True),
        ("Return the laser level to the workshop", None, True),
    ],
    "layla": [
        ("Sign off the Marina progress claim", 0, False),
        ("Agree night shift cover with Victor", 2, False),
        ("Prepare Joy's probation review", 12, False),
        ("Send the handover agenda", None, True),
    ],
    "noor": [("Collect Joy's bank details", 1, False), ("Renew the group medical policy", 21, False)],
}


def load_todos(company: DemoCompany) -> None:
    for username, todos in TODOS.items():
        for order, (title, due_offset, done) in enumerate(todos):
            due = None if due_offset is None else company.today + timedelta(days=due_offset)
            create_todo(actor=company.users[username], title=title, due=due, done=done, order=order)
