from django.db import models


class Country(models.TextChoices):
    AU = "AU", "Australia"
    NZ = "NZ", "New Zealand"
    OTHER = "other", "Other countries"
