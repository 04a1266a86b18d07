from dataclasses import dataclass
from typing import Protocol

MAX_MESSAGES_PER_REQUEST = 100

DEVICE_NOT_REGISTERED = "DeviceNotRegistered"
MESSAGE_RATE_EXCEEDED = "MessageRateExceeded"


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: dict[str, str]
    badge_count: int | None = None


@dataclass(frozen=True)
class PushTicket:
    """The push service's answer to one message: an `id` when it was queued, otherwise an `error_code`."""

    id: str | None = None
    error_code: str | None = None


@dataclass(frozen=True)
class PushReceipt:
    """The result of passing a queued message to Apple or Google."""

    ticket_id: str
    error_code: str | None = None


class PushServiceUnavailableError(Exception):
    """A temporary failure: the same request may succeed later."""


class PushRequestRejectedError(Exception):
    """A permanent failure: repeating the request cannot help."""


class PushSender(Protocol):
    """Both methods raise PushServiceUnavailableError or PushRequestRejectedError when the request fails."""

    async def send_messages(self, messages: list[PushMessage]) -> list[PushTicket]:
        """Return one ticket for each of at most MAX_MESSAGES_PER_REQUEST messages, in the same order."""

    async def fetch_receipts(self, ticket_ids: list[str]) -> list[PushReceipt]:
        """Return the receipts that exist so far."""
