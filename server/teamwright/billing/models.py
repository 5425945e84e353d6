from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, MemberId, PrimaryKey
from teamwright.stores import Store, SubscriptionState


class Subscription(Base):
    """A store's last report of one subscription. `Member.plan` is derived from these rows."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "external_id"),)

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId] = mapped_column(index=True)
    store: Mapped[Store]
    external_id: Mapped[str]
    product_id: Mapped[str]
    next_product_id: Mapped[str | None]
    state: Mapped[SubscriptionState]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    # A plan change on Google Play starts a new subscription, and the old one never grants again.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    checked_at: Mapped[datetime]
    # Null once the subscription can no longer change.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
