from PIL.Image import Image

FAKE_ENCODING = bytes(128 * 4)
FIXED_SCORE = 0.93


class FakeFaceMatcher:
    """Finds one face in every image and gives it a passing score."""

    def encode_face(self, image: Image) -> bytes:
        return FAKE_ENCODING

    def compute_score(self, reference: bytes, candidate: bytes) -> float:
        return FIXED_SCORE
