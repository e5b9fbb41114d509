"""The demo company and its people, which the other demo modules build on."""

import json
from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from pathlib import Path
from random import Random

from schwifty import IBAN

from crewfold.organisations.models import Module, Organisation, Role
from crewfold.people.models import Employee, User
from crewfold.people.services.employees import create_employee, update_employee
from crewfold.people.services.users import create_user
from crewfold.workflows.services.organisations import create_organisation, update_organisation
from dev.server.face_matcher import FAKE_ENCODING

DEMO_CODE = "alnoor"
DEMO_PASSWORD = json.loads((Path(__file__).parents[1] / "logins.json").read_text())[0]["password"]
UNENROLLED_USERNAME = "joy"

# Name, department, job title, monthly basic, the manager's username, and roles beside `employee`.
STAFF: list[tuple[str, str, str, int, str, list[Role]]] = [
    ("Khalid Mansour", "Management", "General manager", 42000, "", [Role.MANAGER]),
    ("Layla Haddad", "Projects", "Project manager", 30000, "khalid", [Role.MANAGER]),
    ("Victor Okafor", "MEP", "MEP manager", 26000, "khalid", [Role.MANAGER]),
    ("Daniel Reyes", "Sales", "Sales engineer", 16000, "khalid", [Role.SALES]),
    ("Meera Pillai", "Finance", "Accountant", 15000, "khalid", [Role.ACCOUNTANT]),
    ("Yusuf Demir", "Workshop", "Workshop supervisor", 11000, "victor", [Role.OPERATOR]),
    ("Omar Saleh", "Projects", "Site engineer", 14500, "layla", []),
    ("Priya Nair", "Projects", "Draughtsperson", 8500, "layla", []),
    ("Bilal Khan", "Facade", "Foreman", 4800, "layla", []),
    ("Joy Mensah", "Projects", "Safety officer", 6200, "layla", []),
    ("Sara Aziz", "Sales", "Estimator", 12000, "khalid", [Role.SALES]),
]
# Department, job title, the manager's username, and names.
CREWS = [
    ("Facade", "Glazier", "layla", "Arjun Thapa, Hassan Ali, Ravi Kumar, Marco Santos, Imran Sheikh, Tariq Nasser"),
    ("Civil", "Mason", "layla", "Suresh Yadav, Kwame Boateng, Farid Rahman, Deepak Gurung, Samuel Otieno"),
    ("Civil", "Steel fixer", "layla", "Nabil Hamdan, Anil Perera, Rashid Iqbal"),
    ("MEP", "Electrician", "victor", "Jose Villanueva, Faisal Qureshi, Manoj Menon, Ahmed Fathy, Grace Wanjiru"),
    ("MEP", "Plumber", "victor", "Ramesh Shrestha, Ibrahim Musa, Paolo Cruz, Zubair Ahmed"),
    ("Workshop", "Fabricator", "victor", "Sanjay Patel, Mustafa Kaya, Emmanuel Addo, Lakshmi Rao, Waleed Jaber"),
]


@dataclass
class DemoCompany:
    organisation: Organisation
    today: date
    # By username, which is the first name in lower case.
    users: dict[str, User]
    random: Random = field(default_factory=lambda: Random(1))

    @property
    def hr(self) -> User:
        return self.users["noor"]

    @property
    def employees(self) -> list[Employee]:
        return [user.employee for user in self.users.values()]


def add_person(
    company: DemoCompany, name: str, department: str, job_title: str, basic: int, manager: str, roles: list[Role]
) -> None:
    username = name.split()[0].lower()
    service_days = 20 if username == UNENROLLED_USERNAME else company.random.randint(200, 2600)
    employee = create_employee(
        actor=company.hr,
        organisation=company.organisation,
        name=name,
        department=department,
        job_title=job_title,
        email=f"{username}@alnoor.example" if basic > 6000 else "",
        phone=f"+971 50 555 01{len(company.users):02}",
        manager=company.users[manager].employee if manager else None,
        join_date=company.today - timedelta(days=service_days),
        monthly_basic=Decimal(basic),
        iban="" if username == UNENROLLED_USERNAME else IBAN.generate("AE", "033", str(len(company.users))).compact,
    )
    user = create_user(
        actor=None, employee=employee, username=username, password=DEMO_PASSWORD, roles=[Role.EMPLOYEE, *roles]
    )
    user.organisation = company.organisation
    company.users[username] = user


def create_demo_company() -> DemoCompany:
    hr = create_organisation(
        code=DEMO_CODE,
        name="Al Noor Contracting",
        currency="AED",
        timezone="Asia/Dubai",
        admin_username="noor",
        admin_name="Noor Farouk",
        admin_password=DEMO_PASSWORD,
    )
    company = DemoCompany(organisation=hr.organisation, today=hr.organisation.get_today(), users={"noor": hr})
    update_organisation(
        actor=hr,
        enabled_modules=Module.values,
        working_days=[1, 2, 3, 4, 5, 6],
        address="Warehouse 14, Al Quoz Industrial Area 3, Dubai",
        phone="+971 4 555 0100",
        email="office@alnoor.example",
    )
    for person in STAFF:
        add_person(company, *person)
    for department, job_title, manager, names in CREWS:
        for name in names.split(", "):
            add_person(company, name, department, job_title, company.random.randrange(2400, 4400, 100), manager, [])
    join_date = company.today - timedelta(days=1500)
    update_employee(
        actor=hr,
        employee=hr.employee,
        employee_number="1000",
        department="People",
        job_title="HR manager",
        email="noor@alnoor.example",
        manager=company.users["khalid"].employee,
        join_date=join_date,
        monthly_basic=Decimal(18000),
        pay_effective_month=join_date,
    )
    enrolled_users = User.objects.filter(organisation=company.organisation).exclude(username=UNENROLLED_USERNAME)
    enrolled_users.update(face_encoding=FAKE_ENCODING)
    return company


def create_empty_organisation() -> None:
    create_organisation(
        code="empty",
        name="New Company",
        currency="AED",
        timezone="Asia/Dubai",
        admin_username="admin",
        admin_name="Amal Karim",
        admin_password=DEMO_PASSWORD,
    )
