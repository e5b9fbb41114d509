from datetime import date

from django.db.models.functions import Length

from crewfold.core.compiled_queries import CompiledQuery
from crewfold.organisations.models import Holiday


@CompiledQuery
def select_holidays(*, name, start_date):
    holidays = Holiday.objects.filter(name=name, date__gte=start_date).exclude(date__year=2030)
    return holidays.annotate(name_length=Length("name")).order_by("date")


def create_holidays(organisation, *names):
    for day, name in enumerate(names, start=1):
        Holiday.objects.create(organisation=organisation, date=date(2027, 3, day), name=name)


def fetch_days(name, start_day=1):
    return [
        holiday.date.day for holiday in select_holidays.fetch_records(name=name, start_date=date(2027, 3, start_day))
    ]


def test_each_call_uses_its_own_arguments(organisation):
    create_holidays(organisation, "Eid", "Eid", "National Day")

    assert [fetch_days("Eid"), fetch_days("Eid", start_day=2), fetch_days("National Day")] == [[1, 2], [2], [3]]


def test_text_argument_stays_text(organisation):
    create_holidays(organisation, "Eid", "100%s' OR ''='")

    assert fetch_days("100%s' OR ''='") == [2]


def test_records_carry_their_annotations(organisation):
    create_holidays(organisation, "Eid")

    [holiday] = select_holidays.fetch_records(name="Eid", start_date=date(2027, 3, 1))

    assert holiday.name_length == 3
