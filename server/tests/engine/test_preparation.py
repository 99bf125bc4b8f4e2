"""What a client sees when it asks for a model that is not installed."""

import shutil

import pytest
from celery.contrib.testing.worker import start_worker

from lisan.worker import create_worker

PREPARING = (503, "model_preparing")
UNAVAILABLE = (422, "language_unavailable")


def post_translation(client):
    return client.post("/translate", json={"text": "zwei", "source": "de", "target": "en"})


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.fixture
def worker(resources):
    """A Celery worker on the real Redis. It is a thread, so that it sees the generated model in the catalog."""
    with start_worker(create_worker(resources), perform_ping_check=False, shutdown_timeout=60):
        yield


@pytest.fixture
def retry_translation(client, wait_until):
    """Return a function that repeats the request while it gets a 503, as the app does."""

    def get_final_response():
        response = post_translation(client)
        return None if response.status_code == 503 else response

    return lambda: wait_until(get_final_response)


def test_asks_the_client_to_retry_while_the_model_is_prepared(client, offer_model):
    offer_model()

    response = post_translation(client)

    assert get_error(response) == PREPARING
    assert response.headers["Retry-After"] == "2"


def test_queues_one_job_for_repeated_requests(client, offer_model, resources):
    offer_model()

    errors = [get_error(post_translation(client)) for _ in range(3)]

    assert errors == [PREPARING] * 3
    assert resources.redis.llen(f"{resources.settings.redis_prefix}:celery:celery") == 1


def test_translates_once_the_worker_has_installed_the_model(client, offer_model, worker, retry_translation):
    offer_model()

    responses = [post_translation(client), retry_translation()]

    assert [response.status_code for response in responses] == [503, 200]


def test_prepares_a_model_again_after_its_removal(offer_model, worker, retry_translation, store):
    model = offer_model()
    retry_translation()

    shutil.rmtree(store.get_model_directory(model))

    assert retry_translation().status_code == 200


def test_reports_a_model_that_the_source_lacks_as_unavailable(client):
    assert get_error(post_translation(client)) == UNAVAILABLE


def test_reports_a_failed_job_as_unavailable(offer_model, mirror_directory, worker, retry_translation):
    offer_model()
    (mirror_directory / "model.de-en.gz").write_bytes(b"corrupt")

    assert get_error(retry_translation()) == UNAVAILABLE


def test_reports_a_job_that_times_out_as_unavailable(offer_model, monkeypatch, retry_translation):
    offer_model()
    monkeypatch.setattr("lisan.engine.tasks.PREPARATION_TIMEOUT_SECONDS", 0.2)

    assert get_error(retry_translation()) == UNAVAILABLE


def test_reports_an_uninstalled_model_as_unavailable_while_redis_is_down(create_client, offer_model, unused_port):
    offer_model()
    client = create_client(redis_url=f"redis://127.0.0.1:{unused_port}/0")

    assert get_error(post_translation(client)) == UNAVAILABLE


def test_reports_a_corrupt_installed_file_by_name(client, model_directory):
    (model_directory / "decoder.onnx").write_bytes(b"corrupt")

    response = post_translation(client)

    assert get_error(response) == UNAVAILABLE
    assert "decoder.onnx is missing or corrupt" in response.json()["message"]


def test_lists_installed_and_installable_languages(client, offer_model, model_directory, mirror_directory):
    (mirror_directory / "model.de-en.gz").unlink()
    offer_model("en", "it")

    assert client.get("/languages").json() == {"sources": ["de", "en"], "targets": ["en", "it"]}


def test_health_lists_only_the_installed_models(client, offer_model, model_directory):
    offer_model("en", "it")

    assert client.get("/health").json()["installedModels"] == ["de-en"]
