import type { meetups as english } from '../en/meetups';

export const meetups: typeof english = {
  propose: 'Buluşma öner',
  proposeAnother: 'Yenisini öner',
  change: 'Buluşmayı değiştir',
  confirm: 'Onayla',
  loadError: 'Buluşmayı yükleyemedik.',
  invitation: { title: 'Ne zaman, nerede?', message: 'Buluşmak için yer ve saat seç.' },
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
    timeInvalid: 'Önümüzdeki {{dayCount}} gün içinde bir tarih seç.',
    timePassed: 'Geçmiş bir tarih ya da saat seçtin.',
    replacesConfirmed: 'Buluşmayı değiştirirsen komşunun yeniden onaylaması gerekir.',
    safetyHint: 'En güvenlisi gündüz, kalabalık bir yerde buluşmak.',
    reminderHint: 'Onaylanınca, buluşmadan 2 saat önce ikinize de hatırlatırız.',
    submit: 'Öneriyi gönder',
  },
};
