"""What users read in pushes and mails. Turkish suffixes depend on the word, so no placeholder takes one."""

from dataclasses import dataclass

from komshu.core.localization import LocalizedText
from komshu.models.enums import ModerationReason
from komshu.notifications.kinds import ListingNotificationKind as ListingKind
from komshu.notifications.kinds import ModerationNotificationKind as ModerationKind
from komshu.notifications.kinds import OfferNotificationKind as OfferKind


@dataclass(frozen=True)
class MailText:
    subject: LocalizedText
    paragraphs: tuple[LocalizedText, ...]


UNNAMED_USER = LocalizedText("A neighbor", "Bir komşu")
REMOVED_LISTING = LocalizedText("Removed listing", "Kaldırılan ilan")
PHOTO_MESSAGE = LocalizedText("Sent a photo", "Bir fotoğraf gönderdi")

OFFER_PUSHES = {
    OfferKind.RECEIVED: LocalizedText("{name} sent you an offer.", "{name} sana bir teklif gönderdi."),
    OfferKind.COUNTERED: LocalizedText(
        "{name} asked for this instead of what you offered.",
        "{name}, teklif ettiğin eşya yerine bunu istiyor.",
    ),
    OfferKind.ACCEPTED: LocalizedText("{name} accepted your offer.", "{name} teklifini kabul etti."),
    OfferKind.DECLINED: LocalizedText(
        "Your offer wasn't accepted this time.", "Teklifin bu kez kabul edilmedi."
    ),
    OfferKind.WITHDRAWN: LocalizedText("{name} withdrew their offer.", "{name} teklifini geri çekti."),
    OfferKind.EXPIRED: LocalizedText("The offer has expired.", "Teklifin süresi doldu."),
    OfferKind.CANCELLED: LocalizedText("The offer was canceled.", "Teklif iptal edildi."),
    OfferKind.AVAILABLE_AGAIN: LocalizedText(
        "It's available again. Still interested?", "Yeniden yayında. Hâlâ ilgileniyor musun?"
    ),
    OfferKind.COMPLETION_REQUESTED: LocalizedText(
        "{name} marked the swap complete. Can you confirm?",
        "{name} takasın tamamlandığını onayladı. Sen de onaylar mısın?",
    ),
    OfferKind.COMPLETED: LocalizedText(
        "All done! How did it go with {name}?", "Tamamlandı! {name} ile nasıl geçti?"
    ),
    OfferKind.RESPONSE_REMINDER: LocalizedText(
        "{name} is waiting for your answer.", "{name} yanıtını bekliyor."
    ),
    OfferKind.HANDOVER_REMINDER: LocalizedText(
        "Have you met {name} yet? Confirm the handover or agree on a time.",
        "{name} ile buluştun mu? Teslimi onayla ya da bir buluşma ayarla.",
    ),
    OfferKind.MEETUP_PROPOSED: LocalizedText(
        "{name} proposed a time and place to meet.", "{name} buluşmak için yer ve saat önerdi."
    ),
    OfferKind.MEETUP_CONFIRMED: LocalizedText("{name} confirmed the meetup.", "{name} buluşmayı onayladı."),
    OfferKind.MEETUP_REMINDER: LocalizedText(
        "Your meetup with {name} is coming up.", "{name} ile buluşmana az kaldı."
    ),
}
# An offer on a donation is called a request.
REQUEST_PUSHES = OFFER_PUSHES | {
    OfferKind.RECEIVED: LocalizedText("{name} would like to have this.", "{name} bu eşyayı istiyor."),
    OfferKind.ACCEPTED: LocalizedText("{name} accepted your request.", "{name} isteğini kabul etti."),
    OfferKind.DECLINED: LocalizedText(
        "Your request wasn't accepted this time.", "İsteğin bu kez kabul edilmedi."
    ),
    OfferKind.WITHDRAWN: LocalizedText("{name} withdrew their request.", "{name} isteğini geri çekti."),
    OfferKind.EXPIRED: LocalizedText("The request has expired.", "İsteğin süresi doldu."),
    OfferKind.CANCELLED: LocalizedText("The request was canceled.", "İstek iptal edildi."),
    OfferKind.COMPLETION_REQUESTED: LocalizedText(
        "{name} confirmed the handover. Can you confirm it too?",
        "{name} teslimi onayladı. Sen de onaylar mısın?",
    ),
}
LISTING_PUSHES = {
    ListingKind.REJECTED: LocalizedText(
        "We couldn't publish your listing. Reason: {reason}.", "İlanını yayınlayamadık. Nedeni: {reason}."
    ),
    ListingKind.APPROVED: LocalizedText(
        "A moderator approved your listing. Neighbors can see it now.",
        "Bir moderatör ilanını onayladı. Komşuların artık görebilir.",
    ),
    ListingKind.REMOVED: LocalizedText(
        "A moderator removed your listing. Reason: {reason}.",
        "Bir moderatör ilanını kaldırdı. Nedeni: {reason}.",
    ),
    ListingKind.SEARCH_ALERT: LocalizedText(
        "A new listing nearby matches your saved search.",
        "Yakınında, kayıtlı aramana uyan yeni bir ilan var.",
    ),
    ListingKind.MATCH: LocalizedText(
        "It's a match! You saved each other's items.",
        "Eşleştiniz! Birbirinizin eşyasını beğendiniz.",
    ),
}

REASONS = {
    ModerationReason.PHONE_NUMBER: LocalizedText("a phone number", "telefon numarası"),
    ModerationReason.LINK: LocalizedText("a link", "bağlantı"),
    ModerationReason.EMAIL: LocalizedText("an email address", "e-posta adresi"),
    ModerationReason.IBAN: LocalizedText("bank details", "banka bilgisi"),
    ModerationReason.CONTACT_DETAILS: LocalizedText("contact details", "iletişim bilgisi"),
    ModerationReason.ASKING_FOR_MONEY: LocalizedText("asking for money", "para talebi"),
    ModerationReason.WEAPONS: LocalizedText("weapons", "silah"),
    ModerationReason.DRUGS: LocalizedText("drugs", "uyuşturucu veya ilaç"),
    ModerationReason.ANIMALS: LocalizedText("live animals", "canlı hayvan"),
    ModerationReason.COUNTERFEITS: LocalizedText("counterfeit goods", "sahte ürün"),
    ModerationReason.ADULT_CONTENT: LocalizedText("adult content", "müstehcen içerik"),
    ModerationReason.SCAM: LocalizedText("a suspected scam", "dolandırıcılık şüphesi"),
    ModerationReason.OFFENSIVE: LocalizedText("offensive content", "rahatsız edici içerik"),
    ModerationReason.SPAM: LocalizedText("spam", "istenmeyen içerik"),
    ModerationReason.MISLEADING: LocalizedText("misleading information", "yanıltıcı bilgi"),
    ModerationReason.OTHER: LocalizedText(
        "a violation of the community rules", "topluluk kurallarına aykırılık"
    ),
}

REASON_PARAGRAPH = LocalizedText("Reason: {reason}.", "Nedeni: {reason}.")
RULES_PARAGRAPH = LocalizedText(
    "You'll find the rules, and how to reach us, under Settings and Help.",
    "Kuralları ve bize nasıl ulaşabileceğini Ayarlar'daki Yardım bölümünde bulabilirsin.",
)

OFFER_MAIL = MailText(
    LocalizedText("{title}: {body}", "{title}: {body}"),
    (
        LocalizedText("Open Komshu to reply in the chat.", "Sohbetten yanıt vermek için Komshu'yu aç."),
        LocalizedText(
            "We send this because notifications are off on your phone. To stop these emails, "
            "turn off offer notifications in Komshu's settings.",
            "Telefonunda bildirimler kapalı olduğu için bu e-postayı gönderiyoruz. İstemiyorsan "
            "Komshu'nun ayarlarından teklif bildirimlerini kapatabilirsin.",
        ),
    ),
)
MODERATION_MAILS = {
    ModerationKind.LISTING_REMOVED: MailText(
        LocalizedText("Your listing was removed", "İlanın kaldırıldı"),
        (
            LocalizedText("A moderator removed “{title}”.", "Bir moderatör “{title}” ilanını kaldırdı."),
            REASON_PARAGRAPH,
            RULES_PARAGRAPH,
        ),
    ),
    ModerationKind.MESSAGE_REMOVED: MailText(
        LocalizedText("One of your messages was removed", "Bir mesajın kaldırıldı"),
        (REASON_PARAGRAPH, RULES_PARAGRAPH),
    ),
    ModerationKind.PROFILE_REMOVED: MailText(
        LocalizedText("Your profile name and photo were removed", "Profil adın ve fotoğrafın kaldırıldı"),
        (
            REASON_PARAGRAPH,
            LocalizedText("You can choose new ones on your profile.", "Profilinden yenilerini seçebilirsin."),
        ),
    ),
    ModerationKind.BANNED: MailText(
        LocalizedText("Your Komshu account is suspended", "Komshu hesabın askıya alındı"),
        (
            REASON_PARAGRAPH,
            LocalizedText(
                "If you think this is a mistake, the app shows how to reach us. "
                "While you're signed in, you can also download your data or delete your account there.",
                "Bir hata olduğunu düşünüyorsan bize nasıl ulaşacağını uygulamada görebilirsin. "
                "Oturumun açıkken oradan verilerini indirebilir ya da hesabını silebilirsin.",
            ),
        ),
    ),
}
QUEUE_SUMMARY_MAIL = MailText(
    LocalizedText("The moderation queue is waiting for you", "Moderasyon kuyruğu seni bekliyor"),
    (
        LocalizedText("Open reports: {report_count}", "Açık şikâyetler: {report_count}"),
        LocalizedText("Flagged listings: {listing_count}", "İşaretlenen ilanlar: {listing_count}"),
        LocalizedText("You can open the queue from your profile.", "Kuyruğu profilinden açabilirsin."),
    ),
)
DELETION_MAIL = MailText(
    LocalizedText("Your Komshu account was deleted", "Komshu hesabın silindi"),
    (
        LocalizedText(
            "We erased your profile, listings, photos and locations. "
            "Your messages and reviews now appear under the name “Deleted user.”",
            "Profilini, ilanlarını, fotoğraflarını ve konum bilgilerini sildik. "
            "Yazdığın mesajlar ve yorumlar artık “Silinmiş kullanıcı” adıyla görünüyor.",
        ),
        LocalizedText(
            "This is our last email to you. Thank you for being a neighbor.",
            "Bu sana son e-postamız. Komşuluğun için teşekkür ederiz.",
        ),
    ),
)
