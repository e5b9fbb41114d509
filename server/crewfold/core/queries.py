"""Scalar subqueries, which let one statement return figures from several tables."""

from decimal import Decimal
from typing import Any

from django.db.models import DecimalField, F, Func, IntegerField, QuerySet, Subquery, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import Coalesce

# Expressions by name, for `annotate` or `values`.
Figures = dict[str, Combinable]


def build_count_subquery(queryset: QuerySet[Any]) -> Subquery:
    row_count = Func(template="COUNT(*)", output_field=IntegerField())
    return Subquery(queryset.order_by().values(row_count=row_count))


def build_sum_subquery(queryset: QuerySet[Any], column: str) -> Coalesce:
    """Sum a decimal `column` over `queryset`; 0 when it is empty."""
    column_sum = Func(F(column), function="SUM", output_field=DecimalField())
    return Coalesce(Subquery(queryset.order_by().values(column_sum=column_sum)), Value(Decimal(0)))
