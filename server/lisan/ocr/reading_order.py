"""Reading order by recursive XY-cut: columns from left to right, and each column from top to bottom."""

from collections.abc import Sequence
from itertools import accumulate
from typing import NamedTuple

from lisan.ocr.geometry import Rectangle


class Cut(NamedTuple):
    gap: float
    """Negative if the two sides overlap."""
    first_indexes: list[int]
    second_indexes: list[int]


def sort_in_reading_order(areas: Sequence[Rectangle]) -> list[int]:
    """Return the indexes of `areas`, which all have the page's angle."""
    bounds = [area.get_bounds(area.angle) for area in areas]
    ordered_indexes = []
    pending_groups = [list(range(len(areas)))]
    while pending_groups:
        indexes = pending_groups.pop()
        if len(indexes) <= 1:
            ordered_indexes += indexes
            continue
        cut = _find_widest_gap({index: (bounds[index].left, bounds[index].right) for index in indexes})
        if cut.gap <= 0:
            row_cut = _find_widest_gap({index: (bounds[index].top, bounds[index].bottom) for index in indexes})
            cut = max(cut, row_cut)
        pending_groups += [cut.second_indexes, cut.first_indexes]
    return ordered_indexes


def _find_widest_gap(intervals: dict[int, tuple[float, float]]) -> Cut:
    indexes = sorted(intervals, key=intervals.__getitem__)
    ends = accumulate((intervals[index][1] for index in indexes[:-1]), max)
    gaps = [intervals[index][0] - end for index, end in zip(indexes[1:], ends, strict=True)]
    first_count = gaps.index(max(gaps)) + 1
    return Cut(max(gaps), indexes[:first_count], indexes[first_count:])
