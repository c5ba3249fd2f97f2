from django.db import migrations

from haulyard.catalog.initial_data import load_initial_catalog


def load_catalog(apps, schema_editor):
    load_initial_catalog(apps)


class Migration(migrations.Migration):
    dependencies = [("catalog", "0001_initial")]

    operations = [migrations.RunPython(load_catalog, migrations.RunPython.noop)]
