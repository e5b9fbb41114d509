import os
from argparse import ArgumentParser
from getpass import getpass
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from rest_framework import serializers

from crewfold.core.errors import DomainError
from crewfold.organisations.serializers import validate_currency, validate_timezone
from crewfold.people.serializers.users import UsernameField
from crewfold.workflows.services.organisations import create_organisation


class OptionsSerializer(serializers.Serializer[Any]):
    code = serializers.SlugField(max_length=32)
    name = serializers.CharField(max_length=120)
    currency = serializers.CharField(validators=[validate_currency])
    timezone = serializers.CharField(validators=[validate_timezone])
    admin_username = UsernameField()
    admin_name = serializers.CharField(max_length=120, allow_blank=True)


class Command(BaseCommand):
    help = "Create an organisation and its first user. The password comes from ADMIN_PASSWORD or a prompt."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--code", required=True, help="what employees type at sign-in")
        parser.add_argument("--name", required=True)
        parser.add_argument("--currency", required=True, type=str.upper, help="an ISO 4217 code, such as AED")
        parser.add_argument("--timezone", required=True, help="an IANA name, such as Asia/Dubai")
        parser.add_argument("--admin-username", required=True)
        parser.add_argument("--admin-name", default="", help="defaults to the username")

    def handle(self, *args: Any, **options: Any) -> None:
        serializer = OptionsSerializer(data=options)
        if not serializer.is_valid():
            raise CommandError("; ".join(f"{name}: {errors[0]}" for name, errors in serializer.errors.items()))
        password = os.environ.get("ADMIN_PASSWORD") or getpass("Admin password: ")
        try:
            admin = create_organisation(admin_password=password, **serializer.validated_data)
        except DomainError as error:
            raise CommandError(f"{error.detail}. {error.message}") from error
        self.stdout.write(f"Created organisation {admin.organisation.code} with admin {admin.username}.")
