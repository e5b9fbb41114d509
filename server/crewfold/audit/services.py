"""Audit entries are written in the transaction of the change that they describe."""

from collections.abc import Mapping
from typing import TYPE_CHECKING

from crewfold.audit.models import AuditCategory, AuditEntry
from crewfold.core.naming import convert_to_camel_case
from crewfold.organisations.models import Organisation, OrganisationRecord

if TYPE_CHECKING:
    from crewfold.people.models import User

Snapshot = Mapping[str, object]
Subject = Organisation | OrganisationRecord


def rename_keys(snapshot: Snapshot | None) -> Snapshot | None:
    return None if snapshot is None else {convert_to_camel_case(name): value for name, value in snapshot.items()}


def build_audit_entry(
    *,
    actor: "User | None",
    category: AuditCategory,
    action: str,
    subject: Subject,
    before: Snapshot | None = None,
    after: Snapshot | None = None,
) -> AuditEntry:
    """Return an unsaved entry, for `bulk_create`."""
    return AuditEntry(
        organisation_id=subject.id if isinstance(subject, Organisation) else subject.organisation_id,
        actor=actor,
        category=category,
        action=action,
        subject=str(subject)[:200],
        subject_id=subject.id,
        before=rename_keys(before),
        after=rename_keys(after),
    )


def record_audit_entry(
    *,
    actor: "User | None",
    category: AuditCategory,
    action: str,
    subject: Subject,
    before: Snapshot | None = None,
    after: Snapshot | None = None,
) -> None:
    build_audit_entry(actor=actor, category=category, action=action, subject=subject, before=before, after=after).save()


def describe_value(value: object) -> object:
    return str(value) if isinstance(value, OrganisationRecord) else value


def save_audited_changes(
    record: Subject,
    changes: Snapshot,
    *,
    actor: "User | None",
    category: AuditCategory,
    action: str,
    subject: Subject | None = None,
) -> None:
    """Save the `changes` that differ from `record` and audit them. Does nothing when none differs."""
    changed = {name: value for name, value in changes.items() if getattr(record, name) != value}
    if not changed:
        return
    before = {name: describe_value(getattr(record, name)) for name in changed}
    for name, value in changed.items():
        setattr(record, name, value)
    record.save(update_fields=changed)
    after = {name: describe_value(value) for name, value in changed.items()}
    record_audit_entry(
        actor=actor, category=category, action=action, subject=subject or record, before=before, after=after
    )
