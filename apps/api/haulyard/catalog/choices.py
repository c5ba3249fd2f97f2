from django.db import models


class Category(models.TextChoices):
    TRUCKS = "trucks", "Trucks"
    TRAILERS = "trailers", "Trailers"
    LIGHT_COMMERCIAL = "light_commercial", "Light Commercial"
    PARTS = "parts", "Parts"


class Condition(models.TextChoices):
    NEW = "new", "New"
    USED = "used", "Used"


class Currency(models.TextChoices):
    AUD = "AUD", "Australian dollar"
    NZD = "NZD", "New Zealand dollar"
    USD = "USD", "US dollar"


class Transmission(models.TextChoices):
    MANUAL_SYNCHROMESH = "manual_synchromesh", "Manual"
    MANUAL_CONSTANT_MESH = "manual_constant_mesh", "Roadranger"
    AUTOMATED_MANUAL = "automated_manual", "Automated"
    AUTOMATIC = "automatic", "Automatic"


class AxleConfiguration(models.TextChoices):
    AXLES_4X2 = "4x2", "4x2"
    AXLES_4X4 = "4x4", "4x4"
    AXLES_6X2 = "6x2", "6x2"
    AXLES_6X4 = "6x4", "6x4"
    AXLES_6X6 = "6x6", "6x6"
    AXLES_8X2 = "8x2", "8x2"
    AXLES_8X4 = "8x4", "8x4"
    AXLES_8X6 = "8x6", "8x6"
    AXLES_8X8 = "8x8", "8x8"
    AXLES_10X4 = "10x4", "10x4"
    AXLES_10X6 = "10x6", "10x6"


class DutyClass(models.TextChoices):
    """A heavy trailer is above 4,500 kg ATM in Australia and 3,500 kg in New Zealand."""

    HEAVY = "heavy", "Heavy"
    LIGHT = "light", "Light"
