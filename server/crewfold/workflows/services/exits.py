"""What happens once an employee's last day has passed. Their history is never deleted."""

from django.db import transaction
from django.utils.timezone import now

from crewfold.approvals.models import RequestStatus
from crewfold.approvals.services import REQUEST_PATHS
from crewfold.attendance.services.faces import reset_face
from crewfold.audit.models import AuditCategory, AuditEntry
from crewfold.audit.services import build_audit_entry, record_audit_entry, save_audited_changes
from crewfold.meetings.services import cancel_upcoming_meetings, withdraw_upcoming_invitations
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Organisation, Role
from crewfold.people.locks import lock_all_employees, lock_organisation
from crewfold.people.models import Employee, EmployeeStatus, User
from crewfold.people.selectors import is_in_reporting_line
from crewfold.people.services.employees import publish_people_change
from crewfold.people.tokens import end_all_sessions


def reassign_reports(*, actor: User | None, leaver: Employee) -> None:
    """Hand the direct reports to the successor, or to the leaver's manager when there is no active successor."""
    successor = leaver.successor if leaver.successor and leaver.successor.status == EmployeeStatus.ACTIVE else None
    if successor and is_in_reporting_line(employee=successor, head=leaver):
        # The successor moves up first: otherwise they would manage their own manager.
        changes = {"manager": leaver.manager}
        save_audited_changes(successor, changes, actor=actor, category=AuditCategory.PEOPLE, action="Changed manager")
    new_manager = successor or leaver.manager
    reports = Employee.objects.filter(manager=leaver).exclude(status=EmployeeStatus.EXITED)
    AuditEntry.objects.bulk_create(
        build_audit_entry(
            actor=actor,
            category=AuditCategory.PEOPLE,
            action="Changed manager",
            subject=report,
            before={"manager": leaver.name},
            after={"manager": new_manager.name if new_manager else None},
        )
        for report in reports
    )
    reports.update(manager=new_manager)


def cancel_pending_requests(*, actor: User | None, leaver: Employee) -> None:
    """A pending request has moved no balance and no pay, so only its status changes."""
    requests = leaver.requests.filter(status=RequestStatus.PENDING)
    for request in requests:
        record_audit_entry(
            actor=actor,
            category=AuditCategory.REQUESTS,
            action=f"Cancelled {request.kind} at exit",
            subject=leaver,
            before={"request": str(request), "status": RequestStatus.PENDING},
            after={"request": str(request), "status": RequestStatus.CANCELLED},
        )
    requests.update(status=RequestStatus.CANCELLED, cancelled_by=actor.employee if actor else None, cancelled_at=now())


def apply_exit(*, actor: User | None, leaver: Employee) -> None:
    """Apply the effects of `leaver` becoming exited. The caller holds the organisation and employee locks."""
    reassign_reports(actor=actor, leaver=leaver)
    cancel_pending_requests(actor=actor, leaver=leaver)
    cancel_upcoming_meetings(leaver)
    withdraw_upcoming_invitations(leaver)
    if hasattr(leaver, "user"):
        # The user's row is locked before its sessions, as in a password change.
        reset_face(actor=actor, user=leaver.user)
        end_all_sessions(leaver.user)
    publish_people_change(leaver)
    publish_stale_paths(REQUEST_PATHS, organisation_id=leaver.organisation_id, roles=[Role.HR, Role.MANAGER])


@transaction.atomic
def complete_exits(organisation: Organisation) -> None:
    """Complete every exit whose last day has passed in the organisation's timezone."""
    leavers = Employee.objects.filter(
        organisation=organisation, status=EmployeeStatus.ACTIVE, exit_date__lt=organisation.get_today()
    ).order_by("exit_date", "id")
    if not leavers.exists():
        return
    lock_organisation(organisation)
    lock_all_employees(organisation)
    # Each exit can change the next leaver's manager, so they are loaded one at a time.
    while leaver := leavers.first():
        changes = {"status": EmployeeStatus.EXITED}
        save_audited_changes(leaver, changes, actor=None, category=AuditCategory.PEOPLE, action="Completed exit")
        apply_exit(actor=None, leaver=leaver)
