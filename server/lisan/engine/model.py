"""A loaded translation model: tokenization and decoding of sentences."""

from collections.abc import Sequence
from pathlib import Path

from sentencepiece import SentencePieceProcessor

from lisan.engine.checksums import verify_checksums
from lisan.engine.decoder import GreedyDecoder
from lisan.engine.store import SOURCE_VOCABULARY_FILE, TARGET_VOCABULARY_FILE


class TranslationModel:
    def __init__(self, directory: Path) -> None:
        verify_checksums(directory)
        self._source_vocabulary = SentencePieceProcessor(model_file=str(directory / SOURCE_VOCABULARY_FILE))
        self._target_vocabulary = SentencePieceProcessor(model_file=str(directory / TARGET_VOCABULARY_FILE))
        self._decoder = GreedyDecoder(directory, self._target_vocabulary.eos_id())

    def translate_sentences(self, sentences: Sequence[str]) -> list[str]:
        end_token_id = self._source_vocabulary.eos_id()
        sources = [[*self._source_vocabulary.encode(sentence), end_token_id] for sentence in sentences]
        return [self._target_vocabulary.decode(token_ids) for token_ids in self._decoder.decode_sequences(sources)]
