import logging
from datetime import timedelta
from uuid import UUID

from jinja2 import Environment, PackageLoader, select_autoescape
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from komshu.core.clock import get_current_time
from komshu.core.context import AppContext
from komshu.integrations.mail import MailMessage, MailRejectedError, MailServerUnavailableError
from komshu.models.enums import Locale
from komshu.models.notifications import MailThrottle
from komshu.notifications.texts import MailText

logger = logging.getLogger(__name__)

templates = Environment(
    loader=PackageLoader("komshu.notifications"), autoescape=select_autoescape(["html"]), trim_blocks=True
)


async def deliver_mail(
    context: AppContext, mail_text: MailText, *, address: str | None, locale: Locale, **values: object
) -> None:
    """Send nothing without an `address`. A temporary failure raises, so that the job is retried."""
    if address is None:
        return
    subject = mail_text.subject.format(locale, **values)
    variables = {
        "locale": locale,
        "subject": subject,
        "paragraphs": [paragraph.format(locale, **values) for paragraph in mail_text.paragraphs],
    }
    message = MailMessage(
        recipient_address=address,
        subject=subject,
        text_body=templates.get_template("mail.txt").render(variables),
        html_body=templates.get_template("mail.html").render(variables),
    )
    try:
        await context.adapters.mail_sender.send_mail(message)
    except MailRejectedError as error:
        logger.error("Mail was rejected: %s", error)
    except MailServerUnavailableError as error:
        logger.warning("Mail will be retried: %s", error)
        raise


async def acquire_mail_throttle(
    db_session: AsyncSession, *, user_id: UUID, topic: str, interval: timedelta
) -> bool:
    """Return True at most once per `interval` for a user and topic, across all server processes."""
    now = get_current_time()
    acquired_topic = await db_session.scalar(
        insert(MailThrottle)
        .values(user_id=user_id, topic=topic, expires_at=now + interval)
        .on_conflict_do_update(
            index_elements=[MailThrottle.user_id, MailThrottle.topic],
            set_={"expires_at": now + interval},
            where=MailThrottle.expires_at <= now,
        )
        .returning(MailThrottle.topic)
    )
    return acquired_topic is not None
