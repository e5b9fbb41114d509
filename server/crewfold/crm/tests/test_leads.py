import pytest

from crewfold.crm.models import Opportunity
from tests.api import create_client, get_status_codes, run_concurrently


@pytest.fixture
def client(salesperson):
    return create_client(salesperson)


@pytest.fixture
def lead_path(client):
    body = {"name": "Dune Towers", "contactPhone": "+971 4 555 0142", "source": "Referral"}
    return f"/leads/{client.post('/leads', body).json()['id']}"


def test_conversion_creates_an_opportunity_at_prospect(client, lead_path):
    opportunity = client.post(f"{lead_path}/convert").json()

    lead = client.get(lead_path).json()
    assert opportunity["stage"] == "prospect"
    assert (lead["status"], lead["opportunityId"]) == ("converted", opportunity["id"])


@pytest.mark.django_db(transaction=True)
def test_concurrent_conversions_create_one_opportunity(salesperson, lead_path):
    responses = run_concurrently(*[lambda: create_client(salesperson).post(f"{lead_path}/convert")] * 2)

    assert get_status_codes(responses) == [201, 409]
    assert Opportunity.objects.count() == 1


def test_status_cannot_be_set_to_converted(client, lead_path):
    assert client.patch(lead_path, {"status": "converted"}).status_code == 400


def test_converted_lead_keeps_its_status(client, lead_path):
    client.post(f"{lead_path}/convert")

    assert client.patch(lead_path, {"status": "new"}).status_code == 409


@pytest.mark.usefixtures("lead_path")
@pytest.mark.parametrize(("params", "expected_count"), [({"search": "dune"}, 1), ({"status": "lost"}, 0)])
def test_list_is_searched_and_filtered(client, params, expected_count):
    assert len(client.get("/leads", params).json()["results"]) == expected_count


@pytest.mark.usefixtures("lead_path")
def test_counts_cover_every_status(client):
    assert client.get("/leads/counts").json() == {"new": 1, "contacted": 0, "qualified": 0, "lost": 0, "converted": 0}


def test_another_organisation_cannot_convert_the_lead(lead_path, outsider):
    assert create_client(outsider).post(f"{lead_path}/convert").status_code == 404
