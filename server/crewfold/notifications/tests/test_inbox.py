from datetime import timedelta
from uuid import uuid4

import pytest

from crewfold.leave.tests.factories import create_approved_leave, create_pending_leave, grant_days
from crewfold.notifications.models import Notice, NoticeTarget
from crewfold.notifications.tasks import NOTICE_RETENTION, delete_expired_notices
from tests.api import create_client, list_all


def add_notice(user, title="A letter for you"):
    return Notice.objects.create(
        organisation=user.organisation, user=user, title=title, target=NoticeTarget.LETTER, target_id=uuid4()
    )


def fetch_unread_count(user):
    return create_client(user).get("/home").json()["figures"]["unreadNoticeCount"]


def list_targets(user):
    return [(notice["target"], notice["targetId"]) for notice in list_all(create_client(user), "/notices")]


def test_new_request_notifies_the_manager(worker, manager):
    grant_days(worker, 5)

    request_id = create_pending_leave(worker)

    assert list_targets(manager) == [("leave", request_id)]


def test_decision_notifies_the_employee(worker, manager):
    grant_days(worker, 5)

    request_id = create_approved_leave(worker, manager)

    assert list_targets(worker) == [("leave", request_id)]


def test_reading_a_notice_lowers_the_unread_count(worker):
    add_notice(worker)

    create_client(worker).post(f"/notices/{add_notice(worker).id}/read")

    assert fetch_unread_count(worker) == 1


def test_decision_marks_only_that_request_as_read_for_the_approver(worker, manager):
    grant_days(worker, 5)
    add_notice(manager)

    create_approved_leave(worker, manager)

    assert (fetch_unread_count(manager), fetch_unread_count(worker)) == (1, 1)


def test_reading_all_affects_only_the_caller(worker, manager):
    add_notice(worker)
    add_notice(manager)

    create_client(worker).post("/notices/read")

    assert (fetch_unread_count(worker), fetch_unread_count(manager)) == (0, 1)


def test_unread_filter_omits_read_notices(worker):
    client = create_client(worker)
    add_notice(worker, "Unread")
    client.post(f"/notices/{add_notice(worker, 'Read').id}/read")

    assert [notice["title"] for notice in list_all(client, "/notices", isUnread="true")] == ["Unread"]


@pytest.mark.parametrize("role", ["hr", "outsider"])
def test_other_users_notice_is_not_found(worker, role, request):
    client = create_client(request.getfixturevalue(role))

    assert client.post(f"/notices/{add_notice(worker).id}/read").status_code == 404


def test_only_notices_past_retention_are_deleted(worker, clock):
    add_notice(worker, "Expired")
    clock.shift(timedelta(days=2))
    add_notice(worker, "Kept")

    clock.shift(NOTICE_RETENTION - timedelta(days=1))
    delete_expired_notices()

    assert [notice.title for notice in Notice.objects.all()] == ["Kept"]


def test_list_takes_two_queries(worker, django_assert_num_queries):
    add_notice(worker)
    add_notice(worker)
    client = create_client(worker)

    with django_assert_num_queries(2):
        client.get("/notices")
