from komshu.models.enums import Locale, ModerationReason, UserStatus
from komshu.notifications.kinds import ModerationNotificationKind
from komshu.notifications.service import notify_about_moderation
from tests.support.notifications import get_mails, register_device


async def test_removal_mail_names_listing_and_reason(notify, client, factory, adapters, user):
    await register_device(client, user)
    listing = await factory.create_listing(user, title="Air rifle")

    await notify(
        notify_about_moderation,
        ModerationNotificationKind.LISTING_REMOVED,
        recipient_id=user.id,
        reason=ModerationReason.WEAPONS,
        listing_id=listing.id,
    )

    [mail] = get_mails(adapters, user)
    assert "A moderator removed “Air rifle”.\n\nReason: weapons." in mail.text_body


async def test_banned_user_gets_reason_in_their_language_whatever_the_toggles(notify, factory, adapters):
    user = await factory.create_user(locale=Locale.TR, status=UserStatus.BANNED, push_offers=False)

    await notify(
        notify_about_moderation,
        ModerationNotificationKind.BANNED,
        recipient_id=user.id,
        reason=ModerationReason.SCAM,
    )

    [mail] = get_mails(adapters, user)
    assert "Nedeni: dolandırıcılık şüphesi." in mail.text_body
