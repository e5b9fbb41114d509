from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.db.models import Max
from django.utils.timezone import now

from crewfold.core.errors import ConflictError, RuleError
from crewfold.core.fields import MAX_AMOUNT
from crewfold.core.money import round_money
from crewfold.estimations.documents import get_estimation_document
from crewfold.estimations.models import Estimation, EstimationLine, EstimationStatus, LineKind
from crewfold.people.locks import lock_organisation
from crewfold.people.models import User

LineValues = Sequence[Mapping[str, Any]]


def build_lines(estimation: Estimation, line_values: LineValues) -> list[EstimationLine]:
    organisation = estimation.organisation
    return [
        EstimationLine(
            organisation=organisation,
            estimation=estimation,
            index=index,
            amount=round_money(values["qty"] * values["rate"], organisation.currency),
            **values,
        )
        for index, values in enumerate(line_values)
    ]


def set_totals(estimation: Estimation, lines: Sequence[EstimationLine]) -> None:
    """Overhead lines itemise what `overhead_pct` covers, and add nothing."""
    subtotal = sum((line.amount for line in lines if line.kind != LineKind.OVERHEAD), Decimal(0))
    overhead_amount = round_money(subtotal * estimation.overhead_pct / 100, estimation.organisation.currency)
    total = subtotal + overhead_amount
    if total > MAX_AMOUNT:
        detail = f"total must be at most {MAX_AMOUNT}, got {total}"
        raise RuleError(
            "total_too_high", detail=detail, message="This total is too high. Check the quantities and rates."
        )
    estimation.subtotal, estimation.overhead_amount, estimation.total = subtotal, overhead_amount, total


def lock_draft(estimation: Estimation) -> None:
    """Lock and reload `estimation`, and refuse one that was sent."""
    estimation.refresh_from_db(from_queryset=Estimation.objects.select_for_update())
    if estimation.status == EstimationStatus.SENT:
        raise ConflictError(
            "already_sent",
            detail=f"estimation {estimation.id} has status sent",
            message="This estimation was sent, so it cannot be changed. Make a copy instead.",
        )


@transaction.atomic
def create_estimation(
    *, actor: User, lines: LineValues, status: str = EstimationStatus.DRAFT, **values: Any
) -> Estimation:
    lock_organisation(actor.organisation)
    highest = Estimation.objects.filter(organisation=actor.organisation).aggregate(number=Max("number", default=0))
    estimation = Estimation(
        organisation=actor.organisation, author=actor.employee, number=highest["number"] + 1, **values
    )
    new_lines = build_lines(estimation, lines)
    set_totals(estimation, new_lines)
    estimation.save(force_insert=True)
    EstimationLine.objects.bulk_create(new_lines)
    if status == EstimationStatus.SENT:
        mark_estimation_sent(estimation)
    return estimation


@transaction.atomic
def update_estimation(
    *, estimation: Estimation, lines: LineValues | None = None, status: str = EstimationStatus.DRAFT, **values: Any
) -> None:
    lock_draft(estimation)
    for name, value in values.items():
        setattr(estimation, name, value)
    current_lines = list(estimation.lines.all()) if lines is None else build_lines(estimation, lines)
    set_totals(estimation, current_lines)
    estimation.save()
    if lines is not None:
        estimation.lines.all().delete()
        EstimationLine.objects.bulk_create(current_lines)
    if status == EstimationStatus.SENT:
        mark_estimation_sent(estimation)


@transaction.atomic
def delete_estimation(estimation: Estimation) -> None:
    lock_draft(estimation)
    estimation.delete()


@transaction.atomic
def mark_estimation_sent(estimation: Estimation) -> None:
    lock_draft(estimation)
    estimation.sent_html = get_estimation_document(estimation).html
    estimation.status = EstimationStatus.SENT
    estimation.sent_at = now()
    estimation.save(update_fields=["sent_html", "status", "sent_at"])
