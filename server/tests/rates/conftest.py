import json
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest
from aiosmtpd.controller import Controller

from lisan.settings import SmtpSettings


class LoopbackFeed(HTTPServer):
    """A feed that answers with `queued_statuses` first and with 200 afterwards, and records its requests."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), FeedHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.queued_statuses = []
        self.requests = []
        self.set_rates({"EUR": 0.92, "TRY": 32.5})

    def set_rates(self, rates, age_days=0):
        self.date = (datetime.now(UTC) - timedelta(days=age_days)).date().isoformat()
        rows = [{"date": self.date, "base": "USD", "quote": quote, "rate": rate} for quote, rate in rates.items()]
        self.body = json.dumps(rows)


class FeedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(self)
        self.send_response_only(self.server.queued_statuses.pop(0) if self.server.queued_statuses else 200)
        self.end_headers()
        self.wfile.write(self.server.body.encode())


class Inbox:
    """An SMTP handler that records messages while `is_accepting`, and refuses them otherwise."""

    def __init__(self, port):
        self.messages = []
        self.is_accepting = True
        self.settings = SmtpSettings(
            host="127.0.0.1", port=port, security="none", sender="lisan@example.com", recipient="operator@example.com"
        )

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if not self.is_accepting:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def feed(start_server):
    return start_server(LoopbackFeed())


@pytest.fixture
def settings(settings, feed):
    return settings.model_copy(update={"rates_feed_url": feed.url})


@pytest.fixture
def inbox(unused_port):
    inbox = Inbox(unused_port)
    controller = Controller(inbox, hostname="127.0.0.1", port=unused_port, ready_timeout=60)
    controller.start()
    yield inbox
    controller.stop()
