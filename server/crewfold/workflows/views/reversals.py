from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.finance.access import FINANCE_ACCESS
from crewfold.finance.models import LedgerEntry
from crewfold.finance.selectors import annotate_settlement, prefetch_entry_lines
from crewfold.finance.serializers.entries import LedgerEntryDetailSerializer
from crewfold.finance.serializers.inputs import ReversalSerializer
from crewfold.organisations.viewsets import ScopedViewSet
from crewfold.workflows.services.reversals import reverse_entry_and_source


class ReversalViewSet(ScopedViewSet[LedgerEntry]):
    queryset = annotate_settlement(LedgerEntry.objects.all())
    serializer_class = LedgerEntryDetailSerializer
    input_serializers = {"reverse": ReversalSerializer}
    access = {"reverse": FINANCE_ACCESS}

    @extend_schema(tags=["finance"])
    def reverse(self, request: Request, pk: UUID) -> Response:
        """Post the opposite of the entry, and reply with that reversal. A won opportunity returns to negotiation."""
        entry = self.get_object()
        values = {"date": max(self.organisation.get_today(), entry.date), **self.validate_body()}
        reversal = reverse_entry_and_source(actor=self.actor, entry=entry, **values)
        return self.build_response(prefetch_entry_lines(self.get_queryset()).get(id=reversal.id))
