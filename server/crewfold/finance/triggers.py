"""The database's own guarantees: every entry balances, a posted one never changes, and daily totals follow postings."""

import pgtrigger

# The guards read the lines that one statement touched, so an entry's lines are inserted or deleted together.
CHECK_CHANGED_LINES = """
    IF EXISTS (
        SELECT 1 FROM (SELECT DISTINCT entry_id FROM changed_lines) AS changed
        WHERE (SELECT status FROM finance_ledgerentry WHERE id = changed.entry_id) = 'posted'
    ) THEN
        RAISE EXCEPTION 'the lines of a posted ledger entry cannot change';
    END IF;
    RETURN NULL;
"""
CHECK_BALANCE = """
    IF EXISTS (SELECT 1 FROM changed_lines GROUP BY entry_id HAVING sum(debit) <> sum(credit)) THEN
        RAISE EXCEPTION 'the debits and credits of a ledger entry must be equal';
    END IF;
    RETURN NULL;
"""
CHECK_POSTED_TOTAL = """
    IF (SELECT coalesce(sum(debit), 0) FROM finance_journalline WHERE entry_id = NEW.id)
        <> NEW.amount + NEW.tax_amount
    THEN
        RAISE EXCEPTION 'the lines of a posted ledger entry must add up to amount + tax_amount';
    END IF;
    RETURN NEW;
"""
# An updated row that is posted was a draft, since posted rows refuse updates. ORDER BY fixes the lock order.
ADD_TO_DAILY_TOTALS = """
    INSERT INTO finance_dailytotal AS total (account_id, date, net_debit)
    SELECT line.account_id, entry.date, sum(line.debit - line.credit)
    FROM updated_entries AS entry JOIN finance_journalline AS line ON line.entry_id = entry.id
    WHERE entry.status = 'posted'
    GROUP BY 1, 2 ORDER BY 1, 2
    ON CONFLICT (account_id, date) DO UPDATE SET net_debit = total.net_debit + excluded.net_debit;
    RETURN NULL;
"""


def name_transition_tables(**names: str) -> pgtrigger.Referencing:
    return pgtrigger.Referencing(**names)  # type: ignore[no-untyped-call]


def build_statement_triggers(name: str, func: str) -> list[pgtrigger.Trigger]:
    """Run `func` after each insert and each delete, with the affected rows in `changed_lines`."""
    transition_tables = {
        "insert": (pgtrigger.Insert, name_transition_tables(new="changed_lines")),
        "delete": (pgtrigger.Delete, name_transition_tables(old="changed_lines")),
    }
    return [
        pgtrigger.Trigger(
            name=f"{name}_on_{suffix}",
            level=pgtrigger.Statement,
            when=pgtrigger.After,
            operation=operation,
            referencing=referencing,
            func=func,
        )
        for suffix, (operation, referencing) in transition_tables.items()
    ]


ENTRY_TRIGGERS = [
    pgtrigger.Protect(
        name="refuse_posted_insert", operation=pgtrigger.Insert, condition=pgtrigger.Q(new__status="posted")
    ),
    pgtrigger.Protect(
        name="refuse_posted_change",
        operation=pgtrigger.Update | pgtrigger.Delete,
        condition=pgtrigger.Q(old__status="posted"),
    ),
    pgtrigger.Trigger(
        name="check_posted_total",
        when=pgtrigger.Before,
        operation=pgtrigger.Update,
        condition=pgtrigger.Q(old__status="draft", new__status="posted"),
        func=CHECK_POSTED_TOTAL,
    ),
    pgtrigger.Trigger(
        name="add_to_daily_totals",
        level=pgtrigger.Statement,
        when=pgtrigger.After,
        operation=pgtrigger.Update,
        referencing=name_transition_tables(new="updated_entries"),
        func=ADD_TO_DAILY_TOTALS,
    ),
]
ITEM_LINE_TRIGGERS = [
    pgtrigger.Protect(name="refuse_line_update", operation=pgtrigger.Update),
    *build_statement_triggers("check_draft", CHECK_CHANGED_LINES),
]
JOURNAL_LINE_TRIGGERS = [
    pgtrigger.Protect(name="refuse_line_update", operation=pgtrigger.Update),
    *build_statement_triggers("check_draft", CHECK_CHANGED_LINES),
    *build_statement_triggers("check_balance", CHECK_BALANCE),
]
