"""PP-OCR's character probabilities for each frame (a vertical strip) of a line, calibrated for Turkish."""

import math

import numpy as np

from lisan.ocr.recognition_model import LIRA_LOOKALIKES, Prediction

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
CASE_AMBIGUOUS_LETTERS = frozenset("coösšuüvwxzžə")
CAPITAL_ODDS = 0.2
MIN_CANDIDATE_PROBABILITY = 0.002


def create_frames(prediction: Prediction, *, has_turkish: bool, has_cjk: bool) -> list[Frame]:
    excluded_characters = set("" if has_cjk else LIRA_LOOKALIKES)
    frames = [{"": MIN_CANDIDATE_PROBABILITY**2} for _ in prediction.probabilities]
    for frame_index, class_index in np.argwhere(prediction.probabilities > MIN_CANDIDATE_PROBABILITY).tolist():
        character = prediction.alphabet[class_index]
        if character not in excluded_characters:
            frames[frame_index][character] = prediction.probabilities.item(frame_index, class_index)
    if has_turkish:
        _calibrate_turkish_letters(frames, prediction)
    for frame in frames:
        for letter in sorted(frame.keys() & CASE_AMBIGUOUS_LETTERS):
            frame[letter.upper()] = max(frame.get(letter.upper(), 0), frame[letter] * CAPITAL_ODDS)
    return frames


def _calibrate_turkish_letters(frames: list[Frame], prediction: Prediction) -> None:
    evidence = {
        letter: prediction.sum_probabilities(letter + TURKISH_LOOKALIKES.get(letter, "")).tolist()
        for letter in set("".join(LOG_ODDS_BIASES))
    }
    for index, frame in enumerate(frames):
        if not any(map(str.isalpha, frame)):
            continue
        for letter, lookalikes in TURKISH_LOOKALIKES.items():
            if not frame.keys().isdisjoint(lookalikes):
                frame[letter] = evidence[letter][index]
        for pair, bias in LOG_ODDS_BIASES.items():
            letter, alternative = pair[0], pair[1]
            if pair_probability := frame.get(letter, 0) + frame.get(alternative, 0):
                odds = max(
                    MIN_ODDS, math.exp(bias) * evidence[letter][index] / max(evidence[alternative][index], 1e-12)
                )
                frame[alternative] = pair_probability / (1 + odds)
                frame[letter] = frame[alternative] * odds
