from crewfold.attendance.models import Geofence
from crewfold.attendance.serializers.events import GeofenceSerializer
from crewfold.audit.models import AuditCategory
from crewfold.audit.services import record_audit_entry, save_audited_changes
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.access import Access
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, ListMixin, RetrieveMixin, UpdateMixin, Values

CATEGORY = AuditCategory.ATTENDANCE


def describe_geofence(geofence: Geofence) -> Values:
    return {"lat": geofence.lat, "lng": geofence.lng, "radius_m": geofence.radius_m}


class GeofenceViewSet(
    ListMixin[Geofence], RetrieveMixin[Geofence], CreateMixin[Geofence], UpdateMixin[Geofence], DestroyMixin[Geofence]
):
    queryset = Geofence.objects.order_by("name")
    serializer_class = GeofenceSerializer
    input_serializers = {"create": GeofenceSerializer, "partial_update": GeofenceSerializer}
    search_fields = ["name"]
    access = {
        **dict.fromkeys(["list", "retrieve"], Access(modules=[Module.ATTENDANCE])),
        **dict.fromkeys(["create", "partial_update", "destroy"], Access(roles=[Role.HR], modules=[Module.ATTENDANCE])),
    }

    def publish_change(self) -> None:
        publish_stale_paths(["/geofences"], organisation_id=self.organisation.id, roles=list(Role))

    def create_record(self, values: Values) -> Geofence:
        geofence = super().create_record(values)
        after = describe_geofence(geofence)
        record_audit_entry(actor=self.actor, category=CATEGORY, action="Added site", subject=geofence, after=after)
        self.publish_change()
        return geofence

    def update_record(self, record: Geofence, values: Values) -> None:
        save_audited_changes(record, values, actor=self.actor, category=CATEGORY, action="Changed site")
        self.publish_change()

    def delete_record(self, record: Geofence) -> None:
        before = describe_geofence(record)
        record_audit_entry(actor=self.actor, category=CATEGORY, action="Removed site", subject=record, before=before)
        record.delete()
        self.publish_change()
