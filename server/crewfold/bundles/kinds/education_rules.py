"""The limits and progress bars of the education kinds."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from crewfold.bundles.definitions import ItemChange, Progress, build_field_error
from crewfold.bundles.models import BundleItem, ItemStatus
from crewfold.bundles.queries import count_referrers, filter_active_referrers
from crewfold.bundles.services.reservations import reserve_period
from crewfold.core.formatting import format_count, format_date


@dataclass(frozen=True)
class Capacity:
    """An item's field `limit_key` limits the active items of `holder_kind` whose field `holder_key` refers to it."""

    limit_key: str
    holder_kind: str
    holder_key: str
    # Completes "3 of 20 …".
    usage_label: str

    def check_holder(self, change: ItemChange) -> None:
        target = change.values[self.holder_key]
        limit = target.data[self.limit_key]
        other_count = filter_active_referrers(target, self.holder_kind).exclude(id=change.item.id).count()
        if not change.item.is_closed and other_count >= limit:
            raise build_field_error(
                "capacity_reached",
                self.holder_key,
                detail=f"item {target.id} has {self.limit_key} {limit} and {other_count} active {self.holder_kind}s",
                message=f"{target.title} has none left: {other_count} of {limit} {self.usage_label}.",
            )

    def check_limit(self, change: ItemChange) -> None:
        limit = change.values[self.limit_key]
        holder_count = filter_active_referrers(change.item, self.holder_kind).count()
        if limit < holder_count:
            raise build_field_error(
                "capacity_below_usage",
                self.limit_key,
                detail=f"data.{self.limit_key} must be at least {holder_count}, got {limit}",
                message=f"Enter {holder_count} or more: there are {holder_count} {self.usage_label}.",
            )

    def measure_usage(self, items: Sequence[BundleItem]) -> Mapping[UUID, Progress]:
        counts = count_referrers([item.id for item in items], self.holder_kind)
        return {
            item.id: build_progress(counts.get(item.id, 0), item.data[self.limit_key], self.usage_label)
            for item in items
            if item.data[self.limit_key]
        }


COURSE_PLACES = Capacity("capacity", "enrolment", "course", "places taken")
LIBRARY_COPIES = Capacity("copies", "loan", "libraryTitle", "copies out")


def build_progress(count: int, total_count: int, label: str) -> Progress:
    return Progress(count / total_count if total_count else 0, f"{count} of {total_count} {label}")


def check_enrolment(change: ItemChange) -> None:
    student, course = change.values["student"], change.values["course"]
    others = filter_active_referrers(course, "enrolment").exclude(id=change.item.id)
    if not change.item.is_closed and others.filter(data__student=str(student.id)).exists():
        detail = f"student {student.id} has an active enrolment in course {course.id}"
        message = f"{student.title} is already enrolled in {course.title}."
        raise build_field_error("already_enrolled", "student", detail=detail, message=message)
    COURSE_PLACES.check_holder(change)
    for lesson in change.values.get("completedLessons", []):
        if lesson.data["course"] != str(course.id):
            detail = f"lesson {lesson.id} does not belong to course {course.id}"
            message = f"{lesson.title} is not a lesson of {course.title}."
            raise build_field_error("lesson_not_in_course", "completedLessons", detail=detail, message=message)


def measure_enrolments(enrolments: Sequence[BundleItem]) -> Mapping[UUID, Progress]:
    lesson_counts = count_referrers({item.data["course"] for item in enrolments}, "lesson", list(ItemStatus))
    progress = {}
    for item in enrolments:
        lesson_count = lesson_counts.get(UUID(item.data["course"]), 0)
        completed_count = len(item.data.get("completedLessons", []))
        label = f"{completed_count} of {format_count(lesson_count, 'lesson')} done"
        progress[item.id] = (
            Progress(completed_count / lesson_count, label) if lesson_count else Progress(0, "No lessons yet")
        )
    return progress


def reserve_lab(change: ItemChange) -> None:
    day, start_time, end_time = change.values["date"], change.values["startTime"], change.values["endTime"]
    if end_time <= start_time:
        detail = f"data.endTime must be after {start_time}, got {end_time}"
        raise build_field_error("no_duration", "endTime", detail=detail, message="The end must be after the start.")
    reserve_period(
        change,
        resource_key="lab",
        start=datetime.combine(day, start_time),
        end=datetime.combine(day, end_time),
        describe_period=lambda start, end: f"from {start:%H:%M} to {end:%H:%M} on {format_date(start.date())}",
    )
