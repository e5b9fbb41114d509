"""The base views. They apply the tenant scope, so a domain's views cannot forget it."""

import uuid
from collections.abc import Mapping
from typing import TYPE_CHECKING, Any, ClassVar, TypeVar, cast

from django.db import models, transaction
from django.db.models import QuerySet
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import GenericViewSet

from crewfold.organisations.access import Access
from crewfold.organisations.idempotency import claim_record_id, compute_fingerprint
from crewfold.organisations.models import Organisation
from crewfold.organisations.serializers import RecordIdSerializer

if TYPE_CHECKING:
    from crewfold.people.models import User

ModelT = TypeVar("ModelT", bound=models.Model)
SerializerClass = type[BaseSerializer[Any]]
Values = dict[str, Any]


class ScopedViewSet(GenericViewSet[ModelT]):
    """`serializer_class` shapes replies; `input_serializers` names each action's request body."""

    access: ClassVar[Mapping[str, Access]] = {}
    input_serializers: ClassVar[Mapping[str, SerializerClass]] = {}
    lookup_value_converter = "uuid"

    @property
    def default_response_headers(self) -> dict[str, str]:
        """Replies hold pay, faces and tokens, so neither a proxy nor the phone's HTTP cache may store them."""
        return {**super().default_response_headers, "Cache-Control": "no-store"}

    @property
    def actor(self) -> "User":
        return cast("User", self.request.user)

    @property
    def organisation(self) -> Organisation:
        return self.actor.organisation

    def restrict_queryset(self, queryset: QuerySet[ModelT]) -> QuerySet[ModelT]:
        """Narrow the organisation's records to those the actor may see, and add annotations."""
        return queryset

    def get_queryset(self) -> QuerySet[ModelT]:
        if getattr(self, "swagger_fake_view", False):
            return super().get_queryset()
        return self.restrict_queryset(super().get_queryset().filter(organisation=self.organisation))

    def filter_queryset(self, queryset: QuerySet[ModelT, Any]) -> QuerySet[ModelT, Any]:
        return super().filter_queryset(queryset) if self.request.query_params else queryset

    def get_object(self) -> ModelT:
        """Return the record in the path. List filters do not apply to it."""
        return self.get_queryset().get(pk=self.kwargs["pk"])

    def get_locked_object(self) -> ModelT:
        """Return the record in the path, with its row locked until the transaction ends."""
        return self.get_queryset().select_for_update(of=["self"], no_key=True).get(pk=self.kwargs["pk"])

    def get_input_serializer_class(self) -> SerializerClass | None:
        return self.input_serializers.get(self.action)

    def validate_body(self) -> Values:
        serializer = self.input_serializers[self.action](
            data=self.request.data, partial=self.request.method == "PATCH", context=self.get_serializer_context()
        )
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def validate_query(self, serializer_class: SerializerClass) -> Values:
        serializer = serializer_class(data=self.request.query_params.dict(), context=self.get_serializer_context())
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def build_response(self, instance: object, *, status_code: int = status.HTTP_200_OK) -> Response:
        return Response(self.get_serializer(instance).data, status=status_code)

    def build_page_response(self, queryset: QuerySet[Any]) -> Response:
        return self.get_paginated_response(self.get_serializer(self.paginate_queryset(queryset), many=True).data)


class ListMixin(ScopedViewSet[ModelT]):
    def list(self, request: Request) -> Response:
        return self.build_page_response(self.filter_queryset(self.get_queryset()))


class RetrieveMixin(ScopedViewSet[ModelT]):
    def retrieve(self, request: Request, pk: uuid.UUID) -> Response:
        return self.build_response(self.get_object())


class CreateMixin(ScopedViewSet[ModelT]):
    """An idempotent create, in one transaction. The input serializer declares an optional `id`."""

    def create_record(self, values: Values) -> ModelT:
        """Create the record with `values["id"]`. Override this to call a service."""
        return self.get_queryset().create(organisation=self.organisation, **values)

    def build_created_response(self, record: ModelT) -> Response:
        return self.build_response(record, status_code=status.HTTP_201_CREATED)

    def create(self, request: Request) -> Response:
        id_serializer = RecordIdSerializer(data=request.data)
        id_serializer.is_valid(raise_exception=True)
        client_id = id_serializer.validated_data.get("id")
        with transaction.atomic():
            if client_id and not self.claim_client_id(client_id):
                record = self.get_queryset().get(pk=client_id)
            else:
                record = self.create_record({**self.validate_body(), "id": client_id or uuid.uuid4()})
        return self.build_created_response(record)

    def claim_client_id(self, client_id: uuid.UUID) -> bool:
        fingerprint = compute_fingerprint(user_id=self.actor.id, path=self.request.path, body=self.request.data)
        return claim_record_id(record_id=client_id, fingerprint=fingerprint)


class UpdateMixin(ScopedViewSet[ModelT]):
    def update_record(self, record: ModelT, values: Values) -> None:
        """Apply `values` to `record`. Override this to call a service."""
        for name, value in values.items():
            setattr(record, name, value)
        record.save(update_fields=values)

    def partial_update(self, request: Request, pk: uuid.UUID) -> Response:
        with transaction.atomic():
            record = self.get_object()
            values = self.validate_body()
            values.pop("id", None)
            self.update_record(record, values)
        return self.build_response(self.get_object())


class DestroyMixin(ScopedViewSet[ModelT]):
    def delete_record(self, record: ModelT) -> None:
        """Delete `record`. Override this to call a service."""
        record.delete()

    def destroy(self, request: Request, pk: uuid.UUID) -> Response:
        with transaction.atomic():
            self.delete_record(self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
