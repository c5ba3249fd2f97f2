from django.db import models

RADIUS_CHOICES_KM = [25, 50, 100, 250, 500]


class ListingSort(models.TextChoices):
    NEWEST = "newest", "Newest first"
    PRICE_ASC = "price_asc", "Lowest price"
    PRICE_DESC = "price_desc", "Highest price"
    DISTANCE = "distance", "Nearest first"
    YEAR = "year", "Latest year"


class BrowseLevel(models.TextChoices):
    CATEGORY = "category"
    SUBCATEGORY = "subcategory"
    MAKE = "make"
    MODEL = "model"
