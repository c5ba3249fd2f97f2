from django.db import migrations

from haulyard.locations.table import read_table, replace_localities


def load_localities(apps, schema_editor):
    replace_localities(apps, read_table())
    schema_editor.execute("ANALYZE locations_locality")


class Migration(migrations.Migration):
    dependencies = [("locations", "0001_initial")]

    operations = [migrations.RunPython(load_localities, migrations.RunPython.noop)]
