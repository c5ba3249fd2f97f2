import math
from typing import Any

from rest_framework import serializers


class CoordinateField(serializers.FloatField):
    """Degrees from -limit to limit. NaN passes FloatField's range checks, so it is refused here."""

    def __init__(self, *, limit: int, **kwargs: Any) -> None:
        super().__init__(min_value=-limit, max_value=limit, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        if math.isnan(degrees):
            self.fail("invalid")
        return degrees
