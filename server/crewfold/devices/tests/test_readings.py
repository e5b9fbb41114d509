from datetime import timedelta

import pytest

from crewfold.devices.models import DeviceReading
from crewfold.devices.tests.sensor import Sensor, build_reading, create_device_client
from tests.api import create_client


def test_repeated_batch_stores_nothing_new(sensor):
    readings = [build_reading(20, 2), build_reading(21, 1)]

    replies = [sensor.post(*readings).json() for _ in range(2)]

    assert replies == [{"storedCount": 2, "duplicateCount": 0}, {"storedCount": 0, "duplicateCount": 2}]


def test_batch_of_1000_readings_takes_a_fixed_number_of_queries(sensor, django_assert_max_num_queries):
    with django_assert_max_num_queries(8):
        response = sensor.post(*(build_reading(20, index) for index in range(1000)))

    assert response.json()["storedCount"] == 1000


def test_batch_over_1000_readings_is_refused(sensor):
    response = sensor.post(*(build_reading(20, index) for index in range(1001)))

    assert response.status_code == 422
    assert response.json()["message"] == "Send at most 1000 readings in a batch. This one has 1001."


@pytest.mark.parametrize("literal", ['"NaN"', '"Infinity"', "1e999", "-1e999"])
def test_value_that_is_not_finite_refuses_the_batch(sensor, literal):
    reading = '{"metric": "temperature", "at": "2027-03-01T04:00:00Z", "value": %s}'
    body = f'{{"readings": [{reading % 20}, {reading % literal}]}}'

    response = create_device_client(sensor.key).post("/device-readings", body, content_type="application/json")

    assert response.json()["fields"] == {"readings.1.value": ["Enter a finite number."]}
    assert not DeviceReading.objects.exists()


def test_bare_nan_is_refused_by_name(sensor):
    body = '{"readings": [{"metric": "temperature", "at": "2027-03-01T04:00:00Z", "value": NaN}]}'

    response = create_device_client(sensor.key).post("/device-readings", body, content_type="application/json")

    assert (response.status_code, "NaN" in response.json()["detail"]) == (400, True)


def test_reading_from_the_future_is_refused(sensor):
    assert sensor.post(build_reading(20, minutes_ago=-6)).status_code == 422


def test_device_has_at_most_20_metrics(sensor):
    response = sensor.post(*(build_reading(20, metric=f"zone_{index}") for index in range(21)))

    assert response.json()["code"] == "too_many_metrics"


def test_late_reading_does_not_replace_the_latest(sensor):
    sensor.post(build_reading(25, 1))

    sensor.post(build_reading(20, 30))

    assert sensor.get_metric()["value"] == 25


@pytest.mark.parametrize(("minutes_ago", "expected"), [(15, False), (16, True)])
def test_reading_is_stale_after_15_minutes(sensor, minutes_ago, expected):
    sensor.post(build_reading(20, minutes_ago))

    assert sensor.get_metric()["isStale"] is expected


def test_sparkline_holds_hourly_means_across_batches(sensor):
    sensor.post(build_reading(10, 130), build_reading(99, 25 * 60))
    sensor.post(build_reading(40))
    sensor.post(build_reading(20, 140), build_reading(10, 130))

    assert sensor.get_metric()["sparkline"] == [None] * 20 + [15, None, None, 40]


def test_sparkline_moves_on_while_the_device_is_silent(sensor, admin, clock):
    sensor.post(build_reading(40))

    clock.shift(timedelta(hours=2))

    assert create_client(admin).get(sensor.path).json()["metrics"][0]["sparkline"][-3:] == [40, None, None]


def test_readings_are_listed_newest_first(sensor):
    sensor.post(build_reading(20, 2), build_reading(21, 1), build_reading(5, metric="pressure"))

    rows = sensor.admin_client.get(f"{sensor.path}/readings", {"metric": "temperature"}).json()["results"]

    assert [row["value"] for row in rows] == [21, 20]


def test_latest_readings_take_3_queries_for_any_number_of_devices(admin, operator, django_assert_num_queries):
    for index in range(3):
        Sensor(admin, f"Oven {index}").post(build_reading(20))
    client = create_client(operator)

    with django_assert_num_queries(3):
        assert len(client.get("/devices").json()["results"]) == 3
