from datetime import date, datetime, time, timedelta

from django.utils.timezone import now

from crewfold.attendance.models import AttendanceEvent, EventStatus, EventType, Geofence
from crewfold.attendance.services.manual_shifts import submit_correction
from crewfold.core.dates import list_working_dates
from crewfold.leave.selectors import get_approved_leave
from crewfold.organisations.selectors import get_holiday_dates
from crewfold.people.models import Employee
from dev.server.demo.company import UNENROLLED_USERNAME, DemoCompany
from dev.server.face_matcher import FIXED_SCORE

SITES = [("Marina site", 25.0805, 55.1403, 200), ("Al Quoz workshop", 25.1279, 55.2326, 150)]
HISTORY_DAYS = 45
# This login has no event today, so that it can try a check-in.
NOT_CHECKED_IN_USERNAME = "omar"


def build_event(
    employee: Employee, site: Geofence, *, day: date, at: datetime, check_in: AttendanceEvent | None
) -> AttendanceEvent:
    return AttendanceEvent(
        organisation_id=employee.organisation_id,
        employee=employee,
        type=EventType.OUT if check_in else EventType.IN,
        at=at,
        created_at=at,
        shift_date=day,
        status=EventStatus.ACCEPTED,
        check_in=check_in,
        lat=site.lat + 0.0003,
        lng=site.lng,
        accuracy_m=12,
        geofence=site,
        geofence_name=site.name,
        distance_m=33,
        face_score=FIXED_SCORE,
    )


def load_exceptions(company: DemoCompany, *, site: Geofence) -> None:
    """Add what needs attention: a forgotten check-out with its correction, rejections and an offline event."""
    events = AttendanceEvent.objects.filter(organisation=company.organisation, shift_date__lt=company.today)

    def get_latest_event(username: str, event_type: str) -> AttendanceEvent:
        return events.filter(employee=company.users[username].employee, type=event_type).latest("at")

    forgotten = get_latest_event("arjun", EventType.OUT)
    forgotten.delete()
    submit_correction(
        actor=company.users["arjun"],
        day=forgotten.shift_date,
        check_in_time=time(7, 10),
        check_out_time=time(16, 0),
        reason="My battery died before I could check out.",
    )
    offline = get_latest_event("marco", EventType.IN)
    events.filter(id=offline.id).update(is_offline=True, created_at=offline.at + timedelta(hours=3))
    rejections: list[tuple[str, str, int, float]] = [
        ("omar", "outside geofence", 510, FIXED_SCORE),
        ("imran", "face not recognised", 40, 0.62),
    ]
    for username, reason, distance_m, face_score in rejections:
        accepted = get_latest_event(username, EventType.IN)
        at = accepted.at - timedelta(minutes=8)
        event = build_event(accepted.employee, site, day=accepted.shift_date, at=at, check_in=None)
        event.status, event.reason = EventStatus.REJECTED, reason
        event.distance_m, event.face_score = distance_m, face_score
        event.save()


def load_attendance(company: DemoCompany) -> None:
    organisation, today = company.organisation, company.today
    marina, workshop = (
        Geofence.objects.create(organisation=organisation, name=name, lat=lat, lng=lng, radius_m=radius_m)
        for name, lat, lng, radius_m in SITES
    )
    start_date = today - timedelta(days=HISTORY_DAYS)
    holidays = get_holiday_dates(organisation=organisation, start_date=start_date, end_date=today)
    approved_leave = list(get_approved_leave(organisation_id=organisation.id, start_date=start_date, end_date=today))
    events = []
    for day in list_working_dates(start_date, today, working_days=organisation.working_days, holidays=holidays):
        away_ids = {leave.employee_id for leave in approved_leave if leave.start_date <= day <= leave.end_date}
        for username, user in company.users.items():
            is_skipped = username == UNENROLLED_USERNAME or (username == NOT_CHECKED_IN_USERNAME and day == today)
            if is_skipped or user.employee_id in away_ids or company.random.random() < 0.005:
                continue
            site = workshop if user.employee.department == "Workshop" else marina
            started_at = organisation.get_day_start(day) + timedelta(minutes=company.random.randint(420, 480))
            ended_at = started_at + timedelta(minutes=company.random.randint(450, 560))
            check_in = build_event(user.employee, site, day=day, at=started_at, check_in=None)
            check_out = build_event(user.employee, site, day=day, at=ended_at, check_in=check_in)
            events += [event for event in (check_in, check_out) if event.at <= now()]
    AttendanceEvent.objects.bulk_create(events)
    load_exceptions(company, site=marina)
