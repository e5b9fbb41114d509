import signal

import pytest
from celery import Celery

from crewfold.leave.tests.factories import create_pending_leave, grant_days
from crewfold.meetings.tests.factories import request_meeting
from crewfold.notifications import live, services
from crewfold.notifications.tasks import send_pending_mail
from tests.api import create_client
from tests.factories import UserFactory


@pytest.fixture
def broker(redis_server, settings, monkeypatch):
    """Makes `queue_mail` enqueue through the test's Redis with the production options, instead of running eagerly."""
    app = Celery(broker=redis_server.url, set_as_current=False)
    app.conf.broker_transport_options = settings.CELERY_BROKER_TRANSPORT_OPTIONS
    app.conf.task_publish_retry = settings.CELERY_TASK_PUBLISH_RETRY
    monkeypatch.setattr(services, "send_pending_mail", app.task(send_pending_mail.run, name="send", shared=False))


@pytest.fixture(params=[signal.SIGKILL, signal.SIGSTOP], ids=["terminated", "unresponsive"])
def redis_outage(redis_server, request, monkeypatch):
    monkeypatch.setattr(live, "PUBLISH_TIMEOUT_SECONDS", 0.1)
    redis_server.process.send_signal(request.param)


def test_decision_is_saved_during_an_outage(worker, manager, redis_outage, django_capture_on_commit_callbacks):
    grant_days(worker, 5)
    request_id = create_pending_leave(worker)

    with django_capture_on_commit_callbacks(execute=True):
        response = create_client(manager).post(f"/leave/{request_id}/approve")

    assert response.json()["status"] == "approved"


def test_periodic_task_sends_the_mail_of_a_meeting_saved_during_an_outage(
    manager, broker, redis_outage, smtp_server, django_capture_on_commit_callbacks
):
    invitee = UserFactory(organisation=manager.organisation, employee__email="omar@alnoor.example")
    with django_capture_on_commit_callbacks(execute=True):
        response = request_meeting(manager, [invitee])
    assert (response.status_code, smtp_server.messages) == (201, [])

    send_pending_mail()

    assert smtp_server.get_subjects() == ["Invitation: Handover review"]


def test_publishing_without_an_event_loop_leaves_no_connection(
    worker, redis_server, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        for _ in range(5):
            live.publish_stale_paths(["/home"], organisation_id=worker.organisation_id, user_ids=[worker.id])

    publish_count = redis_server.client.info("commandstats")["cmdstat_publish"]["calls"]
    # The one connection is the test's own.
    assert (publish_count, len(redis_server.client.client_list())) == (5, 1)
