from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("crm", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="stagechange", name="note", field=models.CharField(blank=True, db_default="", max_length=400)
        )
    ]
