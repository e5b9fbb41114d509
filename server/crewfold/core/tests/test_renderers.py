import json
from datetime import UTC, date, datetime, time
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from django.utils.safestring import SafeString
from django.utils.translation import gettext_lazy
from rest_framework.renderers import JSONRenderer

from crewfold.core.renderers import JsonRenderer
from crewfold.organisations.models import Role


@pytest.mark.parametrize(
    "value",
    [
        datetime(2027, 3, 8, 7, 0, tzinfo=UTC),
        datetime(2027, 3, 8, 7, 0, 1, 250, tzinfo=ZoneInfo("Asia/Dubai")),
        date(2027, 3, 8),
        time(7, 30),
        Decimal("17.500"),
        UUID(int=1),
        10**30,
        Role.HR,
        SafeString("<p>عمر</p>"),
        gettext_lazy("Not allowed"),
    ],
    ids=repr,
)
def test_value_is_encoded_as_by_the_framework_renderer(value):
    data = {"value": value}

    assert json.loads(JsonRenderer().render(data)) == json.loads(JSONRenderer().render(data))
