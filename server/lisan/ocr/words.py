"""The recognizers' common output."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Word:
    text: str
    start: float
    """The left edge, as a fraction of the line's width."""
    end: float
    confidence: float
    """From 0 to 1."""
