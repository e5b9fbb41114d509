from datetime import UTC, datetime

from crewfold.organisations.models import Module
from crewfold.payroll.models import PayrollRun
from crewfold.payroll.tasks import schedule_month_ends
from crewfold.payroll.tests.factories import create_paid_user, set_basic


def run_task_at(clock, *date_and_time):
    clock.move_to(datetime(*date_and_time, tzinfo=UTC))
    schedule_month_ends()


def list_run_months():
    return [f"{run.month:%Y-%m}" for run in PayrollRun.objects.order_by("month")]


def test_task_creates_nothing_before_the_last_local_day(organisation, clock):
    run_task_at(clock, 2027, 3, 30, 19, 5)

    assert list_run_months() == []


def test_task_creates_the_draft_on_the_last_local_day(organisation, clock):
    create_paid_user(organisation, 30000)

    run_task_at(clock, 2027, 3, 30, 20, 5)

    run = PayrollRun.objects.get()
    assert (run.status, run.net, run.gratuity_journal.amount) == ("draft", 30000, 1750)


def test_task_catches_up_from_the_month_in_which_the_organisation_was_created(organisation, clock):
    create_paid_user(organisation)

    run_task_at(clock, 2027, 6, 2)

    assert list_run_months() == ["2027-03", "2027-04", "2027-05"]


def test_task_recalculates_an_early_draft_once(organisation, payroll, clock):
    user = create_paid_user(organisation, 3000)
    payroll.calculate()
    create_paid_user(organisation, 1000)
    run_task_at(clock, 2027, 3, 31, 5)
    set_basic(user, 9000, "2027-03")

    run_task_at(clock, 2027, 3, 31, 6)

    assert PayrollRun.objects.get().net == 4000


def test_task_moves_past_a_month_that_was_posted_early(payroll, clock):
    payroll.post()

    run_task_at(clock, 2027, 5, 1)

    assert list_run_months() == ["2027-03", "2027-04"]


def test_months_that_ended_while_payroll_was_disabled_get_no_run(organisation, clock):
    organisation.enabled_modules = [Module.HR]
    organisation.save()
    run_task_at(clock, 2027, 5, 10)
    organisation.enabled_modules = [Module.HR, Module.PAYROLL]
    organisation.save()

    run_task_at(clock, 2027, 5, 31)

    assert list_run_months() == ["2027-05"]
