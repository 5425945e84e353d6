"""The outside services that `create_app` receives."""

from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


@dataclass(frozen=True)
class Services:
    mailer: Mailer
