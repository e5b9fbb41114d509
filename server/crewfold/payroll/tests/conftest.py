import pytest

from crewfold.payroll.tests.factories import PayrollClient


@pytest.fixture
def payroll(hr):
    return PayrollClient(hr)
