from fastapi import APIRouter

from teamwright.cities import service
from teamwright.cities.schemas import CitySuggestion, Coordinates
from teamwright.context import Database
from teamwright.fields import SearchText
from teamwright.pagination import Page

router = APIRouter(tags=["cities"])

SUGGESTION_COUNT = 5


@router.get("/cities")
async def suggest_cities(db: Database, q: SearchText) -> Page[CitySuggestion]:
    """List the largest cities whose name starts with `q`."""
    return Page(items=await service.suggest_cities(db, q, SUGGESTION_COUNT))


@router.post("/cities/nearest")
async def find_nearest_city(db: Database, point: Coordinates) -> CitySuggestion:
    """Name the city at a coordinate. POST keeps the coordinate out of proxy logs."""
    return await service.find_nearest_city(db, point)
