"""What the database refuses, even when no service is involved."""

import pytest
from django.db import DatabaseError, connection

from crewfold.finance.tests.ledger import build_lines, create_draft, create_posted

COPY_DEBIT_LINE = """
    INSERT INTO finance_journalline (id, created_at, organisation_id, entry_id, account_id, position, debit, credit)
    SELECT gen_random_uuid(), created_at, organisation_id, entry_id, account_id, 9, debit, credit
    FROM finance_journalline WHERE debit > 0
"""


def execute_sql(statement):
    with connection.cursor() as cursor:
        cursor.execute(statement)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE finance_ledgerentry SET amount = 1",
        "UPDATE finance_ledgerentry SET status = 'draft'",
        "DELETE FROM finance_ledgerentry",
        "UPDATE finance_journalline SET debit = debit * 2, credit = credit * 2",
        "DELETE FROM finance_journalline",
        "UPDATE finance_entryitemline SET qty = 9",
        "DELETE FROM finance_entryitemline",
        COPY_DEBIT_LINE.replace("WHERE debit > 0", ""),
    ],
)
def test_posted_entry_cannot_change(client, item, statement):
    create_posted(client, lines=build_lines(item, 2))

    with pytest.raises(DatabaseError, match=r"Cannot (update|delete)|cannot change"):
        execute_sql(statement)


@pytest.mark.parametrize("statement", [COPY_DEBIT_LINE, "DELETE FROM finance_journalline WHERE debit > 0"])
def test_lines_cannot_be_unbalanced(client, statement):
    create_draft(client, amount=100)

    with pytest.raises(DatabaseError, match="must be equal"):
        execute_sql(statement)


def test_entry_cannot_be_posted_without_its_lines(client):
    create_draft(client, amount=100)
    execute_sql("DELETE FROM finance_journalline")

    with pytest.raises(DatabaseError, match="must add up"):
        execute_sql("UPDATE finance_ledgerentry SET status = 'posted'")
