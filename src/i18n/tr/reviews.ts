import type { reviews as english } from '../en/reviews';

export const reviews: typeof english = {
  title: { swap: 'Takas tamam!', donation: 'Teslim edildi!' },
  totalKeptInUse: 'Şimdiye kadar {{count}} eşyayı kullanımda tuttun.',
  question: '{{name}} ile nasıl geçti?',
  starLabels: {
    none: 'Bir yıldıza dokun',
    bad: 'Kötü',
    poor: 'Pek iyi değil',
    okay: 'Fena değil',
    good: 'İyi',
    great: 'Harika',
  },
  starsRequired: '1 ile 5 arasında yıldız seç.',
  commentLabel: 'Yorum (isteğe bağlı)',
  commentPlaceholder: 'Diğer komşular ne bilmeli?',
  commentHint: 'Değerlendirmeni herkes görebilir, sonradan değiştiremezsin.',
  send: 'Değerlendirmeyi gönder',
  success: 'Değerlendirmen için teşekkürler!',
  alreadyReviewed: '{{name}} için değerlendirmen',
  closed: 'Artık değerlendirme yapılamıyor.',
};
