"""Grouping of lines into blocks, and the blocks' reading order."""

import math
from collections.abc import Sequence
from dataclasses import replace
from itertools import product

from lisan.ocr.geometry import Rectangle, enclose_rectangles, normalize_angle
from lisan.ocr.lines import Line
from lisan.ocr.paragraphs import split_into_paragraphs
from lisan.ocr.perspective import align_with_prices
from lisan.ocr.reading_order import sort_in_reading_order

# Distances are in line heights.
MAX_ROW_OFFSET = 0.9
ROW_OFFSET_WEIGHT = 8
LINE_SPACING_RANGE = (0.4, 1.7)
MAX_ALIGNMENT_ERROR = 1.5
MAX_HEIGHT_RATIO = 1.6
MAX_ANGLE_DIFFERENCE = 12
MIN_RELIABLE_ASPECT_RATIO = 4


def group_into_blocks(lines: Sequence[Line], page_angle: float) -> list[list[Line]]:
    """Return the blocks in reading order. A price is its own block, directly after the item on its row."""
    lines = sorted(_straighten_short_lines(lines), key=lambda line: line.rectangle.get_bounds(page_angle).top)
    items = [line for line in lines if not line.is_price]
    all_prices = [line for line in lines if line.is_price]
    prices_by_item = _assign_prices(all_prices, items)
    assigned_prices = {price for prices in prices_by_item.values() for price in prices}
    rows = [[[price]] for price in all_prices if price not in assigned_prices]

    for stack in _create_stacks(items, set(prices_by_item)):
        for paragraph in split_into_paragraphs(stack):
            prices = sorted(
                prices_by_item.get(paragraph[-1], []), key=lambda line: line.rectangle.get_bounds(page_angle)
            )
            if prices:
                # The detector often includes the first dots of a leader.
                paragraph[-1] = replace(paragraph[-1], text=paragraph[-1].text.rstrip(" ."))
            rows.append([paragraph, *([price] for price in prices)])

    areas = [enclose_rectangles((line.rectangle for block in row for line in block), page_angle) for row in rows]
    return [block for index in sort_in_reading_order(areas) for block in rows[index]]


def enclose_block(block: Sequence[Line]) -> Rectangle:
    rectangles = [line.rectangle for line in block]
    return enclose_rectangles(rectangles, max(rectangles, key=lambda rectangle: rectangle.width).angle)


def _straighten_short_lines(lines: Sequence[Line]) -> list[Line]:
    """Give each line the angle of the nearest long line, because ascenders and descenders tilt a short one."""
    references = [line.rectangle for line in lines if line.rectangle.aspect_ratio >= MIN_RELIABLE_ASPECT_RATIO]

    def straighten(rectangle: Rectangle) -> Rectangle:
        candidates = (reference for reference in references if _is_parallel(reference, rectangle))
        nearest = min(candidates, key=lambda other: math.hypot(*rectangle.get_offset(other)), default=rectangle)
        return replace(rectangle, angle=nearest.angle)

    return [Line(line.text, straighten(line.rectangle)) for line in lines]


def _assign_prices(prices: Sequence[Line], items: Sequence[Line]) -> dict[Line, list[Line]]:
    """Give each price to the nearest item on its left. An item takes at most one price from each column."""
    aligned_rectangles = align_with_prices([item.rectangle for item in items], [price.rectangle for price in prices])
    distances = {}
    for (item, aligned_rectangle), price in product(zip(items, aligned_rectangles, strict=True), prices):
        x, y = aligned_rectangle.get_offset(price.rectangle)
        row_height = (item.rectangle.height + price.rectangle.height) / 2
        if x > item.rectangle.width / 2 and abs(y) < MAX_ROW_OFFSET * row_height:
            # Left edges are compared, so that a long item on an adjacent row is not nearer than a short one.
            distances[item, price] = x + item.rectangle.width / 2 + ROW_OFFSET_WEIGHT * abs(y)

    prices_by_item: dict[Line, list[Line]] = {}
    unassigned_prices = set(prices)
    for item, price in sorted(distances, key=distances.__getitem__):
        offsets = (price.rectangle.get_offset(other.rectangle) for other in prices_by_item.get(item, []))
        if price in unassigned_prices and all(abs(x) > price.rectangle.width / 2 for x, _ in offsets):
            prices_by_item.setdefault(item, []).append(price)
            unassigned_prices.remove(price)
    return prices_by_item


def _create_stacks(lines: Sequence[Line], priced_lines: set[Line]) -> list[list[Line]]:
    """Stack `lines`, sorted from top to bottom, that lie directly below one another. A priced line ends its stack."""
    stacks: list[list[Line]] = []
    for line in lines:
        open_stacks = (stack for stack in reversed(stacks) if stack[-1] not in priced_lines)
        if stack := next(
            (stack for stack in open_stacks if _is_directly_below(stack[-1].rectangle, line.rectangle)), None
        ):
            stack.append(line)
        else:
            stacks.append([line])
    return stacks


def _is_directly_below(upper: Rectangle, lower: Rectangle) -> bool:
    x, y = upper.get_offset(lower)
    height = (upper.height + lower.height) / 2
    edge_offset = abs(abs(x) - abs(upper.width - lower.width) / 2)
    return (
        LINE_SPACING_RANGE[0] < y / height < LINE_SPACING_RANGE[1]
        and min(abs(x), edge_offset) < MAX_ALIGNMENT_ERROR * height
        and 1 / MAX_HEIGHT_RATIO < upper.height / lower.height < MAX_HEIGHT_RATIO
        and _is_parallel(upper, lower)
    )


def _is_parallel(first: Rectangle, second: Rectangle) -> bool:
    return abs(normalize_angle(first.angle - second.angle)) < MAX_ANGLE_DIFFERENCE
