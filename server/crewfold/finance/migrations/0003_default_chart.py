from django.db import migrations

from crewfold.finance.chart import list_default_account_values


def create_missing_charts(apps, schema_editor):
    account_model = apps.get_model("finance", "Account")
    organisations = apps.get_model("organisations", "Organisation").objects
    account_model.objects.bulk_create(
        account_model(organisation=organisation, **values)
        for organisation in organisations.exclude(id__in=account_model.objects.values("organisation_id"))
        for values in list_default_account_values()
    )


class Migration(migrations.Migration):
    dependencies = [("finance", "0002_initial")]

    operations = [migrations.RunPython(create_missing_charts, migrations.RunPython.noop)]
