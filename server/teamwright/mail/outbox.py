"""Mail is stored with the transaction that causes it, then delivered and retried by a job."""

import base64
import hmac
import json
from datetime import timedelta
from email.message import EmailMessage

import structlog
from cryptography.fernet import Fernet
from sqlalchemy import select

from teamwright.config import Settings
from teamwright.context import AppContext, Transaction, open_transaction
from teamwright.database import get_current_time
from teamwright.mail.models import OutgoingMail

logger = structlog.get_logger()

DEFAULT_LIFETIME = timedelta(days=3)
MAX_RETRY_DELAY_SECONDS = 300


def create_cipher(settings: Settings) -> Fernet:
    key = hmac.digest(settings.signing_secret.get_secret_value().encode(), b"mail", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))


def queue_mail(
    db: Transaction, *, to: str, subject: str, text: str, lifetime: timedelta = DEFAULT_LIFETIME
) -> None:
    """Queue a plain-text mail. Delivery is abandoned after `lifetime`."""
    content = json.dumps({"to": to, "subject": " ".join(subject.split()), "text": text})
    db.add(
        OutgoingMail(
            encrypted_content=create_cipher(db.context.settings).encrypt(content.encode()),
            expires_at=get_current_time() + lifetime,
        )
    )


def build_message(mail: OutgoingMail, settings: Settings) -> EmailMessage:
    content = json.loads(create_cipher(settings).decrypt(mail.encrypted_content))
    message = EmailMessage()
    message["To"] = content["to"]
    # The header parser would decode "=?...?=" in a member's text as an RFC 2047 encoded word.
    message["Subject"] = content["subject"].replace("=?", "= ?")
    message.set_content(content["text"])
    return message


async def attempt_delivery(db: Transaction, mail: OutgoingMail) -> None:
    if mail.expires_at <= get_current_time():
        logger.warning("mail_expired", attempt_count=mail.attempt_count)
        await db.delete(mail)
        return
    try:
        await db.context.services.mailer.send_message(build_message(mail, db.context.settings))
    except Exception:
        mail.attempt_count += 1
        delay_seconds = min(2**mail.attempt_count, MAX_RETRY_DELAY_SECONDS)
        mail.next_attempt_at = get_current_time() + timedelta(seconds=delay_seconds)
        logger.exception("mail_delivery_failed", attempt_count=mail.attempt_count)
    else:
        await db.delete(mail)


async def deliver_due_mail(context: AppContext) -> None:
    next_due_mail = (
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= get_current_time())
        .order_by(OutgoingMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with open_transaction(context) as db:
            mail = await db.scalar(next_due_mail)
            if mail is None:
                return
            await attempt_delivery(db, mail)
