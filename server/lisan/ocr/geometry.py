"""Rotated rectangles. Angles are in degrees clockwise, and the y axis points down."""

import math
from collections.abc import Iterable
from dataclasses import dataclass, replace
from functools import cached_property
from typing import NamedTuple

import cv2
import numpy as np
from cv2.typing import MatLike


class Bounds(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float


@dataclass(frozen=True)
class Rectangle:
    center_x: float
    center_y: float
    width: float
    height: float
    angle: float

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    @cached_property
    def corners(self) -> list[tuple[float, float]]:
        """The corners, clockwise from the top left."""
        signs = [(-1, -1), (1, -1), (1, 1), (-1, 1)]
        return [self._to_image_point(x * self.width / 2, y * self.height / 2) for x, y in signs]

    def get_offset(self, other: "Rectangle") -> tuple[float, float]:
        """Return the position of `other`'s centre on this rectangle's axes."""
        return _rotate_point(other.center_x - self.center_x, other.center_y - self.center_y, -self.angle)

    def get_bounds(self, angle: float) -> Bounds:
        """Return the extent on axes that are rotated by `angle`."""
        x_values, y_values = zip(*(_rotate_point(x, y, -angle) for x, y in self.corners), strict=True)
        return Bounds(min(x_values), min(y_values), max(x_values), max(y_values))

    def orient_towards(self, angle: float) -> "Rectangle":
        """Return the same area, described with the angle that is nearest to `angle`."""
        quarter_turn_count = round((angle - self.angle) / 90)
        width, height = (self.height, self.width) if quarter_turn_count % 2 else (self.width, self.height)
        return replace(self, width=width, height=height, angle=self.angle + 90 * quarter_turn_count)

    def slice_width(self, start: float, end: float) -> "Rectangle":
        """Return the part between two fractions of the width."""
        center_x, center_y = self._to_image_point((start + end - 1) / 2 * self.width, 0)
        return replace(self, center_x=center_x, center_y=center_y, width=(end - start) * self.width)

    def _to_image_point(self, x: float, y: float) -> tuple[float, float]:
        x, y = _rotate_point(x, y, self.angle)
        return self.center_x + x, self.center_y + y


def enclose_rectangles(rectangles: Iterable[Rectangle], angle: float) -> Rectangle:
    """Return the smallest rectangle at `angle` that contains `rectangles`."""
    lefts, tops, rights, bottoms = zip(*(rectangle.get_bounds(angle) for rectangle in rectangles), strict=True)
    left, top, right, bottom = min(lefts), min(tops), max(rights), max(bottoms)
    return Rectangle(*_rotate_point((left + right) / 2, (top + bottom) / 2, angle), right - left, bottom - top, angle)


def crop_rectangle(pixels: MatLike, rectangle: Rectangle) -> MatLike:
    """Return the content of `rectangle`, unrotated."""
    width, height = math.ceil(rectangle.width), math.ceil(rectangle.height)
    transform = cv2.getAffineTransform(
        np.array(rectangle.corners[:3], np.float32), np.array([(0, 0), (width, 0), (width, height)], np.float32)
    )
    return cv2.warpAffine(pixels, transform, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)


def resize_pixels(pixels: MatLike, width: int, height: int) -> MatLike:
    interpolation = cv2.INTER_AREA if height < pixels.shape[0] else cv2.INTER_CUBIC
    return cv2.resize(pixels, (width, height), interpolation=interpolation)


def normalize_angle(angle: float) -> float:
    """Return the equivalent of `angle` in [-180, 180)."""
    return (angle + 180) % 360 - 180


def _rotate_point(x: float, y: float, angle: float) -> tuple[float, float]:
    cosine, sine = math.cos(math.radians(angle)), math.sin(math.radians(angle))
    return x * cosine - y * sine, x * sine + y * cosine
