"""Translation of whole texts, through English, with a function that translates sentences."""

import textwrap
from collections.abc import Callable, Sequence

import regex

from lisan.languages import ENGLISH
from lisan.translation.schemas import Translation

SentenceTranslator = Callable[[Sequence[str], str, str], list[str]]

MAX_SENTENCE_LENGTH = 400
_SENTENCE_BOUNDARY = regex.compile(r"(?<=\p{Sentence_Terminal})\s+(?!\p{Ll})")


def translate_texts(
    texts: Sequence[str], source: str, target: str, translate_sentences: SentenceTranslator
) -> list[Translation]:
    """Translate `texts` and keep their line breaks. All sentences reach each model in one call."""
    layouts = [[_split_sentences(line) for line in text.split("\n")] for text in texts]
    sentences = [sentence for lines in layouts for line in lines for sentence in line]
    outputs = sentences
    for step_source, step_target in [(source, ENGLISH), (ENGLISH, target)]:
        if step_source != step_target:
            outputs = translate_sentences(outputs, step_source, step_target)
    translations = {
        sentence: output if sentence.startswith("-") else output.lstrip("- ")
        for sentence, output in zip(sentences, outputs, strict=True)
    }
    return [
        Translation(translated_text="\n".join(" ".join(translations[sentence] for sentence in line) for line in lines))
        for lines in layouts
    ]


def _split_sentences(line: str) -> list[str]:
    sentences = _SENTENCE_BOUNDARY.split(line)
    return [part for sentence in sentences for part in textwrap.wrap(sentence, MAX_SENTENCE_LENGTH)]
