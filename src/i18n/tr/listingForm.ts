import type { listingForm as english } from '../en/listingForm';

export const listingForm: typeof english = {
  create: {
    title: 'Yeni ilan',
    publish: 'Yayınla',
    offline: 'Çevrimdışısın. Taslağın kayıtlı, daha sonra yayınlayabilirsin.',
    swapOnly: 'Teklifine ekleyeceğin için bu bir takas ilanı olacak.',
    publishedForOffer: 'İlanını aldık! Kısa bir incelemeden sonra teklifine ekleyebilirsin.',
  },
  firstPhoto: {
    title: 'Bir fotoğrafla başla',
    message: 'Artık kullanmadığın eşyanın fotoğrafını çek, ilanını biz yazalım.',
  },
  ai: {
    disclosure:
      'Yapay zekâ, ayrıntıları önermek ve eşyanın kurallara uygunluğunu denetlemek için fotoğraflarını inceler.',
    filling: 'Yapay zekâ dolduruyor…',
    skip: 'Ben yazayım',
    badge: 'Yapay zekâ önerisi',
  },
  photos: {
    cover: 'Kapak',
    coverLabel: 'Kapak fotoğrafı',
    coverHint: 'Kapak yapmak istediğin fotoğrafa dokun.',
    count: '{{photoCount}} / {{max}}',
    setCover: '{{number}}. fotoğrafı kapak yap',
    remove: '{{number}}. fotoğrafı kaldır',
    uploading: '{{number}}. fotoğraf yükleniyor',
    retry: '{{number}}. fotoğrafı yeniden yükle',
  },
  fields: {
    title: 'Başlık',
    titlePlaceholder: 'Eşyanın adı',
    description: 'Açıklama',
    descriptionPlaceholder: 'Ölçüsü, yaşı, varsa çizik ya da eksikleri',
    category: 'Kategori',
    categoryPlaceholder: 'Kategori seç',
    condition: 'Durumu',
    mode: 'Takas et ya da ücretsiz ver',
  },
  modes: { swap: 'Takas', donation: 'Ücretsiz ver' },
  desiredCategories: {
    label: 'Takas tercihi (isteğe bağlı)',
    placeholder: 'Her teklife açığım',
    title: 'Karşılığında ne istersin?',
    message: 'İlgini çeken kategorileri seç, sana uyan komşuları bulalım.',
  },
  errors: {
    photos: 'En az bir fotoğraf ekle.',
    upload: 'Bir fotoğraf yüklenemedi. Tekrar denemek için üstüne dokun.',
    title: 'En az {{count}} karakterlik bir başlık yaz.',
    category: 'En uygun kategoriyi seç.',
  },
  published: { listAnother: 'Bir ilan daha ver', view: 'İlanı gör' },
  drafts: {
    title: 'Taslaklar',
    untitled: 'Başlıksız ilan',
    continue: 'Tamamlamak için dokun',
    saved: 'Taslağın kaydedildi. Profilinde bulabilirsin.',
    discard: {
      label: 'Taslağı sil',
      title: 'Taslak silinsin mi?',
      message: 'Fotoğraflar ve yazdıkların silinecek. Bu işlem geri alınamaz.',
    },
  },
  edit: {
    title: 'İlanı düzenle',
    reviewHint: 'Başlık, açıklama ya da fotoğraflar değişirse ilanın yeniden incelenir.',
    fixedMode: 'Bekleyen teklif varken ilanın türünü değiştiremezsin.',
    saved: 'Değişiklikler kaydedildi.',
    submitted: 'Değişiklikler kaydedildi. İlanını yeniden inceliyoruz.',
    locked: {
      title: 'Bu ilan düzenlenemez',
      message: 'Rezerve edilen ya da teslim edilen bir eşyanın ilanı değiştirilemez.',
      action: 'Geri dön',
    },
  },
  owner: {
    pause: { label: 'Duraklat', success: 'İlanın duraklatıldı. Sen açana kadar görünmeyecek.' },
    resume: { label: 'Yayına al', success: 'İlanın yeniden yayında.' },
    delete: {
      title: 'İlan silinsin mi?',
      message: 'İlanın kalıcı olarak kaldırılacak. Bu işlem geri alınamaz.',
      offersMessage: {
        one: 'İlanın kaldırılacak ve bekleyen teklif iptal edilecek. Bu işlem geri alınamaz.',
        other:
          'İlanın kaldırılacak ve bekleyen {{count}} teklif iptal edilecek. Bu işlem geri alınamaz.',
      },
      reservedMessage:
        'İlanın kaldırılacak ve kabul edilen teklif iptal edilecek. Bu işlem geri alınamaz.',
      confirm: 'İlanı sil',
      success: 'İlan silindi.',
    },
  },
  moderation: {
    pending: {
      title: 'İnceleniyor',
      message: 'Kısa bir güvenlik kontrolü yapıyoruz. Biter bitmez komşuların ilanını görecek.',
    },
    waiting: {
      title: 'Moderatör bekleniyor',
      message: 'İlanına bir moderatör bakacak. O zamana kadar ilanın gizli kalacak.',
    },
    rejected: { title: 'İlanını yayınlayamadık' },
    passed: {
      title: 'İlanın yayında',
      message: 'Komşuların artık ilanını görebilir. Bir eşya daha çöpe gitmeyecek!',
    },
    appeal: 'Bir moderatör incelesin',
  },
  rejectionReasons: {
    phone_number: 'İlanda telefon numarası var. Numarayı sil; komşuların sana sohbetten ulaşır.',
    link: 'İlanda bağlantı var. Bağlantıyı sil ve eşyayı kendi sözlerinle anlat.',
    email: 'İlanda e-posta adresi var. Adresi sil; komşuların sana sohbetten ulaşır.',
    iban: "İlanda IBAN var. IBAN'ı sil; burada hiçbir şey için ödeme yapılmaz.",
    contact_details:
      'Yazıda ya da bir fotoğrafta iletişim bilgisi var. Bunu kaldır; komşuların sana sohbetten ulaşır.',
    asking_for_money:
      'İlanda para isteniyor. Fiyatı sil; burada eşyalar ya takas edilir ya da ücretsiz verilir.',
    weapons: 'Bu eşya silaha benziyor. Silah ilanlarına izin vermiyoruz.',
    drugs: 'Bu eşya ilaç ya da uyuşturucuya benziyor. Bunlara izin vermiyoruz.',
    animals: 'İlanda canlı bir hayvan var gibi görünüyor. Hayvan ilanlarına izin vermiyoruz.',
    counterfeits: 'Bu eşya taklit ürüne benziyor. Taklit ürünlere izin vermiyoruz.',
    adult_content: 'İlanda yetişkinlere yönelik içerik var gibi görünüyor. Buna izin vermiyoruz.',
    scam: 'İlan dolandırıcılık sanılabilir. Gerçekten elinde olan eşyayı göster ve anlat.',
    offensive: 'Yazı ya da bir fotoğraf komşularını rahatsız edebilir. Lütfen değiştir.',
    spam: 'İlan reklama ya da başka bir ilanın kopyasına benziyor. Her eşya için tek ilan ver.',
    misleading: 'Yazı fotoğraflarla uyuşmuyor. Eşyayı olduğu gibi anlat.',
    other: 'İlan topluluk kurallarımıza uymuyor. Yazıyı ve fotoğrafları gözden geçir.',
  },
};
