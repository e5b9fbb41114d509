"""Device keys: 256 random bits, stored only as a hash, and valid only for posting readings."""

import hashlib
import secrets
from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from crewfold.bundles.access import check_bundle_enabled
from crewfold.core.errors import NotSignedInError
from crewfold.devices.models import Device
from crewfold.organisations.models import Module

KEY_PREFIX = "cfd_"


def generate_key() -> str:
    return KEY_PREFIX + secrets.token_urlsafe(32)


def hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


class DeviceKeyAuthentication(BaseAuthentication):
    """Sets `request.auth` to the device. The request has no user."""

    def authenticate(self, request: Request) -> tuple[None, Device]:
        scheme, _, key = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        device = Device.objects.select_related("organisation").filter(key_hash=hash_key(key.strip())).first()
        if scheme.lower() != "bearer" or device is None:
            raise NotSignedInError(
                "invalid_device_key",
                detail="the Authorization header must be 'Bearer <key>', with a device key that is not revoked",
                message="This device key is not valid.",
            )
        check_bundle_enabled(device.organisation, Module.FACTORY)
        return None, device


class DeviceKeyAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceKeyAuthentication
    name = "deviceKey"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}
