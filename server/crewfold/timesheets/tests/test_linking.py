from datetime import date, time

import pytest

from crewfold.core.tables.sheets import COMPOUND_FILE_SIGNATURE, ENCRYPTED_STREAM_NAME
from crewfold.projects.tests.factories import TaskFactory
from crewfold.timesheets.models import TimesheetEntry
from crewfold.timesheets.tests.factories import build_workbook, create_entry, fetch_timecard, upload_timecard
from tests.api import create_client

TIMECARD = "Date,Hours\n2027-03-01,7.5\n2027-03-02,8\n"


def list_hours():
    return list(TimesheetEntry.objects.order_by("date", "hours").values_list("hours", flat=True))


def test_rows_are_imported_as_synced_sheet_entries(worker):
    upload_timecard(worker, TIMECARD)

    assert set(TimesheetEntry.objects.values_list("date", "hours", "source", "synced_to_sheet")) == {
        (date(2027, 3, 1), 7.5, "sheet", True),
        (date(2027, 3, 2), 8, "sheet", True),
    }


def test_preview_reports_the_rows_and_saves_nothing(worker):
    report = upload_timecard(worker, TIMECARD, dryRun=True).json()

    assert (report["createdCount"], list_hours(), fetch_timecard(worker)) == (2, [], None)


@pytest.mark.parametrize(
    "content",
    [
        "date;HOURS\n25.03.2027;7,5\n",
        "March timecard\n\nHours,Date\n7:30,25 March 2027\n",
        build_workbook(["Date", "Hours worked"], [date(2027, 3, 25), time(7, 30)]),
    ],
    ids=["decimal comma", "title and clock time", "workbook time"],
)
def test_spellings_of_seven_and_a_half_hours_are_read_alike(worker, content):
    upload_timecard(worker, content)

    assert list(TimesheetEntry.objects.values_list("date", "hours")) == [(date(2027, 3, 25), 7.5)]


def test_days_off_totals_and_footers_are_left_out(worker):
    upload_timecard(worker, f"{TIMECARD}2027-03-03,\n2027-03-04,0\nTotal,15.5\nApproved by Layla,\n")

    assert list_hours() == [7.5, 8]


def test_preview_counts_the_rows_without_hours(worker):
    assert upload_timecard(worker, f"{TIMECARD}2027-03-03,\n", dryRun=True).json()["skippedRowCount"] == 1


def test_known_project_and_task_names_are_linked(organisation, worker):
    task = TaskFactory(organisation=organisation, title="Fix brackets", project__name="Marina Tower")

    upload_timecard(worker, "Date,Hours,Project,Task\n2027-03-01,8,MARINA TOWER,fix brackets\n")

    assert TimesheetEntry.objects.get().task == task


def test_unknown_project_name_is_kept_in_the_note(worker):
    upload_timecard(worker, "Date,Hours,Project,Notes\n2027-03-01,8,Old job,Snagging\n")

    assert TimesheetEntry.objects.get().note == "Old job · Snagging"


def test_identical_rows_are_separate_entries(worker):
    upload_timecard(worker, "Date,Hours\n2027-03-01,4\n2027-03-01,4\n")

    assert list_hours() == [4, 4]


def test_linking_the_same_file_again_changes_nothing(worker):
    upload_timecard(worker, TIMECARD)

    report = upload_timecard(worker, TIMECARD).json()

    assert (report["createdCount"], list_hours()) == (0, [7.5, 8])


def test_linking_an_extended_file_adds_only_its_new_rows(worker):
    upload_timecard(worker, TIMECARD)

    upload_timecard(worker, f"{TIMECARD}2027-03-03,6\n")

    assert list_hours() == [7.5, 8, 6]


def test_row_changed_in_the_file_is_reported_and_not_doubled(worker):
    upload_timecard(worker, TIMECARD)

    report = upload_timecard(worker, TIMECARD.replace("7.5", "9")).json()

    assert (report["differingRowCount"], list_hours()) == (1, [7.5, 8])


def test_copied_row_with_a_repeated_entry_id_is_a_new_entry(worker):
    entry_id = create_entry(worker, 3)

    upload_timecard(worker, f"Date,Hours,Entry ID\n2027-03-01,3,{entry_id}\n2027-03-02,4,{entry_id}\n")

    assert list_hours() == [3, 4]


def test_entry_id_of_someone_else_is_ignored(worker, outsider):
    entry_id = create_entry(outsider, 3)

    upload_timecard(worker, f"Date,Hours,Entry ID\n2027-03-02,4,{entry_id}\n")

    assert list_hours() == [3, 4]


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (f"{TIMECARD}2027-03-03,25\n", "Row 4, Hours: “25” is too high"),
        (f"{TIMECARD}2027-03-03,0.1\n", "Row 4, Hours: “0.10” is too low"),
        (f"{TIMECARD}2027-03-02,17\n", "Row 4, Hours: This row brings 2 March to 25 hours"),
        (f"{TIMECARD},5\n", "Row 4, Date: This cell is empty"),
        ("Date,Hours\n03/04/2027,8\n", "Row 2, Date: 03/04/2027 could be"),
        ("Name,Amount\nOmar,8\n", "Date, Hours"),
        (build_workbook(["Date", "Hours"])[:200], "damaged"),
        (COMPOUND_FILE_SIGNATURE + ENCRYPTED_STREAM_NAME, "password"),
    ],
    ids=["too high", "too low", "day over 24", "no date", "ambiguous date", "no columns", "corrupt", "encrypted"],
)
def test_bad_file_is_refused_whole_with_its_cause(worker, content, expected_text):
    response = upload_timecard(worker, content)

    assert (response.status_code, list_hours()) == (422, [])
    assert expected_text in response.json()["message"]


def test_daily_limit_counts_hours_already_logged(worker):
    create_entry(worker, 20)

    assert upload_timecard(worker, TIMECARD).status_code == 422


def test_unlinking_keeps_the_entries_and_deletes_the_file(worker, media_root, django_capture_on_commit_callbacks):
    upload_timecard(worker, TIMECARD)

    with django_capture_on_commit_callbacks(execute=True):
        create_client(worker).delete("/timesheets/timecard")

    assert (list_hours(), list(media_root.rglob("*.csv"))) == ([7.5, 8], [])


def test_timecard_is_private_to_its_employee(worker, manager):
    upload_timecard(worker, TIMECARD)

    assert create_client(manager).get("/timesheets/timecard/file").status_code == 404
