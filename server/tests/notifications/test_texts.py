from string import Formatter

import pytest

from komshu.models.enums import ModerationReason
from komshu.notifications import texts
from komshu.notifications.kinds import (
    ListingNotificationKind,
    ModerationNotificationKind,
    OfferNotificationKind,
)


def get_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name}


@pytest.mark.parametrize(
    ("texts_by_key", "enum_class"),
    [
        (texts.OFFER_PUSHES, OfferNotificationKind),
        (texts.LISTING_PUSHES, ListingNotificationKind),
        (texts.MODERATION_MAILS, ModerationNotificationKind),
        (texts.REASONS, ModerationReason),
    ],
)
def test_every_member_has_a_text(texts_by_key, enum_class):
    assert set(texts_by_key) == set(enum_class)


def test_both_languages_have_the_same_placeholders():
    mails = [
        *texts.MODERATION_MAILS.values(),
        texts.OFFER_MAIL,
        texts.QUEUE_SUMMARY_MAIL,
        texts.DELETION_MAIL,
    ]
    all_texts = [
        *texts.OFFER_PUSHES.values(),
        *texts.REQUEST_PUSHES.values(),
        *texts.LISTING_PUSHES.values(),
        *(text for mail in mails for text in (mail.subject, *mail.paragraphs)),
    ]

    assert [text for text in all_texts if get_placeholders(text.en) != get_placeholders(text.tr)] == []
