from fastapi import APIRouter

from teamwright.context import Database
from teamwright.fields import SearchText
from teamwright.pagination import Page
from teamwright.tags import service
from teamwright.tags.schemas import TagKind, TagSuggestion

router = APIRouter(tags=["tags"])

SUGGESTION_COUNT = 20


@router.get("/tags")
async def suggest_tags(db: Database, kind: TagKind, q: SearchText = "") -> Page[TagSuggestion]:
    """List starter tags with a word that starts with `q`, most popular first."""
    return Page(items=await service.suggest_tags(db, kind, q, SUGGESTION_COUNT))
