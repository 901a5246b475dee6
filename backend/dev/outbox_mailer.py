"""Writes mail to a directory instead of sending it."""

from datetime import UTC, datetime
from pathlib import Path
from uuid import uuid4

from roomwright.mail.mailer import Mail

DEFAULT_OUTBOX_DIRECTORY = Path(__file__).with_name("outbox")


class OutboxMailer:
    def __init__(self, directory: Path = DEFAULT_OUTBOX_DIRECTORY) -> None:
        self.directory = directory

    def send_mail(self, mail: Mail) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        path = self.directory / f"{datetime.now(UTC):%Y%m%dT%H%M%S%f}-{uuid4().hex[:8]}.txt"
        path.write_text(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}", "utf-8")
