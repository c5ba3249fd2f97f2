from django.db import models


class Locality(models.Model):
    """A town or suburb with one of its postcodes. A refresh replaces every row: copy the values."""

    country = models.CharField(max_length=2)
    postcode = models.CharField(max_length=4)
    name = models.CharField(max_length=80)
    name_key = models.CharField(max_length=80, db_index=True)
    region = models.CharField(max_length=40)
    lat = models.FloatField()
    lng = models.FloatField()
    population = models.PositiveIntegerField(default=0, help_text="0 when unknown.")
    is_main = models.BooleanField(default=False, help_text="What its bare postcode means.")
    is_suggested = models.BooleanField(
        default=True, help_text="False for a mail centre, and for a town's further postcodes."
    )

    class Meta:
        verbose_name_plural = "localities"
        constraints = [
            models.UniqueConstraint(fields=["postcode", "country", "name"], name="unique_locality")
        ]
        indexes = [models.Index(fields=["lat", "lng"], name="locality_position")]

    def __str__(self) -> str:
        return f"{self.label} {self.postcode}"

    @property
    def label(self) -> str:
        return self.name if self.name == self.region else f"{self.name}, {self.region}"
