from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Block until `mail` is handed over. Call it from a thread, never the event loop."""
