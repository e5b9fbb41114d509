import asyncio
import json
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import HttpCommunicator, WebsocketCommunicator
from django.db import OperationalError

from config.asgi import application
from crewfold.approvals.services import REQUEST_PATHS
from crewfold.leave.tests.factories import create_approved_leave, grant_days
from crewfold.notifications import consumers
from crewfold.notifications.live import publish_stale_paths
from crewfold.organisations.models import Role
from crewfold.people.tokens import start_session
from tests.api import create_client
from tests.factories import PASSWORD

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
NOT_SIGNED_IN = {"type": "websocket.close", "code": consumers.CLOSE_NOT_SIGNED_IN}


async def run_in_thread(function, *arguments, **keywords):
    return await database_sync_to_async(function)(*arguments, **keywords)


async def call_api(user, method, path, body):
    response = await run_in_thread(lambda: getattr(create_client(user), method)(path, body))
    assert response.status_code < 300, response.json()


async def publish_path(path, user, **audience):
    audience = audience or {"user_ids": [user.id]}
    await run_in_thread(publish_stale_paths, [path], organisation_id=user.organisation_id, **audience)


async def receive_paths(socket):
    return (await socket.receive_json_from(TIMEOUT_SECONDS))["paths"]


async def wait_until_subscribed(redis_server):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await asyncio.to_thread(redis_server.client.pubsub_channels, "*user*"):
            await asyncio.sleep(0.02)


@pytest.fixture
def tokens(worker):
    return start_session(worker)


@pytest.fixture
async def socket(redis_server):
    communicator = WebsocketCommunicator(application, "/api/v1/live")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    communicator.future.cancel()
    await asyncio.gather(communicator.future, return_exceptions=True)
    await get_channel_layer().flush()


@pytest.fixture
async def worker_socket(socket, tokens, redis_server):
    await socket.send_to(tokens.access)
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
    await wait_until_subscribed(redis_server)
    return socket


@pytest.fixture
def short_authentication_timeout(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)


@pytest.fixture
def short_heartbeat_interval(monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


async def test_decision_sends_the_employee_only_paths(worker_socket, worker, manager):
    await run_in_thread(grant_days, worker, 5)

    await run_in_thread(create_approved_leave, worker, manager)

    message = await worker_socket.receive_json_from(TIMEOUT_SECONDS)
    assert message == {"type": "stale", "paths": ["/notices", "/home", *REQUEST_PATHS]}


async def test_socket_receives_only_what_is_published_to_its_user_or_roles(worker_socket, worker, manager, outsider):
    await publish_path("/other-user", manager)
    await publish_path("/other-role", worker, roles=[Role.HR])
    await publish_path("/other-organisation", outsider, roles=[Role.EMPLOYEE])
    await publish_path("/own-role", worker, roles=[Role.EMPLOYEE])

    assert await receive_paths(worker_socket) == ["/own-role"]


async def test_invalid_token_closes_the_socket(socket):
    await socket.send_to("not a token")

    assert await socket.receive_output(TIMEOUT_SECONDS) == NOT_SIGNED_IN


async def test_socket_without_a_token_is_closed(short_authentication_timeout, socket):
    assert await socket.receive_output(TIMEOUT_SECONDS) == NOT_SIGNED_IN


async def test_sign_out_closes_the_socket(worker_socket, tokens):
    await call_api(None, "post", "/auth/logout", {"refresh": tokens.refresh})

    assert await worker_socket.receive_output(TIMEOUT_SECONDS) == NOT_SIGNED_IN


async def test_closed_socket_sends_nothing_more(worker_socket, worker, tokens):
    await call_api(None, "post", "/auth/logout", {"refresh": tokens.refresh})
    await worker_socket.receive_output(TIMEOUT_SECONDS)

    await publish_path("/home", worker)

    assert await worker_socket.receive_nothing()


async def test_request_served_on_the_event_loop_reaches_the_socket(worker_socket, tokens):
    headers = [(b"host", b"testserver"), (b"content-type", b"application/json")]
    body = json.dumps({"refresh": tokens.refresh}).encode()
    headers.append((b"content-length", str(len(body)).encode()))

    await HttpCommunicator(application, "POST", "/api/v1/auth/logout", body, headers).get_response(TIMEOUT_SECONDS)

    assert await worker_socket.receive_output(TIMEOUT_SECONDS) == NOT_SIGNED_IN


async def test_sign_out_on_another_phone_keeps_the_socket_open(worker_socket, worker):
    other_tokens = await run_in_thread(start_session, worker)
    await call_api(None, "post", "/auth/logout", {"refresh": other_tokens.refresh})

    await publish_path("/home", worker)

    assert await receive_paths(worker_socket) == ["/home"]


async def test_password_change_closes_the_socket(worker_socket, worker):
    await call_api(worker, "post", "/auth/password", {"currentPassword": PASSWORD, "newPassword": "another-horse-43"})

    assert await worker_socket.receive_output(TIMEOUT_SECONDS) == NOT_SIGNED_IN


async def test_role_change_closes_the_socket(worker_socket, worker, admin):
    await call_api(admin, "patch", f"/users/{worker.id}", {"roles": [Role.EMPLOYEE, Role.SALES]})

    assert await worker_socket.receive_output(TIMEOUT_SECONDS) == NOT_SIGNED_IN


async def test_exit_closes_the_socket(worker_socket, worker, hr):
    await call_api(hr, "patch", f"/employees/{worker.employee_id}", {"status": "exited", "exitDate": "2027-02-28"})

    assert await worker_socket.receive_output(TIMEOUT_SECONDS) == NOT_SIGNED_IN


async def test_heartbeat_closes_the_socket_once_its_token_expires(short_heartbeat_interval, worker_socket, clock):
    clock.shift(timedelta(minutes=16))

    assert await worker_socket.receive_output(TIMEOUT_SECONDS) == NOT_SIGNED_IN


async def test_heartbeat_closes_the_socket_while_redis_is_down(short_heartbeat_interval, worker_socket, redis_server):
    redis_server.stop()

    assert (await worker_socket.receive_output(TIMEOUT_SECONDS))["code"] == consumers.CLOSE_UNAVAILABLE


async def test_socket_opened_while_redis_is_down_is_closed_as_unavailable(redis_server):
    redis_server.stop()
    socket = WebsocketCommunicator(application, "/api/v1/live")

    await socket.connect(TIMEOUT_SECONDS)

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == consumers.CLOSE_UNAVAILABLE
    await get_channel_layer().flush()


async def test_socket_is_closed_as_unavailable_while_the_database_is_down(socket, tokens, monkeypatch):
    monkeypatch.setattr(consumers.LiveConsumer, "find_user", AsyncMock(side_effect=OperationalError))

    await socket.send_to(tokens.access)

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == consumers.CLOSE_UNAVAILABLE


async def test_open_socket_receives_again_after_redis_restarts(worker_socket, worker, redis_server):
    await publish_path("/before", worker)
    await receive_paths(worker_socket)
    redis_server.stop()
    await asyncio.to_thread(redis_server.start)
    await wait_until_subscribed(redis_server)

    await publish_path("/after", worker)

    assert await receive_paths(worker_socket) == ["/after"]


async def test_requests_on_one_event_loop_share_a_connection(worker_socket, worker, redis_server):
    await publish_path("/home", worker)
    connection_count = redis_server.client.info()["total_connections_received"]

    for _ in range(5):
        await publish_path("/home", worker)

    assert redis_server.client.info()["total_connections_received"] == connection_count


async def test_unknown_socket_path_is_refused(redis_server):
    is_connected, _ = await WebsocketCommunicator(application, "/api/v1/other").connect(TIMEOUT_SECONDS)

    assert not is_connected
