"""The database's guarantee that a posted run never changes.

Inserts and deletes are checked once per statement, so a run of any size costs one check.
"""

import pgtrigger

from crewfold.finance.triggers import build_statement_triggers

CHECK_RUN_IS_DRAFT = """
    IF EXISTS (SELECT 1 FROM payroll_payrollrun WHERE status = 'posted' AND id IN ({run_ids})) THEN
        RAISE EXCEPTION 'the records of a posted payroll run cannot change';
    END IF;
    RETURN NULL;
"""


def build_record_triggers(run_ids: str) -> list[pgtrigger.Trigger]:
    """Guard a table whose rows belong to a run. A draft's rows are replaced, so every update is refused."""
    return [
        pgtrigger.Protect(name="refuse_update", operation=pgtrigger.Update),
        *build_statement_triggers("check_draft", CHECK_RUN_IS_DRAFT.format(run_ids=run_ids)),
    ]


RUN_TRIGGERS = [
    pgtrigger.Protect(
        name="refuse_posted_change",
        operation=pgtrigger.Update | pgtrigger.Delete,
        condition=pgtrigger.Q(old__status="posted"),
    )
]
RUN_RECORD_TRIGGERS = build_record_triggers("SELECT run_id FROM changed_lines")
PAYSLIP_LINE_TRIGGERS = build_record_triggers(
    "SELECT payslip.run_id FROM changed_lines AS line JOIN payroll_payslip AS payslip ON payslip.id = line.payslip_id"
)
