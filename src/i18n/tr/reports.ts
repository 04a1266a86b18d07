import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  titles: { listing: 'İlanı şikâyet et', user: 'Komşuyu şikâyet et', message: 'Mesajı şikâyet et' },
  question: 'Sorun ne?',
  reasons: {
    prohibited: 'Yasaklı içerik',
    scam: 'Dolandırıcılık',
    offensive: 'Rahatsız edici',
    other: 'Başka bir neden',
  },
  reasonDescriptions: {
    prohibited: 'Silah, uyuşturucu, hayvan, taklit ürün ya da müstehcen içerik',
    scam: 'Para istiyor ya da kandırmaya çalışıyor',
    offensive: 'Hakaret, tehdit ya da taciz',
    other: 'Aşağıdaki notta anlatabilirsin',
  },
  reasonRequired: 'Bir neden seç.',
  noteLabel: 'Not (isteğe bağlı)',
  notePlaceholder: 'Durumu anlamamıza yardımcı ol',
  privacy: 'Şikâyetini yalnızca moderatörler görür. Kimin gönderdiğini komşuna söylemeyiz.',
  offline: 'Çevrimdışısın. Şikâyetini bağlantın gelince gönderebilirsin.',
  submit: 'Şikâyeti gönder',
  success: 'Teşekkürler. Bir moderatör inceleyecek.',
};
