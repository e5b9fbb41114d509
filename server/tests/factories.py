"""Factories for the records that every domain needs. A domain's own are in its tests/factories.py."""

from datetime import UTC, date, datetime

import factory
from factory.django import DjangoModelFactory, Password

from crewfold.organisations.models import Module, Organisation, Role
from crewfold.people.models import Employee, PayRate, User
from crewfold.workflows.services.organisations import create_default_records

PASSWORD = "correct-horse-42"
START_TIME = datetime(2027, 3, 1, 5, tzinfo=UTC)


class OrganisationFactory(DjangoModelFactory):
    class Meta:
        model = Organisation
        skip_postgeneration_save = True

    code = factory.Sequence(lambda index: f"company{index}")
    name = "Al Noor Contracting"
    currency = "AED"
    timezone = "Asia/Dubai"
    enabled_modules = Module.values
    working_days = [1, 2, 3, 4, 5, 6]

    @factory.post_generation
    def default_records(self, *args, **kwargs):
        create_default_records(self)


class EmployeeFactory(DjangoModelFactory):
    class Meta:
        model = Employee

    organisation = factory.SubFactory(OrganisationFactory)
    employee_number = factory.Sequence(lambda index: f"E{index:05}")
    name = factory.Sequence(lambda index: f"Employee {index:05}")
    department = "Projects"
    join_date = date(2025, 3, 1)


class PayRateFactory(DjangoModelFactory):
    class Meta:
        model = PayRate

    employee = factory.SubFactory(EmployeeFactory)
    organisation = factory.SelfAttribute("employee.organisation")
    effective_month = factory.LazyAttribute(lambda rate: rate.employee.join_date.replace(day=1))
    monthly_basic = 30000


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    organisation = factory.SubFactory(OrganisationFactory)
    employee = factory.SubFactory(EmployeeFactory, organisation=factory.SelfAttribute("..organisation"))
    username = factory.Sequence(lambda index: f"user{index}")
    password = Password(PASSWORD)
    roles = [Role.EMPLOYEE]
    must_change_password = False
