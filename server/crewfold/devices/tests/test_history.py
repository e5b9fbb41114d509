import pytest

from crewfold.devices.tests.sensor import Sensor, build_reading
from tests.api import create_client


def list_intervals(sensor, period):
    history = sensor.admin_client.get(f"{sensor.path}/history?metric=temperature&period={period}").json()
    return [(row["minValue"], row["mean"], row["maxValue"], row["readingCount"]) for row in history["intervals"]]


def test_interval_has_the_lowest_mean_and_highest_of_its_readings(sensor):
    sensor.post(build_reading(10, 0), build_reading(40, 5), build_reading(10, 23), build_reading(7, 24))

    assert list_intervals(sensor, "day") == [(7, 7, 7, 1), (10, 20, 40, 3)]


@pytest.mark.parametrize(("period", "expected_count"), [("hour", 1), ("day", 2), ("week", 3), ("month", 4)])
def test_history_covers_only_its_period(sensor, period, expected_count):
    sensor.post(*(build_reading(20, hours * 60) for hours in (0, 2, 48, 240, 721)))

    assert sum(reading_count for *_, reading_count in list_intervals(sensor, period)) == expected_count


def test_history_leaves_out_other_metrics_and_devices(sensor, admin):
    sensor.post(build_reading(20), build_reading(7, metric="pressure"))
    Sensor(admin, "Oven 2").post(build_reading(99))

    assert list_intervals(sensor, "hour") == [(20, 20, 20, 1)]


def test_history_of_an_unknown_metric_is_not_found(sensor, admin):
    assert create_client(admin).get(f"{sensor.path}/history?metric=speed").status_code == 404
