"""PP-OCR's recognition model, which gives the character probabilities of one line."""

import math
from dataclasses import dataclass
from functools import cache

import cv2
import numpy as np
import onnx
import regex
from cv2.typing import MatLike
from numpy.typing import NDArray

from lisan.ocr.geometry import resize_pixels
from lisan.ocr.graphs import quantize_convolutions, select_classes, set_input_height
from lisan.ocr.sessions import MODEL_DIRECTORY, create_session

INPUT_HEIGHT = 48
FAST_INPUT_HEIGHT = 32
MAX_INPUT_ASPECT_RATIO = 67
TARGET_STROKE_SPACING = 13
HORIZONTAL_SCALE_RANGE = (0.7, 2.2)
LIRA_LOOKALIKES = "も毛七屯₤"
NON_CJK_CLASS = regex.compile(rf"[\p{{Latin}}\p{{Sc}} -~¡¿«»°·•…–—‘’“”„½×{LIRA_LOOKALIKES}]?")


@dataclass(frozen=True)
class Prediction:
    probabilities: NDArray[np.float32]
    """One row for each frame (a vertical strip) of the line, and one column for each character of `alphabet`."""
    alphabet: list[str]
    """The CTC blank is the empty string."""
    class_indexes: dict[str, int]

    def sum_probabilities(self, characters: str) -> NDArray[np.float32]:
        """Return, for each frame, the probability that it shows one of `characters`."""
        indexes = [self.class_indexes[character] for character in characters if character in self.class_indexes]
        total: NDArray[np.float32] = self.probabilities[:, indexes].sum(axis=1)
        return total


class RecognitionModel:
    def __init__(self, model: onnx.ModelProto, alphabet: list[str]) -> None:
        self._session = create_session(model.SerializeToString())
        self._input_height: int = self._session.get_inputs()[0].shape[2]
        self._alphabet = alphabet
        self._class_indexes = {character: index for index, character in enumerate(alphabet)}

    def predict_characters(self, crop: MatLike) -> Prediction:
        line = resize_pixels(crop, math.ceil(crop.shape[1] * INPUT_HEIGHT / crop.shape[0]), INPUT_HEIGHT)
        aspect_ratio = line.shape[1] / INPUT_HEIGHT * _estimate_horizontal_scale(line)
        width = round(self._input_height * min(max(aspect_ratio, 1), MAX_INPUT_ASPECT_RATIO))
        tensor = resize_pixels(crop, width, self._input_height).transpose(2, 0, 1)[None].astype(np.float32) / 127.5 - 1
        return Prediction(self._session.run(None, {"x": tensor})[0][0], self._alphabet, self._class_indexes)


@cache
def load_recognition_model(*, has_cjk: bool, is_fast: bool) -> RecognitionModel:
    """Load a variant of the model. The fast one takes 40% of the time, but is reliable only on clear print."""
    model = onnx.load(str(MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx"))
    [characters] = (entry.value for entry in model.metadata_props if entry.key == "character")
    alphabet = ["", *characters.splitlines(), " "]
    class_indexes = [index for index, character in enumerate(alphabet) if has_cjk or NON_CJK_CLASS.fullmatch(character)]
    select_classes(model, class_indexes, len(alphabet))
    if is_fast:
        set_input_height(model, FAST_INPUT_HEIGHT)
        quantize_convolutions(model)
    return RecognitionModel(model, [alphabet[index] for index in class_indexes])


def _estimate_horizontal_scale(line: MatLike) -> float:
    """Widen condensed type, whose letters would share frames, and narrow wide type, which saves time."""
    middle_rows = cv2.cvtColor(line[INPUT_HEIGHT * 3 // 8 : INPUT_HEIGHT * 5 // 8], cv2.COLOR_BGR2GRAY)
    local_contrast = cv2.addWeighted(middle_rows, 0.5, cv2.blur(middle_rows, (INPUT_HEIGHT, INPUT_HEIGHT)), -0.5, 128)
    _, mask = cv2.threshold(local_contrast, 0, 1, cv2.THRESH_OTSU)
    spacings = np.diff(np.flatnonzero(mask[:, 1:] > mask[:, :-1]))
    if spacings.size == 0:
        return 1
    return float(np.clip(TARGET_STROKE_SPACING / np.median(spacings), *HORIZONTAL_SCALE_RANGE))
