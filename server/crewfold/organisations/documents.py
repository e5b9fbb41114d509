"""Printable documents. The server renders the HTML, and the phone prints it to PDF."""

from collections.abc import Mapping
from dataclasses import dataclass

from django.template.loader import render_to_string
from django.utils.text import slugify
from rest_framework import serializers

from crewfold.core.serializers import Serializer
from crewfold.organisations.models import Organisation


@dataclass(frozen=True)
class PrintableDocument:
    html: str
    file_name: str


class PrintableDocumentSerializer(Serializer):
    html = serializers.CharField()
    file_name = serializers.CharField()


def build_pdf_name(title: str) -> str:
    return f"{slugify(title, allow_unicode=True)[:80]}.pdf"


def render_document(
    template_name: str, *, organisation: Organisation, title: str, context: Mapping[str, object]
) -> PrintableDocument:
    """Render a template that extends `documents/base.html`. `title` also names the PDF file."""
    html = render_to_string(template_name, {**context, "organisation": organisation, "title": title})
    return PrintableDocument(html=html, file_name=build_pdf_name(title))
