import pytest

from crewfold.devices.tests.sensor import Sensor


@pytest.fixture
def sensor(admin):
    return Sensor(admin)
