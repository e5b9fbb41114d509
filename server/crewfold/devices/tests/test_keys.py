from uuid import uuid4

from crewfold.devices.models import Device
from crewfold.devices.tests.sensor import build_reading, create_device_client
from tests.api import create_client


def test_key_is_not_stored(sensor):
    assert sensor.key not in str(Device.objects.values().get())


def test_key_is_not_in_later_replies(sensor):
    assert "key" not in sensor.admin_client.get(sensor.path).json()


def test_repeated_registration_makes_one_device_and_shows_no_key(admin):
    body = {"id": str(uuid4()), "name": "Oven 1"}

    keys = [create_client(admin).post("/devices", body).json()["key"] for _ in range(2)]

    assert (keys[0][:4], keys[1], Device.objects.count()) == ("cfd_", None, 1)


def test_readings_need_a_key(sensor):
    assert create_client().post("/device-readings", {"readings": []}).status_code == 401


def test_users_token_cannot_post_readings(sensor):
    assert sensor.admin_client.post("/device-readings", {"readings": []}).status_code == 401


def test_key_opens_no_other_route(sensor):
    client = create_device_client(sensor.key)

    assert {client.get(path).status_code for path in ["/me", "/devices", sensor.path, "/bundle-items"]} == {401}


def test_revoked_key_is_refused(sensor):
    sensor.admin_client.post(f"{sensor.path}/revoke")

    assert sensor.post(build_reading(20)).status_code == 401


def test_new_key_replaces_the_old_one(sensor):
    new_key = sensor.admin_client.post(f"{sensor.path}/key").json()["key"]
    old_status = sensor.post(build_reading(20)).status_code
    sensor.key = new_key

    assert (old_status, sensor.post(build_reading(20)).status_code) == (401, 200)


def test_key_is_refused_while_the_bundle_is_disabled(organisation, sensor):
    organisation.enabled_modules = ["retail"]
    organisation.save()

    assert sensor.post(build_reading(20)).status_code == 403


def test_another_organisation_cannot_reach_a_device(sensor, outsider):
    client = create_client(outsider)

    assert client.get("/devices").json()["results"] == []
    assert {client.post(f"{sensor.path}/{action}").status_code for action in ["key", "revoke", "thresholds"]} == {404}
