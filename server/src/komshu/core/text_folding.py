"""Search matching that ignores case, Turkish letters and ordinary Turkish and English suffixes.

A query word matches a text when one of its `expand_search_word` prefixes starts at a word boundary of
`build_search_text(text)`. Matching by prefix covers suffixes in the text; stems cover suffixes in the query.
"""

import re
import unicodedata

MIN_STEM_LENGTH = 3

WORD_PATTERN = re.compile(r"[^\W_]+")
TURKISH_PLURAL_PATTERN = re.compile(r"l[ae]r(i|im|in|imiz|iniz)?$")
TURKISH_POSSESSIVE_PATTERN = re.compile(r"((?<=[aeiou])s[iu]|(?<![aeiou])[iu]m?)$")
# Turkish voices a final consonant before a vowel (kitap, kitabı). The pair ç/c folds to one letter.
VOICED_CONSONANTS = {"p": "b", "k": "g", "t": "d"}
UNVOICED_CONSONANTS = {voiced: unvoiced for unvoiced, voiced in VOICED_CONSONANTS.items()}
ENGLISH_PLURAL_RULES = [
    (re.compile(r"(?<!s)s$"), ""),
    (re.compile(r"(?<=[sxzh])es$"), ""),
    (re.compile(r"ies$"), "y"),
    (re.compile(r"(?<=[lar])ves$"), "f"),
    (re.compile(r"ives$"), "ife"),
]
ENGLISH_SINGULAR_RULES = [
    (re.compile(r"(?<![aeiou])y$"), "ies"),
    (re.compile(r"(?<=[lar])f$"), "ves"),
    (re.compile(r"ife$"), "ives"),
]


def fold_text(text: str) -> str:
    """Return the words of `text` in lowercase without diacritics, separated by single spaces."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().replace("ı", "i")
    letters = "".join(
        character for character in decomposed_text if unicodedata.category(character) not in {"Mn", "Cf"}
    )
    return " ".join(WORD_PATTERN.findall(letters))


def build_search_text(text: str) -> str:
    """Fold `text` and end it with a space, so that a prefix ending in a space matches the last word too."""
    return f"{fold_text(text)} "


def expand_search_word(folded_word: str) -> list[str]:
    """Return the word prefixes that `folded_word` matches, sorted, with none starting with another."""
    stems = {folded_word} | _find_turkish_stems(folded_word)
    prefixes = stems | {_voice_final_consonant(stem) for stem in stems} | _find_english_forms(folded_word)
    return sorted(
        prefix
        for prefix in prefixes
        if not any(prefix != other_prefix and prefix.startswith(other_prefix) for other_prefix in prefixes)
    )


def _find_turkish_stems(word: str) -> set[str]:
    singular = TURKISH_PLURAL_PATTERN.sub("", word)
    if singular != word and len(singular) >= MIN_STEM_LENGTH:
        return {singular}
    stem = TURKISH_POSSESSIVE_PATTERN.sub("", word)
    if stem == word or len(stem) < MIN_STEM_LENGTH:
        return set()
    if len(stem) == MIN_STEM_LENGTH:
        # A short stem starts many unrelated words ("halı", "halka"), so it matches only whole or in plural.
        return {f"{stem} ", f"{stem}lar", f"{stem}ler"}
    return {stem, stem[:-1] + UNVOICED_CONSONANTS.get(stem[-1], stem[-1])}


def _voice_final_consonant(stem: str) -> str:
    if len(stem) <= MIN_STEM_LENGTH:
        return stem
    return stem[:-1] + VOICED_CONSONANTS.get(stem[-1], stem[-1])


def _find_english_forms(word: str) -> set[str]:
    forms = {pattern.sub(ending, word) for pattern, ending in ENGLISH_PLURAL_RULES + ENGLISH_SINGULAR_RULES}
    return {form for form in forms if len(form) >= MIN_STEM_LENGTH}
