"""Distances on the Earth's surface."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

from crewfold.attendance.models import Geofence

EARTH_RADIUS_M = 6_371_000


@dataclass(frozen=True)
class GeofenceMatch:
    geofence: Geofence
    distance_m: float

    @property
    def is_inside(self) -> bool:
        return self.distance_m <= self.geofence.radius_m


def compute_distance_m(*, lat: float, lng: float, geofence: Geofence) -> float:
    """Return the haversine distance to the centre of `geofence`."""
    lat_term = math.sin(math.radians(geofence.lat - lat) / 2) ** 2
    lng_term = math.sin(math.radians(geofence.lng - lng) / 2) ** 2
    haversine = lat_term + math.cos(math.radians(lat)) * math.cos(math.radians(geofence.lat)) * lng_term
    return 2 * EARTH_RADIUS_M * math.asin(min(1.0, math.sqrt(haversine)))


def match_geofence(*, lat: float, lng: float, geofences: Iterable[Geofence]) -> GeofenceMatch | None:
    """Return the nearest geofence that contains the position, or otherwise the nearest one."""
    matches = (
        GeofenceMatch(geofence, compute_distance_m(lat=lat, lng=lng, geofence=geofence)) for geofence in geofences
    )
    return min(matches, key=lambda match: (not match.is_inside, match.distance_m), default=None)
