"""A periodic task's failure in one organisation does not stop its work in another."""

from unittest.mock import Mock

import pytest

from crewfold.leave.models import LeaveType
from crewfold.leave.tasks import allocate_due_leave
from crewfold.payroll.tasks import announce_posted_runs
from crewfold.timesheets.models import SyncStatus, Timecard
from crewfold.timesheets.tasks import sync_queued_timecards
from crewfold.workflows.tasks import complete_due_exits
from tests.api import create_client


@pytest.fixture
def break_service(settings, monkeypatch):
    """Replaces a service with one that raises. As under a worker, a task's exception does not reach its sender."""
    settings.CELERY_TASK_EAGER_PROPAGATES = False

    def replace_service(path):
        service = Mock(side_effect=RuntimeError("service failed"))
        monkeypatch.setattr(path, service)
        return service

    return replace_service


def test_leave_allocation_continues_after_a_failure(hr, outsider, break_service):
    LeaveType.objects.update(allocation_year=2026)
    service = break_service("crewfold.leave.tasks.allocate_yearly_leave")

    allocate_due_leave()

    assert service.call_count == 2


def test_exits_continue_after_a_failure(hr, outsider, break_service):
    service = break_service("crewfold.workflows.tasks.complete_exits")

    complete_due_exits()

    assert service.call_count == 2


def test_payslip_announcements_continue_after_a_failure(hr, outsider, break_service):
    for client in (create_client(hr), create_client(outsider)):
        run = client.post("/payroll/runs", {"month": "2020-01"}).json()
        client.post(f"/payroll/runs/{run['id']}/post", {})
    service = break_service("crewfold.payroll.tasks.announce_run")

    announce_posted_runs()

    assert service.call_count == 2


def test_timecard_syncs_continue_after_a_failure(hr, outsider, break_service):
    for user in (hr, outsider):
        owner = {"organisation": user.organisation, "employee": user.employee}
        Timecard.objects.create(layout={}, sync_status=SyncStatus.QUEUED, **owner)
    service = break_service("crewfold.timesheets.tasks.run_queued_sync")

    sync_queued_timecards()

    assert service.call_count == 2
