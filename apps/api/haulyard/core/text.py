import re
import unicodedata
from functools import lru_cache


# A stock import looks the same few makes, models and words up on thousands of rows.
@lru_cache(maxsize=8192)
def build_lookup_key(text: str) -> str:
    """Return text as lowercase ASCII letters and digits: "T-909" and "t 909" give "t909"."""
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text).lower())


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())
