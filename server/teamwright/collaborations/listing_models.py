from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.collaborations.models import CollaborationModel, CollaborationType
from teamwright.database import Base, CollaborationId
from teamwright.search import SearchVector


class ListingColumns(Base):
    """What Discover ranks and filters an open collaboration by. Id arrays are sorted."""

    __abstract__ = True

    collaboration_id: Mapped[CollaborationId] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(index=True)
    published_at: Mapped[datetime]
    is_owner_suspended: Mapped[bool]
    remote: Mapped[bool]
    open_skill_ids: Mapped[list[int]]
    topic_ids: Mapped[list[int]]
    city_key: Mapped[str | None]
    pro_until: Mapped[datetime | None]
    type: Mapped[CollaborationType]
    model: Mapped[CollaborationModel]


class Listing(ListingColumns):
    """The narrow row that ranking scans."""

    __tablename__ = "listings"
    __table_args__ = (Index(None, "published_at"),)

    # One row of skill ids per role with a free seat.
    role_skill_ids: Mapped[list[list[int]]] = mapped_column(
        ARRAY(Integer, dimensions=2), sort_order=1
    )


class SearchListing(ListingColumns):
    """The same row with its search terms.

    The terms would triple the size of `listings`, and a join to them would double the time of a
    search for a common prefix.
    """

    __tablename__ = "search_listings"
    __table_args__ = (Index(None, "search_vector", postgresql_using="gin"),)

    search_vector: Mapped[SearchVector] = mapped_column(sort_order=1)


LISTING_TABLES: tuple[type[ListingColumns], ...] = (Listing, SearchListing)
