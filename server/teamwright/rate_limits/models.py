from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    # A keyed hash of the limit's name and its subject, which can be an e-mail or IP address.
    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
