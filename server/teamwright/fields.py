"""Validators for typed input. Example: `Annotated[str, Field(max_length=60), SingleLine]`."""

import re
from datetime import date
from typing import Annotated, Any

from pydantic import AfterValidator, BeforeValidator, Field

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")
MIN_YEAR = 2000
MAX_YEAR = 2100


def check_storable(value: Any) -> Any:
    if isinstance(value, str) and UNSTORABLE_CHARACTERS.search(value):
        raise ValueError("This contains a character that can't be saved.")
    return value


def clean_single_line(value: Any) -> Any:
    return " ".join(check_storable(value).split()) if isinstance(value, str) else value


def clean_multi_line(value: Any) -> Any:
    return check_storable(value).replace("\r\n", "\n").strip() if isinstance(value, str) else value


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value


Verbatim = BeforeValidator(check_storable)
SingleLine = BeforeValidator(clean_single_line)
MultiLine = BeforeValidator(clean_multi_line)

CalendarDate = Annotated[date, AfterValidator(check_year)]
CityName = Annotated[str, Field(max_length=100), SingleLine]
SearchText = Annotated[str, Field(max_length=100), SingleLine]
Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(lambda value: round(value, 2))]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(lambda value: round(value, 2))]
