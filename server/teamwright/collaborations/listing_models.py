from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.collaborations.models import CollaborationModel, CollaborationType
from teamwright.database import Base, CollaborationId
from teamwright.search import SearchVector

# Recommendations read this many rows of `Listing.role_skill_ids`.
MAX_ROLES = 20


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

    open_role_count: Mapped[int] = mapped_column(sort_order=1)
    # One row of skill ids per role with a free seat.
    role_skill_ids: Mapped[list[list[int]]] = mapped_column(
        ARRAY(Integer, dimensions=2), sort_order=1
    )


class ListingDocument(ListingColumns):
    """The wide row that search scans and that a card shows.

    It repeats the ranking columns, because a join to `listings` would add half to the time of a
    search for a common prefix.
    """

    __tablename__ = "listing_documents"
    __table_args__ = (Index(None, "search_vector", postgresql_using="gin"),)

    open_seats: Mapped[int] = mapped_column(sort_order=1)
    open_skills: Mapped[list[str]] = mapped_column(sort_order=1)
    search_vector: Mapped[SearchVector] = mapped_column(sort_order=1)


LISTING_TABLES: tuple[type[ListingColumns], ...] = (Listing, ListingDocument)
