"""The outside services that `create_app` receives."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Protocol

from teamwright.stores import ReceiptVerifier, Store


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


@dataclass(frozen=True)
class Services:
    mailer: Mailer
    # Purchases from a store without a verifier are refused.
    receipt_verifiers: Mapping[Store, ReceiptVerifier] = field(default_factory=dict)
