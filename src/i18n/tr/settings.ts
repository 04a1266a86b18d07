import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ayarlar',
  theme: 'Tema',
  themes: {
    light: 'Açık',
    dark: 'Koyu',
    system: 'Sistem',
  },
  language: 'Dil',
  languages: {
    en: 'English',
    tr: 'Türkçe',
  },
  notifications: {
    title: 'Bildirimler',
    pushOffers: 'Teklifler',
    pushMessages: 'Mesajlar',
    pushAlerts: 'Eşleşmeler ve kayıtlı aramalar',
    permissionOff: 'Bu telefonda bildirimler kapalı.',
    turnOn: 'Aç',
  },
  privacyAndSafety: 'Gizlilik ve güvenlik',
  support: 'Yardım ve bilgi',
  downloadData: 'Verilerimi indir',
  blocked: {
    title: 'Engellenen kişiler',
    emptyTitle: 'Kimseyi engellemedin',
    emptyMessage: 'Bir komşunu profil sayfasından ya da sohbet ekranından engelleyebilirsin.',
    unblockUser: 'Engeli kaldır: {{name}}',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: 'Bu telefondaki taslaklar silinir. İlanların ve sohbetlerin hesabında kalır.',
  },
  deletion: {
    title: 'Hesabı sil',
    introduction: 'Bu işlem geri alınamaz. Hesabını sildiğinde:',
    consequences: {
      profile: {
        title: 'Bilgilerin silinir',
        body: 'Adın, e-posta adresin, fotoğrafın ve konum bilgilerin.',
      },
      listings: {
        title: 'İlanların kaldırılır',
        body: 'İlan fotoğrafların ve sohbetlerde gönderdiğin fotoğraflar da silinir.',
      },
      offers: {
        title: 'Açık teklifler iptal edilir',
        body: 'Komşuların senin için ayırdığı eşyalar yeniden yayına girer.',
      },
      messages: {
        title: 'Mesajlar ve yorumlar kalır',
        body: 'Adının yerinde “Silinmiş kullanıcı” yazar.',
      },
      reports: {
        title: 'Şikâyetler ve yaptırımlar kalır',
        body: 'Şikâyet edilen içerik, karardan sonra 30 gün daha moderatörler için saklanır. Hesabın askıdaysa yeniden giriş yaptığında da askıda kalır.',
      },
    },
    keepCopy: 'Önce verilerini saklamak ister misin?',
    action: 'Hesabımı sil',
    confirmTitle: 'Hesabın silinsin mi?',
    confirmMessage:
      'Profilin, ilanların ve fotoğrafların silinir, açık tekliflerin iptal edilir. Bu işlem geri alınamaz.',
    confirmAction: 'Kalıcı olarak sil',
    success: 'Hesabın silindi',
  },
  banned: {
    title: 'Hesabın askıya alındı',
    message:
      'Bir moderatör, bu hesabın kurallarımızı ihlal ettiğine karar verdi. Bir yanlışlık olduğunu düşünüyorsan bize yaz.',
    reason: 'Gerekçe: {{reason}}',
    backToSignIn: 'Giriş ekranına dön',
  },
};
