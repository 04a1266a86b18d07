import type { matches as english } from '../en/matches';

export const matches: typeof english = {
  title: 'Eşleşmeler',
  banner: {
    one: '1 eşleşme: bir komşunla birbirinizin eşyasını istiyorsunuz',
    other: '{{count}} eşleşme: komşularınla birbirinizin eşyalarını istiyorsunuz',
  },
  bannerEmpty: 'Eşleşmeler: eşyalarını kim istiyor, gör',
  kinds: {
    mutual_favorites: 'Karşılıklı favori',
    viewer_favorite: 'Aradığı: {{category}}',
    neighbor_favorite: 'Eşyanı favorilerine ekledi',
  },
  youGive: 'Vereceğin',
  youGet: 'Alacağın',
  makeOffer: 'Teklif ver',
  dismiss: {
    label: 'Eşleşmeyi gizle',
    title: 'Bu eşleşme gizlensin mi?',
    message: 'Bu ikiliyi sana bir daha önermeyiz. Komşunun bundan haberi olmaz.',
    confirm: 'Gizle',
  },
  empty: {
    title: 'Henüz eşleşme yok',
    message:
      'Beğendiklerini favorilerine ekle, kendi eşyalarını da listele. Bir komşun da senin eşyanı isterse burada görürsün.',
    explore: 'Çevreni keşfet',
    list: 'İlan ver',
  },
};
