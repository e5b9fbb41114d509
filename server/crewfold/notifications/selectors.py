from typing import TYPE_CHECKING

from crewfold.core.queries import Figures, build_count_subquery
from crewfold.notifications.models import Notice

if TYPE_CHECKING:
    from crewfold.people.models import User


def build_notice_figures(actor: "User") -> Figures:
    return {"unread_notice_count": build_count_subquery(Notice.objects.filter(user=actor, read_at=None))}
