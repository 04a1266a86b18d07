import type { profileSetup as english } from '../en/profileSetup';

export const profileSetup: typeof english = {
  title: 'Tanışalım',
  subtitle: 'Komşuların seni böyle görecek.',
  displayName: 'Görünen ad',
  nameLength: '{{min}} ile {{max}} karakter arasında bir ad yaz.',
  addPhoto: 'Profil fotoğrafı ekle',
  changePhoto: 'Profil fotoğrafını değiştir',
  areaRequired: 'Yakınındakileri gösterebilmemiz için bölgeni seç.',
  submit: 'Keşfetmeye başla',
};
