import asyncio
from io import BytesIO
from threading import Event

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.testing import HttpCommunicator
from django.core.signals import request_finished
from django.http import FileResponse, HttpResponse
from django.urls import path

from config.asgi import application

TIMEOUT_SECONDS = 5
HEADERS = [(b"host", b"testserver")]
FILE_CONTENT = bytes(range(256)) * 1000
view_started, view_released = Event(), Event()


def wait_for_release(request):
    view_started.set()
    view_released.wait(TIMEOUT_SECONDS)
    return HttpResponse()


def download_file(request):
    return FileResponse(BytesIO(FILE_CONTENT), as_attachment=True, filename="letter.pdf")


def echo_body(request):
    return HttpResponse(request.body)


urlpatterns = [path("slow", wait_for_release), path("file", download_file), path("echo", echo_body)]
pytestmark = pytest.mark.urls(__name__)


@pytest.fixture(autouse=True)
def reset_events():
    view_started.clear()
    view_released.clear()


async def get_response(url_path):
    communicator = HttpCommunicator(application, "GET", url_path, headers=HEADERS)
    return await communicator.get_response(TIMEOUT_SECONDS)


async def test_file_is_sent_whole():
    assert (await get_response("/file"))["body"] == FILE_CONTENT


async def test_file_keeps_its_headers():
    response = await get_response("/file")

    assert (b"Content-Disposition", b'attachment; filename="letter.pdf"') in response["headers"]


async def test_view_that_reads_the_whole_body_is_answered():
    communicator = HttpCommunicator(application, "POST", "/echo", b"content", HEADERS)

    assert (await communicator.get_response(TIMEOUT_SECONDS))["body"] == b"content"


async def test_slow_request_does_not_block_another():
    slow_response = asyncio.create_task(get_response("/slow"))
    await asyncio.to_thread(view_started.wait, TIMEOUT_SECONDS)

    await get_response("/file")

    assert not slow_response.done()
    view_released.set()
    await slow_response


async def test_cancelled_request_still_sends_the_signal_that_returns_its_connection():
    """Daphne cancels the application 10 s after a client disconnects, even if its view is still running."""
    finished = Event()

    def record_finish(**arguments):
        finished.set()

    request_finished.connect(record_finish)
    scope = {"type": "http", "method": "GET", "path": "/slow", "headers": HEADERS}
    request = ApplicationCommunicator(application, scope)
    await request.send_input({"type": "http.request"})
    await asyncio.to_thread(view_started.wait, TIMEOUT_SECONDS)
    await request.send_input({"type": "http.disconnect"})
    assert await request.receive_nothing()

    request.future.cancel()
    await asyncio.wait([request.future], timeout=0.1)
    view_released.set()

    assert await asyncio.to_thread(finished.wait, TIMEOUT_SECONDS)
