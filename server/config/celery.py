"""The Celery application and its periodic tasks."""

import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

EVERY_MINUTE = crontab()
HOURLY = crontab(minute="5")
DAILY = crontab(minute="20", hour="1")

# Every periodic task is idempotent and catches up after downtime. One that changes several organisations enqueues a
# task for each, so that a failure or a lock in one does not hold up the others.
PERIODIC_TASKS = {
    "crewfold.workflows.tasks.create_queued_logins": EVERY_MINUTE,
    "crewfold.workflows.tasks.delete_spent_one_time_logins": HOURLY,
    "crewfold.organisations.tasks.delete_expired_receipts": DAILY,
    "crewfold.notifications.tasks.send_pending_mail": EVERY_MINUTE,
    "crewfold.timesheets.tasks.sync_queued_timecards": EVERY_MINUTE,
    "crewfold.notifications.tasks.delete_expired_notices": DAILY,
    "crewfold.people.tasks.delete_expired_sign_in_records": DAILY,
    "crewfold.workflows.tasks.complete_due_exits": HOURLY,
    "crewfold.leave.tasks.allocate_due_leave": EVERY_MINUTE,
    "crewfold.payroll.tasks.schedule_month_ends": HOURLY,
    "crewfold.payroll.tasks.announce_posted_runs": EVERY_MINUTE,
    "crewfold.attendance.tasks.delete_expired_selfies": HOURLY,
}

app = Celery("crewfold")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.conf.beat_schedule = {name: {"task": name, "schedule": schedule} for name, schedule in PERIODIC_TASKS.items()}
app.autodiscover_tasks()
