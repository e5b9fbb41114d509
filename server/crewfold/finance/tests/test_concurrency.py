from functools import partial

import pytest

from crewfold.finance.tests.ledger import (
    build_lines,
    create_draft,
    create_posted,
    get_balances,
    get_path,
    pay,
    send_entry,
)
from crewfold.inventory.tests.factories import InventoryItemFactory, get_qty
from tests.api import create_client, get_status_codes, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def race(user, send, count=3):
    return get_status_codes(run_concurrently(*(partial(send, create_client(user)) for _ in range(count))))


def test_racing_sales_never_oversell(accountant, item):
    status_codes = race(accountant, lambda client: send_entry(client, status="posted", lines=build_lines(item, 4)), 4)

    assert (status_codes, get_qty(item)) == ([201, 201, 422, 422], 2)


def test_sales_with_lines_in_opposite_orders_do_not_deadlock(accountant, item, organisation):
    lines = build_lines(item, 1) + build_lines(InventoryItemFactory(organisation=organisation), 1)
    sales = [
        partial(send_entry, create_client(accountant), status="posted", lines=lines[::step]) for step in (1, -1, 1, -1)
    ]

    assert get_status_codes(run_concurrently(*sales)) == [201] * 4


def test_racing_posts_count_an_entry_once(accountant, client):
    draft = create_draft(client, amount=100)

    status_codes = race(accountant, lambda racer: racer.post(get_path(draft, "post")))

    assert (status_codes, get_balances(client)["Sales"]) == ([200, 409, 409], -100)


def test_racing_payments_never_overpay(accountant, client):
    sale = create_posted(client, amount=100)

    assert race(accountant, lambda racer: pay(racer, sale, 60)) == [200, 422, 422]


def test_racing_reversals_return_the_stock_once(accountant, client, item):
    sale = create_posted(client, lines=build_lines(item, 4))

    status_codes = race(accountant, lambda racer: racer.post(get_path(sale, "reverse")))

    assert (status_codes, get_qty(item)) == ([200, 409, 409], 10)
