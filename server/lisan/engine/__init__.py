"""Neural translation models: installation, ONNX conversion and decoding."""
