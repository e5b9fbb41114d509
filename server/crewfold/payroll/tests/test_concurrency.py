import multiprocessing
import os
import signal
from datetime import UTC, datetime

import pytest
from django.db import connection

from crewfold.finance.models import LedgerEntry
from crewfold.overtime.models import OvertimeRequest
from crewfold.overtime.tests.factories import create_approved_overtime
from crewfold.payroll.models import MonthEnd, PayrollRun, Payslip
from crewfold.payroll.services import drafts
from crewfold.payroll.tasks import close_due_months
from crewfold.payroll.tests.factories import create_paid_user
from tests.api import create_client, get_status_codes, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_creates_give_one_run_and_one_journal(organisation, payroll):
    create_paid_user(organisation)

    responses = run_concurrently(*[payroll.send_calculate] * 3)

    assert get_status_codes(responses) == [200, 200, 201]
    assert [model.objects.count() for model in (PayrollRun, Payslip, LedgerEntry)] == [1, 2, 1]


def test_concurrent_posts_and_a_recalculation_give_one_set_of_journals(organisation, payroll):
    create_paid_user(organisation)
    run = payroll.calculate()

    *posts, _ = run_concurrently(*[lambda: payroll.send_post(run)] * 3, payroll.send_calculate)

    assert get_status_codes(posts) == [200, 409, 409]
    assert sorted(LedgerEntry.objects.values_list("status", "amount")) == [("posted", 1750), ("posted", 30000)]


def test_overtime_is_either_paid_or_cancelled_when_both_race(organisation, hr, payroll):
    request_id = create_approved_overtime(create_paid_user(organisation), hr, "2027-03-01", compensation="cash")
    run = payroll.calculate()

    run_concurrently(lambda: payroll.send_post(run), lambda: create_client(hr).post(f"/overtime/{request_id}/cancel"))

    outcome = (PayrollRun.objects.get().status, OvertimeRequest.objects.get().status)
    assert outcome in {("posted", "approved"), ("draft", "cancelled")}


def close_month_until_killed(organisation_id):
    """Runs in a child process, which is killed after it has written the payslips."""
    drafts.update_gratuity_journal = lambda run: os.kill(os.getpid(), signal.SIGKILL)
    close_due_months(organisation_id)


def test_killed_worker_leaves_no_partial_run_and_the_next_attempt_completes(organisation, clock):
    create_paid_user(organisation)
    clock.move_to(datetime(2027, 3, 31, 5, tzinfo=UTC))
    # A forked process must not share the parent's connections.
    connection.close()
    connection.close_pool()
    worker = multiprocessing.get_context("fork").Process(target=close_month_until_killed, args=[organisation.id])

    worker.start()
    worker.join()

    assert worker.exitcode == -signal.SIGKILL
    assert not any(model.objects.exists() for model in (PayrollRun, Payslip, LedgerEntry, MonthEnd))
    close_due_months(organisation.id)
    assert PayrollRun.objects.get().net == 30000
