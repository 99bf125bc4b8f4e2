"""Grouping of sequences into batches."""

from collections.abc import Iterator, Sequence

# Each row has its own logits, so more rows cost memory and gain no speed.
MAX_ROW_COUNT = 48


def group_into_batches(token_counts: Sequence[int], max_token_count: int) -> Iterator[list[int]]:
    """Yield lists of indexes into `token_counts`. Similar lengths share a batch, which minimizes padding.

    A batch's row count times its padded length is at most `max_token_count`, unless it has a single row.
    """
    batch: list[int] = []
    for index in sorted(range(len(token_counts)), key=lambda index: token_counts[index]):
        row_limit = min(MAX_ROW_COUNT, max_token_count // token_counts[index])
        if batch and len(batch) >= row_limit:
            yield batch
            batch = []
        batch.append(index)
    if batch:
        yield batch
