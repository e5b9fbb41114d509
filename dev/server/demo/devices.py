import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

from django.utils.timezone import now

from crewfold.devices.keys import hash_key
from crewfold.devices.models import Device
from crewfold.devices.services.devices import set_thresholds
from crewfold.devices.services.ingestion import NewReading, ingest_readings
from dev.server.demo.company import DemoCompany


@dataclass(frozen=True)
class Signal:
    metric: str
    unit: str
    mean: float
    amplitude: float
    max_value: float

    def build_reading(self, at: datetime) -> NewReading:
        """Return a daily wave with noise. The same time always gives the same value."""
        hours = at.timestamp() / 3600
        wave = math.sin(hours * math.tau / 24 + self.mean) + 0.4 * math.sin(hours * math.tau / 5)
        noise = Random(f"{self.metric}{at}").uniform(-0.2, 0.2)
        return {"metric": self.metric, "value": round(self.mean + self.amplitude * (wave + noise), 1), "at": at}


@dataclass(frozen=True)
class DemoDevice:
    name: str
    location: str
    key: str
    signals: list[Signal]


LIVE_DEVICES = [
    DemoDevice(
        "Air compressor",
        "Workshop, bay 1",
        "cfd_demo_compressor",
        [Signal("pressure", "bar", 7.4, 0.5, 9), Signal("oil_temperature", "°C", 74, 6, 95)],
    ),
    DemoDevice("Curing oven", "Powder coating line", "cfd_demo_oven", [Signal("temperature", "°C", 188, 7, 210)]),
]
SILENT_DEVICE = DemoDevice("Sealant store", "Warehouse 14", "cfd_demo_store", [Signal("humidity", "%", 46, 6, 65)])


def load_device(company: DemoCompany, demo: DemoDevice, *, last_at: datetime) -> None:
    device = Device.objects.create(
        organisation=company.organisation, name=demo.name, location=demo.location, key_hash=hash_key(demo.key)
    )
    for signal in demo.signals:
        set_thresholds(device=device, metric=signal.metric, unit=signal.unit, max_value=signal.max_value)
    times = [last_at - timedelta(minutes=15 * index) for index in range(7 * 96)]
    ingest_readings(device=device, readings=[signal.build_reading(at) for signal in demo.signals for at in times])


def load_devices(company: DemoCompany) -> None:
    for demo in LIVE_DEVICES:
        load_device(company, demo, last_at=now())
    load_device(company, SILENT_DEVICE, last_at=now() - timedelta(hours=5))
