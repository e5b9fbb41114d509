"""Calls the item routes as one operator."""

from crewfold.bundles.kinds.registry import BUNDLES
from tests.api import create_client

BUNDLE_BY_KIND = {kind.key: bundle.key for bundle in BUNDLES.values() for kind in bundle.kinds}


def build_lines(*pairs):
    """Return the lines for (inventory item, quantity) pairs."""
    return [{"inventoryItemId": str(item.id), "qty": qty} for item, qty in pairs]


def get_refusal(response):
    return response.status_code, response.json().get("code")


class Workspace:
    def __init__(self, user):
        self.client = create_client(user)

    def post(self, kind, title="Example", status="open", **data):
        body = {"bundle": BUNDLE_BY_KIND[kind], "kind": kind, "title": title, "status": status, "data": data}
        return self.client.post("/bundle-items", body)

    def create(self, kind, title="Example", status="open", **data):
        response = self.post(kind, title, status, **data)
        assert response.status_code == 201, response.json()
        return response.json()

    def get(self, item):
        return self.client.get(f"/bundle-items/{item['id']}").json()

    def patch(self, item, **body):
        return self.client.patch(f"/bundle-items/{item['id']}", body)

    def close(self, item):
        return self.patch(item, status="closed")

    def delete(self, item):
        return self.client.delete(f"/bundle-items/{item['id']}")

    def list(self, **params):
        return self.client.get("/bundle-items", params).json()["results"]

    def get_figures(self, bundle):
        figures = self.client.get("/bundle-items/summary", {"bundle": bundle}).json()["figures"]
        return {figure["label"]: figure["value"] for figure in figures}
