from rest_framework import serializers

from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.organisations.serializers import OrganisationSerializer
from crewfold.people.models import User
from crewfold.people.serializers.employees import ColleagueSerializer
from crewfold.people.serializers.users import PasswordField


class OrganisationCodeSerializer(Serializer):
    organisation_code = serializers.CharField(max_length=64)


class OrganisationNameSerializer(Serializer):
    code = serializers.CharField()
    name = serializers.CharField()


class AccountSerializer(OrganisationCodeSerializer):
    username = serializers.CharField(max_length=64)


class CredentialsSerializer(AccountSerializer):
    password = PasswordField()


class PasswordResetSerializer(AccountSerializer):
    code = serializers.CharField(max_length=32)
    new_password = PasswordField()


class RefreshTokenSerializer(Serializer):
    refresh = serializers.CharField(max_length=2000)


class TokenPairSerializer(RefreshTokenSerializer):
    access = serializers.CharField()


class PasswordChangeSerializer(Serializer):
    current_password = PasswordField()
    new_password = PasswordField()


class MeSerializer(ModelSerializer[User]):
    org_id = serializers.UUIDField(source="organisation_id")
    employee_id = serializers.UUIDField()
    name = serializers.CharField(source="employee.name")
    employee_number = serializers.CharField(source="employee.employee_number")
    department = serializers.CharField(source="employee.department")
    job_title = serializers.CharField(source="employee.job_title")
    email = serializers.CharField(source="employee.email")
    phone = serializers.CharField(source="employee.phone")
    join_date = serializers.DateField(source="employee.join_date")
    manager = ColleagueSerializer(source="employee.manager", allow_null=True)
    is_face_enrolled = serializers.BooleanField()
    face_ref_path = serializers.SerializerMethodField()
    organisation = OrganisationSerializer()

    class Meta:
        model = User
        fields = [
            "id",
            "org_id",
            "employee_id",
            "username",
            "roles",
            "must_change_password",
            "is_face_enrolled",
            "face_ref_path",
            "name",
            "employee_number",
            "department",
            "job_title",
            "email",
            "phone",
            "join_date",
            "manager",
            "organisation",
        ]

    def get_face_ref_path(self, user: User) -> str | None:
        return user.face_ref_path.name or None
