import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import func, update

from teamwright.config import SmtpSettings
from teamwright.context import open_transaction
from teamwright.mail.models import OutgoingMail
from teamwright.mail.outbox import deliver_due_mail, queue_mail
from teamwright.mail.smtp import SmtpMailer
from tests.support.database import execute_statement


class SmtpHandler:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if not self.is_available:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_server(context, monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(SmtpHandler(), hostname="127.0.0.1", port=port)
    controller.start()
    settings = SmtpSettings(
        smtp_host="127.0.0.1", smtp_port=port, smtp_sender="hello@example.com", smtp_security="none"
    )
    monkeypatch.setattr(context.services.mailer, "send_message", SmtpMailer(settings).send_message)
    yield controller.handler
    controller.stop()


async def send_mail(context, subject="Hello"):
    async with open_transaction(context) as db:
        queue_mail(db, to="sam@example.com", subject=subject, text="Hello")
    await deliver_due_mail(context)


async def test_sign_in_code_is_delivered_over_smtp(client, context, smtp_server):
    await client.post("/auth/code/request", json={"email": "sam@example.com"})

    await deliver_due_mail(context)

    [message] = smtp_server.messages
    assert message["To"] == "sam@example.com"
    assert "Your Teamwright code is" in message.get_content()


async def test_refused_mail_is_retried(context, smtp_server):
    smtp_server.is_available = False
    await send_mail(context)
    smtp_server.is_available = True
    await execute_statement(context, update(OutgoingMail).values(next_attempt_at=func.now()))

    await deliver_due_mail(context)

    assert len(smtp_server.messages) == 1


@pytest.mark.parametrize(
    "subject",
    ["Hi\r\nX-Extra: value", "=?utf-8?q?Hi=0D=0AX-Extra:_value?="],
    ids=["raw", "encoded"],
)
async def test_line_break_in_a_subject_adds_no_header(context, smtp_server, subject):
    await send_mail(context, subject)

    assert "X-Extra" not in smtp_server.messages[0]
