from datetime import date, time, timedelta
from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage

from crewfold.projects.tests.factories import TaskFactory
from crewfold.timesheets.models import Timecard, TimesheetEntry
from crewfold.timesheets.tasks import sync_queued_timecards
from crewfold.timesheets.tests.factories import (
    build_workbook,
    create_entry,
    download_csv_rows,
    download_timecard,
    download_worksheet,
    fetch_timecard,
    post_group,
    upload_timecard,
)
from tests.api import create_client, run_concurrently

CSV_TIMECARD = "Date,Hours,Site\n2027-02-26,7:30,Marina\n"
WORKBOOK_TIMECARD = build_workbook(["February"], ["Date", "Hours", "Pay"], [date(2027, 2, 26), 7.5, "=B3*20"])


@pytest.fixture
def run_sync(worker, django_capture_on_commit_callbacks):
    def run():
        with django_capture_on_commit_callbacks(execute=True):
            assert create_client(worker).post("/timesheets/sync").status_code == 202

    return run


def fail_storage():
    return patch.object(FileSystemStorage, "save", side_effect=OSError("no space left on device"))


def download_hours(user):
    return [row["Hours"] for row in download_csv_rows(user)]


def test_sync_needs_a_timecard(worker):
    assert create_client(worker).post("/timesheets/sync").json()["code"] == "no_timecard"


def test_sync_appends_an_entry_with_its_id(worker, run_sync):
    upload_timecard(worker, CSV_TIMECARD)
    entry_id = create_entry(worker, 8)

    run_sync()

    row = download_csv_rows(worker)[1]
    assert (row["Date"], row["Hours"], row["Entry ID"]) == ("2027-03-01", "8", entry_id)


def test_sync_marks_entries_as_synced(worker, run_sync):
    upload_timecard(worker, CSV_TIMECARD)
    create_entry(worker, 8)

    run_sync()

    assert fetch_timecard(worker)["unsyncedEntryCount"] == 0


def test_sync_leaves_the_users_own_cells_as_written(worker, run_sync):
    upload_timecard(worker, CSV_TIMECARD)

    run_sync()

    assert [(row["Hours"], row["Site"]) for row in download_csv_rows(worker)] == [("7:30", "Marina")]


def test_sync_keeps_the_upload_unchanged(worker, run_sync):
    upload_timecard(worker, CSV_TIMECARD)
    create_entry(worker, 8)

    run_sync()

    with Timecard.objects.get().original_file.open() as file:
        assert file.read().decode() == CSV_TIMECARD


def test_sync_keeps_a_workbooks_title_and_formulas(worker, run_sync):
    upload_timecard(worker, WORKBOOK_TIMECARD)
    create_entry(worker, 8)

    run_sync()

    worksheet = download_worksheet(worker)
    assert [worksheet[name].value for name in ("A1", "C3", "B4")] == ["February", "=B3*20", 8]


def test_sync_keeps_values_in_a_column_without_a_title(worker, run_sync):
    upload_timecard(worker, build_workbook(["Date", "Hours"], [date(2027, 2, 26), 8, None, "Rain"]))

    run_sync()

    assert download_worksheet(worker)["D2"].value == "Rain"


def test_sync_writes_durations_into_a_column_of_durations(worker, run_sync):
    upload_timecard(worker, build_workbook(["Date", "Hours"], [date(2027, 2, 26), time(8)]))
    create_entry(worker, 7.5)

    run_sync()

    assert download_worksheet(worker)["B3"].value == timedelta(hours=7.5)


def test_sync_writes_a_decimal_comma_into_a_semicolon_file(worker, run_sync):
    upload_timecard(worker, "Date;Hours\n2027-02-26;8\n")
    create_entry(worker, 7.5)

    run_sync()

    assert b"2027-03-01;7,5;" in download_timecard(worker)


def test_failed_sync_leaves_entries_unsynced(worker, run_sync):
    upload_timecard(worker, CSV_TIMECARD)
    create_entry(worker, 8)

    with fail_storage():
        run_sync()

    timecard = fetch_timecard(worker)
    assert (timecard["syncStatus"], timecard["unsyncedEntryCount"]) == ("failed", 1)


def test_sheet_gains_exactly_the_accepted_rows_after_a_failure_and_two_retries(worker, manager, run_sync):
    upload_timecard(worker, CSV_TIMECARD)
    create_entry(worker, 16)
    post_group(manager, {worker.employee: 8})
    assert post_group(manager, {worker.employee: 0.25}).status_code == 422

    with fail_storage():
        run_sync()
    run_sync()
    run_sync()

    assert sorted(download_hours(worker)[1:]) == ["16", "8"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_syncs_write_each_row_once(worker):
    upload_timecard(worker, CSV_TIMECARD)
    create_entry(worker, 8)

    run_concurrently(*[lambda: create_client(worker).post("/timesheets/sync")] * 3)

    assert download_hours(worker) == ["7:30", "8"]


def test_periodic_task_runs_a_sync_that_the_broker_lost(worker):
    upload_timecard(worker, CSV_TIMECARD)
    create_entry(worker, 8)
    with patch("crewfold.timesheets.views.timecards.enqueue_after_commit"):
        create_client(worker).post("/timesheets/sync")

    sync_queued_timecards()

    assert download_hours(worker) == ["7:30", "8"]


def test_edited_entry_replaces_its_appended_row(worker, run_sync):
    upload_timecard(worker, CSV_TIMECARD)
    entry_id = create_entry(worker, 8)
    run_sync()

    create_client(worker).patch(f"/timesheets/{entry_id}", {"hours": 6})
    run_sync()

    assert download_hours(worker) == ["7:30", "6"]


def test_edited_entry_corrects_its_imported_row(worker, run_sync):
    upload_timecard(worker, CSV_TIMECARD)

    create_client(worker).patch(f"/timesheets/{TimesheetEntry.objects.get().id}", {"hours": 6})
    run_sync()

    assert download_hours(worker) == ["6"]


@pytest.mark.parametrize("content", [CSV_TIMECARD, WORKBOOK_TIMECARD], ids=["csv", "xlsx"])
def test_deleted_entry_leaves_no_row(worker, run_sync, content):
    upload_timecard(worker, content)

    create_client(worker).delete(f"/timesheets/{TimesheetEntry.objects.get().id}")
    run_sync()

    assert upload_timecard(worker, download_timecard(worker), dryRun=True).json()["rowCount"] == 0


@pytest.mark.parametrize("content", [CSV_TIMECARD, WORKBOOK_TIMECARD], ids=["csv", "xlsx"])
def test_linking_the_synced_file_doubles_nothing(organisation, worker, run_sync, content):
    upload_timecard(worker, content)
    create_entry(worker, 8, taskId=TaskFactory(organisation=organisation).id, note="=1+1")
    run_sync()

    upload_timecard(worker, download_timecard(worker))

    assert (TimesheetEntry.objects.count(), fetch_timecard(worker)["unsyncedEntryCount"]) == (2, 0)


def test_task_titled_like_a_formula_stays_text_in_a_workbook(organisation, worker, run_sync):
    upload_timecard(worker, build_workbook(["Date", "Hours", "Task"]))
    create_entry(worker, 8, taskId=TaskFactory(organisation=organisation, title="=SUM(A1)").id)

    run_sync()

    cell = download_worksheet(worker)["C2"]
    assert (cell.value, cell.data_type) == ("=SUM(A1)", "s")


def test_task_titled_like_a_formula_stays_text_in_a_csv_file(organisation, worker, run_sync):
    upload_timecard(worker, "Date,Hours\n")
    create_entry(worker, 8, taskId=TaskFactory(organisation=organisation, title="=SUM(A1)").id)

    run_sync()

    assert download_csv_rows(worker)[0]["Task"] == "'=SUM(A1)"
