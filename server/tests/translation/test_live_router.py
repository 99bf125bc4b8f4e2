import json

import pytest

from lisan.translation import live_router


@pytest.fixture
def new_socket(client):
    with client.websocket_connect("/translate/live") as socket:
        yield socket


@pytest.fixture
def socket(client, new_socket):
    new_socket.send_json({"installId": client.headers["X-Install-Id"]})
    return new_socket


def send_request(socket, sequence_number, text, target="tr"):
    socket.send_text(json.dumps({"sequenceNumber": sequence_number, "text": text, "source": "en", "target": target}))


def receive_final_error(socket):
    """Return the code of the connection's error and its close code."""
    return socket.receive_json()["code"], socket.receive()["code"]


@pytest.mark.usefixtures("turkish_models")
def test_reply_has_the_translation_and_the_sequence_number(socket):
    send_request(socket, 7, "My brother lives in Madrid.")

    assert socket.receive_json() == {"sequenceNumber": 7, "translatedText": "Kardeşim Madrid'de yaşıyor."}


def test_only_the_newest_pending_text_is_translated(socket, engine):
    send_request(socket, 1, "Wait for")
    engine.wait_until_blocked()
    send_request(socket, 2, "Wait for my")
    send_request(socket, 3, "Wait for my cousin")
    # Its error reply proves that the server has read the earlier messages.
    send_request(socket, 4, "")
    socket.receive_json()

    engine.resume()

    assert [socket.receive_json()["sequenceNumber"] for _ in range(2)] == [1, 3]


@pytest.mark.parametrize(
    ("arguments", "expected_code"),
    [
        ({"text": " "}, "blank_text"),
        ({"text": "😊" * 5001}, "text_too_long"),
        ({"text": "Hello", "target": "xx"}, "unknown_language"),
        ({"text": "Hello", "target": "en"}, "identical_languages"),
        ({"text": None}, "invalid_request"),
        ({"text": "Purple wombats", "target": "eu"}, "language_unavailable"),
    ],
)
def test_a_failed_request_gets_the_http_error_code(socket, arguments, expected_code):
    send_request(socket, 5, **arguments)

    reply = socket.receive_json()

    assert (reply["sequenceNumber"], reply["code"]) == (5, expected_code)


@pytest.mark.usefixtures("engine")
def test_the_connection_stays_open_after_a_failed_request(socket):
    send_request(socket, 1, "")
    socket.receive_json()

    send_request(socket, 2, "Wombat")

    assert socket.receive_json() == {"sequenceNumber": 2, "translatedText": "Tabmow"}


@pytest.mark.usefixtures("engine")
def test_a_lone_surrogate_is_ignored(socket):
    send_request(socket, 1, "Wombat\ud83d")

    assert socket.receive_json()["translatedText"] == "Tabmow"


@pytest.mark.usefixtures("long_redis_timeout")
def test_messages_share_the_rate_limit_with_http_requests(create_client):
    client = create_client(install_requests_per_minute=1)
    client.get("/languages")

    with client.websocket_connect("/translate/live") as socket:
        socket.send_json({"installId": client.headers["X-Install-Id"]})
        send_request(socket, 1, "Wombat")

        assert socket.receive_json()["code"] == "rate_limited"


def test_an_error_does_not_repeat_the_text(socket):
    send_request(socket, 1, ["private words"])

    assert socket.receive_json()["message"] == "text: Input should be a valid string"


@pytest.mark.parametrize("message", ['{"installId": "1234"}', '{"sequenceNumber": 1, "text": "Hello"}', "Hello"])
def test_the_first_message_must_hold_an_install_id(new_socket, message):
    new_socket.send_text(message)

    assert receive_final_error(new_socket) == ("invalid_install_id", 1008)


@pytest.mark.parametrize("message", ["{", "[]", '{"text": "Hello"}', pytest.param("[" * 60_000, id="deeply nested")])
def test_a_message_without_a_sequence_number_closes_the_connection(socket, message):
    socket.send_text(message)

    assert receive_final_error(socket) == ("invalid_request", 1008)


def test_a_binary_message_closes_the_connection(socket):
    socket.send_bytes(b"\x00")

    assert receive_final_error(socket) == ("invalid_request", 1008)


def test_an_oversized_message_closes_the_connection(socket):
    send_request(socket, 1, "a" * 70_000)

    assert receive_final_error(socket) == ("message_too_large", 1009)


def test_an_idle_connection_is_closed(client, monkeypatch):
    monkeypatch.setattr(live_router, "IDLE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/translate/live") as socket:
        assert receive_final_error(socket) == ("idle_timeout", 1000)
