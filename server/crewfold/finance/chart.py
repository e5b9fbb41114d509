"""The chart of accounts that an organisation starts with."""

from crewfold.finance.models import AccountType, SystemAccount

# Code, name, type and system key.
DEFAULT_CHART = [
    ("1000", "Cash", AccountType.ASSET, SystemAccount.CASH),
    ("1010", "Bank", AccountType.ASSET, SystemAccount.BANK),
    ("1100", "Accounts receivable", AccountType.ASSET, SystemAccount.RECEIVABLE),
    ("1200", "Tax paid on purchases", AccountType.ASSET, SystemAccount.INPUT_TAX),
    ("1500", "Equipment and vehicles", AccountType.ASSET, ""),
    ("2000", "Accounts payable", AccountType.LIABILITY, SystemAccount.PAYABLE),
    ("2100", "Tax collected on sales", AccountType.LIABILITY, SystemAccount.OUTPUT_TAX),
    ("2200", "Salaries payable", AccountType.LIABILITY, SystemAccount.SALARIES_PAYABLE),
    ("2210", "Payroll deductions", AccountType.LIABILITY, SystemAccount.PAYROLL_DEDUCTIONS),
    ("2300", "Gratuity provision", AccountType.LIABILITY, SystemAccount.GRATUITY_PROVISION),
    ("3000", "Owner's capital", AccountType.EQUITY, ""),
    ("3100", "Opening balances", AccountType.EQUITY, SystemAccount.OPENING_EQUITY),
    ("4000", "Sales", AccountType.INCOME, SystemAccount.SALES),
    ("4900", "Other income", AccountType.INCOME, ""),
    ("5000", "Purchases", AccountType.EXPENSE, SystemAccount.PURCHASES),
    ("6000", "Salaries", AccountType.EXPENSE, SystemAccount.SALARY_EXPENSE),
    ("6010", "Gratuity", AccountType.EXPENSE, SystemAccount.GRATUITY_EXPENSE),
    ("6100", "Rent", AccountType.EXPENSE, ""),
    ("6200", "Utilities", AccountType.EXPENSE, ""),
    ("6300", "Transport and fuel", AccountType.EXPENSE, ""),
    ("6900", "General expenses", AccountType.EXPENSE, SystemAccount.GENERAL_EXPENSES),
]


def list_default_account_values() -> list[dict[str, object]]:
    return [
        {
            "code": code,
            "name": name,
            "type": account_type,
            "system_key": system_key,
            "is_payment_account": system_key in (SystemAccount.CASH, SystemAccount.BANK),
        }
        for code, name, account_type, system_key in DEFAULT_CHART
    ]
