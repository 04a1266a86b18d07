import type { meetups as english } from '../en/meetups';

export const meetups: typeof english = {
  propose: 'Buluşma öner',
  proposeAnother: 'Yenisini öner',
  change: 'Buluşmayı değiştir',
  confirm: 'Onayla',
  loadError: 'Buluşma yüklenemedi.',
  invitation: { title: 'Ne zaman, nerede?', message: 'Teslim için bir zaman ve yer seç.' },
  stages: {
    awaitingViewer: '{{name}} önerdi',
    awaitingCounterpart: '{{name}} henüz onaylamadı',
    expired: 'Zamanında onaylanmadı',
    confirmed: 'Onaylandı',
  },
  form: {
    counterpart: '{{name}} ile buluşma',
    date: 'Tarih',
    time: 'Saat',
    place: 'Yer',
    placePlaceholder: 'İskele, kafe, metro çıkışı…',
    placeRequired: 'Nerede buluşmak istediğini yaz.',
    timeInvalid: 'Önümüzdeki {{dayCount}} gün içinde bir zaman seç.',
    timePassed: 'Bu saat geçti.',
    replacesConfirmed: 'Bu öneri, onaylanan buluşmanın yerini alır ve yeniden onaylanması gerekir.',
    safetyHint: 'En güvenlisi gündüz, kalabalık bir yerde buluşmak.',
    reminderHint: 'Onaylanınca, buluşmadan 2 saat önce ikinize de hatırlatırız.',
    submit: 'Öneriyi gönder',
  },
};
