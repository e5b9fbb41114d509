"""Keeps `HoursTotal` equal to the sums of the entries, in the statement that changes them."""

import pgtrigger

NEW_HOURS = "SELECT project_id, task_id, employee_id, hours FROM new_entries"
OLD_HOURS = "SELECT project_id, task_id, employee_id, -hours AS hours FROM old_entries"
# ORDER BY fixes the lock order.
ADD_TO_TOTALS = """
    INSERT INTO timesheets_hourstotal AS total (project_id, task_id, employee_id, hours)
    SELECT project_id, task_id, employee_id, sum(hours) FROM ({changed_hours}) AS changed
    WHERE project_id IS NOT NULL
    GROUP BY 1, 2, 3 HAVING sum(hours) <> 0 ORDER BY 1, 2, 3
    ON CONFLICT (project_id, task_id, employee_id) DO UPDATE SET hours = total.hours + excluded.hours;
"""
DELETE_EMPTY_TOTALS = """
    DELETE FROM timesheets_hourstotal AS total USING old_entries AS entry
    WHERE total.project_id = entry.project_id AND total.employee_id = entry.employee_id AND total.hours = 0;
"""


def build_total_trigger(
    name: str, operation: pgtrigger.Operation, sql: str, **transition_tables: str
) -> pgtrigger.Trigger:
    return pgtrigger.Trigger(
        name=name,
        level=pgtrigger.Statement,
        when=pgtrigger.After,
        operation=operation,
        referencing=pgtrigger.Referencing(**transition_tables),  # type: ignore[no-untyped-call]
        func=f"{sql} RETURN NULL;",
    )


TOTAL_TRIGGERS = [
    build_total_trigger(
        "totals_on_insert", pgtrigger.Insert, ADD_TO_TOTALS.format(changed_hours=NEW_HOURS), new="new_entries"
    ),
    build_total_trigger(
        "totals_on_update",
        pgtrigger.Update,
        ADD_TO_TOTALS.format(changed_hours=f"{NEW_HOURS} UNION ALL {OLD_HOURS}") + DELETE_EMPTY_TOTALS,
        old="old_entries",
        new="new_entries",
    ),
    build_total_trigger(
        "totals_on_delete",
        pgtrigger.Delete,
        ADD_TO_TOTALS.format(changed_hours=OLD_HOURS) + DELETE_EMPTY_TOTALS,
        old="old_entries",
    ),
]
