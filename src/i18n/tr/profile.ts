import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Profil',
  joined: 'Katılım: {{date}}',
  edit: 'Profili düzenle',
  saved: 'Profilin kaydedildi',
  listingsMove: 'Bölgeni değiştirirsen açık ilanların da seninle taşınır.',
  stats: {
    noRating: 'Yeni',
    noReviews: 'yorum yok',
    reviews: {
      one: '1 yorum',
      other: '{{count}} yorum',
    },
    swaps: {
      one: 'takas',
      other: 'takas',
    },
    reusedItems: {
      one: 'eşya kurtarıldı',
      other: 'eşya kurtarıldı',
    },
  },
  sections: {
    label: 'Profil bölümleri',
    listings: 'İlanlar',
    reviews: 'Yorumlar',
  },
  pendingOffers: {
    swap: {
      one: '1 teklif',
      other: '{{count}} teklif',
    },
    donation: {
      one: '1 istek',
      other: '{{count}} istek',
    },
  },
  own: {
    nameRemoved: 'Bir moderatör adını kaldırdı. Yeni bir ad seç.',
    noListingsTitle: 'Henüz ilanın yok',
    noListingsMessage: 'Kullanmadığın bir eşya, bir komşunun tam aradığı şey olabilir.',
    noListingsWithStatus: 'Bu filtreye uyan ilanın yok',
    showAll: 'Tümünü göster',
    noReviewsMessage: 'Her teslimden sonra komşuların seni değerlendirebilir.',
  },
  noReviewsTitle: 'Henüz yorum yok',
  neighbor: {
    noListingsTitle: 'Şu anda ilanı yok',
    noListingsMessage: 'Bu komşunun yeni ilanları burada görünecek.',
    noReviewsMessage: 'Yorumlar, tamamlanan teslimlerden sonra burada görünür.',
    report: 'Şikâyet et',
    blockedTitle: 'Bu komşuyu engelledin',
    blockedMessage: 'Birbirinizin ilanlarını göremez ve mesajlaşamazsınız.',
    unavailableTitle: 'Bu profil görüntülenemiyor',
    unavailableMessage: 'Hesap kapatılmış olabilir.',
    goBack: 'Geri dön',
  },
  block: {
    action: 'Engelle',
    title: '{{name}} engellensin mi?',
    message:
      'Birbirinizin ilanlarını ve mesajlarını görmezsiniz; aranızdaki açık teklifler iptal edilir.',
    success: '{{name}} engellendi',
  },
  unblock: {
    action: 'Engeli kaldır',
    title: '{{name}} için engel kaldırılsın mı?',
    message:
      'Birbirinizin ilanlarını görebilir ve yeniden mesajlaşabilirsiniz. İptal edilen teklifler geri gelmez.',
    success: '{{name}} için engel kaldırıldı',
  },
};
