"""A word that occurs only in the requests must occur nowhere else."""

import json
import socket
import subprocess

import httpx
import pytest
from redis import Redis
from sqlalchemy import select
from websockets.sync.client import connect

from lisan.database import Base

PRIVATE_WORD = "Zanzibar"
REQUEST = {"text": f"My passport is in {PRIVATE_WORD}.", "source": "en", "target": "tr"}
INVALID_REQUESTS = {
    "too long": ("/translate", {"json": REQUEST | {"text": PRIVATE_WORD * 1_000}}),
    "too large": ("/translate", {"json": REQUEST | {"text": PRIVATE_WORD * 100_000}}),
    "wrong type": ("/translate", {"json": REQUEST | {"text": {PRIVATE_WORD: PRIVATE_WORD}}}),
    "text as language": ("/translate", {"json": REQUEST | {"source": PRIVATE_WORD}}),
    "no model": ("/translate", {"json": REQUEST | {"source": "de"}}),
    "not JSON": ("/translate", {"content": PRIVATE_WORD, "headers": {"Content-Type": "application/json"}}),
    "missing field": ("/translate/batch", {"json": REQUEST}),
    "not an image": ("/ocr", {"files": {"image": (f"{PRIVATE_WORD}.png", PRIVATE_WORD.encode())}}),
    "not multipart": ("/ocr", {"content": PRIVATE_WORD, "headers": {"Content-Type": "multipart/form-data;boundary=x"}}),
}


@pytest.fixture
def send_private_requests(turkish_models, draw_sign):
    def send_private_requests(client):
        client.post("/translate", json=REQUEST | {"detect": True}).raise_for_status()
        client.post("/translate/batch", json=REQUEST | {"texts": [REQUEST["text"]]}).raise_for_status()
        client.post("/ocr", files={"image": draw_sign(PRIVATE_WORD)}).raise_for_status()
        for path, options in INVALID_REQUESTS.values():
            client.post(path, **options)

    return send_private_requests


@pytest.fixture
def failing_translation(monkeypatch):
    """Make translation raise an exception that quotes the text, as does its cause."""

    async def fail_translation(_service, request):
        raise RuntimeError(request.text) from KeyError(request.text)

    monkeypatch.setattr("lisan.translation.service.TranslationService.translate_text", fail_translation)


@pytest.mark.parametrize("name", INVALID_REQUESTS)
def test_error_response_does_not_repeat_the_input(client, name):
    path, options = INVALID_REQUESTS[name]

    response = client.post(path, **options)

    assert response.is_error
    assert PRIVATE_WORD not in response.text


def test_process_output_holds_no_user_text(start_api, client, send_private_requests):
    api = start_api()

    with httpx.Client(base_url=f"http://{api.address}", headers=client.headers, timeout=60) as network_client:
        send_private_requests(network_client)
    with connect(f"ws://{api.address}/translate/live", open_timeout=60) as websocket:
        websocket.send(json.dumps({"installId": client.headers["X-Install-Id"]}))
        websocket.send(json.dumps(REQUEST | {"sequenceNumber": 1}))
        websocket.recv()

    log = api.stop_and_read_log()
    assert "POST /ocr" in log
    assert PRIVATE_WORD not in log


@pytest.mark.usefixtures("long_redis_timeout")
def test_requests_leave_only_counters_in_redis(client, settings, send_private_requests):
    send_private_requests(client)

    with Redis.from_url(str(settings.redis_url), decode_responses=True) as redis:
        keys = sorted(redis.keys(f"{settings.redis_prefix}:*"))
        assert [key.split("/")[1] for key in keys] == ["testclient", client.headers["X-Install-Id"]]
        assert all(value.isdigit() for value in redis.mget(keys))


def test_requests_write_no_database_row(client, resources, send_private_requests):
    send_private_requests(client)

    with resources.database.connect() as connection:
        rows = {table.name: connection.execute(select(table)).all() for table in Base.metadata.sorted_tables}
    assert rows == {"packs": [], "rate_snapshots": []}


def test_image_is_recognized_without_a_temporary_file(client, draw_sign, tmp_path, monkeypatch):
    # An unlinked temporary file cannot be observed, so its creation is made to fail instead.
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path / "missing"))

    response = client.post("/ocr", files={"image": draw_sign(PRIVATE_WORD)})

    assert response.json()["blocks"][0]["text"] == PRIVATE_WORD


def test_requests_connect_to_redis_only(create_client, settings, send_private_requests, monkeypatch):
    ports = set()
    connect_socket = socket.socket.connect

    def record_connection(connection, address):
        ports.add(address[1])
        if address[1] != settings.redis_url.port:
            raise ConnectionRefusedError
        connect_socket(connection, address)

    monkeypatch.setattr(socket.socket, "connect", record_connection)

    send_private_requests(create_client())

    assert ports == {settings.redis_url.port}


def test_import_disables_the_telemetry_of_onnx_runtime(start_process):
    script = "import os, lisan; print(os.environ['ORT_DISABLE_TELEMETRY'])"

    process = start_process("-c", script, environment={"ORT_DISABLE_TELEMETRY": "0"}, stdout=subprocess.PIPE)

    assert process.communicate()[0] == b"1\n"


@pytest.mark.usefixtures("failing_translation")
class TestUnexpectedError:
    def test_response_is_generic(self, client):
        response = client.post("/translate", json=REQUEST)

        assert response.status_code == 500
        assert response.json() == {"code": "internal_error", "message": "the request failed"}

    def test_log_has_the_stack_and_the_exception_classes(self, client, caplog):
        client.post("/translate", json=REQUEST)

        assert "\nKeyError\n" in caplog.text
        assert "in fail_translation\n" in caplog.text
        assert "\nRuntimeError\n" in caplog.text

    def test_log_omits_the_exception_messages(self, client, caplog):
        client.post("/translate", json=REQUEST)

        assert PRIVATE_WORD not in caplog.text

    def test_websocket_closes_without_logging_the_text(self, client, caplog):
        with client.websocket_connect("/translate/live") as websocket:
            websocket.send_json({"installId": client.headers["X-Install-Id"]})
            websocket.send_json(REQUEST | {"sequenceNumber": 1})

            assert websocket.receive()["code"] == 1011
        assert PRIVATE_WORD not in caplog.text
