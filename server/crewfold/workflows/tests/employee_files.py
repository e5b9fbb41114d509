"""Sample files, and calls to the employee import."""

from django.core.files.uploadedfile import SimpleUploadedFile

from crewfold.audit.models import AuditEntry
from crewfold.leave.models import LeaveMovement
from crewfold.people.models import Employee, PayRate

HEADER = "Employee number,Name,Department,Join date,Monthly basic"
OMAR = "A1,Omar Saleh,Projects,2025-03-18,3100"
FULL_FILE = (
    f"{HEADER},Monthly allowances,Job title,Manager,Email,Phone,IBAN,Opening leave,Opening gratuity\n"
    "0042,=Omar,Projects,2025-03-18,3100.50,400,Mason,A2,omar@example.com,+971 50 1,AE070331234567890123456,12.5,900\n"
    "A2,ليلى حداد,Projects,2027-06-01,9000,,,,,,,,"
)


def upload_file(client, content, **options):
    file = SimpleUploadedFile("people.csv", content.encode() if isinstance(content, str) else content)
    return client.post("/imports/employees", {"file": file, **options}, format="multipart")


def list_error_cells(client, content):
    return [(error["row"], error["column"]) for error in upload_file(client, content, dryRun=True).json()["cellErrors"]]


def get_counts(response):
    return tuple(response.json()[name] for name in ("createdCount", "updatedCount", "unchangedCount"))


def get_employee(number):
    return Employee.objects.get(employee_number=number)


def count_written_rows():
    return [model.objects.count() for model in (Employee, PayRate, LeaveMovement, AuditEntry)]
