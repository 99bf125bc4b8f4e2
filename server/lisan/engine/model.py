"""A loaded translation model: tokenization, batching and decoding of sentences."""

from collections.abc import Iterator, Sequence
from pathlib import Path

from sentencepiece import SentencePieceProcessor

from lisan.engine.decoder import GreedyDecoder
from lisan.engine.store import SOURCE_VOCABULARY_FILE, TARGET_VOCABULARY_FILE

# The maximum of row count * padded length in one batch.
MAX_BATCH_TOKEN_COUNT = 512


class TranslationModel:
    def __init__(self, directory: Path) -> None:
        self._source_vocabulary = SentencePieceProcessor(model_file=str(directory / SOURCE_VOCABULARY_FILE))
        self._target_vocabulary = SentencePieceProcessor(model_file=str(directory / TARGET_VOCABULARY_FILE))
        self._decoder = GreedyDecoder(directory, self._target_vocabulary.eos_id())

    def translate_sentences(self, sentences: Sequence[str]) -> list[str]:
        end_token_id = self._source_vocabulary.eos_id()
        sources = [[*self._source_vocabulary.encode(sentence), end_token_id] for sentence in sentences]
        translations = [""] * len(sentences)
        for indexes in group_into_batches([len(source) for source in sources]):
            outputs = self._decoder.decode_batch([sources[index] for index in indexes])
            for index, token_ids in zip(indexes, outputs, strict=True):
                translations[index] = self._target_vocabulary.decode(token_ids)
        return translations


def group_into_batches(token_counts: Sequence[int]) -> Iterator[list[int]]:
    """Yield lists of indexes into `token_counts`. Similar lengths share a batch, which minimizes padding."""
    batch: list[int] = []
    for index in sorted(range(len(token_counts)), key=lambda index: token_counts[index]):
        if batch and (len(batch) + 1) * token_counts[index] > MAX_BATCH_TOKEN_COUNT:
            yield batch
            batch = []
        batch.append(index)
    if batch:
        yield batch
