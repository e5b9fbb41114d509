from decimal import Decimal

from crewfold.estimations.services import create_estimation, mark_estimation_sent
from crewfold.projects.models import Task
from dev.server.demo.company import DemoCompany

# Task title, whether it was sent, overhead percentage, and each line's kind, description, quantity and rate.
ESTIMATIONS = [
    (
        "Glass partitions",
        True,
        10,
        [
            ("material", "Toughened glass 12 mm, per m²", 84, 210),
            ("material", "Floor springs and patch fittings", 6, 640),
            ("labour", "Glazier, per day", 18, 320),
        ],
    ),
    (
        "Entrance canopy",
        False,
        12,
        [
            ("material", "Laminated glass 17.5 mm, per m²", 36, 485),
            ("material", "Stainless steel spider fittings", 24, 165),
            ("material", "Steel outriggers, painted", 6, 1150),
            ("labour", "Fabricator, per day", 12, 300),
            ("labour", "Glazier, per day", 10, 320),
            ("overhead", "Crane hire, per day", 2, 1400),
        ],
    ),
]


def load_estimations(company: DemoCompany) -> None:
    for title, is_sent, overhead_pct, lines in ESTIMATIONS:
        estimation = create_estimation(
            actor=company.users["daniel"],
            task=Task.objects.get(organisation=company.organisation, title=title),
            overhead_pct=Decimal(overhead_pct),
            notes="Valid for 30 days. Prices exclude VAT.",
            lines=[
                {"kind": kind, "desc": desc, "qty": Decimal(qty), "rate": Decimal(rate)}
                for kind, desc, qty, rate in lines
            ],
        )
        if is_sent:
            mark_estimation_sent(estimation)
