import pytest
from django.db import IntegrityError

from crewfold.bundles.models import Reservation
from crewfold.bundles.tests.workspace import build_lines, get_refusal
from crewfold.finance.models import LedgerEntry


def post_booking(workspace, room, check_in_day, check_out_day, **data):
    dates = {"checkIn": f"2027-03-{check_in_day:02}", "checkOut": f"2027-03-{check_out_day:02}"}
    return workspace.post("booking", "Amira Said", room=room["id"], **dates, **data)


@pytest.fixture
def booking(workspace, room):
    return post_booking(workspace, room, 10, 13).json()


@pytest.mark.parametrize(("check_in_day", "check_out_day"), [(10, 13), (12, 14), (9, 11), (11, 12), (1, 20)])
def test_room_cannot_be_booked_twice_for_a_night(workspace, room, booking, check_in_day, check_out_day):
    response = post_booking(workspace, room, check_in_day, check_out_day)

    assert response.json()["fields"] == {"data.room": ["Room 101 is already booked from 10 to 13 March (Amira Said)."]}


def test_guest_can_arrive_on_the_day_another_leaves(workspace, room, booking):
    assert post_booking(workspace, room, 13, 14).status_code == 201


def test_booking_cannot_be_extended_over_the_next_one(workspace, room, booking):
    post_booking(workspace, room, 13, 14)

    assert get_refusal(workspace.patch(booking, data={"checkOut": "2027-03-14"})) == (422, "already_booked")


def test_shortening_a_booking_frees_its_nights(workspace, room, booking):
    workspace.patch(booking, data={"checkOut": "2027-03-11"})

    assert post_booking(workspace, room, 11, 13).status_code == 201


def test_deleting_a_booking_frees_its_nights(workspace, room, booking):
    workspace.delete(booking)

    assert post_booking(workspace, room, 10, 13).status_code == 201


def test_database_refuses_overlapping_reservations(workspace, room, booking):
    later_booking = post_booking(workspace, room, 20, 21).json()
    period = Reservation.objects.get(item=booking["id"]).period

    with pytest.raises(IntegrityError, match="reservation_no_overlap"):
        Reservation.objects.filter(item=later_booking["id"]).update(period=period)


def test_booking_needs_at_least_one_night(workspace, room):
    assert get_refusal(post_booking(workspace, room, 10, 10)) == (422, "no_nights")


def test_room_out_of_service_cannot_be_booked(workspace, room):
    workspace.close(room)

    assert get_refusal(post_booking(workspace, room, 10, 11)) == (422, "value_refused")


def test_check_out_bills_nights_at_the_booked_rate(workspace, room, booking):
    workspace.patch(room, data={"rate": 900})

    checked_out_booking = workspace.close(booking).json()

    assert (LedgerEntry.objects.get().amount, checked_out_booking["amountNote"]) == (1350, "3 nights × AED 450.00")


def test_check_out_opens_a_housekeeping_job(workspace, booking):
    workspace.close(booking)

    jobs = workspace.list(kind="housekeeping_job", linkedTo=booking["id"])

    assert [(job["title"], job["status"]) for job in jobs] == [("Clean Room 101", "open")]


def test_closing_a_table_order_records_the_sale(workspace, glass):
    workspace.close(workspace.create("table_order", "Table 4", lines=build_lines((glass, 2))))

    sale = LedgerEntry.objects.get()

    assert (sale.kind, sale.status, sale.amount) == ("sale", "posted", 100)


@pytest.mark.parametrize(
    ("status", "expected_label"),
    [("open", None), ("in_progress", "Occupied by Amira Said until 12 March"), ("closed", None)],
)
def test_room_names_its_guest_only_between_check_in_and_check_out(workspace, room, status, expected_label):
    workspace.create("booking", "Amira Said", status, room=room["id"], checkIn="2027-03-10", checkOut="2027-03-12")

    assert (workspace.get(room)["progress"] or {}).get("label") == expected_label
