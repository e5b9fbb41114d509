from datetime import UTC, date, datetime
from functools import partial
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import DatabaseError

from crewfold.letters.models import Letter, LetterTemplate
from crewfold.notifications.models import Notice
from crewfold.people.models import Employee
from tests.api import create_client, list_all, run_concurrently
from tests.factories import EmployeeFactory


def issue_letter(hr, employee, template="appreciation", **values):
    return create_client(hr).post("/letters", {"employeeId": employee.id, "template": template, **values})


def upload_pdf(hr, letter, content):
    body = {"file": SimpleUploadedFile("letter.pdf", content)}
    return create_client(hr).post(f"/letters/{letter['id']}/pdf", body, format="multipart")


def get_html(user, letter):
    return create_client(user).get(f"/letters/{letter['id']}/document").json()["html"]


@pytest.fixture
def letter(hr, worker):
    return issue_letter(hr, worker.employee).json()


def test_preview_shows_what_is_then_issued(hr, worker):
    body = {"employeeId": worker.employee_id, "template": "experience", "message": "Led the Marina handover."}

    preview = create_client(hr).post("/letters/preview", body).json()

    assert not Letter.objects.exists()
    assert create_client(hr).post("/letters", body).json()["content"] == preview


def test_references_count_up_within_an_organisation(hr, worker, outsider, letter):
    issue_letter(outsider, outsider.employee)

    assert issue_letter(hr, worker.employee).json()["reference"] == "LTR-2027-0002"


def test_references_restart_with_the_local_year(hr, worker, letter, clock):
    clock.move_to(datetime(2027, 12, 31, 21, tzinfo=UTC))

    assert issue_letter(hr, worker.employee).json()["reference"] == "LTR-2028-0001"


@pytest.mark.django_db(transaction=True)
def test_concurrent_letters_get_distinct_references(hr, worker):
    responses = run_concurrently(*[partial(issue_letter, hr, worker.employee)] * 2)

    assert {response.json()["reference"] for response in responses} == {"LTR-2027-0001", "LTR-2027-0002"}


def test_repeated_request_issues_one_letter(hr, worker):
    letter_id = uuid4()

    issue_letter(hr, worker.employee, id=letter_id)
    issue_letter(hr, worker.employee, id=letter_id)

    assert Letter.objects.count() == 1


def test_issuing_notifies_the_employee(worker, letter):
    assert str(Notice.objects.get(user=worker, target="letter").target_id) == letter["id"]


@pytest.mark.parametrize(
    ("values", "expected_text"),
    [
        ({}, "has been employed by Al Noor Contracting since 1 March 2025"),
        ({"exit_date": date(2027, 3, 31)}, "Their last working day is 31 March 2027."),
        ({"status": "exited", "exit_date": date(2027, 1, 31)}, "to 31 January 2027, a period of 1 year and 11 months"),
    ],
)
def test_experience_certificate_states_the_service(hr, values, expected_text):
    employee = EmployeeFactory(organisation=hr.organisation, **values)

    assert expected_text in issue_letter(hr, employee, "experience").json()["content"]["paragraphs"][0]


def test_award_names_the_chosen_month(hr, worker):
    letter = issue_letter(hr, worker.employee, "employee_of_month", month="2027-02").json()

    assert "Employee of the Month for February 2027" in get_html(hr, letter)


@pytest.mark.parametrize("month", ["2025-02", "2027-04"])
def test_award_is_refused_for_a_month_outside_the_employment(hr, worker, month):
    assert (
        issue_letter(hr, worker.employee, "employee_of_month", month=month).json()["code"] == "month_outside_employment"
    )


@pytest.mark.parametrize("values", [{"status": "candidate"}, {"join_date": date(2027, 3, 2)}])
def test_letter_is_refused_before_the_employee_has_started(hr, values):
    response = issue_letter(hr, EmployeeFactory(organisation=hr.organisation, **values))

    assert (response.status_code, response.json()["code"]) == (422, "employee_not_joined")


def test_letter_is_refused_for_another_organisation(hr, outsider):
    assert issue_letter(hr, outsider.employee).status_code == 404


@pytest.mark.parametrize("template", LetterTemplate.values)
def test_html_escapes_what_users_typed(hr, template):
    employee = EmployeeFactory(organisation=hr.organisation, name="<b>Omar", department="<b>MEP", job_title="<b>Mason")

    html = get_html(hr, issue_letter(hr, employee, template, message="<b>Thanks").json())

    assert "&lt;b&gt;Omar" in html
    assert "<b>" not in html


def test_letter_keeps_its_text_when_the_employee_changes(worker, letter):
    issued_html = get_html(worker, letter)

    Employee.objects.update(name="Renamed")

    assert get_html(worker, letter) == issued_html
    assert create_client(worker).get(f"/letters/{letter['id']}").json()["content"] == letter["content"]


def test_database_refuses_to_change_a_letter(letter):
    with pytest.raises(DatabaseError, match="Cannot update"):
        Letter.objects.update(html="")


def test_database_refuses_to_delete_a_letter(letter):
    with pytest.raises(DatabaseError, match="Cannot delete"):
        Letter.objects.all().delete()


def test_database_refuses_to_replace_a_pdf(hr, letter):
    upload_pdf(hr, letter, b"%PDF-1.4")

    with pytest.raises(DatabaseError, match="Cannot update"):
        Letter.objects.update(pdf="letters/other.pdf")


def test_first_uploaded_pdf_is_the_one_served(hr, worker, letter):
    upload_pdf(hr, letter, b"%PDF-1.4 first")

    pdf_path = upload_pdf(hr, letter, b"%PDF-1.4 second").json()["pdfPath"]

    assert create_client(worker).get(pdf_path).getvalue() == b"%PDF-1.4 first"


@pytest.mark.parametrize(("padding", "expected_status"), [(0, 422), (6 * 1024 * 1024, 413)])
def test_upload_refuses_what_is_not_a_small_pdf(hr, letter, padding, expected_status):
    assert upload_pdf(hr, letter, b"<html>" + bytes(padding)).status_code == expected_status


def test_employee_lists_only_their_own_letters(hr, worker, letter):
    issue_letter(hr, hr.employee)

    assert [row["id"] for row in list_all(create_client(worker), "/letters")] == [letter["id"]]


@pytest.mark.parametrize("suffix", ["", "/document", "/pdf"])
@pytest.mark.parametrize("reader", ["manager", "outsider"])
def test_letter_is_hidden_from_others(request, hr, letter, reader, suffix):
    upload_pdf(hr, letter, b"%PDF-1.4")

    response = create_client(request.getfixturevalue(reader)).get(f"/letters/{letter['id']}{suffix}")

    assert response.status_code == 404


def test_recipients_include_leavers_and_not_candidates(hr):
    EmployeeFactory(organisation=hr.organisation, status="candidate")
    EmployeeFactory(organisation=hr.organisation, status="exited", exit_date=date(2026, 1, 1))

    assert {row["status"] for row in list_all(create_client(hr), "/letters/recipients")} == {"active", "exited"}


def test_recipients_are_searched_like_the_directory(hr):
    EmployeeFactory(organisation=hr.organisation, name="Bilal Khan", department="Civil")

    recipients = list_all(create_client(hr), "/letters/recipients", search="civil khan")

    assert [row["name"] for row in recipients] == ["Bilal Khan"]


def test_list_takes_two_queries(hr, letter, django_assert_max_num_queries):
    issue_letter(hr, hr.employee)
    client = create_client(hr)

    with django_assert_max_num_queries(2):
        assert len(client.get("/letters").json()["results"]) == 2
