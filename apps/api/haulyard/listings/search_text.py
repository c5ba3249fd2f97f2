"""Turns listing text and search keywords into the same lexemes.

PostgreSQL's own parser is not used: it keeps "T909" whole but splits "T 909", and reads "45-155"
as 45 and -155.
"""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache

# PostgreSQL's limits for a tsvector, which it would otherwise apply silently or with an error.
MAX_POSITION = 16_383
MAX_POSITIONS_PER_LEXEME = 255
MAX_LEXEME_LENGTH = 100

_TOKEN_PATTERN = re.compile(r"[a-z]+|[0-9]+")
_IGNORED_CHARACTER_PATTERN = re.compile(r"['\u2019\u0300-\u036f]")


def split_tokens(text: str) -> list[str]:
    """Return the lowercase runs of letters and of digits: "NPR45-155" gives npr, 45, 155."""
    folded_text = _IGNORED_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFKD", text).lower())
    return _TOKEN_PATTERN.findall(folded_text)


@lru_cache(maxsize=20_000)
def build_lexeme(token: str) -> str:
    """Remove a plural ending, so that "tyres" and "tyre" are equal."""
    token = token[:MAX_LEXEME_LENGTH]
    if len(token) <= 3 or token.endswith("ss"):
        return token
    if token.endswith("ies"):
        return token[:-3] + "y"
    if token.endswith(("xes", "ches", "shes", "sses")):
        return token[:-2]
    return token.removesuffix("s")


def build_search_vector(texts: Iterable[str], *, lookup_keys: Iterable[str]) -> str:
    """Return a tsvector literal, spelled as PostgreSQL prints it so that the two compare equal.

    `lookup_keys` are stored unsplit, so that "triaxle" finds the model "Tri-axle".
    """
    token_groups = [*map(split_tokens, texts), *([key] for key in lookup_keys if key)]
    positions: dict[str, list[int]] = defaultdict(list)
    position = 0
    for tokens in token_groups:
        for token in tokens:
            position += 1
            if position <= MAX_POSITION:
                positions[build_lexeme(token)].append(position)
        # The gap stops a phrase from matching across two fields.
        position += 1
    return " ".join(
        f"'{lexeme}':{','.join(map(str, positions[lexeme][:MAX_POSITIONS_PER_LEXEME]))}"
        for lexeme in sorted(positions)
    )


def build_phrase_query(text: str) -> str:
    """Return a tsquery literal that matches the tokens of `text` in order, or joined."""
    tokens = split_tokens(text)
    phrase = " <-> ".join(map(build_lexeme, tokens))
    # Joined, "Scania S" would be the plural of Scania.
    is_joinable = len(tokens) > 1 and tokens[-1] != "s"
    return f"{phrase} | {build_lexeme(''.join(tokens))}" if is_joinable else phrase
