from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from teamwright.config import SmtpSettings

TIMEOUT_SECONDS = 15


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self.settings
        message["From"] = formataddr(("Teamwright", settings.smtp_sender))
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.smtp_sender.rpartition("@")[2])
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=TIMEOUT_SECONDS,
        )
