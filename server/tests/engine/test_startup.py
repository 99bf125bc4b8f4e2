"""What an API process loads before it serves."""

import uuid

from fastapi.testclient import TestClient

from lisan.app import create_app


def corrupt_model(store, model):
    (store.get_model_directory(model) / "decoder.onnx").write_bytes(b"corrupt")


def test_first_turkish_request_reads_no_model_file(settings, install_generated_model, store):
    model = install_generated_model("tr", "en")

    with TestClient(create_app(settings), headers={"X-Install-Id": str(uuid.uuid4())}) as client:
        corrupt_model(store, model)

        assert client.post("/translate", json={"text": "zwei", "source": "tr", "target": "en"}).status_code == 200


def test_api_starts_with_a_corrupt_turkish_model_and_logs_its_file(settings, install_generated_model, store, caplog):
    corrupt_model(store, install_generated_model("tr", "en"))

    with TestClient(create_app(settings)):
        assert "decoder.onnx is missing or corrupt" in caplog.text
