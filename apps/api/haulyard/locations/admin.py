from django.contrib import admin

from haulyard.locations.models import Locality


@admin.register(Locality)
class LocalityAdmin(admin.ModelAdmin[Locality]):
    list_display = ["name", "postcode", "region", "country", "is_main", "is_suggested"]
    list_filter = ["country", "region"]
    search_fields = ["name", "=postcode"]
