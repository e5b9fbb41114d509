from crewfold.core.serializers import ModelSerializer
from crewfold.notifications.models import Notice


class NoticeSerializer(ModelSerializer[Notice]):
    class Meta:
        model = Notice
        fields = ["id", "title", "body", "target", "target_id", "created_at", "read_at"]
