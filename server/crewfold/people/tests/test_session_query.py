from decimal import Decimal

from crewfold.people.models import LoginSession
from crewfold.people.session_query import find_session
from tests.factories import UserFactory


def list_field_values(session):
    records = [session, session.user, session.user.organisation, session.user.employee]
    return [getattr(record, field.attname) for record in records for field in record._meta.concrete_fields]


def test_find_session_loads_the_same_values_as_the_orm(organisation):
    user = UserFactory(
        organisation=organisation,
        face_encoding=b"encoding",
        employee__working_days=[1, 7],
        employee__opening_gratuity=Decimal("12.5"),
    )
    session_id = LoginSession.objects.create(user=user).id

    assert list_field_values(find_session(str(session_id))) == list_field_values(LoginSession.objects.get())
