"""Lisan's server: translation, text recognition, offline packs and exchange rates."""

import os

# ONNX Runtime reads this variable at import, so it is set before any submodule loads.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
