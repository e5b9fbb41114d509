from datetime import timedelta

from django.utils.timezone import now

from crewfold.notifications.models import Notice
from dev.server.demo.company import DemoCompany

UNREAD_COUNT = 3
NOTICE_INTERVAL = timedelta(hours=4, minutes=37)


def backdate_notices(company: DemoCompany) -> None:
    """Spread the notices that the other modules caused over the past days, and leave each user's newest unread."""
    for user in company.users.values():
        notices = list(Notice.objects.filter(user=user).order_by("-created_at"))
        for index, notice in enumerate(notices):
            notice.created_at = now() - index * NOTICE_INTERVAL
            notice.read_at = None if index < UNREAD_COUNT else now()
        Notice.objects.bulk_update(notices, ["created_at", "read_at"])
