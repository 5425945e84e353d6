from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, PrimaryKey


class Challenge(Base):
    """A mailed code that awaits verification."""

    __tablename__ = "challenges"

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    code_digest: Mapped[str]
    # The sign-up password. It reaches the member only when this challenge is verified.
    password_hash: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
