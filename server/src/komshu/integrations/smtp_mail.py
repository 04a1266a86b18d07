from email.header import Header
from typing import Literal

from aiosmtplib import SMTPException, SMTPRecipientsRefused, SMTPResponseException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType, MultipartSubtypeEnum
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr, TypeAdapter, ValidationError

from komshu.integrations.mail import MailMessage, MailRejectedError, MailServerUnavailableError

SmtpSecurity = Literal["starttls", "tls", "none"]

SENDER_NAME = "Komshu"
FIRST_PERMANENT_REPLY_CODE = 500

recipient_adapter = TypeAdapter(NameEmail)


class SmtpMailSender:
    def __init__(
        self,
        *,
        host: str,
        port: int,
        security: SmtpSecurity,
        sender_address: str,
        username: str | None = None,
        password: str | None = None,
        timeout_seconds: int = 15,
    ) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=host,
                MAIL_PORT=port,
                MAIL_STARTTLS=security == "starttls",
                MAIL_SSL_TLS=security == "tls",
                MAIL_FROM=sender_address,
                MAIL_FROM_NAME=SENDER_NAME,
                MAIL_USERNAME=username or "",
                MAIL_PASSWORD=SecretStr(password or ""),
                USE_CREDENTIALS=bool(username),
                TIMEOUT=timeout_seconds,
                # Passed explicitly, because ConnectionConfig reads omitted fields from the environment.
                VALIDATE_CERTS=True,
                SUPPRESS_SEND=0,
            )
        )

    async def send_mail(self, message: MailMessage) -> None:
        try:
            await self._client.send_message(_build_message_schema(message))
        except (ConnectionErrors, SMTPException, OSError, ValidationError) as error:
            # Not chained: the original error can quote the address, and tracebacks are logged and stored.
            raise _translate_error(error) from None


class UnconfiguredMailSender:
    """Rejects every message, so that a server without an SMTP host logs each mail that it drops."""

    async def send_mail(self, message: MailMessage) -> None:
        raise MailRejectedError("SMTP_HOST is not set")


def _build_message_schema(message: MailMessage) -> MessageSchema:
    return MessageSchema(
        recipients=[recipient_adapter.validate_python(message.recipient_address)],
        subject=_encode_subject(message.subject),
        body=message.text_body,
        subtype=MessageType.plain,
        alternative_body=message.html_body,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )


def _encode_subject(subject: str) -> str:
    """Encode `subject` as one line, so that neither a newline nor "=?" in users' text is read as syntax."""
    return Header(" ".join(subject.split()), "utf-8", header_name="Subject").encode(linesep="")


def _translate_error(error: Exception) -> MailRejectedError | MailServerUnavailableError:
    if isinstance(error, ValidationError):
        return MailRejectedError("recipient_address is not a valid email address")
    reply = error.recipients[0] if isinstance(error, SMTPRecipientsRefused) else error
    if not isinstance(reply, SMTPResponseException):
        return MailServerUnavailableError(f"SMTP connection failed: {error}")
    if reply.code >= FIRST_PERMANENT_REPLY_CODE:
        return MailRejectedError(f"SMTP server refused the message with code={reply.code}")
    return MailServerUnavailableError(f"SMTP server deferred the message with code={reply.code}")
