from datetime import date, timedelta
from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from crewfold.leave.selectors import count_leave_days
from crewfold.leave.services.allocation import prorate_yearly_days

dates = st.dates(date(2027, 1, 1), date(2028, 12, 31))
lengths = st.integers(1, 120)
weeks = st.sets(st.integers(1, 7), min_size=1)
holiday_sets = st.sets(dates, max_size=40)
allowances = st.decimals(0, 366, places=2)


def count_days(start_date, date_count, working_days, holidays=(), half_day=False):
    return count_leave_days(
        start_date=start_date,
        end_date=start_date + timedelta(days=date_count - 1),
        half_day=half_day,
        working_days=working_days,
        holidays=holidays,
    )


@given(dates, st.integers(1, 52), weeks)
def test_whole_weeks_count_each_working_day_once(start_date, week_count, working_days):
    assert count_days(start_date, week_count * 7, working_days) == week_count * len(working_days)


@given(dates, lengths, lengths, weeks, holiday_sets)
def test_splitting_a_range_keeps_its_total(start_date, first_length, second_length, working_days, holidays):
    first_days = count_days(start_date, first_length, working_days, holidays)
    second_days = count_days(start_date + timedelta(days=first_length), second_length, working_days, holidays)

    assert first_days + second_days == count_days(start_date, first_length + second_length, working_days, holidays)


@given(dates, st.integers(0, 29), weeks)
def test_holiday_removes_a_day_only_on_a_working_day(start_date, offset, working_days):
    holiday = start_date + timedelta(days=offset)

    removed_days = count_days(start_date, 30, working_days) - count_days(start_date, 30, working_days, {holiday})

    assert removed_days == int(holiday.isoweekday() in working_days)


@given(dates, weeks, holiday_sets)
def test_half_day_is_half_of_that_date(day, working_days, holidays):
    assert count_days(day, 1, working_days, holidays, half_day=True) * 2 == count_days(day, 1, working_days, holidays)


@given(allowances, dates, dates)
def test_later_joiner_never_gets_more_days(yearly_days, first_date, second_date):
    earlier_days, later_days = (
        prorate_yearly_days(yearly_days, join_date=join_date, year=2028)
        for join_date in sorted([first_date, second_date])
    )

    assert Decimal(0) <= later_days <= earlier_days <= yearly_days
