import type { welcome as english } from '../en/welcome';

export const welcome: typeof english = {
  appName: 'Komshu',
  headline: 'Güzel şeyler',
  headlineAccent: 'yanı başında.',
  subtitle: 'Kullanmadıklarını takas et ya da hediye et. Paran cebinde kalsın, israf azalsın.',
  continueWithGoogle: 'Google ile devam et',
  consent:
    'Devam ederek 18 yaşını doldurduğunu onaylar, koşulları ve gizlilik politikasını kabul edersin.',
  offline: 'Çevrimdışısın. Giriş yapmak için internete bağlan.',
  googleErrors: {
    play_services_missing:
      'Giriş için Google Play Hizmetleri gerekiyor. Yükleyip ya da güncelleyip tekrar dene.',
    network: "Google'a ulaşamadık. Bağlantını kontrol edip tekrar dene.",
    unknown: 'Google ile giriş yapılamadı. Lütfen tekrar dene.',
  },
};
