from collections.abc import Mapping, Sequence
from typing import NamedTuple

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from teamwright.context import Transaction
from teamwright.tags.models import Tag
from teamwright.tags.schemas import TagKind, TagSuggestion
from teamwright.text import normalize_key

TAGS_BY_KEY = select(Tag).where(Tag.key.in_(bindparam("keys")))


class ResolvedTags(NamedTuple):
    """Parallel lists, in the order of the input."""

    ids: list[int]
    names: list[str]


async def find_tags(db: Transaction, names: Sequence[str]) -> dict[str, Tag]:
    """Return the existing tags among `names`, by key."""
    if not names:
        return {}
    tags = await db.scalars(TAGS_BY_KEY, {"keys": [normalize_key(name) for name in names]})
    return {tag.key: tag for tag in tags}


async def find_or_create_tags(db: Transaction, names: Sequence[str]) -> dict[str, Tag]:
    """Return a tag for each of `names`, by key."""
    names_by_key = {normalize_key(name): name for name in names}
    tags_by_key = await find_tags(db, names)
    # Concurrent transactions insert in key order, so they cannot deadlock.
    new_keys = sorted(names_by_key.keys() - tags_by_key.keys())
    if new_keys:
        rows = [{"key": key, "name": names_by_key[key]} for key in new_keys]
        await db.execute(insert(Tag).values(rows).on_conflict_do_nothing())
        tags_by_key = await find_tags(db, names)
    return tags_by_key


def get_tags(tags_by_key: Mapping[str, Tag], names: Sequence[str]) -> ResolvedTags:
    tags = [tags_by_key[key] for key in dict.fromkeys(map(normalize_key, names))]
    return ResolvedTags([tag.id for tag in tags], [tag.name for tag in tags])


async def resolve_tags(db: Transaction, names: Sequence[str]) -> ResolvedTags:
    """Return the id and display spelling of each name, creating the tags that are new."""
    return get_tags(await find_or_create_tags(db, names), names)


async def suggest_tags(
    db: Transaction, kind: TagKind, query: str, limit: int
) -> list[TagSuggestion]:
    key = normalize_key(query)
    rank = Tag.skill_rank if kind is TagKind.SKILL else Tag.interest_rank
    names = await db.scalars(
        select(Tag.name)
        .where(rank.is_not(None), (" " + Tag.key).contains(f" {key}", autoescape=True))
        .order_by((Tag.key == key).desc(), Tag.key.startswith(key, autoescape=True).desc(), rank)
        .limit(limit)
    )
    return [TagSuggestion(name=name) for name in names]
