"""What a member could add to their profile to match more collaborations."""

from sqlalchemy import SQLColumnExpression, func, select

from teamwright.collaborations.listing_models import Listing
from teamwright.context import Transaction
from teamwright.discover.schemas import MatchAdvice
from teamwright.discover.scoring import VIEWER_ID, build_viewer_parameters, is_visible_to_viewer
from teamwright.members.models import Member
from teamwright.tags.models import Tag

RECENT_LISTING_COUNT = 500
SUGGESTION_COUNT = 3


async def list_missing_tags(
    db: Transaction, viewer: Member, column: SQLColumnExpression[list[int]], known_ids: list[int]
) -> list[str]:
    """Return the most frequent tags in `column` of other members' recent listings."""
    recent_listings = (
        select(column.label("tag_ids"))
        .where(is_visible_to_viewer(Listing), Listing.owner_id != VIEWER_ID)
        .order_by(Listing.published_at.desc())
        .limit(RECENT_LISTING_COUNT)
        .subquery()
    )
    uses = select(func.unnest(recent_listings.c.tag_ids).label("tag_id")).subquery()
    names = await db.scalars(
        select(Tag.name)
        .join(uses, uses.c.tag_id == Tag.id)
        .where(Tag.id.not_in(known_ids))
        .group_by(Tag.id)
        .order_by(func.count().desc(), Tag.id)
        .limit(SUGGESTION_COUNT),
        build_viewer_parameters(viewer),
    )
    return list(names)


async def build_match_advice(db: Transaction, viewer: Member) -> MatchAdvice:
    return MatchAdvice(
        skills=await list_missing_tags(db, viewer, Listing.open_skill_ids, viewer.skill_ids),
        interests=await list_missing_tags(db, viewer, Listing.topic_ids, viewer.interest_ids),
    )
