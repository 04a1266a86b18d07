"""Finds contact and payment details in users' text.

The rules prefer a miss to a false match: sizes, dates, ISBNs, model numbers and a missing space after a
period all pass, and the vision model checks listings for whatever is disguised further.
"""

import re
import unicodedata
from enum import StrEnum, auto

import phonenumbers
from linkify_it import LinkifyIt
from schwifty import IBAN
from schwifty.exceptions import InvalidCountryCode


class ContactKind(StrEnum):
    """Each value is also a ModerationReason value."""

    PHONE_NUMBER = auto()
    LINK = auto()
    EMAIL = auto()
    IBAN = auto()


DEFAULT_PHONE_REGION = "TR"

DISGUISED_PERIOD_PATTERN = re.compile(r" ?[\[(](?:\.|dot|nokta)[\])] ?", re.IGNORECASE)
DISGUISED_AT_SIGN_PATTERN = re.compile(r" ?[\[(](?:@|at)[\])] ?", re.IGNORECASE)
# Covers the groupings that phonenumbers refuses, such as "0 532 000 00 00" and "tel05320000000".
TURKISH_MOBILE_PATTERN = re.compile(r"(?<!\d)(?:0|\+ ?90)[ (.-]{0,2}5(?:[ ).-]{0,2}\d){9}(?!\d)")
# National forms of other countries: "(212) 555-0147" or "212-555-0147", and 11 digits such as "07911 123456".
NORTH_AMERICAN_PATTERN = re.compile(
    r"(?<![\w.-])(?:1[ .-])?(?:\([2-9]\d\d\) ?|[2-9]\d\d[ .-])\d{3}[ .-]\d{4}(?![\w-])"
)
TRUNK_PREFIX_PATTERN = re.compile(r"(?<![\w.,-])(?<!\d )0[1-9]\d(?:[ -]?\d){8}(?![ -]?\d)")
DATE_PATTERN = re.compile(r"(?<![\d.])\d{1,2}[./-]\d{1,2}[./-](?:19|20)\d\d(?!\d)")
# Three measurements, round or with a unit, as in "800-600-1800" and "815-605-1825 mm".
DIMENSIONS_PATTERN = re.compile(r"(?<!\d)(?:\d\d0[ .-]\d\d0[ .-]\d{3}0|\d{3}[ .-]\d{3}[ .-]\d{4} ?[cm]m)\b")
ISBN_PATTERN = re.compile(r"ISBN(?:-1[03])?:? ?[\dX-]{10,17}|(?<![\d-])97[89]-[\d-]{10,13}", re.IGNORECASE)
IBAN_CANDIDATE_PATTERN = re.compile(r"(?=([A-Z]{2} ?\d{2}(?:[ -]?[A-Z\d]){11,30}))", re.IGNORECASE)
# Without a scheme, "temiz.az" and "120.cm" are valid domains, so only these count as links.
WELL_KNOWN_HOST_PATTERN = re.compile(
    r"www\..+|.+\.(?:com|net|org|info|biz|io|app|shop|store|xyz|tr|co\.uk)"
    r"|wa\.me|t\.me|m\.me|fb\.me|bit\.ly|goo\.gl|youtu\.be|linktr\.ee|ty\.gl|amzn\.to|discord\.gg"
)
DOT_NET_PRODUCT_NAMES = {"vb.net", "asp.net", "ado.net"}
CURRENCY_SYMBOL = r"[₺$€£]"
CURRENCY_WORD = r"(?:tl|usd|eur|gbp|lira\w*|dolar\w*|dollars?|euro(?:s|ya|yu|luk)?|avro\w*|bucks)"
MONEY_AMOUNT_PATTERN = re.compile(
    rf"{CURRENCY_SYMBOL} ?\d|\d ?{CURRENCY_SYMBOL}|(?:\d|\b(?:on|elli|yüz|bin)) ?{CURRENCY_WORD}\b"
    r"|\b(?:tl|usd|eur|gbp) ?\d",
    re.IGNORECASE,
)

linkify = LinkifyIt(options={"fuzzy_link": True, "fuzzy_email": True}).tlds(["app", "store", "xyz"], True)


def find_contact_detail(text: str) -> ContactKind | None:
    """Return the kind of one contact detail in `text`, or None when it has none."""
    normalized_text = _normalize_text(text)
    if _contains_iban(normalized_text):
        return ContactKind.IBAN
    if _contains_email(normalized_text):
        return ContactKind.EMAIL
    if _contains_link(normalized_text):
        return ContactKind.LINK
    if _contains_phone_number(normalized_text):
        return ContactKind.PHONE_NUMBER
    return None


def mentions_payment(text: str) -> bool:
    """Return whether `text` has an amount of money, an IBAN or a link."""
    normalized_text = _normalize_text(text)
    return (
        MONEY_AMOUNT_PATTERN.search(normalized_text) is not None
        or _contains_iban(normalized_text)
        or _contains_link(normalized_text)
    )


def _normalize_text(text: str) -> str:
    visible_text = "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) != "Cf"
    )
    return DISGUISED_AT_SIGN_PATTERN.sub("@", DISGUISED_PERIOD_PATTERN.sub(".", visible_text))


def _contains_iban(text: str) -> bool:
    return any(_starts_with_iban(candidate) for candidate in IBAN_CANDIDATE_PATTERN.findall(text))


def _starts_with_iban(candidate: str) -> bool:
    """`candidate` can run on into the following words, so it is cut to its country's IBAN length."""
    characters = re.sub(r"[ -]", "", candidate)
    try:
        length = IBAN(characters, allow_invalid=True).spec.iban_length
    except InvalidCountryCode:
        return False
    return IBAN(characters[:length], allow_invalid=True).is_valid


def _contains_email(text: str) -> bool:
    return "@" in text and any(match.schema == "mailto:" for match in linkify.match(text) or [])


def _contains_link(text: str) -> bool:
    if "." not in text and "://" not in text:
        return False
    return any(_is_link(schema=match.schema, raw_text=match.raw) for match in linkify.match(text) or [])


def _is_link(*, schema: str, raw_text: str) -> bool:
    if schema:
        return schema in {"http:", "https:", "ftp:"}
    host = re.split(r"[/:?#]", raw_text)[0]
    if host.lower() in DOT_NET_PRODUCT_NAMES or _is_sentence_boundary(host):
        return False
    return WELL_KNOWN_HOST_PATTERN.fullmatch(host.lower()) is not None


def _is_sentence_boundary(host: str) -> bool:
    """Return whether `host` is two words with the space after the period missing, as in "temiz.Net"."""
    labels = host.split(".")
    return len(labels) == 2 and labels[1].istitle() and labels[1] != "Com"


def _contains_phone_number(text: str) -> bool:
    searched_text = DATE_PATTERN.sub("#", ISBN_PATTERN.sub("#", text))
    if TURKISH_MOBILE_PATTERN.search(searched_text) or TRUNK_PREFIX_PATTERN.search(searched_text):
        return True
    if NORTH_AMERICAN_PATTERN.search(DIMENSIONS_PATTERN.sub("#", searched_text)):
        return True
    matcher = phonenumbers.PhoneNumberMatcher(
        searched_text, DEFAULT_PHONE_REGION, leniency=phonenumbers.Leniency.STRICT_GROUPING
    )
    # Many ten-digit model numbers are valid landline numbers, so a landline needs its 0 or + prefix.
    return any(
        match.raw_string.lstrip("(").startswith(("0", "+"))
        or phonenumbers.number_type(match.number) == phonenumbers.PhoneNumberType.MOBILE
        for match in matcher
    )
