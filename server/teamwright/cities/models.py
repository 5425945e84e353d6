from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base


class City(Base):
    __tablename__ = "cities"
    __table_args__ = (Index(None, "key", postgresql_ops={"key": "text_pattern_ops"}),)

    id: Mapped[int] = mapped_column(primary_key=True)
    key: Mapped[str]
    name: Mapped[str]
    country: Mapped[str]
    population: Mapped[int]
    lat: Mapped[float] = mapped_column(index=True)
    lng: Mapped[float]
