import pytest

from komshu.core.contact_detection import ContactKind, find_contact_detail, mentions_payment
from komshu.models.enums import ModerationReason


@pytest.mark.parametrize(
    "text",
    [
        "Ara: 0532 000 00 00",
        "05320000000",
        "tel05320000000ara",
        "0 (532) 000-00-00",
        "0 5 3 2 0 0 0 0 0 0 0",
        "0532.000.00.00",
        "532 123 45 67",
        "+90 532 000 00 00",
        "0216 345 67 89",
        "(0216) 345 67 89",
        "Call +44 20 7946 0958",
        "+1 (415) 555-2671",
        "\uff10\uff15\uff13\uff12 \uff10\uff10\uff10 \uff10\uff10 \uff10\uff10",
        "05\u200b32 0\u200b00 00 00",
        "Beden 38 0532 000 00 00",
    ],
)
def test_phone_number_is_found(text):
    assert find_contact_detail(text) == ContactKind.PHONE_NUMBER


@pytest.mark.parametrize(
    "text",
    [
        "https://example.org/ilan?id=1",
        "Detaylar ornek.com adresinde",
        "ORNEK.COM",
        "ornek.com.tr/ilan",
        "www.ornek.az",
        "ornek[.]com",
        "ornek (nokta) com",
        "ornek.shop",
        "wa.me/abc",
        "bit.ly/abc",
    ],
)
def test_link_is_found(text):
    assert find_contact_detail(text) == ContactKind.LINK


@pytest.mark.parametrize("text", ["Yaz: ayse@example.com", "ayse [at] example [dot] com"])
def test_email_address_is_found(text):
    assert find_contact_detail(text) == ContactKind.EMAIL


@pytest.mark.parametrize(
    "text",
    [
        "TR33 0006 1005 1978 6457 8413 26",
        "iban:tr330006100519786457841326 Ayse adina",
        "DE89 3704 0044 0532 0130 00 please",
    ],
)
def test_iban_is_found(text):
    assert find_contact_detail(text) == ContactKind.IBAN


@pytest.mark.parametrize(
    "text",
    [
        "",
        "+12 parça",
        "120x60x75 cm",
        "36-38-40 beden",
        "Beden 38 40 42 44 46",
        "Beden 50 52 54 56 58",
        "05.10.2021",
        "05.10.2021 14.30 tarihinde alındı",
        "ISBN 978-975-07-1853-3",
        "ISBN 0-306-40615-2",
        "ISBN 0532123456",
        "Model no 2163456789",
        "Barkod 8690532000000",
        "Model ZZ12 3456 7890 1234 5678",
        "Samsung UE55TU8000UXTK",
        "temiz.az kullanıldı",
        "Boyu 120.cm",
        "Çok temiz.Net ağırlık 2 kg",
        "VB.NET kitabı",
        "ASP.NET Core",
        "Node.js in Action",
        "1080p@60Hz",
        "hot glue gun",
        "silikon tabancası",
        "Burgundy scarf",
        "kedi taşıma çantası",
    ],
)
def test_ordinary_text_passes(text):
    assert find_contact_detail(text) is None


def test_every_contact_kind_is_a_moderation_reason():
    assert set(ContactKind) <= set(ModerationReason)


@pytest.mark.parametrize(
    "text",
    [
        "Kargo için 150 TL gönder",
        "150tl'ye olur",
        "200₺",
        "₺200",
        "$ 20",
        "20 euros",
        "50 liraya veririm",
        "yüz lira",
        "TR33 0006 1005 1978 6457 8413 26",
        "Buradan öde: ornek.com/odeme",
    ],
)
def test_payment_mention_is_found(text):
    assert mentions_payment(text)


@pytest.mark.parametrize(
    "text",
    [
        "Yarın 18.30 uygun mu?",
        "Tamam.Moda'da görüşürüz",
        "Size 42 European",
        "Come at 5 try the bike",
        "It weighs 20 pounds",
        "0532 000 00 00",
    ],
)
def test_ordinary_message_is_not_a_payment_mention(text):
    assert not mentions_payment(text)


@pytest.mark.parametrize(
    "text",
    [
        "Call me (212) 555-0147",
        "415-555-2671",
        "(415) 555 2671",
        "1-800-555-0199",
        "555.123.4567",
        "07911 123456",
        "0171 2345678",
    ],
)
def test_national_phone_number_of_another_country_is_found(text):
    assert find_contact_detail(text) == ContactKind.PHONE_NUMBER


@pytest.mark.parametrize(
    "text",
    [
        "Part KX-212-555-0147",
        "UPC 036000291452",
        "Ölçüler 800-600-1800",
        "815-605-1825 mm",
        "Issues 01 02 03 04 05 06",
        "Serial 120-450-7788",
    ],
)
def test_product_number_in_a_similar_form_is_not_a_phone_number(text):
    assert find_contact_detail(text) is None
