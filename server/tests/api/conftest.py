import io
import subprocess
from dataclasses import dataclass
from pathlib import Path

import pytest
from PIL import Image, ImageDraw

from dev.fake_rate_feed import FakeRateFeed
from lisan.rates.service import refresh_snapshot


@dataclass
class ApiProcess:
    address: str
    process: subprocess.Popen
    log_path: Path

    def stop_and_read_log(self):
        self.process.terminate()
        self.process.wait()
        return self.log_path.read_text()


@pytest.fixture
def start_api(start_process, wait_until, unused_port, tmp_path):
    """Return a function that runs the release entry point under Uvicorn, with the given environment variables."""

    def start_api(**environment):
        log_path = tmp_path / "api.log"
        arguments = ["-m", "uvicorn", "--factory", "lisan.app:create_app", "--port", str(unused_port)]
        with log_path.open("w") as log:
            process = start_process(*arguments, environment=environment, stdout=log, stderr=log)
        wait_until(lambda: "Uvicorn running" in log_path.read_text() or process.poll() is not None)
        assert process.poll() is None, log_path.read_text()
        return ApiProcess(f"127.0.0.1:{unused_port}", process, log_path)

    return start_api


@pytest.fixture
def stored_rates(session_resources, settings):
    refresh_snapshot(session_resources.database, FakeRateFeed())


@pytest.fixture(scope="session")
def draw_sign():
    """Return a function that draws a text. The PNG is over 1 MiB, the size at which Starlette spools to disk."""

    def draw_sign(text):
        image = Image.new("RGB", (900, 500), "white")
        ImageDraw.Draw(image).text((60, 200), text, fill="black", font_size=72)
        buffer = io.BytesIO()
        image.save(buffer, "PNG", compress_level=0)
        return buffer.getvalue()

    return draw_sign
