"""PostgreSQL and Redis fail and recover, behind loopback proxies that the tests control."""

import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

import pytest
from sqlalchemy import make_url

from lisan.rates.tasks import REFRESH_TASK_NAME

POLL_INTERVAL_SECONDS = 0.01


class TcpProxy(ThreadingTCPServer):
    """A proxy whose `state` is "forwarding", "closing" (a stopped service) or "stalling" (a frozen one)."""

    daemon_threads = True

    def __init__(self, upstream_url, default_port):
        super().__init__(("127.0.0.1", 0), ProxyHandler)
        url = make_url(str(upstream_url))
        self.upstream_address = (url.host, url.port or default_port)
        self.url = url.set(host="127.0.0.1", port=self.server_address[1]).render_as_string(hide_password=False)
        self.state = "forwarding"
        self.connections = []

    def set_state(self, state):
        self.state = state
        if state == "closing":
            for connection in self.connections:
                with suppress(OSError):
                    connection.shutdown(socket.SHUT_RDWR)


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        self.server.connections.append(self.request)
        with socket.create_connection(self.server.upstream_address) as upstream, suppress(ConnectionError):
            peers = {self.request: upstream, upstream: self.request}
            while self.server.state != "closing":
                sources = list(peers) if self.server.state == "forwarding" else []
                for source in select.select(sources, [], [], POLL_INTERVAL_SECONDS)[0]:
                    if self.server.state != "forwarding":
                        break
                    if not (data := source.recv(65_536)):
                        return
                    peers[source].sendall(data)


@pytest.fixture
def proxies(session_resources, start_server):
    settings = session_resources.settings
    proxies = {
        "database": start_server(TcpProxy(settings.database_url, 5432)),
        "redis": start_server(TcpProxy(settings.redis_url, 6379)),
    }
    yield proxies
    for proxy in proxies.values():
        proxy.set_state("closing")


@pytest.fixture
def settings(settings, proxies):
    return settings.model_copy(update={"database_url": proxies["database"].url, "redis_url": proxies["redis"].url})


@pytest.fixture(params=["closing", "stalling"])
def failure_state(request):
    return request.param


@pytest.fixture
def failed_services(proxies, failure_state):
    for proxy in proxies.values():
        proxy.set_state(failure_state)


def list_failed_services(client):
    return [name for name, status in client.get("/health").json().items() if status == "down"]


@pytest.mark.usefixtures("turkish_models", "failed_services")
def test_api_starts_and_translates_without_either_service(create_client):
    body = {"text": "My brother lives in Madrid.", "source": "en", "target": "tr"}

    assert create_client().post("/translate", json=body).json()["translatedText"] == "Kardeşim Madrid'de yaşıyor."


@pytest.mark.usefixtures("failed_services")
def test_api_starts_and_recognizes_text_without_either_service(create_client, draw_sign):
    response = create_client().post("/ocr", files={"image": draw_sign("Ferry terminal")})

    assert [block["text"] for block in response.json()["blocks"]] == ["Ferry terminal"]


@pytest.mark.parametrize("service", ["database", "redis"])
def test_health_names_the_service_that_is_down(client, proxies, service, failure_state, wait_until):
    wait_until(lambda: list_failed_services(client) == [])

    proxies[service].set_state(failure_state)

    assert wait_until(lambda: list_failed_services(client) == [service])


@pytest.mark.usefixtures("failed_services")
def test_health_reports_a_recovery_without_a_restart(client, proxies, wait_until):
    wait_until(lambda: list_failed_services(client) == ["database", "redis"])

    for proxy in proxies.values():
        proxy.set_state("forwarding")

    assert wait_until(lambda: list_failed_services(client) == [])


@pytest.mark.parametrize("path", ["/rates", "/packs"])
def test_route_reports_that_the_database_is_unavailable(client, proxies, path, failure_state):
    proxies["database"].set_state(failure_state)

    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


@pytest.mark.usefixtures("failed_services")
def test_pack_download_continues_without_either_service(create_client, tmp_path):
    client = create_client(data_directory=tmp_path)
    store = client.app.state.resources.pack_store
    with store.lock_pack("tr-en"):
        sha256 = store.write_archive("tr-en", b"archive")

    assert client.get(f"/packs/tr-en/{sha256}.zip", headers={"Range": "bytes=3-"}).content == b"hive"


@pytest.mark.usefixtures("stored_rates")
def test_first_request_after_a_database_restart_succeeds(client, proxies):
    client.get("/rates")
    proxies["database"].set_state("closing")
    proxies["database"].set_state("forwarding")

    assert client.get("/rates").status_code == 200


def test_requests_do_not_each_wait_for_a_frozen_redis(client, proxies, monkeypatch):
    monkeypatch.setattr("lisan.rate_limiter.SUSPENSION_SECONDS", 600)
    proxies["redis"].set_state("stalling")

    statuses = [client.get("/languages").status_code for _ in range(3)]

    assert (statuses, len(proxies["redis"].connections)) == ([200, 200, 200], 1)


def test_rate_limit_is_lifted_only_while_redis_is_down(create_client, proxies, failure_state, monkeypatch):
    monkeypatch.setattr("lisan.rate_limiter.SUSPENSION_SECONDS", 0)
    monkeypatch.setattr("lisan.rate_limiter.REDIS_TIMEOUT_SECONDS", 2)
    client = create_client(install_requests_per_minute=1)

    statuses = []
    for state in ("forwarding", failure_state, "forwarding"):
        proxies["redis"].set_state(state)
        statuses.append(client.get("/languages").status_code)

    assert statuses == [200, 200, 429]


def test_worker_takes_jobs_again_after_a_redis_restart(client, proxies, session_resources, start_worker, wait_until):
    start_worker()
    wait_until(lambda: session_resources.celery.control.ping(limit=1))
    proxies["redis"].set_state("closing")
    connection_count = len(proxies["redis"].connections)
    wait_until(lambda: len(proxies["redis"].connections) > connection_count)
    proxies["redis"].set_state("forwarding")

    session_resources.celery.send_task(REFRESH_TASK_NAME)

    assert wait_until(lambda: client.get("/rates").is_success)
