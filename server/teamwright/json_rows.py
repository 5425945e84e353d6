from typing import Any

from sqlalchemy import JSON, ScalarSelect, Select, func, select


def select_json_rows(statement: Select[Any]) -> ScalarSelect[Any]:
    """Return the rows of `statement`, in its order, as one JSON array of objects.

    Several of these in one SELECT read several lists in one query.
    """
    rows = statement.subquery().table_valued()
    json_rows = func.coalesce(func.json_agg(rows), func.json_build_array(), type_=JSON)
    return select(json_rows).scalar_subquery()
