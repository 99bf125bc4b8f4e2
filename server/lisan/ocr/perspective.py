"""The direction of the row that each line lies on, which leads from a menu item to its price."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import product

import numpy as np
from numpy.typing import NDArray

from lisan.ocr.geometry import Rectangle

Angles = NDArray[np.float64]
"""One angle in radians for each item."""

MAX_SAMPLE_COUNT = 8
CANDIDATE_ITEM_COUNT = 3
# In line heights. A price that is further from every row belongs to none of them.
MAX_ROW_ERROR = 0.5


def align_with_prices(items: Sequence[Rectangle], prices: Sequence[Rectangle]) -> list[Rectangle]:
    """Rotate `items` so that each points at its price. `prices` are sorted from top to bottom.

    An error of two degrees in a detected angle already points at the adjacent row. The rows of a flat page meet in
    one vanishing point, so each candidate point is compared with the detected angles, and the best fit is used.
    """
    if not items or not prices:
        return list(items)
    table = _Table(items, prices)
    angles = min((table.detected_angles, *table.generate_candidates()), key=table.measure_error)
    return [replace(item, angle=math.degrees(angle)) for item, angle in zip(items, angles, strict=True)]


class _Table:
    def __init__(self, items: Sequence[Rectangle], prices: Sequence[Rectangle]) -> None:
        # In homogeneous coordinates, a cross product joins two points or intersects two lines, even parallel ones.
        self._item_points = np.array([(item.center_x, item.center_y, 1) for item in items])
        self._price_points = np.array([(price.center_x, price.center_y, 1) for price in prices])
        self._item_heights = np.array([item.height for item in items])
        self._item_aspect_ratios = np.array([item.aspect_ratio for item in items])
        self.detected_angles: Angles = np.radians([item.angle for item in items])

    def generate_candidates(self) -> Iterator[Angles]:
        """Yield the items' angles towards the intersection of two possible rows, half a page apart."""
        nearest_items = self._measure_row_errors(self.detected_angles).argsort(axis=1)[:, :CANDIDATE_ITEM_COUNT]
        rows_by_price = np.cross(self._price_points[:, None], self._item_points[nearest_items])
        half_count = len(rows_by_price) // 2
        for index in range(0, half_count, half_count // MAX_SAMPLE_COUNT + 1):
            for upper_row, lower_row in product(rows_by_price[index], rows_by_price[index + half_count]):
                vanishing_point = np.cross(upper_row, lower_row)
                x, y, _ = (vanishing_point - vanishing_point[2] * self._item_points).T
                # The point may lie on either side, so the correction is reduced to within a quarter turn.
                yield self.detected_angles + np.arctan(np.tan(np.arctan2(y, x) - self.detected_angles))

    def measure_error(self, angles: Angles) -> float:
        """Return how far, in line heights, rows at `angles` miss the prices and the ends of the items."""
        price_errors = self._measure_row_errors(angles).min(axis=1, initial=MAX_ROW_ERROR)
        item_errors = np.abs(angles - self.detected_angles) * self._item_aspect_ratios / 2
        return float(price_errors.sum() + item_errors.sum())

    def _measure_row_errors(self, angles: Angles) -> NDArray[np.float64]:
        """Return the distance of each price from each item's row, or infinity if the price is left of the item."""
        x, y, _ = np.moveaxis(self._price_points[:, None] - self._item_points, -1, 0)
        cosines, sines = np.cos(angles), np.sin(angles)
        return np.where(x * cosines + y * sines > 0, np.abs(y * cosines - x * sines) / self._item_heights, np.inf)
