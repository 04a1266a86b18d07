import type { device as english } from '../en/device';

export const device: typeof english = {
  dateTimePicker: { date: 'Gün seç', time: 'Saat seç' },
  photos: {
    add: 'Fotoğraf ekle',
    camera: 'Fotoğraf çek',
    gallery: 'Galeriden seç',
    remove: 'Fotoğrafı kaldır',
    cameraFallback: {
      denied: 'Kamera izni kapalı olduğu için galerini açtık.',
      unavailable: 'Kamera kullanılamadığı için galerini açtık.',
    },
    galleryDenied: {
      title: 'Fotoğraflarına erişim izni ver',
      message: "Komshu galerini açamıyor. Ayarlar'dan izin verebilirsin.",
    },
    galleryUnavailable: 'Galerini açamadık. Tekrar dener misin?',
    unreadable: 'Bu fotoğrafı kullanamadık. Başka bir tane dene.',
  },
};
