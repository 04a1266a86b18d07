import logging
from uuid import uuid4

from komshu.integrations.push import PushMessage, PushReceipt, PushRequestRejectedError, PushTicket

logger = logging.getLogger(__name__)


class FakePushSender:
    """Records messages instead of sending them."""

    def __init__(self) -> None:
        self.sent_messages: list[PushMessage] = []
        self.error: Exception | None = None
        # A request with one of these tokens fails as a whole.
        self.rejected_tokens: set[str] = set()
        self.ticket_error_codes_by_token: dict[str, str] = {}
        self.receipt_error_codes_by_token: dict[str, str] = {}
        self._tokens_by_ticket_id: dict[str, str] = {}

    async def send_messages(self, messages: list[PushMessage]) -> list[PushTicket]:
        if self.error:
            raise self.error
        if any(message.token in self.rejected_tokens for message in messages):
            raise PushRequestRejectedError("The request has a token of another project")
        return [self._send_message(message) for message in messages]

    async def fetch_receipts(self, ticket_ids: list[str]) -> list[PushReceipt]:
        if self.error:
            raise self.error
        return [
            PushReceipt(ticket_id=ticket_id, error_code=self.receipt_error_codes_by_token.get(token))
            for ticket_id in ticket_ids
            if (token := self._tokens_by_ticket_id.get(ticket_id))
        ]

    def _send_message(self, message: PushMessage) -> PushTicket:
        if error_code := self.ticket_error_codes_by_token.get(message.token):
            return PushTicket(error_code=error_code)
        logger.info("Fake push: title=%r data=%s", message.title, message.data)
        self.sent_messages.append(message)
        ticket_id = str(uuid4())
        self._tokens_by_ticket_id[ticket_id] = message.token
        return PushTicket(id=ticket_id)
