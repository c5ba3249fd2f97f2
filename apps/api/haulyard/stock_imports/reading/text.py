import re
import unicodedata

# A spreadsheet evaluates a cell that starts with one of these, in ASCII or full width.
_FORMULA_START = r"\s*[=+\-@＝＋－＠]"
_NEEDS_ESCAPE = re.compile(rf"'*{_FORMULA_START}")
_ESCAPED_FORMULA = re.compile(rf"'+{_FORMULA_START}")
# Exporters write ="0012" so that Excel keeps the leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')
_INVISIBLE_CHARACTERS = re.compile(r"\x1b\[[\d;]*m|[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff]")
_LINE_BREAKS = re.compile(r"\r\n?|[\x0b\x0c]")
_NO_BREAK_SPACES = re.compile(r"[\u00a0\u2007\u202f]")
_WORD = re.compile(r"[^\W\d_]+|\d+")
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z])")

_PLACEHOLDERS = frozenset(
    {"", "-", "--", "---", "–", "—", "?", ".", "n/a", "n.a.", "na", "nan", "nil", "none", "null"}
    | {"tba", "tbc", "tbd", "unknown", "(blank)", "\\n"}
)


def clean_text(text: str) -> str:
    if text.isascii() and text.isprintable():
        return text.strip()
    text = _INVISIBLE_CHARACTERS.sub("", _LINE_BREAKS.sub("\n", text))
    return unicodedata.normalize("NFC", _NO_BREAK_SPACES.sub(" ", text)).strip()


def escape_formula(text: str) -> str:
    """Prefix an apostrophe where a spreadsheet would evaluate `text`. `decode_cell` removes it."""
    return f"'{text}" if _NEEDS_ESCAPE.match(text) else text


def decode_cell(raw_text: str) -> str:
    text = clean_text(raw_text)
    if text.startswith("'") and _ESCAPED_FORMULA.match(text):
        return text[1:].strip()
    if text.startswith("=") and (match := _TEXT_FORMULA.fullmatch(text)):
        return match[1].strip()
    return text


def is_placeholder(text: str) -> bool:
    """Return whether `text` is one of the ways in which people write "no value"."""
    return text.lower() in _PLACEHOLDERS


def fold_text(text: str) -> str:
    """Lowercase `text`, and reduce accented and full-width characters to their base form."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def split_words(text: str) -> list[str]:
    """Split at separators and at letter/digit boundaries: "T-909SAR" gives t, 909, sar."""
    return _WORD.findall(fold_text(text))


def split_header_words(header: str) -> list[str]:
    return split_words(_CAMEL_CASE_BOUNDARY.sub(" ", header))
