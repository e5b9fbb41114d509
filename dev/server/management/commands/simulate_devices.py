import time
from argparse import ArgumentParser
from typing import Any

import httpx
from django.core.management.base import BaseCommand, CommandError
from django.utils.timezone import now

from dev.server.demo.devices import LIVE_DEVICES, DemoDevice


def build_batch(device: DemoDevice, *, is_faulty: bool) -> dict[str, object]:
    readings = []
    for signal in device.signals:
        reading = signal.build_reading(now())
        value = (
            reading["value"] + signal.max_value - signal.mean + 2 * signal.amplitude if is_faulty else reading["value"]
        )
        readings.append({"metric": signal.metric, "value": round(value, 1), "at": reading["at"].isoformat()})
    return {"readings": readings}


class Command(BaseCommand):
    help = "Post readings for the demo company's devices over HTTP, as real devices would."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--url", default="http://localhost:8000", help="the server's address")
        parser.add_argument("--interval", type=float, default=5, help="seconds between batches")
        parser.add_argument("--once", action="store_true", help="post one batch for each device, then exit")
        parser.add_argument("--fault", action="store_true", help="post values above the thresholds")

    def post_batch(self, url: str, device: DemoDevice, *, is_faulty: bool) -> None:
        headers = {"Authorization": f"Bearer {device.key}"}
        try:
            response = httpx.post(url, json=build_batch(device, is_faulty=is_faulty), headers=headers)
        except httpx.TransportError as error:
            raise CommandError(f"cannot reach {url}: {error}") from error
        self.stdout.write(f"{device.name}: {response.status_code} {response.text}")

    def handle(self, *args: Any, **options: Any) -> None:
        while True:
            for device in LIVE_DEVICES:
                self.post_batch(f"{options['url']}/api/v1/device-readings", device, is_faulty=options["fault"])
            if options["once"]:
                return
            time.sleep(options["interval"])
