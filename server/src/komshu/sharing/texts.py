from komshu.core.localization import LocalizedText
from komshu.models.enums import ListingMode

MODES = {
    ListingMode.SWAP: LocalizedText("Swap", "Takas"),
    ListingMode.DONATION: LocalizedText("Free", "Ücretsiz"),
}
OPEN_APP = LocalizedText("Open in Komshu", "Komshu’da aç")
TAGLINE = LocalizedText(
    "Swap or give away what you no longer use. No fees.",
    "Kullanmadığın eşyaları takas et ya da bağışla. Hiçbir ücret yok.",
)
UNAVAILABLE_TITLE = LocalizedText("This listing isn’t available", "Bu ilan yayında değil")
UNAVAILABLE_MESSAGE = LocalizedText(
    "It may have found a new home. See what else your neighbors are sharing.",
    "Yeni bir yuva bulmuş olabilir. Komşularının paylaştığı diğer eşyalara göz at.",
)
