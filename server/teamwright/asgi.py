"""The production entry point: `uvicorn teamwright.asgi:app`."""

from teamwright.billing.config import StoreSettings, create_receipt_verifiers
from teamwright.config import Settings, SmtpSettings
from teamwright.mail.smtp import SmtpMailer
from teamwright.main import create_app
from teamwright.request_log import configure_logging
from teamwright.services import Services

configure_logging()
app = create_app(
    Settings(),
    Services(
        mailer=SmtpMailer(SmtpSettings()),
        receipt_verifiers=create_receipt_verifiers(StoreSettings()),
    ),
)
