import re
from enum import StrEnum
from typing import Annotated, Any

from pydantic import BeforeValidator, Field

from teamwright.fields import SingleLine
from teamwright.schemas import Schema
from teamwright.text import normalize_key

TAG_SEPARATORS = re.compile(r"[,;\n，、]")


class TagKind(StrEnum):
    SKILL = "skill"
    INTEREST = "interest"


def split_tag_names(value: Any) -> Any:
    """Split comma-separated items, and drop blank items and items with a repeated key."""
    if not isinstance(value, list) or not all(isinstance(item, str) for item in value):
        return value
    names_by_key: dict[str, str] = {}
    for name in TAG_SEPARATORS.split(",".join(value)):
        names_by_key.setdefault(normalize_key(name), name)
    return [name for key, name in names_by_key.items() if key]


TagName = Annotated[str, Field(min_length=1, max_length=40), SingleLine]
# Example: `Annotated[list[TagName], Field(max_length=5), TagList]`.
TagList = BeforeValidator(split_tag_names)


class TagSuggestion(Schema):
    name: str
