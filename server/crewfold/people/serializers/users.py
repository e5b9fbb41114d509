from typing import Any

from rest_framework import serializers

from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.organisations.fields import ScopedRelatedField
from crewfold.organisations.models import Role
from crewfold.organisations.serializers import RecordIdSerializer
from crewfold.people.models import Employee, User


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class UsernameField(serializers.RegexField):
    default_error_messages = {"invalid": "Use letters, digits and . _ @ + - without spaces."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[\w.@+-]+$", max_length=64, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class RolesField(serializers.ListField):
    """Roles in the order of `Role`, without repeats."""

    child = serializers.ChoiceField(Role.choices)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, error_messages={"min_length": "Choose at least one role."}, **kwargs)

    def to_internal_value(self, data: Any) -> list[str]:
        roles = super().to_internal_value(data)
        return [role for role in Role.values if role in roles]


class UserSerializer(ModelSerializer[User]):
    employee_id = serializers.UUIDField()
    name = serializers.CharField(source="employee.name")
    department = serializers.CharField(source="employee.department")
    is_face_enrolled = serializers.BooleanField()

    class Meta:
        model = User
        fields = [
            "id",
            "employee_id",
            "name",
            "department",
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
