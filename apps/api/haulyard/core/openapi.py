"""One error schema for every operation; drf-standardized-errors would add one per field."""

from typing import Any

ERROR_SCHEMAS = {
    "ErrorItem": {
        "type": "object",
        "properties": {
            "code": {"type": "string"},
            "detail": {"type": "string"},
            "attr": {"type": "string", "nullable": True},
        },
        "required": ["code", "detail", "attr"],
    },
    "ErrorResponse": {
        "type": "object",
        "properties": {
            "type": {
                "type": "string",
                "enum": ["validation_error", "client_error", "server_error"],
            },
            "errors": {"type": "array", "items": {"$ref": "#/components/schemas/ErrorItem"}},
        },
        "required": ["type", "errors"],
    },
}

ERROR_RESPONSE = {
    "description": "The request was refused.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def add_error_responses(result: dict[str, Any], **_: Any) -> dict[str, Any]:
    components = result.setdefault("components", {})
    components.setdefault("schemas", {}).update(ERROR_SCHEMAS)
    components["responses"] = {"Error": ERROR_RESPONSE}
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["4XX"] = {"$ref": "#/components/responses/Error"}
    return result
