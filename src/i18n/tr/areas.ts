import type { areas as english } from '../en/areas';

export const areas: typeof english = {
  inputMode: 'Bölge seçme yöntemi',
  typeCity: 'Şehir yaz',
  pickOnMap: 'Haritada seç',
  searchCity: 'Şehir veya ilçe',
  noResults: 'Bu isimde bir yer bulamadık. En yakın ilçeyi veya şehri dene.',
  selected: 'Seçilen bölge',
  map: 'Bölge seçme haritası',
  mapHint: 'Haritayı kaydır, seçmek istediğin yere dokun.',
  chooseDistrict: 'Burası hangi ilçe?',
  home: {
    title: 'Nerede oturuyorsun?',
    explanation:
      'Konumunu yakınındaki eşyaları göstermek için kullanırız. Yaklaşık konum yeter; seni takip etmeyiz.',
    label: 'Oturduğun bölge',
    useLocation: 'Konumumu kullan',
    chooseManually: 'Bölgemi kendim seçeyim',
    chooseAnother: 'Başka bir bölge seç',
    denied: 'Konum izni kapalı. Bölgeni aşağıdan seçebilirsin.',
    unavailable: 'Konumunu bulamadık. Bölgeni aşağıdan seçebilirsin.',
    privacy:
      'Komşuların yalnızca ilçeni ve evine en fazla 300 m uzaklıktaki bir işareti görür, adresini asla görmez.',
  },
};
