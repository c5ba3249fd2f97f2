from collections.abc import Hashable
from typing import Any

from haulyard.listings.inputs import ListingInputSerializer


class ValueValidator:
    """Applies the editor's field rules, once for each distinct value of a field.

    Those rules look at one field at a time, and a file repeats most of its values on many rows.
    """

    def __init__(self) -> None:
        self._serializer = ListingInputSerializer(partial=True)
        self._results: dict[tuple[str, Hashable], Any] = {}

    def validate_values(self, values: dict[str, Any]) -> dict[str, Any]:
        """Return the cleaned values, or raise the serializer's ValidationError."""
        keys = {
            name: (name, value) for name, value in values.items() if isinstance(value, Hashable)
        }
        known = {name: self._results[key] for name, key in keys.items() if key in self._results}
        validated: dict[str, Any] = self._serializer.run_validation(
            {name: value for name, value in values.items() if name not in known}
        )
        self._results.update((keys[name], validated[name]) for name in validated.keys() & keys)
        return known | validated
