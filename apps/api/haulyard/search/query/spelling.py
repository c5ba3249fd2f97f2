"""Corrects misspelt catalog words: "kenwoth" to "kenworth"."""

from collections.abc import Callable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from haulyard.listings.search_text import build_lexeme
from haulyard.search.query.terms import split_terms
from haulyard.search.query.vocabulary import Vocabulary

# Shorter words are one edit from too many others: "rack" and "mack".
MIN_CORRECTED_LENGTH = 5
MIN_COMPLETED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 9


def find_corrections(
    text: str, vocabulary: Vocabulary, is_in_stock_text: Callable[[str], bool]
) -> dict[str, str]:
    """Correct only words that no active listing contains, so a search with results never changes.

    A word with a digit is never corrected: T909 is closer to T904 than "izuzu" is to "isuzu".
    """
    corrections = {}
    for term in split_terms(text, vocabulary):
        word = term.text.lower()
        if term.meaning is None and word.isalpha():
            correction = _find_correction(word, vocabulary)
            if correction and not is_in_stock_text(word):
                corrections[term.text] = correction
    return corrections


def apply_corrections(text: str, corrections: dict[str, str]) -> str:
    return " ".join(corrections.get(word.strip(","), word) for word in text.split())


def _find_correction(word: str, vocabulary: Vocabulary) -> str | None:
    if len(word) < MIN_COMPLETED_LENGTH or {word, build_lexeme(word)} & vocabulary.words:
        return None
    # Sorted, so that a tie has the same outcome in every process.
    candidates = sorted(candidate for candidate in vocabulary.words if candidate.isalpha())
    if len(word) >= MIN_CORRECTED_LENGTH:
        max_edit_count = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
        closest = process.extractOne(
            word, candidates, scorer=OSA.distance, score_cutoff=max_edit_count
        )
        if closest:
            return closest[0]
    completions = {
        build_lexeme(item): item for item in reversed(candidates) if item.startswith(word)
    }
    return next(iter(completions.values())) if len(completions) == 1 else None
