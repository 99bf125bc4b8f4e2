import itertools
import json

import httpx
import pytest

CHUNK = b" " * 65_536
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
MULTIPART_START = b'--x\r\nContent-Disposition: form-data; name="image"; filename="a.png"\r\n\r\n'


def post_endless_body(client, path, headers):
    """Return the response, and the number of 64 KiB chunks that the API read before it answered."""
    chunk_counter = itertools.count()

    async def generate_body():
        yield MULTIPART_START
        for _ in chunk_counter:
            yield CHUNK

    async def post_body():
        transport = httpx.ASGITransport(client.app)
        async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as streaming_client:
            return await streaming_client.post(path, content=generate_body(), headers={**client.headers, **headers})

    return client.portal.call(post_body), next(chunk_counter)


@pytest.mark.parametrize(
    ("path", "headers", "expected_code", "expected_chunk_count"),
    [
        ("/translate", JSON_HEADERS, "request_too_large", 4),
        ("/translate/batch", JSON_HEADERS | {"Content-Length": "262145"}, "request_too_large", 0),
        ("/ocr", MULTIPART_HEADERS, "image_too_large", 161),
        ("/ocr", MULTIPART_HEADERS | {"Content-Length": "11000000"}, "image_too_large", 0),
    ],
)
def test_oversized_body_is_not_read_past_the_limit(client, path, headers, expected_code, expected_chunk_count):
    response, chunk_count = post_endless_body(client, path, headers)

    assert (response.status_code, response.json()["code"], chunk_count) == (413, expected_code, expected_chunk_count)


@pytest.mark.usefixtures("turkish_models")
def test_largest_batch_fits_when_every_character_is_escaped(client):
    body = json.dumps({"texts": ["😊" * 40] * 500, "source": "en", "target": "tr"}, ensure_ascii=True)

    assert client.post("/translate/batch", content=body, headers=JSON_HEADERS).status_code == 200
