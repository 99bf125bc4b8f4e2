import json
import re
import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.travel_cases import VECTORS_DIRECTORY
from lisan.translation.pipeline import translate_texts

INPUTS = json.loads((VECTORS_DIRECTORY / "text_pipeline.json").read_bytes())["propertyInputs"]

lines = st.lists(st.sampled_from(INPUTS["fragments"]), max_size=30).map("".join)
directions = st.sampled_from(INPUTS["directions"])
seeded = settings(derandomize=True, deadline=None, max_examples=300)


def copy_sentences(sentences, source, target):
    return list(sentences)


def translate_text(text, direction, translate_sentences=copy_sentences):
    return translate_texts([text], *direction, translate_sentences)[0].translated_text


@seeded
@given(lines | st.text(st.characters(), max_size=600), directions)
def test_model_receives_only_short_printable_sentences(text, direction):
    def check_sentences(sentences, source, target):
        for sentence in sentences:
            without_placeholders = re.sub(r" ?Z\d+ ?", "_", sentence)
            assert 0 < len(without_placeholders) <= 450
            assert {"Cc", "Cs"}.isdisjoint(map(unicodedata.category, sentence))
        return list(sentences)

    translate_text(text, direction, check_sentences)


@seeded
@given(st.lists(lines, min_size=1, max_size=5), directions)
def test_line_count_is_kept(text_lines, direction):
    assert len(translate_text("\n".join(text_lines), direction).split("\n")) == len(text_lines)


@seeded
@given(lines, lines, directions)
def test_encoding_does_not_change_the_result(first_line, second_line, direction):
    text = f"{first_line}\n{second_line}".replace("\u0307", "")
    variant = unicodedata.normalize("NFD", text).replace(" ", "\u00a0").replace("\n", "\r\n")

    assert translate_text(variant, direction) == translate_text(text, direction)


@seeded
@given(lines, st.sampled_from(INPUTS["tokens"]), st.sampled_from(["{0}", "{0} or {0}", "lost"]), directions)
def test_protected_token_comes_through_once_whatever_the_model_does(line, token, output_template, direction):
    def corrupt_sentences(sentences, source, target):
        return [output_template.format(sentence) for sentence in sentences]

    assert translate_text(f"{line} to {token} and {line}", direction, corrupt_sentences).count(token) == 1


@pytest.mark.parametrize("character", INPUTS["unspacedCharacters"])
def test_5000_characters_without_a_space_are_not_cut_off(character):
    assert len(translate_text(character * 5000, ("tr", "en")).replace(" ", "")) == 5000


def test_sentences_of_all_texts_reach_the_model_in_one_call():
    calls = []

    def record_sentences(sentences, source, target):
        calls.append(sentences)
        return list(sentences)

    translate_texts(["It rains. It snows.", "It rains.\nIt hails."], "en", "tr", record_sentences)

    assert calls == [["It rains.", "It snows.", "It hails."]]
