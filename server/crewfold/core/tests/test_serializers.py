from rest_framework import serializers

from crewfold.core.serializers import Serializer


class ViewerSerializer(Serializer):
    viewer_name = serializers.SerializerMethodField()

    def get_viewer_name(self, record):
        return self.context["viewer"]


class ParentSerializer(ViewerSerializer):
    nested_records = ViewerSerializer(many=True)


def serialise_for(viewer):
    return ParentSerializer({"nested_records": [{}]}, context={"viewer": viewer}).data


def test_fields_use_the_context_of_their_own_serializer():
    serialise_for("first")

    assert serialise_for("second") == {"viewerName": "second", "nestedRecords": [{"viewerName": "second"}]}
