"""The demo company with the few kinds of record that it lacks, and a second organisation."""

from dataclasses import dataclass
from datetime import timedelta
from io import StringIO

from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import call_command
from django.utils.timezone import now

from crewfold.attendance.tests.factories import create_verification
from crewfold.organisations.models import Role
from crewfold.people.models import PasswordResetCode, User
from crewfold.people.services.password_reset import compute_digest
from dev.server.demo.company import DEMO_CODE
from tests.api import ApiClient, create_client
from tests.factories import EmployeeFactory, PayRateFactory, UserFactory
from tests.security.samples import RESET_CODE, TODAY, build_bodies


@dataclass(frozen=True)
class Tenant:
    """An organisation, as its `user` with every role sees it. `ids` has a record for each name of an id field."""

    user: User
    client: ApiClient
    ids: dict[str, str]


def create_record(client, path, body, **options):
    response = client.post(path, body, **options)
    assert response.status_code in (200, 201), response.json()
    return response.json()["id"]


def create_tenant(user):
    client = create_client(user)
    employee = EmployeeFactory(organisation=user.organisation, manager=user.employee)
    PayRateFactory(employee=employee)
    project_id = create_record(client, "/projects", {"name": "Lobby", "customer": "Creek Tower"})
    employee_fields = ["employeeId", "employeeIds", "managerId", "successorId", "assigneeId", "inviteeIds"]
    ids = {
        **dict.fromkeys(employee_fields, str(employee.id)),
        "projectId": project_id,
        "taskId": create_record(client, "/tasks", {"projectId": project_id, "title": "Unused"}),
        "inventoryItemId": create_record(client, "/inventory", {"sku": "BOLT-1", "name": "Bolt", "unitPrice": 5}),
        "leadId": create_record(client, "/leads", {"name": "Creek Tower"}),
        "runId": create_record(client, "/payroll/runs", {"month": "2027-03"}),
        "ids": create_record(client, "/todos", {"title": "Call the supplier"}),
        "faceVerificationId": str(create_verification(user).id),
    }
    return Tenant(user, client, ids)


def add_missing_records(tenant):
    client, bodies = tenant.client, build_bodies(tenant.user, tenant.ids)
    create_record(client, "/accounts", {"code": "6980", "name": "Unused", "type": "expense"})
    create_record(client, "/inventory", {"sku": "UNUSED", "name": "Unused"})
    sale = {"kind": "sale", "date": TODAY, "amount": 100, "party": "Unpaid customer", "status": "posted"}
    create_record(client, "/ledger", sale)
    for path in ["/ledger", "/meetings", "/bundle-items", "/geofences"]:
        create_record(client, path, bodies[f"POST {path}"])
    letter_id = create_record(client, "/letters", bodies["POST /letters"])
    pdf = SimpleUploadedFile("letter.pdf", bodies["POST /letters/{id}/pdf"]["file"])
    create_record(client, f"/letters/{letter_id}/pdf", {"file": pdf}, format="multipart")
    digest = compute_digest(tenant.user, RESET_CODE)
    PasswordResetCode.objects.create(user=tenant.user, digest=digest, expires_at=now() + timedelta(minutes=1))


def load_demo_tenant():
    call_command("load_demo", stdout=StringIO())
    user = User.objects.get(organisation__code=DEMO_CODE, username="omar")
    user.roles = Role.values
    user.save()
    tenant = create_tenant(user)
    add_missing_records(tenant)
    return tenant


def create_other_tenant():
    user = UserFactory(organisation__name="Other Trading", employee__name="Other Owner", roles=Role.values)
    return create_tenant(user)
