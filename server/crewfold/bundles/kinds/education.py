"""Entity management, learning management, e-learning, the e-library and the e-lab."""

from dataclasses import replace
from decimal import Decimal

from crewfold.bundles.definitions import Bundle, Figure, Kind
from crewfold.bundles.fields import (
    DateField,
    EmployeeField,
    ItemField,
    ItemsField,
    NumberField,
    TextField,
    TimeField,
    UrlField,
)
from crewfold.bundles.kinds.education_rules import (
    COURSE_PLACES,
    LIBRARY_COPIES,
    check_enrolment,
    measure_enrolments,
    reserve_lab,
)
from crewfold.bundles.kinds.shared_fields import DUE_DATE, NOTES, PHONE
from crewfold.bundles.queries import count_items, count_overdue_items
from crewfold.organisations.models import Module

CAMPUS_FIELD = ItemField("campus", "Campus", kind="campus", is_summary=True)
COURSE_FIELD = ItemField("course", "Course", kind="course", is_required=True, is_fixed=True, is_summary=True)
STUDENT_FIELD = ItemField("student", "Student", kind="student", is_required=True, is_fixed=True)

CAMPUS = Kind(
    key="campus",
    name="Campus",
    plural_name="Campuses",
    icon="office-building-outline",
    code_prefix="CA",
    status_labels=("Open", "In term", "Closed"),
    start_label="Start term",
    close_label="Close campus",
    title_label="Name",
    fields=[TextField("address", "Address", is_summary=True), EmployeeField("head", "Head of campus"), NOTES],
    ordering="title",
)
STUDENT = Kind(
    key="student",
    name="Student",
    plural_name="Students",
    icon="account-school-outline",
    code_prefix="ST",
    status_labels=("Admitted", "Studying", "Left"),
    start_label="Start studies",
    close_label="Mark as left",
    title_label="Name",
    fields=[CAMPUS_FIELD, PHONE, TextField("guardian", "Parent or guardian"), NOTES],
    ordering="title",
)
COURSE = Kind(
    key="course",
    name="Course",
    plural_name="Courses",
    icon="school-outline",
    code_prefix="CO",
    status_labels=("Enrolling", "Running", "Finished"),
    start_label="Start course",
    close_label="Finish",
    title_label="Name",
    fields=[
        CAMPUS_FIELD,
        EmployeeField("teacher", "Teacher", is_summary=True),
        NumberField("capacity", "Places", min_value=Decimal(1), is_required=True),
        DateField("startDate", "Starts"),
        TextField("description", "Description", is_multiline=True),
    ],
    ordering="title",
    check_rules=COURSE_PLACES.check_limit,
    measure_progress=COURSE_PLACES.measure_usage,
)
LESSON = Kind(
    key="lesson",
    name="Lesson",
    plural_name="Lessons",
    icon="play-box-outline",
    code_prefix="LE",
    status_labels=("Planned", "Teaching", "Taught"),
    start_label="Start teaching",
    close_label="Mark taught",
    title_label="Topic",
    fields=[
        COURSE_FIELD,
        UrlField("materialUrl", "Material", hint="A link to a video, slides or a document."),
        NumberField("minutes", "Length", min_value=Decimal(1), max_value=Decimal(1440), unit="min", is_summary=True),
        NOTES,
    ],
    ordering="number",
)
ENROLMENT = Kind(
    key="enrolment",
    name="Enrolment",
    plural_name="Enrolments",
    icon="account-check-outline",
    code_prefix="EN",
    status_labels=("Enrolled", "Studying", "Completed"),
    start_label="Start",
    close_label="Complete",
    title_label="Student",
    title_from="student",
    fields=[
        STUDENT_FIELD,
        COURSE_FIELD,
        ItemsField("completedLessons", "Lessons done", kind=LESSON.key, within="course"),
        NOTES,
    ],
    check_rules=check_enrolment,
    measure_progress=measure_enrolments,
)
LIBRARY_TITLE = Kind(
    key="library_title",
    name="Library title",
    plural_name="Library titles",
    icon="bookshelf",
    code_prefix="LT",
    status_labels=("In catalogue", "Under review", "Withdrawn"),
    start_label="Review",
    close_label="Withdraw",
    title_label="Title",
    fields=[
        TextField("author", "Author", is_summary=True),
        NumberField("copies", "Copies", is_required=True, hint="Enter 0 for a title that is only online."),
        UrlField("materialUrl", "Online edition"),
        CAMPUS_FIELD,
    ],
    ordering="title",
    check_rules=LIBRARY_COPIES.check_limit,
    measure_progress=LIBRARY_COPIES.measure_usage,
)
LOAN = Kind(
    key="loan",
    name="Loan",
    plural_name="Loans",
    icon="book-arrow-right-outline",
    code_prefix="LN",
    status_labels=("Reserved", "On loan", "Returned"),
    start_label="Hand out",
    close_label="Mark returned",
    title_label="Title",
    title_from="libraryTitle",
    fields=[
        ItemField("libraryTitle", "Title", kind=LIBRARY_TITLE.key, is_required=True, is_fixed=True),
        replace(STUDENT_FIELD, is_summary=True),
        replace(DUE_DATE, is_required=True, default_day_offset=14),
    ],
    check_rules=LIBRARY_COPIES.check_holder,
)
LAB = Kind(
    key="lab",
    name="Lab",
    plural_name="Labs",
    icon="flask-outline",
    code_prefix="LA",
    status_labels=("In service", "Being repaired", "Out of service"),
    start_label="Start repair",
    close_label="Take out of service",
    title_label="Name",
    fields=[CAMPUS_FIELD, UrlField("materialUrl", "Virtual lab"), NOTES],
    ordering="title",
)
LAB_BOOKING = Kind(
    key="lab_booking",
    name="Lab booking",
    plural_name="Lab bookings",
    icon="calendar-clock-outline",
    code_prefix="LB",
    status_labels=("Booked", "In session", "Finished"),
    start_label="Start session",
    close_label="Finish",
    title_label="Purpose",
    fields=[
        ItemField("lab", "Lab", kind=LAB.key, is_required=True, is_summary=True),
        DateField("date", "Date", default_day_offset=0, is_required=True, is_summary=True),
        TimeField("startTime", "From", is_required=True, is_summary=True),
        TimeField("endTime", "To", is_required=True, is_summary=True),
        ItemField("course", "Course", kind=COURSE.key),
        EmployeeField("supervisor", "Supervisor"),
    ],
    check_rules=reserve_lab,
)

EDUCATION = Bundle(
    Module.EDUCATION,
    kinds=[COURSE, STUDENT, ENROLMENT, LESSON, LIBRARY_TITLE, LOAN, LAB_BOOKING, LAB, CAMPUS],
    figures=[
        Figure("Students", count_items(STUDENT.key)),
        Figure("Courses", count_items(COURSE.key)),
        Figure("Enrolments", count_items(ENROLMENT.key)),
        Figure("Overdue loans", count_overdue_items(LOAN.key)),
    ],
)
