"""Candidates, pay changes, and people who have left or are about to."""

from datetime import timedelta
from decimal import Decimal

from django.utils.timezone import now

from crewfold.people.models import EmployeeStatus, ExitReason, RecruitStage
from crewfold.workflows.services.employment import add_employee, change_employee
from dev.server.demo.company import DemoCompany

# Name, department, job title, stage, and days since they applied.
CANDIDATES = [
    ("Aisha Bello", "Projects", "Planning engineer", RecruitStage.APPLIED, 2),
    ("Chen Wei", "MEP", "HVAC technician", RecruitStage.APPLIED, 4),
    ("Lucas Ferreira", "Facade", "Glazier", RecruitStage.APPLIED, 6),
    ("Nimal Fernando", "Civil", "Site supervisor", RecruitStage.APPLIED, 9),
    ("Hana Yousef", "Finance", "Junior accountant", RecruitStage.INTERVIEW, 12),
    ("Peter Kamau", "Workshop", "Welder", RecruitStage.INTERVIEW, 15),
    ("Rania Khoury", "Sales", "Estimator", RecruitStage.OFFER, 23),
]
# Name, job title, days from today to the last day, and the reason.
LEAVERS = [
    ("George Mathew", "Storekeeper", -130, ExitReason.RETIREMENT),
    ("Karim Adel", "Driver", 21, ExitReason.RESIGNATION),
]


def load_people(company: DemoCompany) -> None:
    for name, department, job_title, stage, day_count in CANDIDATES:
        add_employee(
            actor=company.hr,
            name=name,
            department=department,
            job_title=job_title,
            email=f"{name.split()[0].lower()}@mail.example",
            status=EmployeeStatus.CANDIDATE,
            recruit_stage=stage,
            created_at=now() - timedelta(days=day_count),
        )
    for name, job_title, day_offset, reason in LEAVERS:
        leaver = add_employee(
            actor=company.hr,
            name=name,
            department="Workshop",
            job_title=job_title,
            manager=company.users["victor"].employee,
            join_date=company.today - timedelta(days=1400),
            monthly_basic=Decimal(3900),
        )
        exit_date = company.today + timedelta(days=day_offset)
        change_employee(actor=company.hr, employee=leaver, exit_date=exit_date, exit_reason=reason)
    change_employee(actor=company.hr, employee=company.users["joy"].employee, recruit_stage=RecruitStage.HIRED)
    change_employee(
        actor=company.hr,
        employee=company.users["omar"].employee,
        monthly_basic=Decimal(15500),
        monthly_allowances=Decimal(2000),
        pay_effective_month=(company.today + timedelta(days=62)).replace(day=1),
    )
