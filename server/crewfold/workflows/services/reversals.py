"""A reversal in Finance, with its effect on the record that made the entry."""

from typing import Any

from django.db import transaction

from crewfold.crm.models import Opportunity
from crewfold.crm.services import reopen_opportunity
from crewfold.finance.models import LedgerEntry
from crewfold.finance.services.reversals import reverse_entry
from crewfold.people.models import User


@transaction.atomic
def reverse_entry_and_source(*, actor: User, entry: LedgerEntry, **values: Any) -> LedgerEntry:
    # The opportunity is locked before its sale, as in `update_opportunity`.
    opportunity = Opportunity.objects.select_for_update(no_key=True).filter(sale=entry).first()
    reversal = reverse_entry(actor=actor, entry=entry, **values)
    if opportunity:
        reopen_opportunity(actor=actor, opportunity=opportunity, reason=reversal.description)
    return reversal
