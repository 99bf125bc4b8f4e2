import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lisan.languages import LANGUAGES
from lisan.translation.detection import detect_language


def detect_in_both_directions(text, language="en"):
    return {detect_language(text, language, "tr"), detect_language(text, "tr", language)}


@pytest.mark.parametrize("text", ["tamam", "su", "yok", "Dur", "kitap", "gelemeyeceğim"])
def test_a_turkish_word_is_turkish(text):
    assert detect_in_both_directions(text) == {"tr"}


@pytest.mark.parametrize("text", ["Hello", "Water", "No", "Hi", "Salad", "umbrella"])
def test_an_english_word_is_english(text):
    assert detect_in_both_directions(text) == {"en"}


@pytest.mark.parametrize("text", ["Adana kebap", "Lahmacun", "Pide", "Ayran", "Menemen", "Salep"])
def test_a_dish_is_turkish(text):
    assert detect_in_both_directions(text) == {"tr"}


@pytest.mark.parametrize("text", ["KAPIYI KAPALI TUTUN", "IŞIĞI SÖNDÜRÜN", "BİZİ İZLEYİN"])
def test_upper_case_turkish_is_turkish(text):
    assert detect_in_both_directions(text) == {"tr"}


@pytest.mark.parametrize("text", ["otobus duragi nerede", "cok guzel", "kucuk", "gorusuruz"])
def test_turkish_without_its_letters_is_turkish(text):
    assert detect_in_both_directions(text) == {"tr"}


def test_repetition_does_not_change_the_language_of_a_word():
    assert detect_in_both_directions("No! " * 50) == {"en"}


def test_one_word_in_the_script_of_a_selected_language_outweighs_loanwords():
    assert detect_in_both_directions("Где duty free?", "ru") == {"ru"}


def test_decomposed_letters_count_as_composed():
    assert detect_in_both_directions(unicodedata.normalize("NFD", "üç")) == {"tr"}


@pytest.mark.parametrize(("source", "target"), [("en", "tr"), ("tr", "en")])
@pytest.mark.parametrize("text", ["Pasta", "12:30", "😊", "https://example.com/the-menu", "გამარჯობა"])
def test_text_without_clear_evidence_is_in_the_source_language(text, source, target):
    assert detect_language(text, source, target) == source


@pytest.mark.parametrize(
    ("text", "expected_language"),
    [
        ("Tickets for Topkapı Sarayı Müzesi", "en"),
        ("I want Adana kebap", "en"),
        ("Dün Lord Of The Rings izledim", "tr"),
        ("Где Sultanahmet?", "ru"),
        ("Sultanahmet 在哪里", "zh-Hans"),
    ],
)
def test_a_foreign_name_does_not_change_the_language(text, expected_language):
    assert detect_in_both_directions(text) == {expected_language}


@pytest.mark.parametrize(
    ("text", "expected_language"),
    [
        ("What is спасибо?", "en"),
        ("What does สวัสดี mean?", "en"),
        ("नमस्ते ne demek?", "tr"),
        ("Мне нужен late check out", "ru"),
        ("check in 在哪里", "zh-Hans"),
        ("duty free อยู่ที่ไหน", "th"),
    ],
)
def test_words_in_a_minority_script_do_not_change_the_language(text, expected_language):
    assert detect_in_both_directions(text) == {expected_language}


@pytest.mark.parametrize(
    ("text", "expected_language"),
    [
        ("Mein Bruder kommt morgen mit dem Zug.", "de"),
        ("Mon frère arrive demain.", "fr"),
        ("Мой брат приедет завтра.", "ru"),
        ("برادرم فردا می‌آید.", "fa"),
        ("兄は明日来ます。", "ja"),
        ("O meu irmán chega mañá e imos xantar xuntos.", "gl"),
        ("ನಮಸ್ಕಾರ", "kn"),
        ("നമസ്കാരം", "ml"),
        ("ئاكام ئەتە كېلىدۇ", "ug"),
        ("这个车站离机场很远。", "zh-Hans"),
        ("這個車站離機場很遠。", "zh-Hant"),
    ],
)
def test_a_clear_text_is_detected_outside_the_selected_pair(text, expected_language):
    assert detect_in_both_directions(text) == {expected_language}


@pytest.mark.parametrize(
    ("text", "language"),
    [
        *(("Moj brat dolazi sutra.", language) for language in ["bs", "hr", "sr"]),
        *(("Saya suka makan nasi.", language) for language in ["id", "ms"]),
        *(("Por favor", language) for language in ["es", "gl", "pt"]),
        *(("出口", language) for language in ["ja", "zh-Hans", "zh-Hant"]),
    ],
)
def test_the_selected_language_wins_among_similar_languages(text, language):
    assert detect_in_both_directions(text, language) == {language}


@settings(derandomize=True, deadline=None, database=None)
@given(st.text(st.characters() | st.characters(categories=["Cs", "Cc", "Mn"])))
def test_any_text_yields_a_supported_language(text):
    assert detect_language(text, "en", "tr") in LANGUAGES
