import socket
from email import message_from_bytes, policy

import aiosmtplib
import pytest
from aiosmtpd.controller import Controller

from roomwright.mail.mailer import Mail
from roomwright.mail.smtp import SmtpMailer, SmtpSettings

LONG_LINK = "https://api.example.com/reset-password#" + "t" * 90
MAIL = Mail(recipient="ada@example.com", subject="Réinitialiser", text=f"{LONG_LINK}\n")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server():
    """A loopback SMTP server without TLS."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


def create_mailer(server, **overrides):
    sender = "Roomwright <mail@example.com>"
    return SmtpMailer(SmtpSettings(host="127.0.0.1", port=server.port, sender=sender, **overrides))


def test_mail_arrives_intact(smtp_server):
    create_mailer(smtp_server, security="none").send_mail(MAIL)

    [envelope] = smtp_server.handler.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("mail@example.com", ["ada@example.com"])
    assert (message["Subject"], message.get_content().strip()) == (MAIL.subject, LONG_LINK)


def test_mail_is_not_sent_unencrypted_by_default(smtp_server):
    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        create_mailer(smtp_server).send_mail(MAIL)
