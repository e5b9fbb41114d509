"""The request and the reply that every import shares."""

from rest_framework import serializers

from crewfold.core.serializers import Serializer, UploadSerializer


class ImportUploadSerializer(UploadSerializer):
    dry_run = serializers.BooleanField(default=False)


class CellErrorSerializer(Serializer):
    row = serializers.IntegerField()
    column = serializers.CharField()
    message = serializers.CharField()


class ImportReportSerializer(Serializer):
    """What an import did, or would do in a dry run. `cellErrors` holds the first 100 of `errorCount`."""

    row_count = serializers.IntegerField()
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    error_count = serializers.IntegerField()
    cell_errors = CellErrorSerializer(many=True)
    ignored_columns = serializers.ListField(child=serializers.CharField())
