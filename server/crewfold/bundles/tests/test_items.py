"""What every kind shares: validation, lists, tenancy and disabled bundles."""

from uuid import uuid4

import pytest

from crewfold.bundles.kinds.registry import BUNDLES, KINDS
from crewfold.bundles.models import BundleItem
from crewfold.bundles.tests.workspace import Workspace, build_lines, get_refusal
from crewfold.people.models import Employee


@pytest.fixture
def job(workspace):
    return workspace.create("maintenance_job", "Belt slips", equipment="Saw", notes="Since Monday")


def disable_factory(organisation):
    organisation.enabled_modules = ["retail"]
    organisation.save()


def test_kind_keys_are_unique_across_bundles():
    assert len(KINDS) == sum(len(bundle.kinds) for bundle in BUNDLES.values())


def test_item_fields_refer_to_kinds_of_their_own_bundle():
    for bundle in BUNDLES.values():
        target_keys = {field.kind for kind in bundle.kinds for field in kind.fields if hasattr(field, "kind")}

        assert target_keys <= {kind.key for kind in bundle.kinds}


def test_bundle_describes_its_kinds_in_the_trades_words(workspace):
    booking = workspace.client.get("/bundles/hospitality").json()["kinds"][0]

    assert booking["statusLabels"] == {"open": "Booked", "in_progress": "Checked in", "closed": "Checked out"}
    assert [field["type"] for field in booking["dataFields"][:4]] == ["item", "date", "date", "money"]


def test_items_are_numbered_within_their_kind(workspace, job, room):
    second_job = workspace.create("maintenance_job", equipment="Press")

    assert [job["code"], room["code"], second_job["code"]] == ["MJ-0001", "RM-0001", "MJ-0002"]


@pytest.mark.parametrize(
    ("kind", "data", "expected_status", "expected_field"),
    [
        ("room", {}, 400, "data.rate"),
        ("room", {"rate": "cheap"}, 400, "data.rate"),
        ("room", {"rate": -1}, 422, "data.rate"),
        ("room", {"rate": 1, "type": "tent"}, 400, "data.type"),
        ("room", {"rate": 1, "colour": "red"}, 400, "data.colour"),
        ("room", {"rate": 1, "notes": "null\0byte"}, 400, "data.notes"),
        ("course", {"capacity": 2.5}, 422, "data.capacity"),
        ("course", {"capacity": 2, "startDate": "31/02/2027"}, 400, "data.startDate"),
        ("library_title", {"copies": 1, "materialUrl": "javascript:alert(1)"}, 400, "data.materialUrl"),
        ("student", {"campus": "not-an-id"}, 400, "data.campus"),
        ("bill", {"lines": []}, 400, "data.lines"),
        ("bill", {"lines": [{"inventoryItemId": str(uuid4()), "qty": 0}]}, 422, "data.lines.0.qty"),
    ],
)
def test_invalid_data_is_refused_beside_its_field(workspace, kind, data, expected_status, expected_field):
    response = workspace.post(kind, **data)

    assert (response.status_code, list(response.json()["fields"])) == (expected_status, [expected_field])


def test_kind_of_another_bundle_is_refused(workspace):
    response = workspace.client.post("/bundle-items", {"bundle": "retail", "kind": "room", "title": "Room 1"})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["kind"])


def test_item_field_refuses_an_item_of_another_kind(workspace, job):
    assert workspace.post("student", campus=job["id"]).status_code == 404


def test_item_on_two_lines_is_refused(workspace, glass):
    response = workspace.post("bill", lines=build_lines((glass, 1), (glass, 2)))

    assert response.json()["message"] == "Glass is on two lines. Combine them."


def test_patch_keeps_omitted_keys_and_clears_null_ones(workspace, job):
    response = workspace.patch(job, data={"notes": None, "priority": "urgent"})

    assert response.json()["data"] == {"equipment": "Saw", "priority": "urgent"}


def test_closed_item_without_effects_can_be_reopened(workspace, job):
    workspace.close(job)

    reopened_job = workspace.patch(job, status="open").json()

    assert (reopened_job["status"], reopened_job["closedAt"]) == ("open", None)


def test_item_stays_editable_after_its_assignee_exits(workspace, worker):
    job = workspace.create("maintenance_job", equipment="Saw", assignee=str(worker.employee_id))
    Employee.objects.filter(id=worker.employee_id).update(status="exited", exit_date="2027-02-01")

    assert workspace.patch(job, status="closed", data=job["data"]).status_code == 200


def test_repeated_create_makes_one_item(workspace):
    body = {"id": str(uuid4()), "bundle": "hospitality", "kind": "room", "title": "Room 1", "data": {"rate": 10}}

    replies = [workspace.client.post("/bundle-items", body).json() for _ in range(2)]

    assert (replies[0], BundleItem.objects.count()) == (replies[1], 1)


def test_item_that_another_refers_to_cannot_be_deleted(workspace, room):
    workspace.create("housekeeping_job", room=room["id"])

    assert get_refusal(workspace.delete(room)) == (409, "in_use")


def test_search_finds_an_item_by_the_title_of_a_linked_item(workspace, room):
    job = workspace.create("housekeeping_job", "Change linen", room=room["id"])

    assert workspace.list(kind="housekeeping_job", search="Room 101") == [job]


def test_search_past_the_id_limit_finds_an_item_by_a_linked_item(workspace, room, monkeypatch):
    monkeypatch.setattr("crewfold.core.search.MAX_LISTED_IDS", 0)
    job = workspace.create("housekeeping_job", "Change linen", room=room["id"])

    assert workspace.list(kind="housekeeping_job", search="Room 101") == [job]


def test_list_filters_by_bundle_and_status(workspace, job, room):
    workspace.create("maintenance_job", status="closed", equipment="Press")

    assert workspace.list(bundle="factory", status="open") == [job]


def test_summary_counts_active_and_overdue_items(workspace, job):
    workspace.create("maintenance_job", status="in_progress", equipment="Press", dueDate="2027-02-28")

    counts = workspace.client.get("/bundle-items/summary", {"bundle": "factory"}).json()["counts"]

    assert counts == [{"kind": "maintenance_job", "openCount": 1, "inProgressCount": 1, "overdueCount": 1}]


def test_home_has_a_figure_only_for_enabled_bundles(organisation, workspace):
    disable_factory(organisation)

    figures = workspace.client.get("/home").json()["figures"]

    assert (figures["factoryFigure"], figures["retailFigure"]) == (None, 0)


def test_list_takes_3_queries_for_any_number_of_rows(workspace, glass, worker, django_assert_num_queries):
    for _ in range(5):
        workspace.create("work_order", products=build_lines((glass, 1)), assignee=str(worker.employee_id))

    with django_assert_num_queries(3):
        assert len(workspace.list(bundle="factory")) == 5


def test_disabled_bundle_answers_403_on_every_route(organisation, workspace, job):
    disable_factory(organisation)
    client = workspace.client

    responses = [
        client.get("/bundles/factory"),
        client.get("/bundle-items", {"bundle": "factory"}),
        client.get("/bundle-items/summary", {"bundle": "factory"}),
        client.get(f"/bundle-items/{job['id']}"),
        client.get(f"/bundle-items/{job['id']}/receipt"),
        workspace.post("maintenance_job", equipment="Saw"),
        workspace.close(job),
        workspace.delete(job),
    ]

    assert {(response.status_code, response.json()["message"]) for response in responses} == {(403, "Not allowed")}


def test_list_leaves_out_disabled_bundles(organisation, workspace, job):
    disable_factory(organisation)

    assert workspace.list() == workspace.list(kind="maintenance_job") == []


def test_another_organisation_cannot_reach_an_item(outsider, job):
    other_workspace = Workspace(outsider)

    assert other_workspace.list() == []
    assert other_workspace.close(job).status_code == other_workspace.delete(job).status_code == 404


def test_another_organisations_ids_in_data_do_not_exist(outsider, room, glass, project, worker):
    other_workspace = Workspace(outsider)

    responses = [
        other_workspace.post("housekeeping_job", room=room["id"]),
        other_workspace.post("bill", lines=build_lines((glass, 1))),
        other_workspace.post("snag", project=str(project.id), trade="civil"),
        other_workspace.post("campus", head=str(worker.employee_id)),
    ]

    assert [response.status_code for response in responses] == [404] * 4
