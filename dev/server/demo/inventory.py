from decimal import Decimal

from crewfold.inventory.models import InventoryItem
from crewfold.inventory.services.items import AdjustmentMode, adjust_stock, create_item
from dev.server.demo.company import DemoCompany

# SKU, name, unit, price, opening stock and low stock level.
ITEMS = [
    ("ALU-MUL-6", "Aluminium mullion, 6 m", "pcs", "285", 420, 80),
    ("ALU-TRN-6", "Aluminium transom, 6 m", "pcs", "240", 360, 80),
    ("ANC-M12", "Anchor bolt M12", "pcs", "4.25", 5200, 1000),
    ("BLK-200", "Concrete block, 200 mm", "pcs", "3.40", 8600, 2000),
    ("CAB-4C16", "Armoured cable, 4 × 16 mm²", "m", "38.50", 140, 300),
    ("CEM-OPC50", "Cement OPC, 50 kg", "bags", "17.50", 940, 200),
    ("CLD-ACP4", "Cladding panel, 4 mm", "m²", "96", 1150, 250),
    ("DB-12W", "Distribution board, 12 way", "pcs", "640", 34, 10),
    ("DCT-GI06", "Galvanised duct sheet", "sheets", "72", 310, 60),
    ("FCU-2T", "Fan coil unit, 2 ton", "pcs", "2150", 2, 4),
    ("GLS-DGU24", "Double-glazed unit, 24 mm", "m²", "310", 780, 150),
    ("GYP-125", "Gypsum board, 12.5 mm", "sheets", "24", 620, 150),
    ("LED-6060", "LED panel, 60 × 60", "pcs", "58", 450, 100),
    ("PPE-HLM", "Safety helmet", "pcs", "22", 120, 30),
    ("PPR-25", "PPR pipe, 25 mm", "m", "6.80", 2400, 500),
    ("REB-T16", "Rebar T16", "t", "2650", 46, 10),
    ("SIL-STR", "Structural silicone", "tubes", "31", 0, 48),
    ("WPM-4", "Waterproofing membrane", "rolls", "145", 85, 20),
]


def load_inventory(company: DemoCompany) -> None:
    for index, (sku, name, unit, unit_price, qty, reorder_level) in enumerate(ITEMS):
        create_item(
            actor=company.users["meera"],
            sku=sku,
            name=name,
            barcode=f"62910410{index:05}",
            unit=unit,
            unit_price=Decimal(unit_price),
            qty=Decimal(qty),
            reorder_level=Decimal(reorder_level),
        )
    cement = get_demo_item(company, "CEM-OPC50")
    reason = "Rain damage in the yard"
    adjust_stock(actor=company.users["yusuf"], item=cement, mode=AdjustmentMode.REMOVE, qty=Decimal(12), reason=reason)


def get_demo_item(company: DemoCompany, sku: str) -> InventoryItem:
    return InventoryItem.objects.get(organisation=company.organisation, sku=sku)
