from datetime import date
from uuid import UUID

from django.db.models import F, Q, QuerySet

from crewfold.approvals.models import RequestStatus
from crewfold.overtime.models import Compensation, OvertimeRequest


def get_unpaid_cash_overtime(*, organisation_id: UUID, end_date: date) -> QuerySet[OvertimeRequest]:
    """Return the approved cash overtime dated up to `end_date` that no posted run has paid.

    Overtime that was approved in advance for a date after the employee's exit was never worked, and is left out.
    """
    return OvertimeRequest.objects.filter(
        Q(employee__exit_date=None) | Q(employee__exit_date__gte=F("start_date")),
        organisation_id=organisation_id,
        status=RequestStatus.APPROVED,
        compensation=Compensation.CASH,
        payroll_run_id=None,
        start_date__lte=end_date,
    )
