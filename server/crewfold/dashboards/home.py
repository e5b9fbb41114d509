"""Everything that Home shows, in a fixed number of queries."""

from collections.abc import Callable
from typing import Any

from django.db.models import Count, Min

from crewfold.approvals.selectors import get_requests_to_decide
from crewfold.attendance.selectors.summary import get_attendance_summary
from crewfold.attendance.selectors.team import build_team_figures
from crewfold.bundles.selectors import build_bundle_figures
from crewfold.core.queries import Figures
from crewfold.crm.selectors import build_crm_figures
from crewfold.dashboards.setup import build_setup_figures
from crewfold.devices.selectors import build_device_figures
from crewfold.finance.selectors import build_finance_figures
from crewfold.inventory.selectors import build_inventory_figures
from crewfold.leave.selectors import build_leave_figures
from crewfold.letters.selectors import build_letter_figures
from crewfold.meetings.selectors import get_next_meeting
from crewfold.notifications.selectors import build_notice_figures
from crewfold.organisations.models import Module, Organisation, Role
from crewfold.payroll.selectors.payslips import build_payroll_figures
from crewfold.people.models import User
from crewfold.people.selectors import build_people_figures
from crewfold.projects.selectors import build_project_figures
from crewfold.timesheets.selectors import build_timesheet_figures

# Each returns scalar subqueries for the tile captions that the actor may see. One statement evaluates them all.
FIGURE_BUILDERS: list[Callable[[User], Figures]] = [
    build_crm_figures,
    build_bundle_figures,
    build_device_figures,
    build_finance_figures,
    build_inventory_figures,
    build_leave_figures,
    build_letter_figures,
    build_notice_figures,
    build_payroll_figures,
    build_people_figures,
    build_setup_figures,
    build_team_figures,
    build_project_figures,
    build_timesheet_figures,
]


def get_figures(actor: User) -> dict[str, Any]:
    figures = {name: value for build_figures in FIGURE_BUILDERS for name, value in build_figures(actor).items()}
    return dict(Organisation.objects.values("id", **figures).get(id=actor.organisation_id))


def get_approvals(actor: User) -> dict[str, Any] | None:
    if not actor.has_role(Role.MANAGER, Role.HR):
        return None
    return get_requests_to_decide(actor).aggregate(count=Count("pk"), oldest_at=Min("created_at"))


def get_home(actor: User) -> dict[str, object]:
    return {
        "today": actor.organisation.get_today(),
        "attendance": get_attendance_summary(actor) if actor.organisation.has_module(Module.ATTENDANCE) else None,
        "approvals": get_approvals(actor),
        "next_meeting": get_next_meeting(actor),
        "figures": get_figures(actor),
    }
