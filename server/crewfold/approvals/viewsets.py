"""The routes that every kind of request shares: list, detail, create, approve, refuse and cancel."""

from abc import ABC, abstractmethod
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django_filters import rest_framework as filters
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.approvals.models import RequestStatus, RequestT
from crewfold.approvals.selectors import select_employees
from crewfold.approvals.services import decide_request
from crewfold.core.filters import FilterSet
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, ListMixin, RetrieveMixin
from crewfold.people.selectors import build_visibility_condition


def build_request_access(module: Module) -> dict[str, Access]:
    return {
        **dict.fromkeys(["list", "retrieve", "create", "cancel"], Access(modules=[module])),
        **dict.fromkeys(["approve", "refuse"], Access(roles=[Role.MANAGER, Role.HR], modules=[module])),
    }


class RequestFilterSet(FilterSet):
    employee_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=RequestStatus.choices)


class RequestViewSet(ListMixin[RequestT], RetrieveMixin[RequestT], CreateMixin[RequestT], ABC):
    filterset_class = RequestFilterSet

    @abstractmethod
    def approve_record(self, record: RequestT) -> None: ...

    @abstractmethod
    def cancel_record(self, record: RequestT) -> None: ...

    def restrict_queryset(self, queryset: QuerySet[RequestT]) -> QuerySet[RequestT]:
        requests = queryset.filter(build_visibility_condition(self.actor))
        if self.action in ("approve", "refuse"):
            # The decision sets `decided_by`.
            return requests.select_related("employee")
        return select_employees(requests, is_list=self.action == "list")

    @action(["post"], detail=True)
    def approve(self, request: Request, pk: UUID) -> Response:
        record = self.get_object()
        self.approve_record(record)
        return self.build_response(record)

    @action(["post"], detail=True)
    def refuse(self, request: Request, pk: UUID) -> Response:
        record = self.get_object()
        with transaction.atomic():
            decide_request(actor=self.actor, request=record, status=RequestStatus.REFUSED, **self.validate_body())
        return self.build_response(record)

    @action(["post"], detail=True)
    def cancel(self, request: Request, pk: UUID) -> Response:
        record = self.get_object()
        self.cancel_record(record)
        return self.build_response(record)
