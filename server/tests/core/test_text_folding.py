import pytest
from hypothesis import given, settings, strategies

from komshu.core.text_folding import build_search_text, expand_search_word, fold_text


def matches_query(text, query_word):
    return any(
        f" {prefix}" in f" {build_search_text(text)}" for prefix in expand_search_word(fold_text(query_word))
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Çanta", "canta"),
        ("IŞIK ışık", "isik isik"),
        ("İstanbul", "istanbul"),
        ("Göğüs kâğıdı", "gogus kagidi"),
        ("Café Straße", "cafe strasse"),
        ("Книга", "книга"),
    ],
)
def test_case_and_diacritics_are_removed(text, expected):
    assert fold_text(text) == expected


@pytest.mark.parametrize("separator", ["%", "_", "'", '"', "\\", ", ", "\n", " - ", "🙂"])
def test_punctuation_separates_words(separator):
    assert fold_text(f"{separator}masa{separator}lamba{separator}") == "masa lamba"


def test_invisible_character_does_not_separate_words():
    assert fold_text("ki\u200btap") == "kitap"


@settings(derandomize=True)
@given(strategies.text())
def test_folding_is_idempotent(text):
    assert fold_text(fold_text(text)) == fold_text(text)


@pytest.mark.parametrize(
    ("word", "inflected_word"),
    [
        ("kitap", "kitabı"),
        ("kitap", "kitaplar"),
        ("kitabı", "kitapları"),
        ("koltuk", "koltuğu"),
        ("kilit", "kilidi"),
        ("ağaç", "ağacı"),
        ("çanta", "çantası"),
        ("ütü", "ütüsü"),
        ("top", "topu"),
        ("top", "toplar"),
        ("topu", "topları"),
        ("bisiklet", "bisikletim"),
        ("ayakkabı", "ayakkabıları"),
        ("chair", "chairs"),
        ("toy", "toys"),
        ("box", "boxes"),
        ("dress", "dresses"),
        ("battery", "batteries"),
        ("shelf", "shelves"),
        ("knife", "knives"),
    ],
)
def test_suffixes_do_not_matter_in_either_direction(word, inflected_word):
    assert matches_query(inflected_word, word)
    assert matches_query(word, inflected_word)


def test_partly_typed_word_matches():
    assert matches_query("Çocuk bisikleti", "bis")


@pytest.mark.parametrize(
    ("query_word", "text"),
    [
        ("oyun", "koyun"),
        ("çanta", "Canon"),
        ("kedi", "keten"),
        ("halı", "halka"),
        ("kutu", "kutlama"),
        ("top", "tobacco"),
        ("shoes", "shorts"),
        ("glass", "Glasgow"),
        ("cars", "table"),
    ],
)
def test_similar_word_does_not_match(query_word, text):
    assert not matches_query(text, query_word)


def test_prefix_covered_by_shorter_prefix_is_omitted():
    assert expand_search_word("kitaplar") == ["kitab", "kitap"]
