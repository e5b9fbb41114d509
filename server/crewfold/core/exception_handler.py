"""Turns every failure into the API's error body: code, detail, message and optional fields."""

import logging
from collections.abc import Iterator

from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig
from django.db import IntegrityError, OperationalError
from django.db.models import ProtectedError, RestrictedError
from django.http import Http404, HttpRequest, JsonResponse
from psycopg.errors import UniqueViolation
from rest_framework import exceptions
from rest_framework.response import Response

from crewfold.core import errors

logger = logging.getLogger(__name__)

# Validation codes of a well-typed value that is out of range: 422 rather than 400.
RANGE_CODES = {"min_value", "max_value", "min_length", "max_length", "max_digits", "max_whole_digits"}
RANGE_CODES |= {"max_decimal_places", "max_string_length", "overflow", "rule"}
NOT_FOUND_MESSAGE = "This record no longer exists."
UNREADABLE_MESSAGE = "The request could not be read."


def flatten_error_details(detail: object, path: tuple[str, ...] = ()) -> Iterator[tuple[str, exceptions.ErrorDetail]]:
    """Yield (field path, error) pairs, with paths such as `lines.0.qty`."""
    if isinstance(detail, exceptions.ErrorDetail):
        yield ".".join(path), detail
    elif isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_error_details(value, (*path, str(key)))
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            is_leaf = isinstance(value, exceptions.ErrorDetail)
            yield from flatten_error_details(value, path if is_leaf else (*path, str(index)))


def convert_validation_error(error: exceptions.ValidationError) -> errors.DomainError:
    failures = list(flatten_error_details(error.detail))
    fields: dict[str, list[str]] = {}
    for path, failure in failures:
        fields.setdefault(path, []).append(str(failure))
    codes = {failure.code for _, failure in failures}
    detail = "; ".join(f"{path}: {failure}" for path, failure in failures)
    message = str(failures[0][1]) if len(failures) == 1 else "Check the marked fields."
    if codes <= RANGE_CODES:
        return errors.RuleError("out_of_range", detail=detail, message=message, fields=fields)
    if codes == {"does_not_exist"}:
        return errors.NotFoundError("not_found", detail=detail, message=NOT_FOUND_MESSAGE, fields=fields)
    return errors.InvalidInputError("invalid_input", detail=detail, message=message, fields=fields)


def convert_exception(error: Exception) -> errors.DomainError | None:
    match error:
        case errors.DomainError():
            return error
        case exceptions.ValidationError():
            return convert_validation_error(error)
        case exceptions.NotAuthenticated():
            return errors.NotSignedInError("not_signed_in", detail=str(error), message="Sign in to continue.")
        case Http404() | exceptions.NotFound() | ObjectDoesNotExist():
            return errors.NotFoundError("not_found", detail="no record matches the request", message=NOT_FOUND_MESSAGE)
        case RequestDataTooBig():
            return errors.TooLargeError("body_too_large", detail=str(error), message="That is too large to send.")
        case RecursionError():
            return errors.InvalidInputError("parse_error", detail="body nests too deeply", message=UNREADABLE_MESSAGE)
        case ProtectedError() | RestrictedError():
            message = "This is in use, so it cannot be deleted."
            return errors.ConflictError("in_use", detail="other records refer to this record", message=message)
        case IntegrityError(__cause__=UniqueViolation() as violation):
            detail = f"unique constraint {violation.diag.constraint_name} violated"
            return errors.ConflictError("already_exists", detail=detail, message="This already exists.")
        case OperationalError():
            logger.error("database operation failed", exc_info=error)
            message = "The server is busy. Try again in a moment."
            return errors.UnavailableError("unavailable", detail="the database is unavailable", message=message)
    return None


def handle_exception(error: Exception, context: dict[str, object]) -> Response | None:
    if domain_error := convert_exception(error):
        headers = {"WWW-Authenticate": "Bearer"} if isinstance(domain_error, errors.NotSignedInError) else None
        return Response(domain_error.build_body(), status=domain_error.status_code, headers=headers)
    if isinstance(error, exceptions.APIException):
        body = {"code": error.default_code, "detail": str(error), "message": UNREADABLE_MESSAGE}
        return Response(body, status=error.status_code)
    return None


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(
        {"code": "bad_request", "detail": "malformed request", "message": UNREADABLE_MESSAGE}, status=400
    )


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": "not_found", "detail": f"no route matches {request.path}", "message": NOT_FOUND_MESSAGE}
    return JsonResponse(body, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": "server_error", "detail": "unhandled exception", "message": "Something went wrong. Try again."}
    return JsonResponse(body, status=500)
