from datetime import timedelta

from crewfold.projects.models import Project, Task, TaskStatus
from dev.server.demo.company import DemoCompany

OPEN, DOING, DONE = TaskStatus.OPEN, TaskStatus.DOING, TaskStatus.DONE
# By project name and customer: each task's title, status, assignee and due date in days from today.
PROJECTS = {
    ("Marina Tower facade", "Marina Heights Development"): [
        ("Survey slab edges", DONE, "omar", -30),
        ("Shop drawings for curtain wall", DONE, "priya", -14),
        ("Fix brackets, levels 1 to 8", DONE, "bilal", -6),
        ("Install glazing, levels 1 to 8", DOING, "bilal", 12),
        ("Curtain wall inspection", DOING, "omar", 3),
        ("Entrance canopy", OPEN, "daniel", 28),
    ],
    ("Jumeirah villa extension", "Al Falasi family"): [
        ("Foundations", DONE, "suresh", -10),
        ("Ground floor blockwork", DOING, "omar", 8),
        ("As-built drawings", OPEN, "priya", 35),
        ("Boundary wall", OPEN, "omar", 21),
    ],
    ("Al Quoz warehouse MEP", "Gulf Cold Storage"): [
        ("Cable trays and containment", DONE, "jose", -8),
        ("Main panel installation", DOING, "faisal", 5),
        ("Chilled water piping", DOING, "ramesh", -2),
        ("Testing and commissioning", OPEN, "victor", 25),
    ],
    ("Creek Hotel lobby fit-out", "Creek Hospitality Group"): [
        ("Site measurement", DONE, "daniel", -4),
        ("Glass partitions", OPEN, "sara", 18),
        ("Feature staircase balustrade", OPEN, "layla", 40),
    ],
}


def load_projects(company: DemoCompany) -> None:
    organisation = company.organisation
    for (name, customer), tasks in PROJECTS.items():
        project = Project.objects.create(organisation=organisation, name=name, customer=customer)
        Task.objects.bulk_create(
            Task(
                organisation=organisation,
                project=project,
                title=title,
                status=status,
                assignee=company.users[username].employee,
                due_date=company.today + timedelta(days=day_offset),
            )
            for title, status, username, day_offset in tasks
        )
    Project.objects.create(
        organisation=organisation, name="Deira clinic refurbishment", customer="Deira Medical Centre", is_archived=True
    )
