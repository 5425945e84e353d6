from datetime import date

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base


class UsageTotal(Base):
    """One total per UTC day and name. No column identifies a member, device or network."""

    __tablename__ = "usage_totals"

    day: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int] = mapped_column(BigInteger)
