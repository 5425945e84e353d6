from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, PrimaryKey, get_current_time


class OutgoingMail(Base):
    __tablename__ = "outgoing_mail"

    id: Mapped[PrimaryKey]
    # Recipient, subject and text. Encrypted, because the text can hold a sign-in code.
    encrypted_content: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    expires_at: Mapped[datetime]
