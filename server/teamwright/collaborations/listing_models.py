from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CollaborationId


class Listing(Base):
    """One narrow row per open collaboration, holding what Discover ranks by."""

    __tablename__ = "listings"

    collaboration_id: Mapped[CollaborationId] = mapped_column(primary_key=True)
    open_skill_ids: Mapped[list[int]]
    topic_ids: Mapped[list[int]]
