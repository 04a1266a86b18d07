import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import TypeVar

import exponent_server_sdk as expo
import requests

from komshu.integrations.push import (
    PushMessage,
    PushReceipt,
    PushRequestRejectedError,
    PushServiceUnavailableError,
    PushTicket,
)

EXPO_HOST = "https://exp.host"
# Must equal the channel that the app creates; Android does not display a message for an unknown channel.
ANDROID_CHANNEL_ID = "default"
TIME_TO_LIVE_SECONDS = 24 * 60 * 60

ResultT = TypeVar("ResultT")


class ExpoPushSender:
    def __init__(
        self, *, access_token: str | None = None, host: str = EXPO_HOST, timeout_seconds: float = 10
    ) -> None:
        self._client = expo.PushClient(host=host.rstrip("/"), timeout=timeout_seconds)
        if access_token:
            self._client.session.headers["Authorization"] = f"Bearer {access_token}"
        # A separate pool, so that a slow push service cannot occupy the threads of requests.
        self._executor = ThreadPoolExecutor(max_workers=10, thread_name_prefix="expo-push")

    async def send_messages(self, messages: list[PushMessage]) -> list[PushTicket]:
        expo_messages = [_build_expo_message(message) for message in messages]
        tickets = await self._call_expo(lambda: self._client.publish_multiple(expo_messages))
        return [PushTicket(id=ticket.id or None, error_code=_get_error_code(ticket)) for ticket in tickets]

    async def fetch_receipts(self, ticket_ids: list[str]) -> list[PushReceipt]:
        # The SDK reads only `.id` from each ticket.
        tickets = [PushTicket(id=ticket_id) for ticket_id in ticket_ids]
        receipts = await self._call_expo(lambda: self._client.check_receipts_multiple(tickets))
        return [
            PushReceipt(ticket_id=receipt.id, error_code=_get_error_code(receipt)) for receipt in receipts
        ]

    async def _call_expo(self, send_request: Callable[[], ResultT]) -> ResultT:
        try:
            return await asyncio.get_running_loop().run_in_executor(self._executor, send_request)
        except (expo.PushServerError, requests.RequestException) as error:
            if error.response is not None and _is_permanent_failure(error.response.status_code):
                raise PushRequestRejectedError(
                    f"Expo answered status={error.response.status_code}"
                ) from error
            raise PushServiceUnavailableError(f"Expo request failed: {error}") from error


def _build_expo_message(message: PushMessage) -> expo.PushMessage:
    return expo.PushMessage(
        to=message.token,
        title=message.title,
        body=message.body,
        data=message.data,
        badge=message.badge_count,
        sound="default",
        priority="high",
        ttl=TIME_TO_LIVE_SECONDS,
        channel_id=ANDROID_CHANNEL_ID,
    )


def _get_error_code(result: expo.PushTicket | expo.PushReceipt) -> str | None:
    if result.is_success():
        return None
    return str((result.details or {}).get("error", "Unknown"))


def _is_permanent_failure(status_code: int) -> bool:
    return 400 <= status_code < 500 and status_code != HTTPStatus.TOO_MANY_REQUESTS
