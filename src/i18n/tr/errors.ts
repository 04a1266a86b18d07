import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  OFFLINE: 'Çevrimdışısın',
  TIMEOUT: 'Bu işlem çok uzun sürdü. Bağlantını kontrol edip tekrar dene.',
  SERVER_UNREACHABLE: 'Sunucuya ulaşamadık. Bağlantını kontrol edip tekrar dene.',
  UNKNOWN: 'Bir sorun oluştu. Lütfen tekrar dene.',

  VALIDATION_FAILED: 'Girdiğin bilgilerde bir hata var. Kontrol edip tekrar dene.',
  NOT_FOUND: 'Aradığını bulamadık. Kaldırılmış olabilir.',
  METHOD_NOT_ALLOWED: 'Bu işlem için uygulamayı güncellemen gerekiyor.',
  BODY_TOO_LARGE: 'Göndermek istediğin içerik çok büyük.',
  RATE_LIMITED: 'Çok sık denedin. Biraz bekleyip tekrar dene.',
  SERVICE_UNAVAILABLE: 'Komshu şu anda hizmet veremiyor. Birazdan tekrar dene.',
  INTERNAL_ERROR: 'Bizden kaynaklanan bir sorun oluştu. Lütfen tekrar dene.',

  UNAUTHENTICATED: 'Lütfen yeniden giriş yap.',
  FORBIDDEN: 'Bunu yapma yetkin yok.',
  SIGN_IN_UNAVAILABLE: "Google'a ulaşamadık. Birazdan tekrar dene.",
  USER_BANNED: 'Hesabın askıya alındı.',
  USER_NOT_FOUND: 'Bu komşunun profili artık yok.',
  USER_UNAVAILABLE: 'Bu komşuyla artık iletişim kuramazsın.',
  PROFILE_INCOMPLETE: 'Önce profilini tamamla.',
  CONTACT_DETAILS_NOT_ALLOWED: 'Telefon numarası, bağlantı, e-posta adresi veya IBAN yazma.',
  CANNOT_TARGET_SELF: 'Bunu kendi hesabın veya içeriğin için yapamazsın.',

  INVALID_IMAGE: 'Bu fotoğrafı açamadık. Başka bir tane dene.',
  UNSUPPORTED_IMAGE_FORMAT: 'Bu fotoğraf türü desteklenmiyor. JPEG veya PNG dene.',
  IMAGE_TOO_LARGE: 'Bu fotoğraf çok büyük. Daha küçük bir tane dene.',
  MEDIA_NOT_FOUND: 'Fotoğraflardan biri artık yok. Lütfen yeniden ekle.',
  MEDIA_STORAGE_UNAVAILABLE: 'Şu anda fotoğraf kaydedemiyoruz. Birazdan tekrar dene.',

  LISTING_NOT_FOUND: 'Bu ilan artık yayında değil.',
  LISTING_HIDDEN: 'Bu ilan şu anda görüntülenemiyor.',
  INVALID_LISTING_STATUS: 'İlanın durumu değiştiği için bu işlem artık yapılamıyor.',
  LISTING_HAS_PENDING_OFFERS: 'Bu ilanla ilgili bekleyen bir teklif var. Önce onu sonuçlandır.',
  LIMIT_REACHED: 'Bugünkü sınıra ulaştın. Yarın tekrar dene.',
  AI_UNAVAILABLE: 'Bilgileri senin için dolduramadık. Lütfen kendin ekle.',

  OFFER_NOT_FOUND: 'Bu teklifi bulamadık.',
  OFFER_EXISTS: 'Bu eşya için zaten bekleyen bir teklifin var.',
  OFFER_ON_OWN_LISTING: 'Kendi eşyana teklif veremezsin.',
  OFFER_ITEMS_REQUIRED: 'Teklif için en az bir eşyanı seç.',
  OFFER_ITEMS_NOT_ALLOWED: 'Bu eşya ücretsiz; karşılığında bir şey önermene gerek yok.',
  TOO_MANY_OFFER_ITEMS: 'En fazla 5 eşya önerebilirsin.',
  INVALID_OFFER_ITEM: 'Seçtiğin eşyalardan biri artık takasa açık değil.',
  OFFER_MESSAGE_TOO_LONG: 'Mesajın en fazla 500 karakter olabilir.',
  OFFER_ITEMS_CHANGED: 'Teklifteki eşyalardan biri değişti. Önce yeniden göz at.',
  OFFER_EXPIRED: 'Bu teklifin süresi doldu.',
  INVALID_OFFER_STATUS: 'Teklifin durumu değiştiği için bu işlem artık yapılamıyor.',
  LISTING_UNAVAILABLE: 'Teklifteki eşyalardan biri şu anda uygun değil.',

  CONVERSATION_NOT_FOUND: 'Bu sohbeti bulamadık.',
  CONVERSATION_READ_ONLY: 'Bu sohbet yeni mesajlara kapalı.',
  MESSAGE_NOT_FOUND: 'Bu mesaj artık yok.',

  REVIEW_EXISTS: 'Değerlendirmeni zaten yaptın.',
  REVIEW_PERIOD_ENDED: '30 günlük değerlendirme süresi doldu.',

  APPEAL_NOT_ALLOWED: 'Bu ilan yeniden moderatöre gönderilemez. İlanı düzenleyebilirsin.',
  ALREADY_MODERATED: 'Bu kayıt değişti ya da başka bir moderatör ilgilendi.',

  SAVED_SEARCH_LIMIT_REACHED: 'En fazla 10 arama kaydedebilirsin. Önce birini sil.',
  INVALID_MEETUP_TIME: 'Bu tarih uygun değil. Önümüzdeki günler için bir tarih ve saat seç.',
  MEETUP_CHANGED: 'Buluşma az önce değişti. Yeniden göz at.',
};
