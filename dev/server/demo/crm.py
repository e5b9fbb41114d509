from datetime import timedelta
from decimal import Decimal

from django.utils.timezone import now

from crewfold.crm.models import Lead, LeadStatus, Opportunity, Stage, StageChange
from crewfold.crm.services import convert_lead, update_opportunity
from crewfold.inventory.lines import ItemLine
from crewfold.inventory.models import InventoryItem
from dev.server.demo.company import DemoCompany

# Name, contact, source, status and notes.
LEADS = [
    (
        "Oasis Logistics",
        "Hamad Youssef",
        "Trade show",
        LeadStatus.NEW,
        "New cold store in Jebel Ali. Wants a site visit.",
    ),
    ("Bluewater Residences", "Elena Petrova", "Website", LeadStatus.NEW, ""),
    (
        "Falcon Motors",
        "Rohit Sinha",
        "Referral",
        LeadStatus.CONTACTED,
        "Showroom glazing. Call back after the board meets.",
    ),
    (
        "Cedar Bakery",
        "Maya Khoury",
        "Walk-in",
        LeadStatus.QUALIFIED,
        "Kitchen extract for two branches. Budget approved.",
    ),
    ("Summit Gym", "Tom Avery", "Website", LeadStatus.LOST, "Went with their landlord's contractor."),
]
# Name, contact, title, value, stage and days in that stage. A value of 0 takes item lines instead.
OPPORTUNITIES = [
    ("Garden Court", "Aisha Noman", "Balcony balustrades", 86000, Stage.PROSPECT, 3),
    ("Meydan Offices", "Carlos Lima", "Lobby glazing", 0, Stage.PROSPECT, 1),
    ("Dune Towers", "Samir Aoun", "Curtain wall, levels 4 to 12", 320000, Stage.PROPOSAL, 6),
    ("Harbour School", "Helen Ward", "Lab ventilation", 124000, Stage.PROPOSAL, 11),
    ("Palm Clinic", "Nadia Saeed", "Chiller maintenance", 42000, Stage.PROPOSAL, 2),
    ("Creek Hotel", "Jonas Berg", "Fit-out of 40 rooms", 910000, Stage.NEGOTIATION, 9),
    ("Lagoon Cafe", "Rima Daher", "Shopfront", 0, Stage.WON, 4),
    ("Union Mall", "Peter Osei", "Skylight repairs", 67000, Stage.LOST, 20),
]


def load_crm(company: DemoCompany) -> None:
    organisation, actor = company.organisation, company.users["daniel"]

    def create_lead(name: str, contact_name: str, *, age_days: int, **values: str) -> Lead:
        return Lead.objects.create(
            organisation=organisation,
            name=name,
            contact_name=contact_name,
            contact_phone=f"+971 4 555 01{company.random.randint(10, 99)}",
            created_at=now() - timedelta(days=age_days),
            **values,
        )

    for age_days, (name, contact_name, source, status, notes) in enumerate(LEADS):
        create_lead(name, contact_name, age_days=age_days, source=source, status=status, notes=notes)
    items = InventoryItem.objects.filter(organisation=organisation, qty__gte=20).order_by("-unit_price")[:2]
    lines = [ItemLine(item, Decimal(4), item.unit_price) for item in items]
    for name, contact_name, title, value, stage, stage_days in OPPORTUNITIES:
        lead = create_lead(name, contact_name, age_days=stage_days + 14, source="Tender")
        opportunity = convert_lead(actor=actor, lead=lead, title=title, value=Decimal(value))
        update_opportunity(actor=actor, opportunity=opportunity, stage=stage, lines=None if value else lines)
        changed_at = now() - timedelta(days=stage_days)
        Opportunity.objects.filter(id=opportunity.id).update(stage_changed_at=changed_at)
        StageChange.objects.filter(opportunity=opportunity).update(created_at=changed_at - timedelta(days=7))
        StageChange.objects.filter(opportunity=opportunity, stage=stage).update(created_at=changed_at)
