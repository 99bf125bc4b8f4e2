"""The PP-OCRv6 models of the rapidocr package, loaded at first use. Each runs on the calling thread only."""

from functools import cache
from importlib.resources import files

import cv2
import onnxruntime
import rapidocr

# rapidocr downloads a model unless it is given a path.
MODEL_DIRECTORY = files("rapidocr") / "models"

cv2.setNumThreads(1)


@cache
def load_detector() -> "rapidocr.RapidOCR":
    return rapidocr.RapidOCR(
        params={
            "Global.log_level": "error",
            "Global.use_cls": False,
            "Global.use_rec": False,
            "Global.use_preprocess_img": False,
            "Global.use_vertical_padding": False,
            "Det.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"),
            "Det.limit_side_len": 32,
            "Det.mean": [0.485, 0.456, 0.406],
            "Det.std": [0.229, 0.224, 0.225],
            # Low thresholds keep faint lines. The recognizer's confidence removes the false ones.
            "Det.thresh": 0.2,
            "Det.box_thresh": 0.35,
            "Det.unclip_ratio": 1.5,
            "EngineConfig.onnxruntime.intra_op_num_threads": 1,
        }
    )


@cache
def load_recognizer() -> onnxruntime.InferenceSession:
    """Load the recognizer as a plain session, because rapidocr does not return its character probabilities."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    # Every line has its own width, so a memory plan for each input shape would only accumulate.
    options.enable_mem_pattern = False
    model_path = str(MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx")
    return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])


@cache
def load_alphabet() -> list[str]:
    """Return the character of each of the recognizer's classes. The CTC blank is the empty string."""
    return ["", *load_recognizer().get_modelmeta().custom_metadata_map["character"].splitlines(), " "]


@cache
def get_class_indexes(characters: str) -> list[int]:
    return [index for index, character in enumerate(load_alphabet()) if character and character in characters]
