import type { favorites as english } from '../en/favorites';

export const favorites: typeof english = {
  title: 'Favoriler',
  add: 'Favorilere ekle',
  remove: 'Favorilerden çıkar',
  explanation: {
    title: 'Favorilerine eklendi',
    message:
      'İlan sahibi bunu bir takas önerisi olarak görebilir. O da senin bir eşyanı beğenirse eşleşirsiniz.',
    confirm: 'Anladım',
  },
  unavailable: {
    hidden: { badge: 'Şimdilik gizli', title: 'Yayına dönebilir' },
    gone: { badge: 'Artık yok', title: 'Yayında değil' },
  },
  empty: {
    title: 'Henüz favorin yok',
    message: 'Beğendiğin ilanlardaki kalbe dokun, hepsi burada dursun.',
    action: 'Çevreni keşfet',
  },
};
