"""The errors that services raise. Each maps to one HTTP status."""

from typing import ClassVar

from crewfold.core.naming import convert_to_camel_case


class DomainError(Exception):
    """A refusal with a stable `code`, a technical `detail` and a `message` for the user.

    `field` names the request field that the app shows `message` beside; `fields` does so for several.
    """

    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        *,
        detail: str,
        message: str,
        field: str | None = None,
        fields: dict[str, list[str]] | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.message = message
        self.fields = {convert_to_camel_case(field): [message]} if field else fields

    def build_body(self) -> dict[str, object]:
        body: dict[str, object] = {"code": self.code, "detail": self.detail, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        return body


class InvalidInputError(DomainError):
    status_code = 400


class NotSignedInError(DomainError):
    status_code = 401


class NotAllowedError(DomainError):
    status_code = 403

    def __init__(self, code: str = "not_allowed", *, detail: str, message: str = "Not allowed") -> None:
        super().__init__(code, detail=detail, message=message)


class NotFoundError(DomainError):
    status_code = 404


class ConflictError(DomainError):
    status_code = 409


class TooLargeError(DomainError):
    status_code = 413


class RuleError(DomainError):
    status_code = 422


class ThrottledError(DomainError):
    status_code = 429


class UnavailableError(DomainError):
    status_code = 503
