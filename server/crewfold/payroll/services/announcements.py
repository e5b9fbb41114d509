"""Tells employees that their payslip is ready. A notice names the month, and never an amount."""

from uuid import UUID

from django.db import transaction

from crewfold.core.formatting import format_month
from crewfold.notifications.live import publish_stale_paths
from crewfold.notifications.models import Notice, NoticeTarget
from crewfold.notifications.services import NOTICE_PATHS
from crewfold.organisations.models import Role
from crewfold.payroll.models import PendingAnnouncement
from crewfold.people.selectors import get_active_users


@transaction.atomic
def announce_run(announcement_id: UUID) -> None:
    announcements = PendingAnnouncement.objects.select_related("run__organisation")
    announcement = announcements.select_for_update(of=["self"], skip_locked=True).filter(id=announcement_id).first()
    if announcement is None:
        return
    run = announcement.run
    title = f"Your payslip for {format_month(run.month)} is ready"
    recipients = get_active_users(run.organisation).filter(employee__payslips__run=run)
    notices = [
        Notice(
            organisation_id=run.organisation_id,
            user_id=user_id,
            title=title,
            target=NoticeTarget.PAYSLIP,
            target_id=payslip_id,
        )
        for user_id, payslip_id in recipients.values_list("id", "employee__payslips__id")
    ]
    Notice.objects.bulk_create(notices)
    announcement.delete()
    # One message per role reaches everyone, where one per user would be thousands.
    publish_stale_paths([*NOTICE_PATHS, "/payslips"], organisation_id=run.organisation_id, roles=list(Role))
