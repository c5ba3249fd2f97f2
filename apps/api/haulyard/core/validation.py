from typing import Any

from rest_framework.serializers import BaseSerializer


def validate_input(
    serializer_class: type[BaseSerializer[Any]], data: Any, **context: Any
) -> dict[str, Any]:
    """Return the validated values of a request's body or query, or raise the 400."""
    serializer = serializer_class(data=data, context=context)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
