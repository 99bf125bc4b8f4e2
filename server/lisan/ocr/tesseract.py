"""Tesseract, which reads the languages whose letters PP-OCR lacks."""

import math
from collections.abc import Sequence
from pathlib import Path

import cv2
import numpy as np
import regex
from cv2.typing import MatLike
from tesserocr import OEM, PSM, PyTessBaseAPI

from lisan.ocr.errors import OcrLanguageUnavailableError
from lisan.ocr.geometry import resize_pixels
from lisan.ocr.words import Word, get_mean_confidence, score_reading
from lisan.settings import Settings

TESSERACT_NAMES = {
    "ar": "ara", "be": "bel", "bg": "bul", "bn": "ben", "el": "ell", "fa": "fas", "gu": "guj",
    "he": "heb", "hi": "hin", "kn": "kan", "ko": "kor", "ml": "mal", "mr": "mar", "ru": "rus",
    "sr": "srp", "ta": "tam", "te": "tel", "th": "tha", "ug": "uig", "uk": "ukr", "ur": "urd", "vi": "vie",
}  # fmt: skip
SYSTEM_DATA_DIRECTORIES = (
    Path("/usr/share/tesseract-ocr/5/tessdata"),
    Path("/usr/share/tesseract/tessdata"),
    Path("/usr/share/tessdata"),
    Path("/opt/homebrew/share/tessdata"),
    Path("/usr/local/share/tessdata"),
)
# Tesseract reports each syllable of these as a word. The setting that corrects this breaks right-to-left spacing.
SYLLABIC_LANGUAGES = {"ko", "th"}
INPUT_HEIGHT = 56
MAX_INPUT_WIDTH = 8000
MARGIN_WIDTH = 12
# Each attempt is a page segmentation mode and a horizontal scale.
ATTEMPTS = ((PSM.SINGLE_LINE, 1.3), (PSM.RAW_LINE, 1.3), (PSM.SINGLE_LINE, 1))
SUFFICIENT_CONFIDENCE = 0.85
DIRECTION_MARK = regex.compile(r"\p{Bidi_Control}")


def find_data_directory(settings: Settings) -> Path:
    system_directories = (directory for directory in SYSTEM_DATA_DIRECTORIES if directory.is_dir())
    return settings.tessdata_prefix or next(system_directories, SYSTEM_DATA_DIRECTORIES[0])


def list_missing_languages(settings: Settings) -> list[str]:
    """Return the codes of the languages that cannot be recognized because their Tesseract data is not installed."""
    directory = find_data_directory(settings)
    return [code for code, name in TESSERACT_NAMES.items() if not (directory / f"{name}.traineddata").is_file()]


def require_language_data(languages: Sequence[str], settings: Settings) -> None:
    for code in list_missing_languages(settings):
        if code in languages:
            raise OcrLanguageUnavailableError(f"language {code} needs Tesseract's {TESSERACT_NAMES[code]}.traineddata")


class TesseractRecognizer:
    """Reads lines in `languages`, which are keys of `TESSERACT_NAMES`. An instance is not thread-safe."""

    def __init__(self, languages: Sequence[str], settings: Settings) -> None:
        names = "+".join(TESSERACT_NAMES[code] for code in languages)
        self._api = PyTessBaseAPI(str(find_data_directory(settings)), names, oem=OEM.LSTM_ONLY)
        self._api.SetVariable("invert_threshold", "0")
        if not SYLLABIC_LANGUAGES.isdisjoint(languages):
            self._api.SetVariable("preserve_interword_spaces", "1")

    def read_words(self, crop: MatLike) -> list[Word]:
        readings = []
        for segmentation_mode, horizontal_scale in ATTEMPTS:
            self._api.SetPageSegMode(segmentation_mode)
            width = min(math.ceil(crop.shape[1] * horizontal_scale * INPUT_HEIGHT / crop.shape[0]), MAX_INPUT_WIDTH)
            words = self._recognize_line(_convert_to_black_on_white(resize_pixels(crop, width, INPUT_HEIGHT)))
            readings.append(words)
            if get_mean_confidence(words) >= SUFFICIENT_CONFIDENCE:
                break
        return max(readings, key=score_reading)

    def close(self) -> None:
        self._api.End()

    def _recognize_line(self, gray: MatLike) -> list[Word]:
        padded = np.pad(gray, MARGIN_WIDTH, constant_values=255)
        height, width = padded.shape
        self._api.SetImageBytes(padded.tobytes(), width, height, 1, width)
        outputs = self._api.GetUTF8Text(), self._api.GetTSVText(0)
        line_text, table = (DIRECTION_MARK.sub("", output) for output in outputs)
        # Unlike tesserocr's result iterator, the TSV output has right-to-left words in logical order.
        rows = (row.split("\t")[-6:] for row in table.splitlines())
        fragments = []
        for left, _, fragment_width, _, confidence, text in rows:
            if text.strip():
                start = (int(left) - MARGIN_WIDTH) / gray.shape[1]
                end = start + int(fragment_width) / gray.shape[1]
                fragments.append(Word(text.strip(), start, end, float(confidence) / 100))
        return _join_fragments(fragments, line_text)


def _join_fragments(fragments: Sequence[Word], line_text: str) -> list[Word]:
    """Join the fragments that `line_text` does not separate."""
    groups: list[list[Word]] = []
    for fragment in fragments:
        separator, _, line_text = line_text.partition(fragment.text)
        if separator or not groups:
            groups.append([])
        groups[-1].append(fragment)
    return [
        Word(
            text="".join(fragment.text for fragment in group),
            start=max(0, min(fragment.start for fragment in group)),
            end=min(1, max(fragment.end for fragment in group)),
            confidence=get_mean_confidence(group),
        )
        for group in groups
    ]


def _convert_to_black_on_white(line: MatLike) -> MatLike:
    """Remove the background, including shadows, which Tesseract's global threshold would classify as foreground."""
    gray = cv2.cvtColor(line, cv2.COLOR_BGR2GRAY)
    # The top and bottom rows are mostly background.
    operation = cv2.MORPH_TOPHAT if gray[[0, 1, -2, -1]].mean() < gray.mean() else cv2.MORPH_BLACKHAT
    foreground = cv2.morphologyEx(gray, operation, np.ones((INPUT_HEIGHT // 2, INPUT_HEIGHT // 2), np.uint8))
    return np.interp(foreground, np.percentile(foreground, (40, 99)), (255, 0)).astype(np.uint8)
