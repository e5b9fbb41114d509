import pytest

from crewfold.bundles.tests.workspace import build_lines, get_refusal
from crewfold.finance.models import LedgerEntry
from crewfold.inventory.tests.factories import get_qty
from tests.api import create_client


@pytest.fixture
def inspection(workspace, project):
    return workspace.create("inspection", "Brackets", project=str(project.id), trade="facade", location="Level 3")


def post_claim(workspace, project, percent, trade="facade"):
    return workspace.post("progress_claim", project=str(project.id), trade=trade, contractValue=200000, percent=percent)


def test_item_needs_a_project_and_a_trade(workspace):
    assert list(workspace.post("snag").json()["fields"]) == ["data.project", "data.trade"]


def test_failed_inspection_opens_a_snag(workspace, inspection):
    workspace.patch(inspection, status="closed", data={"result": "failed"})

    [snag] = workspace.list(kind="snag")

    assert snag["data"] == {**inspection["data"], "inspection": inspection["id"], "priority": "normal"}


def test_passed_inspection_opens_no_snag(workspace, inspection):
    response = workspace.patch(inspection, status="closed", data={"result": "passed"})

    assert (response.status_code, workspace.list(kind="snag")) == (200, [])


def test_inspection_needs_a_result_to_close(workspace, inspection):
    assert get_refusal(workspace.close(inspection)) == (422, "incomplete")


def test_closing_a_material_request_issues_stock(workspace, project, glass):
    lines = build_lines((glass, 4))

    workspace.close(workspace.create("material_request", project=str(project.id), trade="facade", lines=lines))

    assert get_qty(glass) == 6


def test_closing_a_claim_drafts_a_sale_to_the_customer(workspace, project):
    workspace.close(post_claim(workspace, project, 12.5).json())

    sale = LedgerEntry.objects.get()

    assert (sale.kind, sale.status, sale.amount, sale.party) == ("sale", "draft", 25000, project.customer)


def test_claims_can_add_up_to_exactly_100_percent(workspace, project):
    responses = [post_claim(workspace, project, percent) for percent in (33.33, 33.33, 33.34)]

    assert [response.status_code for response in responses] == [201] * 3


def test_claims_never_pass_100_percent(workspace, project):
    post_claim(workspace, project, 60)

    response = post_claim(workspace, project, 40.01)

    assert response.json()["message"] == "40% is left to claim for facade work on Marina Tower."


def test_each_trade_has_its_own_100_percent(workspace, project):
    post_claim(workspace, project, 100)

    assert post_claim(workspace, project, 100, trade="civil").status_code == 201


def test_share_of_a_reversed_claim_can_be_claimed_again(workspace, project, accountant):
    workspace.close(post_claim(workspace, project, 100).json())
    for action in ("post", "reverse"):
        create_client(accountant).post(f"/ledger/{LedgerEntry.objects.get().id}/{action}")

    assert post_claim(workspace, project, 10).status_code == 201
