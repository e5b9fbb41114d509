from datetime import timedelta

from crewfold.meetings.services import create_meeting
from crewfold.notifications.models import OutgoingMail
from dev.server.demo.company import DemoCompany

HANDOVER_NOTES = "Walk levels 4 to 12 with the consultant. Bring the snag list and the water test reports."
# Days from today, start hour, minutes, title, location, notes, and usernames with the organiser first.
MEETINGS = [
    (-6, 8, 30, "Toolbox talk: work at height", "Marina site gate", "", "joy omar bilal layla"),
    (-2, 11, 60, "Shop drawing review", "Drawing office", "", "omar priya layla"),
    (0, 9, 30, "Daily site coordination", "Marina site cabin", "", "omar bilal layla victor"),
    (0, 14, 60, "Facade handover review", "Tower B, level 4", HANDOVER_NOTES, "layla omar priya bilal daniel"),
    (1, 10, 45, "Dune Towers tender strategy", "Meeting room 1", "", "daniel sara khalid layla"),
    (3, 15, 60, "Cash flow review", "Meeting room 2", "", "meera khalid noor"),
    (5, 9, 90, "MEP clash workshop", "Marina site cabin", "", "victor omar layla yusuf"),
    (12, 11, 60, "Monthly safety committee", "Meeting room 1", "", "noor joy layla victor omar"),
]


def load_meetings(company: DemoCompany) -> None:
    for day_offset, hour, minutes, title, location, notes, usernames in MEETINGS:
        organiser, *invitees = (company.users[username] for username in usernames.split())
        start = company.organisation.get_day_start(company.today + timedelta(days=day_offset)) + timedelta(hours=hour)
        create_meeting(
            actor=organiser,
            title=title,
            start=start,
            end=start + timedelta(minutes=minutes),
            location=location,
            notes=notes,
            invitee_ids=[invitee.employee_id for invitee in invitees],
        )
    # The demo's addresses do not exist.
    OutgoingMail.objects.filter(organisation=company.organisation).delete()
