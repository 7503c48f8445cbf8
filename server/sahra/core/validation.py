"""Translation of Pydantic's validation failures into a refusal that never echoes the input."""

from collections.abc import Mapping, Sequence
from typing import Any

from sahra.core.errors import InvalidInputError

REQUEST_PARTS = {"body", "query", "path", "header"}
DEFAULT_MESSAGE = "This value isn't valid."
# Keyed by Pydantic's error type; formatted with the error's context.
MESSAGE_TEMPLATES = {
    "missing": "This is required.",
    "json_invalid": "The request isn't valid JSON.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "string_too_short": "Use at least {min_length:,} characters.",
    "string_unicode": "This contains characters that can't be used.",
    "string_pattern_mismatch": "This contains characters that can't be used here.",
    "too_long": "Use at most {max_length:,} items.",
    "too_short": "Add at least {min_length:,}.",
    "greater_than": "This must be more than {gt}.",
    "greater_than_equal": "This must be at least {ge}.",
    "less_than": "This must be less than {lt}.",
    "less_than_equal": "This must be at most {le}.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "enum": "Choose one of {expected}.",
    "literal_error": "Choose one of {expected}.",
    "timezone_aware": "Include the time zone offset.",
}


def describe_failure(failure: Mapping[str, Any]) -> str:
    context = failure.get("ctx", {})
    if failure["type"] == "value_error":
        return str(failure["msg"]).removeprefix("Value error, ")
    if failure["type"] == "string_too_short" and context["min_length"] == 1:
        return MESSAGE_TEMPLATES["missing"]
    return MESSAGE_TEMPLATES.get(failure["type"], DEFAULT_MESSAGE).format(**context)


def get_field_name(failure: Mapping[str, Any]) -> str:
    """Return the dotted path of the field, or the request part when no one field is at fault."""
    location = [str(part) for part in failure["loc"]]
    if failure["type"] == "json_invalid" or not location:
        return "body"
    if len(location) > 1 and location[0] in REQUEST_PARTS:
        del location[0]
    return ".".join(location)


def build_invalid_input_error(failures: Sequence[Mapping[str, Any]]) -> InvalidInputError:
    fields: dict[str, str] = {}
    for failure in failures:
        fields.setdefault(get_field_name(failure), describe_failure(failure))
    # A validator's own message is a full sentence that makes sense without its field.
    is_custom_message = failures[0]["type"] == "value_error"
    return InvalidInputError(
        f"invalid fields={list(fields)}",
        user_message=describe_failure(failures[0]) if is_custom_message else None,
        fields=fields,
    )
