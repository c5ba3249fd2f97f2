"""Reads the condition, driveline, description, specifications and photo links."""

import re
from functools import lru_cache

from haulyard.catalog.choices import AxleConfiguration, Category, Condition, Transmission
from haulyard.catalog.selectors import find_make, split_title
from haulyard.catalog.snapshot import Catalog, get_catalog
from haulyard.core.text import build_lookup_key, collapse_whitespace
from haulyard.media.models import MAX_SOURCE_URL_LENGTH
from haulyard.stock_imports.parsing.cells import Row
from haulyard.stock_imports.parsing.phrases import list_phrase_keys
from haulyard.stock_imports.questions import Option, Question
from haulyard.stock_imports.reading.fields import ImportField
from haulyard.stock_imports.reading.headers import get_specification_name
from haulyard.stock_imports.reading.text import clean_text, fold_text, is_placeholder, split_words
from haulyard.stock_imports.reading.vocabulary import CONDITION_DETAILS, CONDITIONS

_AXLE_CONFIGURATIONS = frozenset(AxleConfiguration.values)
_AXLE_CONFIGURATION = re.compile(r"(?<![\d.])(\d{1,2}) ?[x×*] ?(\d)(?![\d.])")
_LIST_SEPARATOR = re.compile(r"[,;|/\n&]| and ")
# A comma or semicolon ends a URL only before another URL: image servers use both in paths.
_URL = re.compile(r"https?://(?:(?![,;]\s*https?://)[^\s|\"<>])+", re.IGNORECASE)
_TRANSMISSION_BY_KEY = {
    build_lookup_key(name): choice.value
    for choice in Transmission
    for name in (choice.value, choice.label)
} | {
    "auto": Transmission.AUTOMATIC.value,
    "at": Transmission.AUTOMATIC.value,
    "man": Transmission.MANUAL_SYNCHROMESH.value,
    "mt": Transmission.MANUAL_SYNCHROMESH.value,
    "synchro": Transmission.MANUAL_SYNCHROMESH.value,
}
_CONDITION_OPTIONS = tuple(Option(*choice) for choice in Condition.choices)
_PARTS_CONDITION_QUESTION = Question(
    key="parts_condition",
    prompt="The file doesn’t say: are these parts new or used?",
    options=_CONDITION_OPTIONS,
    default=Condition.USED.value,
)


def read_condition(row: Row) -> None:
    cell = row.cells.get(ImportField.CONDITION)
    if cell is None and row.listing is None and row.values.get("category") == Category.PARTS:
        row.values["condition"] = row.questionnaire.ask(_PARTS_CONDITION_QUESTION)
    if cell is None or not cell.text:
        return
    key = build_lookup_key(cell.text)
    if key in CONDITION_DETAILS:
        row.values["condition"] = Condition.USED.value
        row.specs["Condition detail"] = CONDITION_DETAILS[key]
        return
    first_word = "".join(split_words(cell.text)[:1])
    condition = CONDITIONS.get(key) or (first_word if first_word == Condition.USED else None)
    row.values["condition"] = str(
        condition
        or row.questionnaire.ask(
            Question(
                key=f"condition:{key}",
                prompt=f"Is {cell.header} {cell.quoted_text} new or used?",
                options=_CONDITION_OPTIONS,
                default=Condition.USED.value,
            )
        )
    )


def find_axle_configuration(text: str) -> str:
    match = _AXLE_CONFIGURATION.search(fold_text(text))
    configuration = f"{match[1]}x{match[2]}" if match else ""
    if configuration in _AXLE_CONFIGURATIONS:
        return configuration
    return _find_synonym_value(text, "axle_configurations")


def read_axle_configuration(row: Row) -> None:
    cell = row.cells.get(ImportField.AXLE_CONFIGURATION)
    if cell is None or cell.text == row.get_value("axle_configuration"):
        return
    # On a trailer, "6x4" is a size in feet.
    is_trailer = row.get_value("category") == Category.TRAILERS
    configuration = "" if is_trailer else find_axle_configuration(cell.text)
    if configuration or not cell.text:
        row.values["axle_configuration"] = configuration
    else:
        row.specs["Axles" if is_trailer else "Drive"] = cell.text


def read_transmission(row: Row) -> None:
    cell = row.cells.get(ImportField.TRANSMISSION)
    if cell is None:
        return
    transmission = _TRANSMISSION_BY_KEY.get(build_lookup_key(cell.text), "")
    if transmission or not cell.text:
        row.values["transmission"] = transmission
        return
    # "18 speed Roadranger" says more than its type, so the text is kept too.
    row.specs["Gearbox"] = cell.text
    named_types = (_TRANSMISSION_BY_KEY.get(key, "") for key in list_phrase_keys(cell.text))
    named_type = next(filter(None, named_types), "")
    # "18 speed" suggests a Roadranger only when nothing else names the type.
    brand_type = _find_synonym_value(re.sub(r"(?i)\d+\W*speed", "", cell.text), "transmissions")
    if transmission := (
        brand_type
        or (named_type if named_type != Transmission.MANUAL_SYNCHROMESH else "")
        or _find_synonym_value(cell.text, "transmissions")
        or named_type
    ):
        row.values["transmission"] = transmission


def _find_synonym_value(text: str, attribute_name: str) -> str:
    """Return the one value of a catalog synonym's attribute that a phrase of `text` stands for."""
    values_by_key = _index_synonyms(get_catalog(), attribute_name)
    return next((values_by_key[key] for key in list_phrase_keys(text) if key in values_by_key), "")


@lru_cache(maxsize=4)
def _index_synonyms(catalog: Catalog, attribute_name: str) -> dict[str, str]:
    return {
        build_lookup_key(phrase): values[0]
        for synonym in catalog.synonyms
        if len(values := getattr(synonym, attribute_name)) == 1
        for phrase in synonym.phrases
    }


def is_same_text(stored_text: str, cell_text: str) -> bool:
    """Return whether a cell holding `stored_text` would be read as `cell_text`."""
    cleaned_text = clean_text(stored_text)
    return cell_text == ("" if is_placeholder(cleaned_text) else cleaned_text)


def read_description(row: Row) -> None:
    cell = row.cells.get(ImportField.DESCRIPTION)
    if cell and not is_same_text(row.get_value("description"), cell.text):
        row.values["description"] = cell.text


def read_fits_makes(row: Row) -> None:
    cell = row.cells.get(ImportField.FITS_MAKES)
    if cell is None or is_same_text(", ".join(row.get_value("fits_makes", [])), cell.text):
        return
    names = [name.strip() for name in _LIST_SEPARATOR.split(cell.text) if name.strip()]
    # "Kenworth T909" fits a Kenworth; the whole text is kept for the model.
    makes = [make if find_make(make := split_title(name).make) else name for name in names]
    if any(not find_make(name) and name != make for name, make in zip(names, makes, strict=True)):
        row.specs["Fits"] = cell.text
        makes = [make for make in makes if find_make(make)]
    row.values["fits_makes"] = list(dict.fromkeys(makes))


def read_specifications(row: Row) -> None:
    current_specs = row.get_value("specs", {})
    # A header's spaces have been collapsed, and a stored name's have not.
    current_names = {collapse_whitespace(name): name for name in current_specs}
    for cell in row.multi_cells.get(ImportField.SPECIFICATION, []):
        name = get_specification_name(cell.header)
        name = current_names.get(name, name)
        is_superseded = not cell.text and name in row.specs
        if not is_superseded and not is_same_text(current_specs.get(name, ""), cell.text):
            row.specs[name] = cell.text


def read_photo_urls(row: Row) -> None:
    for cell in row.multi_cells.get(ImportField.PHOTOS, []):
        # JSON arrays escape each slash.
        for match in _URL.findall(cell.text.replace("\\/", "/")):
            url = match.rstrip(",;']")
            if len(url) <= MAX_SOURCE_URL_LENGTH and url not in row.photo_urls:
                row.photo_urls.append(url)
