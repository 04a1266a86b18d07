import type { reviews as english } from '../en/reviews';

export const reviews: typeof english = {
  title: { swap: 'Takas tamam!', donation: 'Teslim edildi!' },
  totalKeptInUse: 'Sayende bugüne kadar {{count}} eşya yeniden kullanıldı.',
  question: '{{name}} ile nasıl geçti?',
  starLabels: {
    none: 'Puan vermek için dokun',
    bad: 'Kötü',
    poor: 'Pek iyi değil',
    okay: 'Fena değil',
    good: 'İyi',
    great: 'Harika',
  },
  starsRequired: 'Önce bir puan seç.',
  commentLabel: 'Yorum (isteğe bağlı)',
  commentPlaceholder: 'Diğer komşular ne bilmeli?',
  commentHint: 'Değerlendirmeni herkes görebilir, sonradan değiştiremezsin.',
  send: 'Değerlendirmeyi gönder',
  success: 'Değerlendirmen için teşekkürler!',
  alreadyReviewed: '{{name}} için değerlendirmen',
  closed: 'Artık değerlendirme yapamazsın.',
};
