from django.db import models


class ListingCount(models.Model):
    """Summed over equal column values, `count` is the number of active listings with those values.

    A trigger on the listings table appends a row of 1 or -1 in the transaction of each change, so
    the sums are exact and writers never wait for one another. `compact_listing_counts` merges the
    rows. The columns have the listing's names, so the same filters apply to both tables.
    """

    category = models.TextField()
    subcategory = models.TextField()
    make_key = models.TextField()
    condition = models.TextField()
    country = models.TextField()
    region = models.TextField()
    count = models.IntegerField()

    def __str__(self) -> str:
        return f"{self.count} {self.make_key} {self.subcategory} in {self.region}"


COUNTED_COLUMNS = ["category", "subcategory", "make_key", "condition", "country", "region"]
