from django.db.models import QuerySet

from crewfold.core.queries import Figures, build_count_subquery
from crewfold.letters.models import Letter
from crewfold.organisations.models import Module, Role
from crewfold.people.models import User


def filter_visible_letters(letters: QuerySet[Letter], *, actor: User) -> QuerySet[Letter]:
    return letters if actor.has_role(Role.HR) else letters.filter(employee=actor.employee_id)


def build_letter_figures(actor: User) -> Figures:
    if not actor.organisation.has_module(Module.LETTERS):
        return {}
    letters = Letter.objects.filter(organisation=actor.organisation)
    return {"letter_count": build_count_subquery(filter_visible_letters(letters, actor=actor))}
