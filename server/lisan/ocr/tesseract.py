"""Tesseract, which reads the languages whose letters PP-OCR lacks."""

from collections.abc import Sequence
from pathlib import Path

from lisan.ocr.errors import OcrLanguageUnavailableError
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
