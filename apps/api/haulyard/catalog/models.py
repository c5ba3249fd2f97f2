from django.contrib.postgres.fields import ArrayField
from django.db import models

from haulyard.catalog.choices import AxleConfiguration, Category, DutyClass, Transmission

NAME_MAX_LENGTH = 60


def build_phrase_list_field(help_text: str) -> "ArrayField[list[str], list[str]]":
    return ArrayField(
        models.CharField(max_length=NAME_MAX_LENGTH), default=list, blank=True, help_text=help_text
    )


class Subcategory(models.Model):
    slug = models.SlugField(primary_key=True, max_length=40)
    category = models.CharField(max_length=20, choices=Category)
    label = models.CharField(max_length=NAME_MAX_LENGTH)
    plural_label = models.CharField(max_length=NAME_MAX_LENGTH)
    duty_class = models.CharField(max_length=10, choices=DutyClass, blank=True)
    aliases = build_phrase_list_field("Trade words for the whole subcategory.")
    text_aliases = build_phrase_list_field(
        "Aliases that also name equipment or a brand, so they match listing text as well."
    )
    related_terms = build_phrase_list_field(
        "Words for only some of its stock. They classify imported rows and are searched as text."
    )
    position = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["position", "slug"]
        verbose_name_plural = "subcategories"

    def __str__(self) -> str:
        return self.label

    @property
    def names(self) -> list[str]:
        """Every phrase that means the whole subcategory, except `text_aliases`."""
        label_parts = [part.strip() for part in self.label.split("/")]
        return [self.slug, self.label, self.plural_label, *label_parts, *self.aliases]


class Make(models.Model):
    name = models.CharField(max_length=NAME_MAX_LENGTH, unique=True)
    aliases = build_phrase_list_field(
        "An alias that is another make's name widens a search for that name to this make."
    )
    categories = ArrayField(models.CharField(max_length=20, choices=Category))
    is_common_word = models.BooleanField(
        default=False,
        help_text="The name is also an ordinary word, so on its own it does not filter by make.",
    )

    class Meta:
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name


class MakeModel(models.Model):
    make = models.ForeignKey(Make, on_delete=models.CASCADE, related_name="models")
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    categories = ArrayField(models.CharField(max_length=20, choices=Category))
    aliases = build_phrase_list_field("Other names of this model.")
    variants = build_phrase_list_field("Variants that the editor suggests.")
    family = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    family_aliases = build_phrase_list_field("Other names of the family.")

    class Meta:
        ordering = ["name"]
        verbose_name = "model"
        constraints = [models.UniqueConstraint(fields=["make", "name"], name="unique_make_model")]

    def __str__(self) -> str:
        return self.name


class Synonym(models.Model):
    """Phrases that stand for a specification or, without one, for each other."""

    phrases = ArrayField(models.CharField(max_length=NAME_MAX_LENGTH))
    axle_configurations = ArrayField(
        models.CharField(max_length=10, choices=AxleConfiguration), default=list, blank=True
    )
    transmissions = ArrayField(
        models.CharField(max_length=30, choices=Transmission), default=list, blank=True
    )
    country = models.CharField(max_length=2, blank=True)
    gvm_kg_max = models.PositiveIntegerField(null=True, blank=True)
    matches_text = models.BooleanField(
        default=False, help_text="Also match listings that only mention the phrase."
    )

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return ", ".join(self.phrases)


class SpecSuggestion(models.Model):
    """A key that the editor suggests for a listing's free-form `specs`."""

    label = models.CharField(max_length=NAME_MAX_LENGTH, unique=True)
    categories = ArrayField(models.CharField(max_length=20, choices=Category))
    options = build_phrase_list_field("Suggested values.")
    position = models.PositiveSmallIntegerField(default=0)

    class Meta:
        ordering = ["position", "label"]

    def __str__(self) -> str:
        return self.label
