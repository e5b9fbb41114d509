from rest_framework import serializers

from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.workflows.models import OneTimeLogin


class OneTimeLoginSerializer(ModelSerializer[OneTimeLogin]):
    name = serializers.CharField(source="employee.name")
    department = serializers.CharField(source="employee.department")
    username = serializers.CharField(source="employee.user.username")
    password = serializers.CharField()

    class Meta:
        model = OneTimeLogin
        fields = ["id", "name", "department", "username", "password"]


class LoginProgressSerializer(Serializer):
    without_login_count = serializers.IntegerField()
    queued_count = serializers.IntegerField()
    ready_count = serializers.IntegerField()
