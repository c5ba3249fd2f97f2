from datetime import date
from decimal import Decimal

from django.db import migrations

# Rounded estimates that let a new deployment sort by price. Staff add current rates in the admin.
STARTING_RATES = {"NZD": Decimal("0.90"), "USD": Decimal("1.50")}


def create_starting_rates(apps, schema_editor):
    exchange_rate_model = apps.get_model("listings", "ExchangeRate")
    for currency, aud_per_unit in STARTING_RATES.items():
        exchange_rate_model.objects.create(
            currency=currency, aud_per_unit=aud_per_unit, quoted_on=date(2025, 1, 1)
        )


class Migration(migrations.Migration):
    dependencies = [("listings", "0001_initial")]

    operations = [migrations.RunPython(create_starting_rates, migrations.RunPython.noop)]
