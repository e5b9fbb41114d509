"""Serializer fields that refuse values the database or date arithmetic cannot hold."""

import math
from datetime import date, datetime
from decimal import Decimal, InvalidOperation
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewfold.core.money import round_money

MIN_YEAR = 1900
MAX_YEAR = 2200
MAX_AMOUNT = Decimal(10**11)


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.", code="rule")


class DateField(serializers.DateField):
    def get_validators(self) -> list[Any]:
        return [validate_year]


class DateTimeField(serializers.DateTimeField):
    def get_validators(self) -> list[Any]:
        return [validate_year]

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            raise serializers.ValidationError("Include the UTC offset in the timestamp.")
        return super().enforce_timezone(value)


@extend_schema_field({"type": "string", "pattern": r"^\d{4}-\d{2}$"})
class MonthField(DateField):
    """`YYYY-MM` in the API, and the first day of that month in Python."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%Y-%m", input_formats=["%Y-%m"], **kwargs)


class FloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class DecimalField(serializers.DecimalField):
    def to_internal_value(self, data: Any) -> Decimal:
        try:
            return super().to_internal_value(data)
        except InvalidOperation as error:
            # DRF quantises before it checks `max_value`, which fails beyond the decimal context's precision.
            raise serializers.ValidationError("This number is too large.", code="max_value") from error

    def to_representation(self, value: Any) -> Any:
        """Emit the JSON number directly: quantising each stored value again is the main cost of a list."""
        return float(value)


class MoneyField(DecimalField):
    """An amount, rounded on input to the organisation's currency. Pass `min_value` to allow negative amounts."""

    def __init__(self, **kwargs: Any) -> None:
        defaults = {"min_value": Decimal(0), "max_value": MAX_AMOUNT}
        super().__init__(**{**defaults, **kwargs, "max_digits": None, "decimal_places": None})

    def run_validation(self, data: Any = serializers.empty) -> Any:
        amount = super().run_validation(data)
        return None if amount is None else round_money(amount, self.context["request"].user.organisation.currency)
