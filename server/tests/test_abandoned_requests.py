"""Daphne cancels the application 10 s after a client disconnects, even if its view is still running."""

import asyncio
from threading import Event

import pytest
from asgiref.testing import ApplicationCommunicator
from django.core.signals import request_finished
from django.http import HttpResponse
from django.urls import path

from config.asgi import application

TIMEOUT_SECONDS = 5
view_started, view_released = Event(), Event()


def wait_for_release(request):
    view_started.set()
    view_released.wait(TIMEOUT_SECONDS)
    return HttpResponse()


urlpatterns = [path("slow", wait_for_release)]


@pytest.mark.urls(__name__)
async def test_cancelled_request_still_sends_the_signal_that_returns_its_connection():
    finished = Event()

    def record_finish(**arguments):
        finished.set()

    request_finished.connect(record_finish)
    scope = {"type": "http", "method": "GET", "path": "/slow", "headers": [(b"host", b"testserver")]}
    request = ApplicationCommunicator(application, scope)
    await request.send_input({"type": "http.request"})
    await asyncio.to_thread(view_started.wait, TIMEOUT_SECONDS)
    await request.send_input({"type": "http.disconnect"})
    assert await request.receive_nothing()

    request.future.cancel()
    await asyncio.wait([request.future], timeout=0.1)
    view_released.set()

    assert await asyncio.to_thread(finished.wait, TIMEOUT_SECONDS)
