from uuid import UUID

from django.db.models import QuerySet
from django.http import FileResponse, Http404
from django_filters import rest_framework as filters
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from crewfold.core.filters import FilterSet
from crewfold.core.serializers import UploadSerializer
from crewfold.letters.models import Letter, LetterTemplate
from crewfold.letters.selectors import filter_visible_letters
from crewfold.letters.serializers import (
    LetterContentSerializer,
    LetterDraftSerializer,
    LetterRecipientSerializer,
    LetterSerializer,
    NewLetterSerializer,
)
from crewfold.letters.services import issue_letter, preview_letter, store_letter_pdf
from crewfold.organisations.access import Access
from crewfold.organisations.documents import PrintableDocument, PrintableDocumentSerializer, build_pdf_name
from crewfold.organisations.models import Module, Role
from crewfold.organisations.viewsets import CreateMixin, ListMixin, RetrieveMixin, Values
from crewfold.people.models import Employee, EmployeeStatus

LETTER_READERS = Access(modules=[Module.LETTERS])
LETTER_ISSUERS = Access(roles=[Role.HR], modules=[Module.LETTERS])


def get_file_name(letter: Letter) -> str:
    return build_pdf_name(f"{letter.get_template_display()} {letter.reference}")


class LetterFilterSet(FilterSet):
    employee_id = filters.UUIDFilter()
    template = filters.ChoiceFilter(choices=LetterTemplate.choices)


class LetterViewSet(ListMixin[Letter], RetrieveMixin[Letter], CreateMixin[Letter]):
    queryset = Letter.objects.select_related("employee").defer("html").order_by("-created_at")
    serializer_class = LetterSerializer
    input_serializers = {
        "create": NewLetterSerializer,
        "preview_letter": LetterDraftSerializer,
        "upload_letter_pdf": UploadSerializer,
    }
    filterset_class = LetterFilterSet
    search_fields = ["employee__name", "reference"]
    access = {
        **dict.fromkeys(["list", "retrieve", "get_letter_document", "get_letter_pdf"], LETTER_READERS),
        **dict.fromkeys(input_serializers, LETTER_ISSUERS),
    }

    def restrict_queryset(self, queryset: QuerySet[Letter]) -> QuerySet[Letter]:
        return filter_visible_letters(queryset, actor=self.actor)

    def create_record(self, values: Values) -> Letter:
        return issue_letter(actor=self.actor, **values)

    @action(["post"], detail=False, url_path="preview", serializer_class=LetterContentSerializer)
    def preview_letter(self, request: Request) -> Response:
        return self.build_response(preview_letter(actor=self.actor, **self.validate_body()))

    @action(["get"], detail=True, url_path="document", serializer_class=PrintableDocumentSerializer)
    def get_letter_document(self, request: Request, pk: UUID) -> Response:
        letter = self.get_object()
        return self.build_response(PrintableDocument(html=letter.html, file_name=get_file_name(letter)))

    @action(["post"], detail=True, url_path="pdf", parser_classes=[MultiPartParser])
    def upload_letter_pdf(self, request: Request, pk: UUID) -> Response:
        store_letter_pdf(letter=self.get_object(), file=self.validate_body()["file"])
        return self.build_response(self.get_object())

    @extend_schema(responses={(200, "application/pdf"): OpenApiTypes.BINARY})
    @upload_letter_pdf.mapping.get
    def get_letter_pdf(self, request: Request, pk: UUID) -> FileResponse:
        letter = self.get_object()
        if not letter.pdf:
            raise Http404
        return FileResponse(letter.pdf.open(), as_attachment=True, filename=get_file_name(letter))


@extend_schema_view(list=extend_schema(operation_id="listLetterRecipients"))
class LetterRecipientViewSet(ListMixin[Employee]):
    """Unlike the directory, this lists people who have left: they are the ones who ask for a certificate."""

    queryset = (
        Employee.objects.exclude(status=EmployeeStatus.CANDIDATE)
        .only(*LetterRecipientSerializer.Meta.fields)
        .order_by("name")
    )
    serializer_class = LetterRecipientSerializer
    search_fields = ["search_text"]
    access = {"list": LETTER_ISSUERS}
