from datetime import time
from decimal import Decimal

from crewfold.inventory.services.items import create_item
from crewfold.projects.models import Project
from dev.server.demo.bundle_items import CLOSED, OPEN, STARTED, DemoWorkspace
from dev.server.demo.company import DemoCompany

# SKU, name, unit, price and opening stock of what only the bundles make or serve.
ITEMS = [
    ("WIN-SL12", "Sliding window, 1.2 m", "pcs", 1450, 12),
    ("MNU-GRL", "Mixed grill", "plates", 68, 80),
    ("MNU-MZZ", "Mezze platter", "plates", 42, 60),
    ("MNU-LEM", "Mint lemonade", "glasses", 18, 200),
]


def load_factory(demo: DemoWorkspace) -> None:
    add, lines, day, person = demo.add_item, demo.build_lines, demo.get_date, demo.get_employee
    for title, status, count, username, day_offset in [
        ("Windows for Jumeirah villa", CLOSED, 6, "sanjay", -3),
        ("Windows for the site offices", STARTED, 8, "mustafa", -1),
        ("Marina Tower podium windows", STARTED, 14, "lakshmi", 4),
        ("Showroom samples", OPEN, 2, "emmanuel", 9),
    ]:
        materials = lines(("ALU-MUL-6", count), ("GLS-DGU24", count * 2))
        products = lines(("WIN-SL12", count))
        add(
            "work_order",
            title,
            status,
            products=products,
            materials=materials,
            assignee=person(username),
            dueDate=day(day_offset),
        )
    add("goods_receipt", "Gulf Extrusions", CLOSED, deliveryNote="DN 48112", lines=lines(("ALU-TRN-6", 60)))
    add("goods_receipt", "Desert Sealants", OPEN, deliveryNote="DN 7730", dueDate=day(1), lines=lines(("SIL-STR", 240)))
    windows = lines(("WIN-SL12", 4))
    add("shipment", "Al Falasi family", CLOSED, destination="Jumeirah 2, Dubai", carrier="Own truck", lines=windows)
    add("shipment", "Sohar Build", STARTED, destination="Sohar Port, Oman", mode="sea", dueDate=day(2), lines=windows)
    add("maintenance_job", "Blade guard is loose", STARTED, equipment="Mitre saw", assignee=person("waleed"))


def load_retail(demo: DemoWorkspace) -> None:
    add, lines = demo.add_item, demo.build_lines
    bills = [
        add("bill", customer, CLOSED, lines=lines(*quantities), payment=payment, taxRate=5)
        for customer, payment, quantities in [
            ("Rashed Interiors", "account", [("GYP-125", 40), ("LED-6060", 12)]),
            ("", "cash", [("CEM-OPC50", 6), ("PPE-HLM", 1)]),
            ("Fatima Al Marri", "card", [("LED-6060", 8)]),
            ("", "card", [("PPR-25", 30), ("ANC-M12", 50)]),
        ]
    ]
    add("bill", "Hamad Maintenance", OPEN, lines=lines(("WPM-4", 3)), taxRate=5)
    add("return", "", CLOSED, bill=bills[2], lines=lines(("LED-6060", 2)), reason="Ordered too many")
    driver, today = demo.get_employee("waleed"), demo.get_date(0)
    add(
        "delivery_order",
        "Rashed Interiors",
        STARTED,
        bill=bills[0],
        address="Al Barsha 1",
        driver=driver,
        dueDate=today,
    )


def load_hospitality(demo: DemoWorkspace) -> None:
    add, lines, day = demo.add_item, demo.build_lines, demo.get_date
    rooms = [
        add("room", f"Room {number}", OPEN, type=room_type, rate=rate)
        for number, room_type, rate in [
            (101, "single", 320),
            (102, "double", 450),
            (103, "twin", 450),
            (201, "suite", 890),
        ]
    ]
    for guest, status, room_index, first_day, last_day in [
        ("Tomas Lindqvist", CLOSED, 0, -2, 0),
        ("Mei Chen", OPEN, 2, 3, 8),
        ("Idris Bello", OPEN, 0, 0, 2),
        ("Sofia Marques", STARTED, 3, -1, 4),
        ("Amira Said", STARTED, 1, -3, 0),
    ]:
        dates = {"checkIn": day(first_day), "checkOut": day(last_day)}
        add("booking", guest, status, room=rooms[room_index], payment="card", taxRate=5, **dates)
    for table, status, covers in [("Table 2", CLOSED, 2), ("Table 7", STARTED, 4), ("Terrace 1", OPEN, 3)]:
        order = lines(("MNU-MZZ", 1), ("MNU-GRL", covers), ("MNU-LEM", covers))
        add("table_order", table, status, covers=covers, lines=order, taxRate=5)


def load_education(demo: DemoWorkspace) -> None:
    add, day, person = demo.add_item, demo.get_date, demo.get_employee
    campus = add("campus", "Al Quoz training centre", STARTED, address="Warehouse 15, Al Quoz 3", head=person("victor"))
    names = ["Hana Ito", "Adel Karimi", "Nadia Osman", "Peter Mwangi", "Rania Aziz"]
    students = [add("student", name, STARTED, campus=campus) for name in names]
    course = add(
        "course", "Working at height", STARTED, campus=campus, teacher=person("joy"), capacity=6, startDate=day(-9)
    )
    add(
        "course",
        "Electrical installation",
        OPEN,
        campus=campus,
        teacher=person("faisal"),
        capacity=12,
        startDate=day(12),
    )
    lessons = [
        add(
            "lesson",
            topic,
            status,
            course=course,
            minutes=45,
            materialUrl=f"https://learn.alnoor.example/height/{index}",
        )
        for index, (topic, status) in enumerate(
            [("Assessing risk", CLOSED), ("Harnesses", CLOSED), ("Scaffold checks", STARTED), ("Rescue plans", OPEN)], 1
        )
    ]
    for student, lesson_count in zip(students, [1, 3, 2, 2], strict=False):
        add("enrolment", "", STARTED, student=student, course=course, completedLessons=lessons[:lesson_count])
    online_edition = "https://learn.alnoor.example/library/glazing"
    manual = add("library_title", "The Glazier's Manual", OPEN, author="R. Okoye", copies=3, materialUrl=online_edition)
    wiring = add("library_title", "Wiring in Practice", OPEN, author="S. Haddad", copies=1)
    for title, student, day_offset in [(manual, students[0], 9), (wiring, students[1], -4), (manual, students[2], 13)]:
        add("loan", "", STARTED, libraryTitle=title, student=student, dueDate=day(day_offset))
    lab = add("lab", "Materials lab", OPEN, campus=campus)
    add(
        "lab_booking",
        "Anchor pull tests",
        OPEN,
        lab=lab,
        course=course,
        date=day(1),
        startTime=time(9),
        endTime=time(11),
    )


def load_construction(demo: DemoWorkspace) -> None:
    add, day, person = demo.add_item, demo.get_date, demo.get_employee
    projects = Project.objects.filter(organisation=demo.company.organisation)
    facade = {"project": projects.get(name="Marina Tower facade"), "trade": "facade"}
    electrical = {"project": projects.get(name="Al Quoz warehouse MEP"), "trade": "electrical"}
    work_done = "Set 18 panels on the east elevation, and sealed level 4."
    add("site_report", "Glazing on level 5", STARTED, date=day(0), workerCount=14, workDone=work_done, **facade)
    add("site_report", "Main panel wiring", CLOSED, date=day(-1), workerCount=5, **electrical)
    findings = "Three brackets are 12 mm out of line."
    add("inspection", "Brackets, level 6", CLOSED, location="East elevation", result="failed", notes=findings, **facade)
    add("inspection", "Cable trays", CLOSED, location="Cold room 2", result="passed", **electrical)
    add("inspection", "Water test, level 4", OPEN, inspector=person("omar"), dueDate=day(2), **facade)
    add("snag", "Scratched panel, level 3", STARTED, assignee=person("bilal"), dueDate=day(-1), **facade)
    add("material_request", "Level 6 anchors", CLOSED, lines=demo.build_lines(("ANC-M12", 400)), **facade)
    add(
        "material_request",
        "Lighting circuits",
        OPEN,
        dueDate=day(1),
        lines=demo.build_lines(("DB-12W", 2)),
        **electrical,
    )
    add("progress_claim", "Brackets and mullions", CLOSED, contractValue=480000, percent=25, taxRate=5, **facade)
    add("progress_claim", "Glazing, levels 1 to 4", STARTED, contractValue=480000, percent=20, taxRate=5, **facade)


def load_bundles(company: DemoCompany) -> None:
    for sku, name, unit, unit_price, qty in ITEMS:
        actor = company.users["yusuf"]
        create_item(actor=actor, sku=sku, name=name, unit=unit, unit_price=Decimal(unit_price), qty=Decimal(qty))
    demo = DemoWorkspace(company)
    load_factory(demo)
    load_retail(demo)
    load_hospitality(demo)
    load_education(demo)
    load_construction(demo)
