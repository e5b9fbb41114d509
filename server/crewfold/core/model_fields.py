"""Column types that several domains share."""

from decimal import Decimal
from typing import Any

from django.db import models


class MoneyField(models.DecimalField[Decimal | int, Decimal]):
    """An amount in the organisation's currency. Three decimals cover KWD, BHD and OMR."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **{"max_digits": 18, "decimal_places": 3, **kwargs})
