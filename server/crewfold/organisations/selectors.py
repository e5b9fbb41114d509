from datetime import date

from django.apps import apps
from django.db.models import Q

from crewfold.core.model_fields import MoneyField
from crewfold.organisations.models import Holiday, Organisation, OrganisationRecord


def get_holiday_dates(*, organisation: Organisation, start_date: date, end_date: date) -> set[date]:
    holidays = Holiday.objects.filter(organisation=organisation, date__range=(start_date, end_date))
    return set(holidays.values_list("date", flat=True))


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
