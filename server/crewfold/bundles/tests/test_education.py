import pytest

from crewfold.bundles.tests.workspace import get_refusal


@pytest.fixture
def course(workspace):
    return workspace.create("course", "Welding", capacity=1)


@pytest.fixture
def student(workspace):
    return workspace.create("student", "Hana Ito")


@pytest.fixture
def enrolment(workspace, course, student):
    return workspace.create("enrolment", course=course["id"], student=student["id"])


@pytest.fixture
def library_title(workspace):
    return workspace.create("library_title", "Glazing Manual", copies=1)


@pytest.fixture
def lab(workspace):
    return workspace.create("lab", "Materials lab")


def enrol_new_student(workspace, course):
    return workspace.post("enrolment", course=course["id"], student=workspace.create("student")["id"])


def post_loan(workspace, library_title, student, due_date="2027-03-15"):
    return workspace.post("loan", libraryTitle=library_title["id"], student=student["id"], dueDate=due_date)


def post_lab_booking(workspace, lab, start_time, end_time):
    return workspace.post("lab_booking", lab=lab["id"], date="2027-03-02", startTime=start_time, endTime=end_time)


def test_full_course_refuses_an_enrolment(workspace, course, enrolment):
    assert enrol_new_student(workspace, course).json()["message"] == "Welding has none left: 1 of 1 places taken."


def test_completed_enrolment_frees_its_place(workspace, course, enrolment):
    workspace.close(enrolment)

    assert enrol_new_student(workspace, course).status_code == 201


def test_reopened_enrolment_needs_a_free_place(workspace, course, enrolment):
    workspace.close(enrolment)
    enrol_new_student(workspace, course)

    assert get_refusal(workspace.patch(enrolment, status="open")) == (422, "capacity_reached")


def test_student_enrols_once_in_a_course(workspace, course, student, enrolment):
    response = workspace.post("enrolment", course=course["id"], student=student["id"])

    assert get_refusal(response) == (422, "already_enrolled")


def test_enrolment_shows_its_progress(workspace, course, enrolment):
    lessons = [workspace.create("lesson", course=course["id"]) for _ in range(4)]

    response = workspace.patch(enrolment, data={"completedLessons": [lessons[0]["id"], lessons[0]["id"]]})

    assert response.json()["progress"] == {"fraction": 0.25, "label": "1 of 4 lessons done"}


def test_lesson_of_another_course_cannot_be_completed(workspace, enrolment):
    lesson = workspace.create("lesson", course=workspace.create("course", capacity=5)["id"])

    response = workspace.patch(enrolment, data={"completedLessons": [lesson["id"]]})

    assert get_refusal(response) == (422, "lesson_not_in_course")


def test_lesson_cannot_move_to_another_course(workspace, course):
    lesson = workspace.create("lesson", course=course["id"])

    response = workspace.patch(lesson, data={"course": workspace.create("course", capacity=5)["id"]})

    assert get_refusal(response) == (422, "field_fixed")


def test_enrolment_title_follows_the_students_name(workspace, student, enrolment):
    workspace.patch(student, title="Hana Mori")

    assert workspace.get(enrolment)["title"] == "Hana Mori"


def test_loans_cannot_exceed_copies(workspace, library_title, student):
    post_loan(workspace, library_title, student)

    assert get_refusal(post_loan(workspace, library_title, student)) == (422, "capacity_reached")


def test_returned_copy_can_be_lent_again(workspace, library_title, student):
    workspace.close(post_loan(workspace, library_title, student).json())

    assert post_loan(workspace, library_title, student).status_code == 201


def test_copies_cannot_drop_below_those_on_loan(workspace, library_title, student):
    post_loan(workspace, library_title, student)

    assert get_refusal(workspace.patch(library_title, data={"copies": 0})) == (422, "capacity_below_usage")


@pytest.mark.parametrize(("due_date", "expected_count"), [("2027-02-28", 1), ("2027-03-01", 0)])
def test_loan_is_overdue_after_its_due_date(workspace, library_title, student, due_date, expected_count):
    loan = post_loan(workspace, library_title, student, due_date).json()

    overdue_count = workspace.get_figures("education")["Overdue loans"]

    assert loan["isOverdue"] == len(workspace.list(isOverdue=True)) == overdue_count == expected_count


def test_returned_loan_is_not_overdue(workspace, library_title, student):
    loan = post_loan(workspace, library_title, student, "2027-02-01").json()

    assert workspace.close(loan).json()["isOverdue"] is False


def test_lab_bookings_cannot_overlap(workspace, lab):
    post_lab_booking(workspace, lab, "09:00", "11:00")

    response = post_lab_booking(workspace, lab, "10:59", "12:00")

    assert response.json()["message"] == "Materials lab is already booked from 09:00 to 11:00 on 2 March (Example)."


def test_lab_booking_can_start_when_another_ends(workspace, lab):
    post_lab_booking(workspace, lab, "09:00", "11:00")

    assert post_lab_booking(workspace, lab, "11:00", "12:00").status_code == 201


def test_lab_booking_must_end_after_it_starts(workspace, lab):
    assert get_refusal(post_lab_booking(workspace, lab, "11:00", "11:00")) == (422, "no_duration")
