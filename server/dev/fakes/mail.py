import logging

from komshu.integrations.mail import MailMessage

logger = logging.getLogger(__name__)


class FakeMailSender:
    """Records messages instead of sending them."""

    def __init__(self) -> None:
        self.sent_messages: list[MailMessage] = []
        self.error: Exception | None = None

    async def send_mail(self, message: MailMessage) -> None:
        if self.error:
            raise self.error
        logger.info("Fake mail: to=%s subject=%r", message.recipient_address, message.subject)
        self.sent_messages.append(message)
