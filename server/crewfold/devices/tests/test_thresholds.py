from functools import partial

import pytest

from crewfold.bundles.models import BundleItem
from crewfold.bundles.tests.workspace import Workspace
from crewfold.devices.tests.sensor import build_reading
from tests.api import run_concurrently


@pytest.fixture(autouse=True)
def thresholds(sensor):
    sensor.set_thresholds(minValue=10, maxValue=80)


def close_job(operator):
    workspace = Workspace(operator)
    workspace.close(workspace.list()[0])


def test_readings_on_the_thresholds_open_no_job(sensor):
    sensor.post(build_reading(10, 2), build_reading(80, 1))

    assert not BundleItem.objects.exists()


@pytest.mark.parametrize(("value", "expected"), [(85, "Temperature above 80 °C"), (5, "Temperature below 10 °C")])
def test_crossing_opens_a_maintenance_job(sensor, value, expected):
    sensor.post(build_reading(value))

    job = BundleItem.objects.get()

    assert (job.kind, job.title, job.data["equipment"]) == ("maintenance_job", expected, "Oven 1")


def test_repeated_crossings_share_the_open_job(sensor):
    sensor.post(build_reading(85, 9), build_reading(90, 8), build_reading(70, 7), build_reading(85, 6))
    sensor.post(build_reading(70, 5), build_reading(95, 4))

    assert BundleItem.objects.count() == 1


def test_value_that_stays_out_of_range_opens_no_second_job(sensor, operator):
    sensor.post(build_reading(85, 2))
    close_job(operator)

    sensor.post(build_reading(86, 1))

    assert BundleItem.objects.count() == 1


def test_new_crossing_after_the_job_closes_opens_another(sensor, operator):
    sensor.post(build_reading(85, 3))
    close_job(operator)

    sensor.post(build_reading(70, 2), build_reading(86, 1))

    assert BundleItem.objects.count() == 2


def test_minimum_above_maximum_is_refused(sensor):
    assert sensor.set_thresholds(minValue=90, maxValue=80).json()["code"] == "thresholds_reversed"


@pytest.mark.django_db(transaction=True)
def test_concurrent_batches_open_one_job(sensor):
    run_concurrently(*(partial(sensor.post, build_reading(85, index)) for index in range(3)))

    assert BundleItem.objects.count() == 1
