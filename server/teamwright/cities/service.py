import math
from typing import NamedTuple

from sqlalchemy import bindparam, func, select

from teamwright.cities.models import City
from teamwright.cities.schemas import CitySuggestion, Coordinates
from teamwright.context import Transaction
from teamwright.errors import NotFoundError
from teamwright.text import normalize_key

KILOMETERS_PER_DEGREE = 111.2
SEARCH_RADIUS_KILOMETERS = 30
DISTANCE_OFFSET_KILOMETERS = 5
NAME_BY_KEY = (
    select(City.name).where(City.key == bindparam("key")).order_by(City.population.desc()).limit(1)
)


class ResolvedCity(NamedTuple):
    name: str | None
    key: str | None


async def resolve_city(db: Transaction, name: str | None) -> ResolvedCity:
    """Return the key of `name` and its spelling in the city table, or as typed if it is absent."""
    key = normalize_key(name or "")
    if not key:
        return ResolvedCity(None, None)
    known_name = await db.scalar(NAME_BY_KEY, {"key": key})
    return ResolvedCity(known_name or name, key)


async def suggest_cities(db: Transaction, query: str, limit: int) -> list[CitySuggestion]:
    rows = await db.execute(
        select(City.name, City.country)
        .where(City.key.op("^@")(normalize_key(query)))
        .group_by(City.name, City.country)
        .order_by(func.max(City.population).desc())
        .limit(limit)
    )
    return [CitySuggestion.model_validate(row) for row in rows]


async def find_nearest_city(db: Transaction, point: Coordinates) -> CitySuggestion:
    """Weigh population against distance, because the nearest row is often a suburb."""
    radius_degrees = SEARCH_RADIUS_KILOMETERS / KILOMETERS_PER_DEGREE
    east_degrees = (City.lng - point.lng) * math.cos(math.radians(point.lat))
    north_degrees = City.lat - point.lat
    distance = KILOMETERS_PER_DEGREE * func.sqrt(
        func.pow(east_degrees, 2) + func.pow(north_degrees, 2)
    )
    city = await db.scalar(
        select(City)
        .where(
            City.lat.between(point.lat - radius_degrees, point.lat + radius_degrees),
            distance <= SEARCH_RADIUS_KILOMETERS,
        )
        .order_by((City.population / func.pow(distance + DISTANCE_OFFSET_KILOMETERS, 2)).desc())
        .limit(1)
    )
    if city is None:
        raise NotFoundError("We couldn't find a city near you. Type yours instead.")
    return CitySuggestion.model_validate(city)
