import csv
import io

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook, load_workbook

from tests.api import create_client

DATE = "2027-03-01"


def post_hours(user, hours, **overrides):
    return create_client(user).post("/timesheets", {"date": DATE, "hours": hours, **overrides})


def create_entry(user, hours, **overrides):
    response = post_hours(user, hours, **overrides)
    assert response.status_code == 201, response.json()
    return response.json()["id"]


def build_group_body(hours_by_employee, **overrides):
    entries = [{"employeeId": employee.id, "hours": hours} for employee, hours in hours_by_employee.items()]
    return {"date": DATE, "entries": entries, **overrides}


def post_group(manager, hours_by_employee, **overrides):
    return create_client(manager).post("/timesheets/group", build_group_body(hours_by_employee, **overrides))


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_timecard(user, content, **fields):
    file = SimpleUploadedFile("March.csv", content.encode() if isinstance(content, str) else content)
    return create_client(user).post("/timesheets/timecard", {"file": file, **fields}, format="multipart")


def fetch_timecard(user):
    return create_client(user).get("/timesheets/timecard").json()["timecard"]


def download_timecard(user):
    return create_client(user).get("/timesheets/timecard/file").getvalue()


def download_csv_rows(user):
    return list(csv.DictReader(io.StringIO(download_timecard(user).decode("utf-8-sig"))))


def download_worksheet(user):
    return load_workbook(io.BytesIO(download_timecard(user))).active
