"""Calls the API over HTTP, with real tokens."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from crewfold.people.tokens import start_session


class ApiClient(APIClient):
    def generic(self, method, path, *args, **kwargs):
        return super().generic(method, path if path.startswith("http") else f"/api/v1{path}", *args, **kwargs)


def create_client(user=None):
    """Return a client signed in as `user`. Paths are relative to /api/v1."""
    client = ApiClient()
    if user:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user).access}")
    return client


def list_all(client, path, **params):
    """Return the rows of every page."""
    page = client.get(path, params).json()
    rows = page["results"]
    while page["next"]:
        page = client.get(page["next"]).json()
        rows += page["results"]
    return rows


def run_concurrently(*calls):
    """Start `calls` together, each on its own connection. Needs `django_db(transaction=True)`."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        try:
            return call()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)
