"""Generated requests against the OpenAPI document."""

import json
import subprocess
import sys

import pytest

CHECKS = "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance"


@pytest.fixture
def document_path(client, tmp_path):
    """The OpenAPI document with two known language codes, so that generated texts reach the models."""
    document = client.get("/openapi.json").json()
    for schema_name in ("TranslateRequest", "BatchTranslateRequest"):
        for field_name in ("source", "target"):
            document["components"]["schemas"][schema_name]["properties"][field_name]["enum"] = ["en", "tr"]
    path = tmp_path / "openapi.json"
    path.write_text(json.dumps(document))
    return path


@pytest.mark.usefixtures("turkish_models", "stored_rates")
def test_schemathesis_finds_no_server_error_or_undocumented_response(start_api, run_command, client, document_path):
    run_command("build-packs", "en")
    # With an empty model source, no request starts an installation, whose 503 would count as a server error.
    api = start_api(MODEL_SOURCE=str(document_path.parent))
    options = [
        f"--url=http://{api.address}",
        f"--header=X-Install-Id: {client.headers['X-Install-Id']}",
        f"--checks={CHECKS}",
        "--phases=examples,coverage,fuzzing",
        "--max-examples=100",
        "--seed=1",
    ]

    result = subprocess.run(
        [sys.executable, "-m", "schemathesis.cli", "run", document_path, *options],
        cwd=document_path.parent,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + result.stderr


@pytest.mark.parametrize(
    ("method", "path", "expected_code"), [("GET", "/accounts", "not_found"), ("DELETE", "/rates", "method_not_allowed")]
)
def test_routing_error_has_the_error_shape(client, method, path, expected_code):
    assert client.request(method, path).json()["code"] == expected_code


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=["truncated", "binary", "deeply nested"])
def test_unparsable_json_is_an_invalid_request(client, body):
    response = client.post("/translate", content=body, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
