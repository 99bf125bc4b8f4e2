"""Every entry of the data files is reachable through the pipeline, without a model."""

import pytest

from lisan.text.glossary import load_glossary
from lisan.text.phrasebook import load_phrases
from lisan.text.rules import RULES
from lisan.text.spelling import create_match_key, fold_text, to_turkish_upper_case
from lisan.translation.pipeline import translate_texts


def translate_without_model(text, source, target):
    return translate_texts([text], source, target, lambda sentences, *_: ["(model)"] * len(sentences))[
        0
    ].translated_text


@pytest.mark.parametrize("template", ["{}", "{} 120 TL", "3) {} (2 adet) ..... ₺1.250,50"])
@pytest.mark.parametrize("respell", [str, to_turkish_upper_case, fold_text])
def test_every_glossary_entry_is_answered(template, respell):
    spellings = {respell(entry.turkish) for entry in load_glossary()} - RULES.distinct_words
    texts = [template.format(spelling) for spelling in spellings]

    assert [text for text in texts if "(model)" in translate_without_model(text, "tr", "en")] == []


@pytest.mark.parametrize("language", sorted(load_phrases()[0].text.keys() - {"tr"}))
def test_every_phrase_translates_to_its_own_turkish(language):
    failures = [
        phrase.text[language]
        for phrase in load_phrases()
        if create_match_key(translate_without_model(phrase.text[language], language, "tr"))
        != create_match_key(phrase.text["tr"])
    ]

    assert failures == []
