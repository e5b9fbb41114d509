"""Registers a device, and posts readings with its key."""

from datetime import timedelta

from django.utils.timezone import now

from tests.api import create_client


def build_reading(value, minutes_ago=0, metric="temperature"):
    return {"metric": metric, "value": value, "at": (now() - timedelta(minutes=minutes_ago)).isoformat()}


def create_device_client(key):
    client = create_client()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {key}")
    return client


class Sensor:
    def __init__(self, admin, name="Oven 1"):
        self.admin_client = create_client(admin)
        device = self.admin_client.post("/devices", {"name": name}).json()
        self.key, self.path = device["key"], f"/devices/{device['id']}"

    def post(self, *readings):
        return create_device_client(self.key).post("/device-readings", {"readings": readings})

    def get_metric(self):
        return self.admin_client.get(self.path).json()["metrics"][0]

    def set_thresholds(self, **thresholds):
        return self.admin_client.post(f"{self.path}/thresholds", {"metric": "temperature", "unit": "°C", **thresholds})
