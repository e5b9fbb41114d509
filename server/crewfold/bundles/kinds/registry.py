from crewfold.bundles.definitions import Bundle, Kind
from crewfold.bundles.kinds.construction import CONSTRUCTION
from crewfold.bundles.kinds.education import EDUCATION
from crewfold.bundles.kinds.factory import FACTORY
from crewfold.bundles.kinds.hospitality import HOSPITALITY
from crewfold.bundles.kinds.retail import RETAIL

BUNDLES: dict[str, Bundle] = {bundle.key: bundle for bundle in (FACTORY, RETAIL, HOSPITALITY, EDUCATION, CONSTRUCTION)}
# A kind's key is unique across bundles.
KINDS: dict[str, Kind] = {kind.key: kind for bundle in BUNDLES.values() for kind in bundle.kinds}
