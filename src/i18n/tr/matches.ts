import type { matches as english } from '../en/matches';

export const matches: typeof english = {
  title: 'Eşleşmeler',
  banner: {
    one: '1 eşleşme: bir komşunla birbirinizin eşyasını beğendiniz',
    other: '{{count}} eşleşme: komşularınla birbirinizin eşyasını beğendiniz',
  },
  bannerEmpty: 'Eşleşmeler: takas için komşu bul',
  kinds: {
    mutual_favorites: 'Birbirinizin eşyasını beğendiniz',
    viewer_favorite: '{{name}} “{{category}}” ilanlarıyla ilgileniyor',
    neighbor_favorite: '{{name}} senin eşyanı beğendi',
  },
  makeOffer: 'Teklif ver',
  dismiss: {
    label: 'Eşleşmeyi gizle',
    title: 'Bu eşleşme gizlensin mi?',
    message: 'Bu eşleşmeyi sana bir daha önermeyiz. Komşunun bundan haberi olmaz.',
    confirm: 'Gizle',
  },
  empty: {
    title: 'Henüz eşleşme yok',
    message:
      'Beğendiklerini favorilerine ekle, kendi eşyaların için de ilan ver. Bir komşun da senin eşyanı isterse burada görürsün.',
    explore: 'Çevreni keşfet',
    list: 'İlan ver',
  },
};
