from collections import deque
from email.message import EmailMessage

from teamwright.schemas import Schema

MAX_MAIL_COUNT = 5000


class Mail(Schema):
    to: str
    subject: str
    text: str


class InMemoryMailer:
    def __init__(self) -> None:
        self.mails: deque[Mail] = deque(maxlen=MAX_MAIL_COUNT)

    async def send_message(self, message: EmailMessage) -> None:
        mail = Mail(to=str(message["To"]), subject=message["Subject"], text=message.get_content())
        self.mails.appendleft(mail)

    def list_mail(self, to: str | None = None) -> list[Mail]:
        """Return the mail for `to`, or all mail, newest first."""
        return [mail for mail in self.mails if to is None or mail.to == to.strip().lower()]
