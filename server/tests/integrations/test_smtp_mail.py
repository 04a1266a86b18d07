import asyncio
import traceback
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from komshu.integrations.mail import MailMessage, MailRejectedError, MailServerUnavailableError
from komshu.integrations.smtp_mail import SmtpMailSender

MESSAGE = MailMessage(
    recipient_address="ayse@example.com",
    subject="Yeni teklif: Işıklı küre",
    text_body="Merhaba Ayşe",
    html_body="<p>Merhaba Ayşe</p>",
)


class StubSmtpServer:
    """An aiosmtpd handler. aiosmtpd finds its hooks by their uppercase names."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.logins = []
        self.recipient_reply = "250 OK"

    def create_protocol(self):
        return SMTP(self, hostname="localhost", authenticator=self.record_login, auth_require_tls=False)

    def record_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def smtp_server():
    stub = StubSmtpServer()
    async with await asyncio.get_running_loop().create_server(stub.create_protocol, "127.0.0.1") as server:
        stub.port = server.sockets[0].getsockname()[1]
        yield stub


def build_sender(port, *, security="none", **options):
    return SmtpMailSender(
        host="127.0.0.1", port=port, security=security, sender_address="hello@example.com", **options
    )


async def test_message_has_sender_and_recipient(smtp_server):
    await build_sender(smtp_server.port).send_mail(MESSAGE)

    [message] = smtp_server.messages
    assert message["From"] == "Komshu <hello@example.com>"
    assert [address.addr_spec for address in message["To"].addresses] == ["ayse@example.com"]


async def test_message_has_text_and_html_bodies(smtp_server):
    await build_sender(smtp_server.port).send_mail(MESSAGE)

    bodies = {part.get_content_type(): part for part in smtp_server.messages[0].walk()}
    assert bodies["text/plain"].get_content() == "Merhaba Ayşe"
    assert bodies["text/html"].get_content() == "<p>Merhaba Ayşe</p>"


@pytest.mark.parametrize("subject", ["Yeni teklif: Işıklı küre", "Çok " * 40 + "uzun", "Lamp =?utf-8?q?x?="])
async def test_subject_arrives_unchanged(smtp_server, subject):
    await build_sender(smtp_server.port).send_mail(replace(MESSAGE, subject=subject))

    assert smtp_server.messages[0]["Subject"] == subject


async def test_newline_in_subject_becomes_space(smtp_server):
    await build_sender(smtp_server.port).send_mail(replace(MESSAGE, subject="Lamp\r\nColor: blue"))

    assert smtp_server.messages[0]["Subject"] == "Lamp Color: blue"


async def test_credentials_are_used(smtp_server):
    await build_sender(smtp_server.port, username="komshu", password="secret").send_mail(MESSAGE)

    assert smtp_server.logins == [(b"komshu", b"secret")]


async def test_nothing_is_sent_when_starttls_is_required_but_not_offered(smtp_server):
    with pytest.raises(MailServerUnavailableError):
        await build_sender(smtp_server.port, security="starttls").send_mail(MESSAGE)

    assert smtp_server.messages == []


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("451 Try again later", MailServerUnavailableError), ("550 No such user", MailRejectedError)],
)
async def test_reply_code_decides_whether_failure_is_permanent(smtp_server, reply, expected_error):
    smtp_server.recipient_reply = reply

    with pytest.raises(expected_error):
        await build_sender(smtp_server.port).send_mail(MESSAGE)


async def test_traceback_omits_address_that_server_quotes(smtp_server):
    smtp_server.recipient_reply = f"451 {MESSAGE.recipient_address} is over quota"

    with pytest.raises(MailServerUnavailableError) as error_info:
        await build_sender(smtp_server.port).send_mail(MESSAGE)

    assert MESSAGE.recipient_address not in "".join(traceback.format_exception(error_info.value))


async def test_invalid_recipient_address_is_rejected(smtp_server):
    with pytest.raises(MailRejectedError):
        await build_sender(smtp_server.port).send_mail(replace(MESSAGE, recipient_address="ayse"))


async def test_server_that_never_greets_means_unavailable(http_server):
    with pytest.raises(MailServerUnavailableError):
        await build_sender(http_server.server_port, timeout_seconds=1).send_mail(MESSAGE)


async def test_refused_connection_means_unavailable(refusing_port):
    with pytest.raises(MailServerUnavailableError):
        await build_sender(refusing_port).send_mail(MESSAGE)
