import pytest

from komshu.integrations.expo_push import ExpoPushSender
from komshu.integrations.push import (
    PushMessage,
    PushReceipt,
    PushRequestRejectedError,
    PushServiceUnavailableError,
    PushTicket,
)

MESSAGE = PushMessage(
    token="ExponentPushToken[abc]", title="Ayşe", body="Merhaba 👋", data={"screen": "matches"}, badge_count=2
)
OK_TICKET = {"status": "ok", "id": "ticket-1"}
UNREGISTERED_RESULT = {"status": "error", "message": "gone", "details": {"error": "DeviceNotRegistered"}}


@pytest.fixture
def sender(http_server):
    http_server.set_response({"data": [OK_TICKET]})
    return ExpoPushSender(host=http_server.url, access_token="secret")


async def test_message_is_posted_in_expo_format(sender, http_server):
    await sender.send_messages([MESSAGE])

    [request] = http_server.requests
    assert request.path == "/--/api/v2/push/send"
    assert request.json == [
        {
            "to": "ExponentPushToken[abc]",
            "title": "Ayşe",
            "body": "Merhaba 👋",
            "data": {"screen": "matches"},
            "badge": 2,
            "sound": "default",
            "priority": "high",
            "ttl": 86400,
            "channelId": "default",
        }
    ]


async def test_access_token_is_sent(sender, http_server):
    await sender.send_messages([MESSAGE])

    assert http_server.requests[0].headers["Authorization"] == "Bearer secret"


async def test_each_message_gets_its_own_ticket(sender, http_server):
    http_server.set_response({"data": [UNREGISTERED_RESULT, OK_TICKET, {"status": "error"}]})

    tickets = await sender.send_messages([MESSAGE] * 3)

    assert tickets == [
        PushTicket(error_code="DeviceNotRegistered"),
        PushTicket(id="ticket-1"),
        PushTicket(error_code="Unknown"),
    ]


async def test_receipts_that_exist_are_returned(sender, http_server):
    http_server.set_response({"data": {"a": {"status": "ok"}, "b": UNREGISTERED_RESULT}})

    receipts = await sender.fetch_receipts(["a", "b", "c"])

    assert http_server.requests[0].json == {"ids": ["a", "b", "c"]}
    assert receipts == [PushReceipt("a"), PushReceipt("b", "DeviceNotRegistered")]


@pytest.mark.parametrize(
    ("body", "status"),
    [
        ({"errors": [{"code": "TOO_MANY_REQUESTS"}]}, 429),
        ({"errors": [{"code": "INTERNAL_SERVER_ERROR"}]}, 500),
        (b"<html>Bad gateway</html>", 502),
        (b"<html>Proxy login</html>", 200),
        ({"data": []}, 200),
    ],
)
async def test_temporary_failure_means_unavailable(sender, http_server, body, status):
    http_server.set_response(body, status=status)

    with pytest.raises(PushServiceUnavailableError):
        await sender.send_messages([MESSAGE])


async def test_client_error_means_rejected(sender, http_server):
    http_server.set_response({"errors": [{"code": "UNAUTHORIZED"}]}, status=401)

    with pytest.raises(PushRequestRejectedError):
        await sender.send_messages([MESSAGE])


async def test_timeout_means_unavailable(http_server):
    http_server.is_hanging = True

    with pytest.raises(PushServiceUnavailableError):
        await ExpoPushSender(host=http_server.url, timeout_seconds=0.05).send_messages([MESSAGE])


async def test_refused_connection_means_unavailable(refusing_port):
    with pytest.raises(PushServiceUnavailableError):
        await ExpoPushSender(host=f"http://127.0.0.1:{refusing_port}").send_messages([MESSAGE])
