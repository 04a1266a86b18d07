import type { savedSearches as english } from '../en/savedSearches';

export const savedSearches: typeof english = {
  title: 'Kayıtlı aramalar',
  save: 'Aramayı kaydet',
  saved: 'Arama kaydedildi',
  savedToast: 'Kaydedildi. Uygun bir ilan gelince haber veririz.',
  everything: 'Çevredeki her şey',
  quotedQuery: '“{{query}}”',
  area: '{{areaName}} ve {{radius}} km çevresi',
  hint: 'En fazla 10 arama kaydedebilirsin. Her arama için 4 saatte en çok bir bildirim göndeririz.',
  alertsOff: {
    title: 'Kaydedildi ama bildirimler kapalı',
    noticeTitle: 'Bildirimler kapalı',
    permission: 'Uygun ilanlardan haberdar olmak için bildirimlere izin ver.',
    toggle: 'Uygun ilanlardan haberdar olmak için “Eşleşmeler ve kayıtlı aramalar” ayarını aç.',
  },
  limit: { title: 'Kayıtlı arama sınırına ulaştın', manage: 'Kayıtlı aramaları gör' },
  delete: {
    label: 'Aramayı sil: {{title}}',
    title: 'Bu arama silinsin mi?',
    message: 'Bu arama için artık bildirim almazsın.',
  },
  empty: {
    title: 'Kayıtlı araman yok',
    message: "Keşfet'te bir arama kaydet; bir komşun uygun bir ilan verince sana haber verelim.",
    action: 'Arama yap',
  },
};
