from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crewfold.core.money import round_money


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [("2.665", "AED", "2.67"), ("-2.665", "AED", "-2.67"), ("2.6645", "KWD", "2.665"), ("2.5", "JPY", "3")],
)
def test_round_money_rounds_half_up_to_the_minor_unit(amount, currency, expected):
    assert str(round_money(Decimal(amount), currency)) == expected


@given(st.decimals(min_value=-(10**11), max_value=10**11, places=8))
def test_round_money_moves_an_amount_by_at_most_half_a_minor_unit(amount):
    assert abs(round_money(amount, "AED") - amount) <= Decimal("0.005")
