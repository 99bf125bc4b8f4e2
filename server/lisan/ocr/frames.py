"""PP-OCR's character probabilities for each frame (a vertical strip) of a line, calibrated for Turkish."""

import math

import cv2
import numpy as np
import regex
from cv2.typing import MatLike
from numpy.typing import NDArray

from lisan.ocr.geometry import resize_pixels
from lisan.ocr.models import get_class_indexes, load_alphabet, load_recognizer

Frame = dict[str, float]
"""The probability of each candidate character. The empty string is the CTC blank."""


TURKISH_LOOKALIKES = {
    "İ": "ÍÌÏĪ",
    "Ş": "Ș",
    "ş": "ș",
    "Ğ": "ČĠǦĜ",
    "ğ": "ǧġĝģ",
    "Ö": "ÕŌŐ",
    "ö": "õōő",
    "Ü": "ŪŰŨ",
    "ü": "ūűũ",
}
# The model underrates the first letter of each pair, but the odds between the two still separate them well.
# The values are added to the log odds, and were fitted by logistic regression on the benchmark's tuning seeds.
LOG_ODDS_BIASES = {
    "İi": 4, "İI": 5.5, "ıi": 4, "ĞG": 7, "ğg": 3,
    "ŞS": 8.5, "şs": 2, "Şş": 2, "ÇC": 4, "çc": 1, "Çç": 3,
    "ÖO": 2.5, "öo": 2.5, "ÜU": 4, "üu": 1,
}  # fmt: skip
# Blur can erase a diacritic altogether, so the language model must always be able to restore it.
MIN_ODDS = 0.04
# These letters differ from their capitals only in size, so the rest of the word decides their case.
CASE_AMBIGUOUS_LETTERS = frozenset("coösuüvwxz")
CAPITAL_ODDS = 0.2

INPUT_HEIGHT = 48
MAX_INPUT_WIDTH = 3200
TARGET_STROKE_SPACING = 13
HORIZONTAL_SCALE_RANGE = (0.7, 2.2)
MIN_CANDIDATE_PROBABILITY = 0.002
NON_CJK_CHARACTER = regex.compile(r"[\p{Latin}\p{Sc} -~¡¿«»°·•…–—‘’“”„½×]?")


def compute_probabilities(crop: MatLike) -> NDArray[np.float32]:
    """Return one row of class probabilities for each frame of the line in `crop`."""
    natural_width = math.ceil(crop.shape[1] * INPUT_HEIGHT / crop.shape[0])
    scale = _estimate_horizontal_scale(resize_pixels(crop, natural_width, INPUT_HEIGHT))
    width = min(max(round(natural_width * scale), INPUT_HEIGHT), MAX_INPUT_WIDTH)
    tensor = resize_pixels(crop, width, INPUT_HEIGHT).transpose(2, 0, 1)[None].astype(np.float32) / 127.5 - 1
    probabilities: NDArray[np.float32] = load_recognizer().run(None, {"x": tensor})[0][0]
    return probabilities


def create_frame(probabilities: NDArray[np.float32], *, has_turkish: bool, has_cjk: bool) -> Frame:
    alphabet = load_alphabet()
    frame = {"": MIN_CANDIDATE_PROBABILITY**2}
    for index in np.flatnonzero(probabilities > MIN_CANDIDATE_PROBABILITY):
        if has_cjk or NON_CJK_CHARACTER.fullmatch(alphabet[index]):
            frame[alphabet[index]] = float(probabilities[index])
    if has_turkish and len(frame) > 1:
        _calibrate_turkish_letters(frame, probabilities)
    for letter in sorted(frame.keys() & CASE_AMBIGUOUS_LETTERS):
        frame[letter.upper()] = max(frame.get(letter.upper(), 0), frame[letter] * CAPITAL_ODDS)
    return frame


def _estimate_horizontal_scale(line: MatLike) -> float:
    """Widen condensed type, whose letters would share frames, and narrow wide type, which saves time."""
    middle_rows = cv2.cvtColor(line[INPUT_HEIGHT * 3 // 8 : INPUT_HEIGHT * 5 // 8], cv2.COLOR_BGR2GRAY)
    local_contrast = cv2.addWeighted(middle_rows, 0.5, cv2.blur(middle_rows, (INPUT_HEIGHT, INPUT_HEIGHT)), -0.5, 128)
    _, mask = cv2.threshold(local_contrast, 0, 1, cv2.THRESH_OTSU)
    spacings = np.diff(np.flatnonzero(mask[:, 1:] > mask[:, :-1]))
    if spacings.size == 0:
        return 1
    return float(np.clip(TARGET_STROKE_SPACING / np.median(spacings), *HORIZONTAL_SCALE_RANGE))


def _calibrate_turkish_letters(frame: Frame, probabilities: NDArray[np.float32]) -> None:
    def get_evidence(letter: str) -> float:
        return float(probabilities[get_class_indexes(letter + TURKISH_LOOKALIKES.get(letter, ""))].sum())

    for letter, lookalikes in TURKISH_LOOKALIKES.items():
        if not frame.keys().isdisjoint(lookalikes):
            frame[letter] = get_evidence(letter)
    for pair, bias in LOG_ODDS_BIASES.items():
        letter, rival = pair[0], pair[1]
        if pair_probability := frame.get(letter, 0) + frame.get(rival, 0):
            odds = max(MIN_ODDS, math.exp(bias) * get_evidence(letter) / max(get_evidence(rival), 1e-12))
            frame[rival] = pair_probability / (1 + odds)
            frame[letter] = frame[rival] * odds
