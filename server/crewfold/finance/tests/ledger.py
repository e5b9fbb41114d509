"""Arranges and reads the books through the API."""

TODAY = "2027-03-01"


def send_entry(client, kind="sale", **body):
    return client.post("/ledger", {"kind": kind, "date": TODAY, **body})


def create_draft(client, kind="sale", **body):
    response = send_entry(client, kind, **body)
    assert response.status_code == 201, response.json()
    return response.json()


def create_posted(client, kind="sale", **body):
    return create_draft(client, kind, status="posted", **body)


def get_path(entry, action=""):
    return f"/ledger/{entry['id']}/{action}".removesuffix("/")


def pay(client, entry, amount, **body):
    return client.post(get_path(entry, "pay"), {"amount": amount, "date": TODAY, "paymentAccount": "Bank", **body})


def build_lines(item, qty):
    return [{"inventoryItemId": str(item.id), "qty": qty}]


def build_journal_lines(debit, credit):
    return [{"account": "Bank", "debit": debit}, {"account": "Opening balances", "credit": credit}]


def get_net_debits(entry):
    return {line["accountName"]: line["debit"] - line["credit"] for line in entry["journalLines"]}


def get_balances(client):
    """Return each account's debit less credit, by name."""
    rows = client.get("/reports/trial-balance").json()["rows"]
    return {row["name"]: row["debit"] - row["credit"] for row in rows}


def get_account(client, name):
    return next(row for row in client.get("/accounts").json()["results"] if row["name"] == name)
