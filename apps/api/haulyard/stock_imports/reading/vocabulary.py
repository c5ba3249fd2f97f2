"""The words that dealers write for values with a fixed set of meanings, by lookup key."""

from haulyard.catalog.choices import Category, Condition
from haulyard.core.text import build_lookup_key


def _index_words(words_by_value: dict[str, str]) -> dict[str, str]:
    return {
        build_lookup_key(word): value
        for value, words in words_by_value.items()
        for word in words.split(",")
    }


YES, NO = "yes", "no"
BOOLEANS = _index_words({YES: "y, yes, true, 1, x", NO: "n, no, false, 0"})

CONDITIONS = _index_words(
    {
        Condition.NEW: "new, n, brand new, unused, new stock, nos, new old stock",
        Condition.USED: "used, u, used stock, second hand, 2nd hand, s h, pre owned, cpo,"
        " certified pre owned, as new, near new, like new, excellent, very good, good, fair,"
        " average, poor, consignment, trade in, ex hire, ex fleet, ex rental, damaged",
    }
)
# Each of these is used stock, and the word is kept as a specification.
CONDITION_DETAILS = _index_words(
    {
        "Demo": "demo, d, demonstrator, ex demo",
        "Reconditioned": "reconditioned, recon, reco, rebuilt, remanufactured, reman, refurbished",
        "Exchange": "exchange, changeover",
    }
)

FOR_SALE, SOLD, NOT_FOR_SALE = "for_sale", "sold", "not_for_sale"
SALE_STATUSES = _index_words(
    {
        FOR_SALE: "for sale, available, avail, in stock, stock, active, live, current, draft,"
        " listed, advertised, in yard, on hand, unsold",
        SOLD: "sold, delivered, invoiced, settled",
        NOT_FOR_SALE: "not for sale, nfs, not available, unavailable, withdrawn, out of stock,"
        " under offer, on hold, reserved, deposit taken, deposit paid",
    }
)
# Some dealer systems give these to sold stock, and others to stock that is only hidden.
INACTIVE_STATUSES = frozenset({"inactive", "archived", "deleted"})

GST_INCLUDED, GST_EXTRA, GST_NONE = "included", "extra", "none"
GST_TREATMENTS = _index_words(
    {
        GST_INCLUDED: "inc, incl, included, including, inclusive, inc gst, incl gst, gst inc,"
        " gst incl, gst included, gst inclusive, including gst, includes gst, drive away,"
        " drive away price, estimated drive away price, egc, excluding government charges price",
        GST_EXTRA: "ex, exc, excl, excluded, excluding, exclusive, plus, extra, ex gst, exc gst,"
        " excl gst, gst ex, gst excl, gst exclusive, excluding gst, plus gst, gst extra",
        GST_NONE: "no gst, gst free, free, exempt, gst exempt",
    }
)

CATEGORIES = _index_words(
    {
        Category.TRUCKS: "truck, trucks, rigid, rigids, rigid truck, rigid trucks, heavy truck,"
        " light truck, medium truck, heavy duty, medium duty, light duty",
        Category.TRAILERS: "trailer, trailers, semi trailer, semi trailers, dog trailer,"
        " pig trailer, b double, b train",
        Category.LIGHT_COMMERCIAL: "light commercial, light commercials, lcv, utes and vans",
        Category.PARTS: "part, parts, spare, spares, spare parts, truck parts, vehicle parts",
    }
)

# Dealer systems shorten body types to fit a column. The catalog holds the words that buyers use.
BODY_ABBREVIATIONS = _index_words(
    {
        "primemover": "pm, p mover, p mvr, prm mvr",
        "cabchassis": "c chassis, c chas, cab chas",
        "curtainsider": "c sider, curt, t liner",
        "tipper": "tip, tipr",
        "refrigerated": "refrig, fridge",
    }
)
