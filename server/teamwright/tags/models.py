from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base


class Tag(Base):
    """A tag never changes, so other tables store its `id` for matching and its `name` beside it."""

    __tablename__ = "tags"

    id: Mapped[int] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # Only starter tags have a rank and are suggested: a member's own tag may be a hidden skill.
    skill_rank: Mapped[int | None] = mapped_column(index=True)
    interest_rank: Mapped[int | None] = mapped_column(index=True)
