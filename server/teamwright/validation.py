"""Translates Pydantic's validation errors into messages for members."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from teamwright.errors import InvalidInputError

REQUIRED_MESSAGE = "This can't be empty."
DEFAULT_MESSAGE = "This isn't a valid value."
MESSAGE_TEMPLATES = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Add at most {max_length}.",
    "greater_than_equal": "Use {ge} or more.",
    "less_than_equal": "Use {le} or less.",
    "enum": "Choose one of the options.",
    "date_from_datetime_parsing": "Choose a valid date.",
    "json_invalid": "The request isn't valid JSON.",
    "value_error": "{error}",
}


def describe_error(error: Mapping[str, Any]) -> str:
    is_blank = isinstance(error["input"], str) and not error["input"].strip()
    if error["type"] == "string_too_short" and is_blank:
        return REQUIRED_MESSAGE
    return MESSAGE_TEMPLATES.get(error["type"], DEFAULT_MESSAGE).format(**error.get("ctx", {}))


def format_field_path(location: Sequence[str | int]) -> str:
    """Format `("roles", 0, "name")` as `roles[0].name`."""
    parts = (f"[{part}]" if isinstance(part, int) else f".{part}" for part in location)
    return "".join(parts).removeprefix(".") or "body"


def convert_validation_errors(errors: Iterable[Mapping[str, Any]]) -> InvalidInputError:
    """`errors` holds Pydantic error details whose `loc` starts at the field name."""
    return InvalidInputError(
        {format_field_path(error["loc"]): describe_error(error) for error in errors}
    )
