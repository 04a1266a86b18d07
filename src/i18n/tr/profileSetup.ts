import type { profileSetup as english } from '../en/profileSetup';

export const profileSetup: typeof english = {
  title: 'Tanışalım',
  subtitle: 'Komşuların seni böyle görecek.',
  displayName: 'Görünen ad',
  nameLength: '{{min}}–{{max}} karakter kullan.',
  addPhoto: 'Profil fotoğrafı ekle',
  changePhoto: 'Profil fotoğrafını değiştir',
  areaRequired: 'Yakınındakileri gösterebilmemiz için bölgeni seç.',
  submit: 'Keşfetmeye başla',
};
