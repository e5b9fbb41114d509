from rest_framework import serializers

from crewfold.core.fields import MonthField
from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.letters.models import Letter, LetterTemplate
from crewfold.organisations.fields import ScopedRelatedField
from crewfold.organisations.serializers import RecordIdSerializer
from crewfold.people.models import Employee

MAX_MESSAGE_LENGTH = 600


class LetterContentSerializer(Serializer):
    organisation_name = serializers.CharField()
    organisation_address = serializers.CharField()
    date = serializers.CharField()
    title = serializers.CharField()
    subtitle = serializers.CharField()
    recipient_name = serializers.CharField()
    recipient_role = serializers.CharField()
    paragraphs = serializers.ListField(child=serializers.CharField())
    signatory_name = serializers.CharField()
    signatory_title = serializers.CharField()


class LetterSerializer(ModelSerializer[Letter]):
    employee_id = serializers.UUIDField()
    employee_name = serializers.CharField(source="employee.name")
    issued_at = serializers.DateTimeField(source="created_at")
    pdf_path = serializers.SerializerMethodField(help_text="The API path of the PDF. Empty until it is uploaded.")
    content = LetterContentSerializer()

    class Meta:
        model = Letter
        fields = ["id", "employee_id", "employee_name", "template", "reference", "issued_at", "pdf_path", "content"]

    def get_pdf_path(self, letter: Letter) -> str:
        return f"/letters/{letter.id}/pdf" if letter.pdf else ""


class LetterDraftSerializer(Serializer):
    employee_id = ScopedRelatedField(source="employee", queryset=Employee.objects.all())
    template = serializers.ChoiceField(LetterTemplate.choices)
    month = MonthField(required=False)
    message = serializers.CharField(max_length=MAX_MESSAGE_LENGTH, required=False, allow_blank=True)


class NewLetterSerializer(RecordIdSerializer, LetterDraftSerializer):
    pass


class LetterRecipientSerializer(ModelSerializer[Employee]):
    class Meta:
        model = Employee
        fields = ["id", "name", "department", "job_title", "status"]
