from typing import cast
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.filters import FilterSet
from crewfold.finance.access import FINANCE_ACCESS
from crewfold.finance.models import EntryKind, EntryStatus, LedgerEntry
from crewfold.finance.selectors import IS_POSTED_ON_CREDIT, annotate_settlement, filter_by_account, prefetch_entry_lines
from crewfold.finance.serializers.entries import LedgerEntryDetailSerializer, LedgerEntrySerializer
from crewfold.finance.serializers.inputs import (
    EntryDetailsSerializer,
    NewEntrySerializer,
    PaymentSerializer,
    check_fields_fit_kind,
)
from crewfold.finance.services.entries import create_entry, delete_entry, update_entry
from crewfold.finance.services.journals import build_transfer_postings, create_journal, update_journal
from crewfold.finance.services.payments import record_payment
from crewfold.finance.services.posting import post_entry
from crewfold.organisations.viewsets import (
    CreateMixin,
    DestroyMixin,
    ListMixin,
    RetrieveMixin,
    SerializerClass,
    UpdateMixin,
    Values,
)


class LedgerFilterSet(FilterSet):
    kind = filters.ChoiceFilter(choices=EntryKind.choices)
    status = filters.ChoiceFilter(choices=EntryStatus.choices)
    ref_id = filters.UUIDFilter("ref_id")
    from_ = filters.DateFilter("date", "gte")
    to = filters.DateFilter("date", "lte")
    account_id = filters.UUIDFilter(method="filter_account")
    is_unpaid = filters.BooleanFilter(method="filter_unpaid")

    def filter_account(self, entries: QuerySet[LedgerEntry], name: str, account_id: UUID) -> QuerySet[LedgerEntry]:
        return filter_by_account(entries, account_id)

    def filter_unpaid(self, entries: QuerySet[LedgerEntry], name: str, is_unpaid: bool) -> QuerySet[LedgerEntry]:
        condition = IS_POSTED_ON_CREDIT & Q(outstanding__gt=0)
        return entries.filter(condition if is_unpaid else ~condition)


class LedgerViewSet(
    ListMixin[LedgerEntry],
    RetrieveMixin[LedgerEntry],
    CreateMixin[LedgerEntry],
    UpdateMixin[LedgerEntry],
    DestroyMixin[LedgerEntry],
):
    queryset = annotate_settlement(LedgerEntry.objects.order_by("-date", "-created_at"))
    input_serializers = {
        "create": NewEntrySerializer,
        "partial_update": EntryDetailsSerializer,
        "pay": PaymentSerializer,
    }
    filterset_class = LedgerFilterSet
    search_fields = ["party", "description", "reference", "account__name"]
    access = dict.fromkeys(
        ["list", "retrieve", "create", "partial_update", "destroy", "post_ledger_entry", "pay"],
        FINANCE_ACCESS,
    )

    def get_serializer_class(self) -> SerializerClass:
        return LedgerEntrySerializer if self.action == "list" else LedgerEntryDetailSerializer

    def build_response(self, instance: object, *, status_code: int = 200) -> Response:
        """Reply with the entry as it is now stored, with its lines."""
        entry = prefetch_entry_lines(self.get_queryset()).get(id=cast("LedgerEntry", instance).id)
        return super().build_response(entry, status_code=status_code)

    def create_record(self, values: Values) -> LedgerEntry:
        kind, status = values.pop("kind"), values.pop("status", EntryStatus.DRAFT)
        if kind == EntryKind.JOURNAL and "postings" not in values:
            values["postings"] = build_transfer_postings(
                self.organisation,
                amount=values.pop("amount"),
                debited=values.pop("account", None),
                credited=values.pop("payment_account", None),
            )
        check_fields_fit_kind(kind, values)
        if kind != EntryKind.JOURNAL:
            return create_entry(actor=self.actor, kind=kind, status=status, **values)
        journal = create_journal(organisation=self.organisation, **values)
        if status == EntryStatus.POSTED:
            post_entry(actor=self.actor, entry=journal)
        return journal

    def update_record(self, record: LedgerEntry, values: Values) -> None:
        status = values.pop("status", EntryStatus.DRAFT)
        if status == EntryStatus.POSTED and not values:
            # Not an edit, so it also applies to a draft that another module made.
            post_entry(actor=self.actor, entry=record)
            return
        check_fields_fit_kind(record.kind, values)
        if record.kind == EntryKind.JOURNAL:
            update_journal(entry=record, **values)
        else:
            update_entry(actor=self.actor, entry=record, **values)
        if status == EntryStatus.POSTED:
            post_entry(actor=self.actor, entry=record)

    def delete_record(self, record: LedgerEntry) -> None:
        delete_entry(actor=self.actor, entry=record)

    # A method named `post` would also handle every POST that the router maps to no action.
    @action(["POST"], detail=True, url_path="post")
    def post_ledger_entry(self, request: Request, pk: UUID) -> Response:
        entry = self.get_object()
        post_entry(actor=self.actor, entry=entry)
        return self.build_response(entry)

    @action(["POST"], detail=True)
    def pay(self, request: Request, pk: UUID) -> Response:
        """Record a payment, and reply with the entry that it settles. A repeat with the same `id` changes nothing."""
        entry = self.get_object()
        values = self.validate_body()
        with transaction.atomic():
            if "id" not in values or self.claim_client_id(values["id"]):
                record_payment(actor=self.actor, entry=entry, **values)
        return self.build_response(entry)
