"""ONNX Runtime sessions for the PP-OCRv6 models of the rapidocr package. Each runs on the calling thread only."""

from importlib.resources import files

import onnxruntime

MODEL_DIRECTORY = files("rapidocr") / "models"
# One region fragments less than several. Only its used pages occupy memory.
ARENA_BYTES = 256 * 1024 * 1024

# The sessions share one arena, so the recognizers reuse the detector's buffers.
onnxruntime.create_and_register_allocator(
    onnxruntime.OrtMemoryInfo(
        "Cpu", onnxruntime.OrtAllocatorType.ORT_ARENA_ALLOCATOR, 0, onnxruntime.OrtMemType.DEFAULT
    ),
    onnxruntime.OrtArenaCfg({"initial_chunk_size_bytes": ARENA_BYTES}),
)


def create_session(path_or_bytes: str | bytes) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    # Every input has its own shape, so a memory plan for each shape would only accumulate.
    options.enable_mem_pattern = False
    options.add_session_config_entry("session.use_env_allocators", "1")
    return onnxruntime.InferenceSession(path_or_bytes, options, providers=["CPUExecutionProvider"])
