import json
from unittest.mock import AsyncMock

import pytest


def post_text(client, text, source="en", target="tr", detect=False):
    return client.post("/translate", json={"text": text, "source": source, "target": target, "detect": detect})


def post_batch(client, texts, source="en", target="tr", detect=True):
    return client.post("/translate/batch", json={"texts": texts, "source": source, "target": target, "detect": detect})


@pytest.mark.usefixtures("turkish_models")
class TestWithRealModels:
    def test_translate_returns_turkish(self, client):
        response = post_text(client, "Where is the station?")

        assert response.json()["translatedText"] == "İstasyon nerede?"

    def test_translate_keeps_line_breaks(self, client):
        response = post_text(client, "The train is late.\n\nThe ferry is full.")

        assert response.json()["translatedText"].count("\n\n") == 1

    def test_detection_favours_the_selected_pair(self, client):
        assert post_text(client, "tamam", detect=True).json()["detectedLang"] == "tr"

    def test_text_in_the_target_language_is_translated_into_the_source(self, client):
        response = post_text(client, "Kardeşim yarın geliyor.", detect=True)

        assert "tomorrow" in response.json()["translatedText"]

    def test_translate_pivots_through_english(self, client, require_model):
        require_model("es", "en")

        response = post_text(client, "Mi hermano vive en Madrid.", source="es")

        assert response.json()["translatedText"] == "Kardeşim Madrid'de yaşıyor."

    def test_text_in_a_third_language_is_translated_into_the_target(self, client, require_model):
        require_model("es", "en")

        body = post_text(client, "Mi hermano vive en Madrid.", detect=True).json()

        assert (body["detectedLang"], body["translatedText"]) == ("es", "Kardeşim Madrid'de yaşıyor.")

    def test_batch_reverses_the_direction_for_an_image_in_the_target_language(self, client):
        body = post_batch(client, ["Günün çorbası", "Izgara köfte", "Welcome"]).json()

        assert (body["source"], body["target"]) == ("tr", "en")

    def test_batch_returns_text_in_the_output_language_unchanged(self, client):
        body = post_batch(client, ["Bütün yemeklerimiz günlük olarak hazırlanır", "Fresh every morning"]).json()

        assert body["translations"][1]["translatedText"] == "Fresh every morning"


@pytest.mark.parametrize(
    ("arguments", "expected_code"),
    [
        ({"text": " \n"}, "blank_text"),
        ({"text": "\u200b\0"}, "blank_text"),
        ({"text": "a" * 5001}, "text_too_long"),
        ({"text": "Hello", "target": "xx"}, "unknown_language"),
        ({"text": "Hello", "target": " EN "}, "identical_languages"),
        ({"text": 5}, "invalid_request"),
    ],
)
def test_translate_rejects_an_invalid_request(client, arguments, expected_code):
    response = post_text(client, **arguments)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    ("texts", "expected_code"),
    [([], "blank_text"), (["a"] * 501, "too_many_texts"), (["a" * 10_001] * 2, "text_too_long")],
)
def test_batch_rejects_an_invalid_request(client, texts, expected_code):
    response = post_batch(client, texts)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.usefixtures("engine")
def test_batch_without_detection_keeps_the_direction(client):
    body = post_batch(client, ["Günün çorbası"], detect=False).json()

    assert (body["source"], body["target"]) == ("en", "tr")


@pytest.mark.usefixtures("engine")
def test_batch_drops_a_lone_surrogate_from_an_untranslated_text(client):
    body = {"texts": ["Günün çorbası", "Welcome\ud83d"], "source": "tr", "target": "en", "detect": True}

    response = client.post("/translate/batch", content=json.dumps(body), headers={"Content-Type": "application/json"})

    assert response.json()["translations"][1]["translatedText"] == "Welcome"


@pytest.mark.usefixtures("engine")
@pytest.mark.parametrize("path", ["/translate", "/translate/batch"])
def test_a_request_ends_when_its_client_disconnects(client, path):
    body = {"text": "Wait for the wombat.", "texts": ["Wait for the wombat."], "source": "en", "target": "tr"}
    request = client.build_request("POST", path, json=body)
    headers = [(name.lower(), value) for name, value in request.headers.raw]
    scope = {"type": "http", "method": "POST", "path": path, "query_string": b"", "headers": headers}
    receive = AsyncMock(side_effect=[{"type": "http.request", "body": request.content}, {"type": "http.disconnect"}])
    send = AsyncMock()

    client.portal.call(client.app, scope, receive, send)

    assert json.loads(send.call_args.args[0]["body"])["code"] == "client_disconnected"


def test_translate_requires_an_install_id(client):
    del client.headers["X-Install-Id"]

    response = post_text(client, "Hello")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_install_id")
