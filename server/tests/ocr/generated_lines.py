"""Recognized lines with known positions."""

from lisan.ocr.geometry import Rectangle
from lisan.ocr.lines import Line


def create_column(*texts, left=0, top=0, height=40, spacing=50):
    """Return left-aligned lines, `spacing` pixels apart."""
    return [
        Line(text, Rectangle(left + 10 * len(text), top + spacing * index, 20 * len(text), height, 0))
        for index, text in enumerate(texts)
    ]
