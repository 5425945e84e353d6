"""The filters of Discover, as bound values and the SQL conditions that read them."""

from typing import Annotated, Any

from fastapi import Query
from sqlalchemy import ColumnElement, Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from teamwright.collaborations.listing_models import ListingColumns, ListingDocument
from teamwright.collaborations.models import CollaborationModel, CollaborationType
from teamwright.discover.models import SavedCollaboration
from teamwright.discover.scoring import VIEWER_ID
from teamwright.fields import CityName, SearchText
from teamwright.search import build_search_query, match_search_query
from teamwright.tags.models import Tag
from teamwright.tags.schemas import TagName
from teamwright.text import normalize_key

MAX_FILTER_VALUES = 20

# The value of each active filter, by the name of its bind parameter.
ListingFilters = dict[str, Any]


def declare_repeated(name: str) -> Any:
    return Query(alias=name, max_length=MAX_FILTER_VALUES)


async def parse_filters(
    types: Annotated[list[CollaborationType] | None, declare_repeated("type")] = None,
    models: Annotated[list[CollaborationModel] | None, declare_repeated("model")] = None,
    skills: Annotated[list[TagName] | None, declare_repeated("skill")] = None,
    q: SearchText = "",
    city: CityName = "",
    remote: bool | None = None,
    saved: bool = False,
) -> ListingFilters:
    values = {
        "search_query": build_search_query(q) or None,
        "types": types,
        "models": models,
        "skill_keys": skills and [normalize_key(skill) for skill in skills],
        "city_key": normalize_key(city) or None,
        "remote": remote,
        "saved": saved or None,
    }
    return {name: value for name, value in values.items() if value is not None}


def build_filter_conditions(table: type[ListingColumns]) -> dict[str, ColumnElement[bool]]:
    """Return the condition of each key of `ListingFilters`. Search needs `ListingDocument`."""
    skill_ids = select(func.array_agg(Tag.id)).where(
        Tag.key == any_(bindparam("skill_keys", type_=ARRAY(Text)))
    )
    saved_ids = select(SavedCollaboration.collaboration_id).where(
        SavedCollaboration.member_id == VIEWER_ID
    )
    return {
        "search_query": match_search_query(
            ListingDocument.search_vector, bindparam("search_query")
        ),
        "types": table.type == any_(bindparam("types", type_=ARRAY(Text))),
        "models": table.model == any_(bindparam("models", type_=ARRAY(Text))),
        "skill_keys": table.open_skill_ids.bool_op("&&")(skill_ids.scalar_subquery()),
        "city_key": table.city_key == bindparam("city_key"),
        "remote": table.remote == bindparam("remote"),
        "saved": table.collaboration_id.in_(saved_ids),
    }
