from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    recipient_address: str
    subject: str
    text_body: str
    html_body: str


class MailServerUnavailableError(Exception):
    """A temporary failure: the same message may be accepted later."""


class MailRejectedError(Exception):
    """A permanent failure: repeating the message cannot help."""


class MailSender(Protocol):
    async def send_mail(self, message: MailMessage) -> None:
        """Raise MailServerUnavailableError or MailRejectedError unless the server accepts `message`."""
