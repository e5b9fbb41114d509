"""Another organisation's records behave as records that do not exist, on every route."""

from uuid import uuid4

import pytest
from django.apps import apps

from crewfold.bundles.fields import FieldType
from crewfold.bundles.kinds.registry import BUNDLES
from crewfold.bundles.models import BundleItem
from crewfold.inventory.models import InventoryItem
from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee
from crewfold.todos.models import Todo
from tests.security.calls import UUID_PATTERN, Call, find_ids, list_ids, read_all_pages, try_call
from tests.security.routes import GET_ROUTES, ID_FIELDS, ID_FILTERS, RECORD_ROUTES, Route, get_field_name

TENANT_MODELS = [model for model in apps.get_models() if issubclass(model, OrganisationRecord)]
# Reordering skips an unknown id, since another phone may have deleted that to-do.
REFUSED_ID_FIELDS = [(route, field_path) for route, field_path in ID_FIELDS if route.path != "/todos/reorder"]
# These take only the caller's own `employeeId`, and answer 403 to any other without looking it up.
OWN_RECORD_PATHS = ["/leave", "/overtime", "/timesheets", "/timesheets/{id}"]
FILTER_COLUMNS = {
    "accountId": ("finance.JournalLine", "account"),
    "actorEmployeeId": ("audit.AuditEntry", "actor__employee"),
    "assigneeId": ("projects.Task", "assignee"),
    "employeeId": ("timesheets.Timecard", "employee"),
    "linkedTo": ("bundles.BundleItem", "references__target"),
    "managerId": ("people.Employee", "manager"),
    "projectId": ("timesheets.TimesheetEntry", "project"),
    "refId": ("finance.LedgerEntry", "ref_id"),
    "subjectId": ("audit.AuditEntry", "subject_id"),
    "taskId": ("estimations.Estimation", "task"),
}
LINK_TYPES = [FieldType.EMPLOYEE, FieldType.PROJECT, FieldType.ITEM, FieldType.ITEMS, FieldType.LINES]
BUNDLE_LINKS = [
    pytest.param(bundle_key, kind, field, id=f"{kind.key}.{field.key}")
    for bundle_key, bundle in BUNDLES.items()
    for kind in bundle.kinds
    for field in kind.fields
    if field.type in LINK_TYPES
]


def get_outcome(response):
    """Return the reply without the ids that it repeats from the request."""
    return response.status_code, UUID_PATTERN.sub("", response.content.decode())


def list_exported_names(organisation):
    """Return names that exports and documents show in place of ids."""
    employees = Employee.objects.filter(organisation=organisation)
    items = InventoryItem.objects.filter(organisation=organisation).exclude(name__in=["Bolt", "Unused"])
    return [organisation.name, *employees.values_list("name", flat=True), *items.values_list("name", flat=True)]


def find_filter_id(name, tenant):
    """Return an id that the filter `name` matches rows for."""
    model_label, column = FILTER_COLUMNS[name]
    rows = apps.get_model(model_label).objects.filter(organisation=tenant.user.organisation)
    return rows.filter(**{f"{column}__isnull": False}).values_list(column, flat=True).earliest("created_at")


def build_link_value(field, tenant):
    if field.type == FieldType.LINES:
        return [{"inventoryItemId": tenant.ids["inventoryItemId"], "qty": 1}]
    if field.type in (FieldType.EMPLOYEE, FieldType.PROJECT):
        return tenant.ids[f"{field.type}Id"]
    item = BundleItem.objects.filter(organisation=tenant.user.organisation, kind=field.kind).earliest("number")
    return item.id if field.type == FieldType.ITEM else [item.id]


@pytest.mark.parametrize("route", RECORD_ROUTES, ids=str)
def test_id_in_a_path_is_not_found(route, other, samples):
    response = try_call(other.client, samples[route])

    assert (response.status_code, response.json()["detail"]) == (404, "no record matches the request")


@pytest.mark.parametrize(("route", "field_path"), REFUSED_ID_FIELDS, ids=str)
def test_id_in_a_body_is_refused_like_an_unknown_id(route, field_path, demo, other, samples):
    expected_status = 403 if route.path in OWN_RECORD_PATHS and field_path == ("employeeId",) else 404
    foreign_call = samples[route].replace_field(field_path, other.ids[get_field_name(field_path)])
    _, unknown_reply = get_outcome(try_call(demo.client, samples[route].replace_field(field_path, uuid4())))

    assert get_outcome(try_call(demo.client, foreign_call)) == (expected_status, unknown_reply)


@pytest.mark.parametrize(("bundle_key", "kind", "field"), BUNDLE_LINKS)
def test_id_in_a_bundle_items_data_does_not_exist(bundle_key, kind, field, demo, other):
    body = {"bundle": bundle_key, "kind": kind.key, "data": {field.key: build_link_value(field, demo)}}

    errors = try_call(other.client, Call(Route("POST", "/bundle-items"), body=body)).json()["fields"]

    [[message]] = [messages for path, messages in errors.items() if path.split(".")[1] == field.key]
    assert message.endswith("no longer exists.")


def test_reordering_leaves_the_other_organisations_todo(demo, other):
    foreign_todo = Todo.objects.filter(id=other.ids["ids"]).values()
    values_before = foreign_todo.get()

    demo.client.post("/todos/reorder", {"ids": [demo.ids["ids"], other.ids["ids"]]})

    assert foreign_todo.get() == values_before


@pytest.mark.parametrize(("route", "name"), ID_FILTERS, ids=str)
def test_id_in_a_filter_gets_the_reply_of_an_unknown_id(route, name, demo, other, samples):
    foreign_call = samples[route].replace_query(**{name: find_filter_id(name, demo)})
    unknown_call = samples[route].replace_query(**{name: uuid4()})

    assert get_outcome(try_call(other.client, foreign_call)) == get_outcome(try_call(other.client, unknown_call))


@pytest.mark.parametrize("path", ["/geofences", "/todos", "/leads", "/projects"])
def test_creating_with_the_other_organisations_id_is_a_conflict(path, demo, other, samples):
    record_id = demo.client.get(path).json()["results"][0]["id"]

    response = try_call(other.client, samples[Route("POST", path)].replace_field(("id",), record_id))

    assert response.status_code == 409


def test_no_reply_has_an_id_of_the_other_organisation(demo, other, samples):
    foreign_ids = list_ids(*(model.objects.filter(organisation=demo.user.organisation) for model in TENANT_MODELS))

    replies = {route: read_all_pages(other.client, samples[route]) for route in GET_ROUTES}

    assert [str(route) for route, text in replies.items() if find_ids(text) & foreign_ids] == []


def test_no_reply_or_export_has_a_name_from_the_other_organisation(demo, other, samples):
    foreign_names = list_exported_names(demo.user.organisation)

    replies = {route: read_all_pages(other.client, samples[route]) for route in GET_ROUTES if not route.model}

    assert [(str(route), name) for route, text in replies.items() for name in foreign_names if name in text] == []
