"""Hotels and restaurants."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime, time
from decimal import Decimal
from uuid import UUID

from django.db.models.expressions import Combinable

from crewfold.bundles.definitions import Bundle, Charge, Closing, Figure, ItemChange, Kind, Progress, build_field_error
from crewfold.bundles.fields import (
    ChoiceField,
    DateField,
    EmployeeField,
    ItemField,
    LinesField,
    MoneyField,
    NumberField,
)
from crewfold.bundles.kinds.shared_fields import ASSIGNEE, DUE_DATE, NOTES, PAYMENT, PHONE, TAX_RATE
from crewfold.bundles.models import BundleItem, ItemStatus, Reservation
from crewfold.bundles.queries import count_items, filter_kind, sum_billed_today
from crewfold.bundles.services.effects import charge_lines, record_sale
from crewfold.bundles.services.reservations import reserve_period
from crewfold.bundles.services.storage import open_follow_up
from crewfold.core.formatting import format_count, format_date, format_date_range
from crewfold.core.money import format_money
from crewfold.core.queries import build_count_subquery
from crewfold.organisations.models import Module, Organisation


def reserve_room(change: ItemChange) -> None:
    check_in, check_out = change.values["checkIn"], change.values["checkOut"]
    if check_out <= check_in:
        detail = f"data.checkOut must be after {check_in}, got {check_out}"
        raise build_field_error("no_nights", "checkOut", detail=detail, message="Check-out must be after check-in.")
    reserve_period(
        change,
        resource_key="room",
        start=datetime.combine(check_in, time.min),
        end=datetime.combine(check_out, time.min),
        describe_period=lambda start, end: f"from {format_date_range(start.date(), end.date())}",
    )


def charge_nights(change: ItemChange) -> Charge:
    night_count = (change.values["checkOut"] - change.values["checkIn"]).days
    rate = change.values["rate"]
    note = f"{format_count(night_count, 'night')} × {format_money(rate, change.actor.organisation.currency)}"
    return Charge(night_count * rate, note)


def check_out_booking(change: ItemChange) -> None:
    record_sale(change)
    room, organisation = change.values["room"], change.actor.organisation
    open_follow_up(
        organisation=organisation,
        bundle=Module.HOSPITALITY,
        kind=HOUSEKEEPING_JOB,
        title=f"Clean {room.title}",
        values={"room": room, "booking": change.item, "dueDate": organisation.get_today()},
    )


def measure_occupancy(rooms: Sequence[BundleItem]) -> Mapping[UUID, Progress]:
    stays = Reservation.objects.filter(resource__in=rooms, item__status=ItemStatus.IN_PROGRESS).select_related("item")
    return {
        stay.resource_id: Progress(
            1, f"Occupied by {stay.item.title} until {format_date(date.fromisoformat(stay.item.data['checkOut']))}"
        )
        for stay in stays.order_by("period")
    }


def count_arrivals(organisation: Organisation) -> Combinable:
    bookings = filter_kind(organisation, BOOKING.key).filter(status=ItemStatus.OPEN)
    return build_count_subquery(bookings.filter(data__checkIn=organisation.get_today().isoformat()))


ROOM = Kind(
    key="room",
    name="Room",
    plural_name="Rooms",
    icon="bed-outline",
    code_prefix="RM",
    status_labels=("In service", "Being repaired", "Out of service"),
    start_label="Start repair",
    close_label="Take out of service",
    title_label="Room name",
    fields=[
        ChoiceField(
            "type",
            "Type",
            choices={"single": "Single", "double": "Double", "twin": "Twin", "suite": "Suite"},
            default_choice="double",
            is_required=True,
            is_summary=True,
        ),
        MoneyField("rate", "Nightly rate", is_required=True, is_summary=True),
        NOTES,
    ],
    ordering="title",
    measure_progress=measure_occupancy,
)
BOOKING = Kind(
    key="booking",
    name="Booking",
    plural_name="Bookings",
    icon="calendar-check-outline",
    code_prefix="BK",
    status_labels=("Booked", "Checked in", "Checked out"),
    start_label="Check in",
    close_label="Check out",
    title_label="Guest",
    fields=[
        ItemField("room", "Room", kind=ROOM.key, is_required=True, is_summary=True),
        DateField("checkIn", "Check-in", default_day_offset=0, is_required=True, is_summary=True),
        DateField("checkOut", "Check-out", default_day_offset=1, is_required=True, is_summary=True),
        MoneyField("rate", "Nightly rate", default_from="room", is_required=True),
        PHONE,
        PAYMENT,
        TAX_RATE,
        NOTES,
    ],
    check_rules=reserve_room,
    calculate_charge=charge_nights,
    closing=Closing(check_out_booking, "The stay is billed, and the room goes to housekeeping.", has_receipt=True),
)
TABLE_ORDER = Kind(
    key="table_order",
    name="Table order",
    plural_name="Table orders",
    icon="silverware-fork-knife",
    code_prefix="TO",
    status_labels=("Ordered", "Served", "Settled"),
    start_label="Mark served",
    close_label="Settle",
    title_label="Table",
    fields=[
        NumberField("covers", "Guests", min_value=Decimal(1), max_value=Decimal(500)),
        EmployeeField("waiter", "Served by", is_summary=True),
        LinesField("lines", "Order", has_prices=True, is_required_to_close=True, is_summary=True),
        PAYMENT,
        TAX_RATE,
        NOTES,
    ],
    calculate_charge=charge_lines,
    closing=Closing(record_sale, "The sale is recorded, and its items leave stock.", has_receipt=True),
)
HOUSEKEEPING_JOB = Kind(
    key="housekeeping_job",
    name="Housekeeping job",
    plural_name="Housekeeping jobs",
    icon="broom",
    code_prefix="HK",
    status_labels=("To clean", "Cleaning", "Ready"),
    start_label="Start cleaning",
    close_label="Mark ready",
    title_label="Task",
    fields=[
        ItemField("room", "Room", kind=ROOM.key, statuses=list(ItemStatus), is_required=True),
        ItemField("booking", "Booking", kind=BOOKING.key, statuses=list(ItemStatus)),
        ASSIGNEE,
        DUE_DATE,
        NOTES,
    ],
)

HOSPITALITY = Bundle(
    Module.HOSPITALITY,
    kinds=[BOOKING, ROOM, TABLE_ORDER, HOUSEKEEPING_JOB],
    figures=[
        Figure("Rooms occupied", count_items(BOOKING.key, [ItemStatus.IN_PROGRESS])),
        Figure("Arriving today", count_arrivals),
        Figure("To clean", count_items(HOUSEKEEPING_JOB.key)),
        Figure("Billed today", sum_billed_today(BOOKING.key, TABLE_ORDER.key), is_money=True),
    ],
)
