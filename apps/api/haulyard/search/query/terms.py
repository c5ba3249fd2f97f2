"""Splits text into the longest phrases that the vocabulary knows, and the words between them."""

from dataclasses import dataclass

from haulyard.catalog.selectors import list_singular_keys
from haulyard.listings.search_text import split_tokens
from haulyard.search.query.vocabulary import Meaning, Vocabulary

MAX_PHRASE_TOKEN_COUNT = 6
STOP_WORDS = {
    *("a", "an", "and", "c/w", "for", "in", "of", "on", "or", "the", "to", "w/", "with"),
    *("about", "around", "built", "buy", "cheap", "model", "near", "nearby", "sale"),
    *("suit", "year"),
}


@dataclass(frozen=True)
class Term:
    text: str
    # None for a word that the vocabulary lacks.
    meaning: Meaning | None
    follows_or: bool = False


@dataclass(frozen=True)
class _Token:
    text: str
    word_index: int
    ends_word: bool


def split_terms(text: str, vocabulary: Vocabulary) -> list[Term]:
    words = text.replace(",", " ").split()
    tokens = [
        _Token(token, word_index, ends_word=position == len(word_tokens))
        for word_index, word_tokens in enumerate(map(split_tokens, words))
        for position, token in enumerate(word_tokens, start=1)
    ]
    terms = []
    start = 0
    while start < len(tokens):
        stop, meaning = _match_phrase(tokens, start, vocabulary)
        starts_word = start == 0 or tokens[start - 1].ends_word
        if starts_word and tokens[stop - 1].ends_word:
            term_text = " ".join(words[tokens[start].word_index : tokens[stop - 1].word_index + 1])
        else:
            term_text = "-".join(token.text for token in tokens[start:stop])
        if meaning or term_text.lower() not in STOP_WORDS:
            terms.append(
                Term(term_text, meaning, follows_or=start > 0 and tokens[start - 1].text == "or")
            )
        start = stop
    return terms


def _match_phrase(
    tokens: list[_Token], start: int, vocabulary: Vocabulary
) -> tuple[int, Meaning | None]:
    """Return the end of the longest known phrase at `start`, or else the end of the word."""
    for stop in range(min(len(tokens), start + MAX_PHRASE_TOKEN_COUNT), start, -1):
        last_token = tokens[stop - 1]
        key = "".join(token.text for token in tokens[start:stop])
        # "Scania S" is not the plural of Scania.
        keys = list_singular_keys(key) if len(last_token.text) > 2 else [key]
        meaning = next(
            (vocabulary.meanings[key] for key in keys if key in vocabulary.meanings), None
        )
        # Only a model may end inside a word, where its variant follows: "NPR45-155".
        if meaning and (last_token.ends_word or meaning.models):
            return stop, meaning
    return next(index + 1 for index in range(start, len(tokens)) if tokens[index].ends_word), None
