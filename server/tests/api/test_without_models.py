"""A server that has no model, and cannot install one."""

import pytest

from dev.settings import SAMPLE_IMAGE_DIRECTORY

LANGUAGE_PAIR = {"source": "en", "target": "tr", "detect": True}


@pytest.fixture
def client(create_client, tmp_path):
    return create_client(model_source=str(tmp_path), data_directory=tmp_path)


def test_phrasebook_sentence_is_translated(client):
    response = client.post("/translate", json=LANGUAGE_PAIR | {"text": "Thank you"})

    assert response.json()["translatedText"] == "Teşekkür ederim"


def test_sample_menu_is_translated(client):
    blocks = client.post("/ocr", files={"image": (SAMPLE_IMAGE_DIRECTORY / "menu.jpg").read_bytes()}).json()["blocks"]

    response = client.post("/translate/batch", json=LANGUAGE_PAIR | {"texts": [block["text"] for block in blocks]})

    assert response.json()["translations"][1]["translatedText"] == "Lentil soup"


def test_batch_names_the_model_that_one_of_its_texts_needs(client):
    texts = ["Mercimek çorbası", "Kardeşim yarın geliyor."]

    assert client.post("/translate/batch", json=LANGUAGE_PAIR | {"texts": texts}).json() == {
        "code": "language_unavailable",
        "message": "the tr-en model is not available on this server",
    }
