import pgtrigger
from django.db import models
from django.db.models import Q

from crewfold.core.indexes import build_search_index
from crewfold.organisations.models import OrganisationRecord
from crewfold.people.models import Employee, User


class LetterTemplate(models.TextChoices):
    APPRECIATION = "appreciation", "Letter of appreciation"
    EMPLOYEE_OF_MONTH = "employee_of_month", "Employee of the month"
    EXPERIENCE = "experience", "Experience certificate"


class Letter(OrganisationRecord):
    """An issued letter. It keeps its own wording and HTML, so later changes to people or templates do not reach it."""

    employee = models.ForeignKey(Employee, on_delete=models.PROTECT, related_name="letters")
    template = models.CharField(max_length=24, choices=LetterTemplate.choices)
    reference = models.CharField(max_length=24)
    issued_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    # A `LetterContent`, which the app lays out on screen.
    content = models.JSONField()
    html = models.TextField()
    # The copy that HR's phone printed. It is uploaded once.
    pdf = models.FileField(upload_to="letters", blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["organisation", "-created_at"]),
            build_search_index("letter_search", "reference"),
        ]
        constraints = [
            models.UniqueConstraint(name="letter_reference_unique", fields=["organisation", "reference"]),
            models.CheckConstraint(name="letter_template_valid", condition=Q(template__in=LetterTemplate.values)),
        ]
        triggers = [
            pgtrigger.ReadOnly(name="letter_read_only", exclude=["pdf"]),
            pgtrigger.Protect(
                name="letter_pdf_set_once",
                operation=pgtrigger.Update,
                condition=~pgtrigger.Q(old__pdf="") & pgtrigger.Q(old__pdf__df=pgtrigger.F("new__pdf")),
            ),
            pgtrigger.Protect(name="letter_not_deleted", operation=pgtrigger.Delete),
        ]

    def __str__(self) -> str:
        return self.reference
