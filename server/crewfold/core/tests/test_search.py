import pytest

from crewfold.core import search
from crewfold.projects.tests.factories import TaskFactory
from tests.api import create_client, list_all


@pytest.fixture
def tasks(organisation):
    return [
        TaskFactory(organisation=organisation, title="Seal joints", project__name="Marina Tower"),
        TaskFactory(organisation=organisation, title="Survey the marina", project__name="Creek Hotel"),
        TaskFactory(organisation=organisation, title="Pour slab", project__name="Creek Villas"),
    ]


def search_titles(user, text):
    return {task["title"] for task in list_all(create_client(user), "/tasks", search=text)}


def test_word_matches_an_own_or_a_related_field(manager, tasks):
    assert search_titles(manager, "MARINA") == {"Seal joints", "Survey the marina"}


def test_every_word_must_match(manager, tasks):
    assert search_titles(manager, "creek marina") == {"Survey the marina"}


def test_word_with_more_matches_than_the_id_limit_finds_them_all(manager, tasks, monkeypatch):
    monkeypatch.setattr(search, "MAX_LISTED_IDS", 0)

    assert search_titles(manager, "creek") == {"Survey the marina", "Pour slab"}


def test_related_field_adds_one_query_for_each_word(manager, tasks, django_assert_num_queries):
    client = create_client(manager)

    with django_assert_num_queries(4):
        client.get("/tasks", {"search": "creek marina"})
