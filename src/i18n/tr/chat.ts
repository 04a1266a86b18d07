import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  title: 'Sohbetler',
  empty: {
    title: 'Henüz sohbetin yok',
    message: 'Teklif verdiğinde ya da bir komşun eşyanla ilgilendiğinde sohbet burada başlar.',
    action: 'Yakındakilere göz at',
  },
  ownPreview: 'Sen: {{text}}',
  unreadCount: { one: '1 okunmamış mesaj', other: '{{count}} okunmamış mesaj' },
  photo: 'Fotoğraf',
  removedMessage: 'Bu mesajı bir moderatör kaldırdı',
  messageFrom: '{{name}}: {{text}}',
  status: { sending: 'Gönderiliyor…', failed: 'Gönderilemedi', sent: 'Gönderildi', read: 'Okundu' },
  composer: { placeholder: 'Mesaj', send: 'Gönder', addPhoto: 'Fotoğraf gönder' },
  offlineBanner: 'Bağlantı yok. Yeni mesajları bağlanınca göreceksin.',
  olderMessagesError: 'Önceki mesajları yükleyemedik.',
  latestMessages: 'Son mesajlara git',
  paymentReminder: "Komshu'da asla ödeme yapılmaz. Para gönderme, güvenmediğin bağlantıları açma.",
  readOnly: {
    user_unavailable: 'Bu komşuya artık mesaj gönderemezsin.',
    listing_removed: 'İlan kaldırıldığı için bu sohbet yeni mesajlara kapalı.',
  },
  menu: { viewProfile: 'Profili gör', reportUser: 'Komşuyu şikâyet et', block: 'Engelle' },
  messageMenu: { title: 'Mesaj', report: 'Mesajı şikâyet et' },
  system: {
    swap: {
      offer_created: { own: 'Teklif verdin', counterpart: '{{name}} teklif verdi' },
      offer_accepted: { own: 'Teklifi kabul ettin', counterpart: '{{name}} teklifini kabul etti' },
      offer_declined: { own: 'Teklifi reddettin', counterpart: '{{name}} teklifini reddetti' },
      offer_withdrawn: {
        own: 'Teklifini geri çektin',
        counterpart: '{{name}} teklifini geri çekti',
      },
      offer_cancelled: { own: 'Takası iptal ettin', counterpart: '{{name}} takası iptal etti' },
      completion_confirmed: {
        own: 'Takasın tamamlandığını onayladın',
        counterpart: '{{name}} takasın tamamlandığını onayladı',
      },
      offer_completed: 'Takas tamamlandı!',
      offer_expired: 'Teklifin süresi doldu',
      closedAutomatically: 'Teklif kapandı',
    },
    donation: {
      offer_created: { own: 'Bu eşyayı istedin', counterpart: '{{name}} bu eşyayı istedi' },
      offer_accepted: { own: 'İsteği kabul ettin', counterpart: '{{name}} isteğini kabul etti' },
      offer_declined: { own: 'İsteği reddettin', counterpart: '{{name}} isteğini reddetti' },
      offer_withdrawn: { own: 'İsteğini geri çektin', counterpart: '{{name}} isteğini geri çekti' },
      offer_cancelled: { own: 'Teslimi iptal ettin', counterpart: '{{name}} teslimi iptal etti' },
      completion_confirmed: { own: 'Teslimi onayladın', counterpart: '{{name}} teslimi onayladı' },
      offer_completed: 'Teslim edildi!',
      offer_expired: 'İsteğin süresi doldu',
      closedAutomatically: 'İstek kapandı',
    },
    item_edited: { own: 'İlanını düzenledin', counterpart: '{{name}} ilanını düzenledi' },
    item_available_again: 'Bu eşya yeniden yayında',
    meetup_proposed: {
      own: 'Buluşma önerdin: {{time}}',
      counterpart: '{{name}} buluşma önerdi: {{time}}',
    },
    meetup_confirmed: { own: 'Buluşmayı onayladın', counterpart: '{{name}} buluşmayı onayladı' },
  },
};
