from crewfold.core.errors import NotAllowedError
from crewfold.organisations.access import Access
from crewfold.organisations.models import BUNDLE_MODULES, Organisation, Role

BUNDLE_ACCESS = Access(roles=[Role.OPERATOR], modules=BUNDLE_MODULES)


def check_bundle_enabled(organisation: Organisation, bundle: str) -> None:
    if not organisation.has_module(bundle):
        raise NotAllowedError(detail=f"module {bundle} is not enabled")
