from datetime import date
from typing import Any
from uuid import UUID

from django.apps import apps
from django.db.models import Q, QuerySet

from crewfold.core.compiled_queries import CompiledQuery
from crewfold.core.model_fields import MoneyField
from crewfold.organisations.models import Holiday, Organisation, OrganisationRecord


@CompiledQuery
def select_holiday_dates(*, organisation_id: UUID, start_date: date, end_date: date) -> QuerySet[Holiday, Any]:
    holidays = Holiday.objects.filter(organisation_id=organisation_id, date__range=(start_date, end_date))
    return holidays.values_list("date")


def get_holiday_dates(*, organisation: Organisation, start_date: date, end_date: date) -> set[date]:
    rows = select_holiday_dates.fetch_rows(organisation_id=organisation.id, start_date=start_date, end_date=end_date)
    return {day for (day,) in rows}


def has_recorded_money(organisation: Organisation) -> bool:
    """Return whether any money column of any of the organisation's records holds a non-zero amount."""
    for model in apps.get_models():
        columns = [field.name for field in model._meta.fields if isinstance(field, MoneyField)]
        if columns and issubclass(model, OrganisationRecord):
            has_amount = Q(
                *[(f"{column}__{lookup}", 0) for column in columns for lookup in ("gt", "lt")], _connector=Q.OR
            )
            if model._default_manager.filter(has_amount, organisation=organisation).exists():
                return True
    return False
