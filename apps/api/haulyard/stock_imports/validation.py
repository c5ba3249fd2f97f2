from typing import Any

from rest_framework.exceptions import ValidationError

from haulyard.listings.inputs import ListingInputSerializer


class ValueValidator:
    """Applies the editor's field rules, once for each distinct value of a field.

    Those rules look at one field at a time, and a file repeats most of its values on many rows.
    The serializer's own `run_validation` would visit all of its fields on every row.
    """

    def __init__(self) -> None:
        self._serializer = ListingInputSerializer()
        self._results: dict[tuple[str, str], Any] = {}

    def validate_values(self, values: dict[str, Any]) -> dict[str, Any]:
        """Return the cleaned values, or raise a ValidationError with a detail for each field."""
        cleaned_values, errors = {}, {}
        for name, value in values.items():
            try:
                cleaned_values[name] = self._validate_field(name, value)
            except ValidationError as error:
                errors[name] = error.detail
        if errors:
            raise ValidationError(errors)
        return self._serializer.validate(cleaned_values)

    def _validate_field(self, name: str, value: Any) -> Any:
        # Lists and dictionaries are not hashable.
        key = (name, repr(value))
        if key not in self._results:
            cleaned_value = self._serializer.fields[name].run_validation(value)
            validate = getattr(self._serializer, f"validate_{name}", None)
            self._results[key] = validate(cleaned_value) if validate else cleaned_value
        return self._results[key]
