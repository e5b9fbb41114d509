"""Decodes uploaded selfies within fixed limits, and re-encodes them without metadata."""

from io import BytesIO
from uuid import uuid4

from django.core.files.base import ContentFile
from PIL import ExifTags, Image, ImageOps

from crewfold.core.errors import RuleError, TooLargeError

MAX_SELFIE_BYTES = 10 * 1024 * 1024
MAX_SELFIE_PIXELS = 25_000_000
SELFIE_EDGE_PIXELS = 640


def build_size_error(detail: str) -> TooLargeError:
    return TooLargeError("image_too_large", detail=detail, message="This photo is too large. Take another one.")


def apply_orientation(image: Image.Image) -> None:
    # exif_transpose serialises the other tags again, and a malformed one makes it raise any of several errors.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def decode_selfie(content: bytes) -> Image.Image:
    """Return the photo upright, in RGB and at most SELFIE_EDGE_PIXELS on each side."""
    if len(content) > MAX_SELFIE_BYTES:
        raise build_size_error(f"selfie has {len(content)} bytes, above the limit of {MAX_SELFIE_BYTES}")
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if image.width * image.height > MAX_SELFIE_PIXELS:
            raise build_size_error(f"selfie is {image.width}x{image.height}, above {MAX_SELFIE_PIXELS} pixels")
        image.draft("RGB", (SELFIE_EDGE_PIXELS, SELFIE_EDGE_PIXELS))
        image.thumbnail((SELFIE_EDGE_PIXELS, SELFIE_EDGE_PIXELS))
        apply_orientation(image)
        return image.convert("RGB")
    except Image.DecompressionBombError as error:
        raise build_size_error(str(error)) from error
    # Pillow raises IndexError for some malformed EXIF tags.
    except (OSError, ValueError, SyntaxError, IndexError) as error:
        detail = "selfie is not a readable JPEG, PNG or WebP image"
        raise RuleError(
            "image_unreadable", detail=detail, message="This photo could not be read. Take another one."
        ) from error


def encode_selfie(image: Image.Image) -> "ContentFile[bytes]":
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=80, comment=b"")
    return ContentFile(buffer.getvalue(), name=f"{uuid4()}.jpg")
