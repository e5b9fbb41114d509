"""One person gets distinctive pay, and then every reply, notice, mail and log line is searched for it."""

import logging
import re
from dataclasses import dataclass

import pytest
from django.core import mail

from crewfold.attendance.models import FaceVerification
from crewfold.attendance.tests.factories import send_event, upload_selfie
from crewfold.finance.models import LedgerEntry
from crewfold.notifications.models import Notice
from crewfold.organisations.models import Role
from crewfold.payroll.models import Payslip
from crewfold.people.models import User
from tests.api import create_client
from tests.factories import UserFactory
from tests.security.calls import read_all_pages
from tests.security.company import create_record
from tests.security.routes import GET_ROUTES

IBAN = "GB82WEST12345698765432"
BASIC = 73519.37
ALLOWANCES = 6841.29
DEDUCTION = 917.43
# The start of any JPEG in base64.
SELFIE_PATTERN = re.compile(r"/9j/4|selfies/|faces/")


@dataclass(frozen=True)
class Subject:
    user: User
    manager: User
    pay_pattern: re.Pattern


def build_pay_pattern(payslip):
    """Match the IBAN, and each amount with or without a thousands separator."""
    derived_amounts = [payslip.net, payslip.overtime_pay, payslip.gratuity_accrued]
    amounts = [f"{float(amount):,}" for amount in (BASIC, ALLOWANCES, DEDUCTION, *derived_amounts)]
    amount_patterns = [rf"(?<![\d,]){re.escape(amount).replace(',', ',?')}" for amount in amounts]
    return re.compile("|".join([IBAN[-8:], *amount_patterns]))


def pay_user(user, *, manager, hr_client):
    pay = {"monthlyBasic": BASIC, "monthlyAllowances": ALLOWANCES, "payEffectiveMonth": "2027-03", "iban": IBAN}
    assert hr_client.patch(f"/employees/{user.employee_id}", pay).status_code == 200
    overtime = {"date": "2027-03-01", "unit": "hours", "amount": 7, "compensation": "cash"}
    overtime_id = create_record(create_client(user), "/overtime", overtime)
    create_record(create_client(manager), f"/overtime/{overtime_id}/approve", {})
    create_record(hr_client, "/letters", {"employeeId": user.employee_id, "template": "experience"})
    run_id = create_record(hr_client, "/payroll/runs", {"month": "2027-03"})
    deduction = {"kind": "deduction", "description": "Advance", "amount": DEDUCTION}
    create_record(hr_client, "/payroll/items", {"runId": run_id, "employeeId": user.employee_id, **deduction})
    create_record(hr_client, f"/payroll/runs/{run_id}/post", {})
    return Payslip.objects.get(run=run_id, employee=user.employee)


def send_selfie_for_review(user):
    upload_selfie(user, "/face/enrol")
    verification_id = upload_selfie(user, "/face/verify").json()["id"]
    assert send_event(user, faceVerificationId=verification_id, lat=0, lng=0).status_code == 422


@pytest.fixture
def subject(demo, caplog, django_capture_on_commit_callbacks):
    """A paid user with a selfie in review, whose manager has every role but HR."""
    caplog.set_level(logging.INFO)
    organisation = demo.user.organisation
    roles = [role for role in Role.values if role != Role.HR]
    manager = UserFactory(organisation=organisation, roles=roles, employee__email="manager@example.com")
    user = UserFactory(organisation=organisation, employee__manager=manager.employee, employee__email="e@example.com")
    with django_capture_on_commit_callbacks(execute=True):
        payslip = pay_user(user, manager=manager, hr_client=demo.client)
        send_selfie_for_review(user)
    return Subject(user, manager, build_pay_pattern(payslip))


def list_record_ids(model, user):
    """Return the records of `model` that could hold the user's pay."""
    field_names = {field.name for field in model._meta.get_fields()}
    if model in (User, type(user.employee)):
        return [user.id, user.employee_id]
    if "employee" in field_names:
        return model.objects.filter(employee=user.employee).values_list("id", flat=True)
    if model is LedgerEntry:
        return model.objects.filter(source="payroll").values_list("id", flat=True)
    return model.objects.order_by("-created_at").values_list("id", flat=True)[:2]


def iterate_calls(sample, user):
    yield sample
    if sample.route.model:
        yield from map(sample.replace_record, list_record_ids(sample.route.model, user))
    if "employeeId" in sample.route.query_fields:
        yield sample.replace_query(employeeId=user.employee_id)


def find_paths_that_show(pattern, *, client, subject, samples, routes=GET_ROUTES):
    calls = [call for route in routes for call in iterate_calls(samples[route], subject.user)]
    return {call.route.path for call in calls if pattern.search(read_all_pages(client, call))}


def test_no_role_but_hr_reads_pay_or_selfies(subject, samples):
    pattern = re.compile(f"{subject.pay_pattern.pattern}|{SELFIE_PATTERN.pattern}")

    paths = find_paths_that_show(pattern, client=create_client(subject.manager), subject=subject, samples=samples)

    assert paths == set()


def test_search_finds_pay_and_selfies_where_hr_may_read_them(subject, demo, samples):
    pattern = re.compile(f"{subject.pay_pattern.pattern}|{SELFIE_PATTERN.pattern}")
    expected_paths = {
        "/attendance/review/{id}/selfie",
        "/audit-log",
        "/employees/{id}",
        "/exports/employees",
        "/payslips/{id}/document",
    }
    routes = [route for route in GET_ROUTES if route.path in expected_paths]

    paths = find_paths_that_show(pattern, client=demo.client, subject=subject, samples=samples, routes=routes)

    assert paths == expected_paths


def test_no_notice_mail_or_log_line_has_pay(subject, caplog):
    notices = Notice.objects.filter(user__in=[subject.user, subject.manager])
    texts = [*map(str, notices.values()), *(message.subject + message.body for message in mail.outbox)]

    log_lines = [record.getMessage() for record in caplog.get_records("setup")]

    assert notices
    assert [text for text in [*texts, *log_lines] if subject.pay_pattern.search(text)] == []


def test_selfie_file_has_no_url(subject, demo):
    selfie = FaceVerification.objects.exclude(selfie="").get(user=subject.user).selfie

    assert demo.client.get(f"http://testserver{selfie.url}").status_code == 404
