from typing import Any

from rest_framework import serializers

from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.organisations.fields import ChoiceSetField, ScopedRelatedField
from crewfold.organisations.models import Role
from crewfold.organisations.serializers import RecordIdSerializer
from crewfold.people.models import Employee, EmployeeStatus, User


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class UsernameField(serializers.RegexField):
    default_error_messages = {"invalid": "Use letters, digits and . _ @ + - without spaces."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[\w.@+-]+$", max_length=64, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class RolesField(ChoiceSetField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(Role, min_length=1, error_messages={"min_length": "Choose at least one role."}, **kwargs)


class UserSerializer(ModelSerializer[User]):
    employee_id = serializers.UUIDField()
    name = serializers.CharField(source="employee.name")
    department = serializers.CharField(source="employee.department")
    employee_status = serializers.ChoiceField(EmployeeStatus.choices, source="employee.status")
    is_face_enrolled = serializers.BooleanField()

    class Meta:
        model = User
        fields = [
            "id",
            "employee_id",
            "name",
            "department",
            "employee_status",
            "username",
            "roles",
            "is_active",
            "must_change_password",
            "is_face_enrolled",
        ]


class NewUserSerializer(RecordIdSerializer):
    employee_id = ScopedRelatedField(source="employee", queryset=Employee.objects.all())
    username = UsernameField()
    password = PasswordField()
    roles = RolesField(default=[Role.EMPLOYEE.value])


class UserChangeSerializer(Serializer):
    username = UsernameField()
    password = PasswordField()
    roles = RolesField()
    is_active = serializers.BooleanField()
