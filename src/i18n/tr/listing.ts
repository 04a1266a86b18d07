import type { listing as english } from '../en/listing';

export const listing: typeof english = {
  categories: {
    electronics: 'Elektronik',
    clothing: 'Giyim ve aksesuar',
    books: 'Kitap',
    home_garden: 'Ev ve bahçe',
    sports: 'Spor',
    toys: 'Oyuncak',
    tools: 'Alet',
    collectibles: 'Koleksiyon',
    other: 'Diğer',
  },
  conditions: { new: 'Sıfır', like_new: 'Yeni gibi', good: 'İyi', fair: 'İdare eder' },
  modes: { swap: 'Takas', donation: 'Ücretsiz' },
  statuses: {
    pending_review: 'İnceleniyor',
    active: 'Yayında',
    rejected: 'Yayınlanmadı',
    paused: 'Duraklatıldı',
    reserved: 'Ayrıldı',
    completed: 'Tamamlandı',
    removed: 'Kaldırıldı',
  },
};
