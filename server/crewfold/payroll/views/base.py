from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache

from crewfold.organisations.viewsets import ModelT, ScopedViewSet


@method_decorator(never_cache, name="dispatch")
class PayViewSet(ScopedViewSet[ModelT]):
    """Replies hold pay, so the phone's HTTP cache must not store them."""
