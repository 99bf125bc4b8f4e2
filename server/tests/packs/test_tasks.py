"""Builds of the real base pack in other processes, some of which are killed."""

import hashlib
import os
import signal
import subprocess

import pytest

from lisan.packs.service import build_pack

pytestmark = pytest.mark.usefixtures("real_models")

# Builds changed content, and dies at the call of the function that its argument names.
KILLED_BUILD_SCRIPT = """
import signal, sys
from unittest.mock import patch
from lisan.cli import cli

with patch("lisan.packs.content.NOTICE_PATHS", []), patch(sys.argv[1], lambda *_: signal.raise_signal(signal.SIGKILL)):
    cli(["build-packs", "en"])
"""


def list_pack_files(resources):
    return [path.name for path in (resources.pack_store.directory / "tr-en").iterdir()]


def test_base_pack_is_at_most_30_megabytes(resources):
    assert build_pack(resources, "en").size_bytes <= 30_000_000


@pytest.mark.parametrize(
    ("killed_function", "expected_version"),
    [("os.fsync", 1), ("sqlalchemy.orm.Session.commit", 1), ("lisan.packs.store.PackStore.delete_other_files", 2)],
)
def test_killed_build_leaves_a_complete_pack(resources, client, start_process, killed_function, expected_version):
    build_pack(resources, "en")

    exit_status = start_process("-c", KILLED_BUILD_SCRIPT, killed_function).wait()

    (pack,) = client.get("/packs").json()
    assert (exit_status, pack["version"]) == (-signal.SIGKILL, expected_version)
    assert hashlib.sha256(client.get(pack["url"]).content).hexdigest() == pack["sha256"]


def test_job_of_a_killed_worker_process_runs_again(resources, client, run_command, start_worker, wait_until):
    # With a FIFO as its staging file, the worker blocks in the middle of writing the archive.
    staging_path = resources.pack_store.directory / "tr-en" / "staging"
    staging_path.parent.mkdir(parents=True)
    os.mkfifo(staging_path)
    worker = start_worker()
    run_command("build-packs", "en", "--queue")

    with os.fdopen(os.open(staging_path, os.O_RDONLY | os.O_NONBLOCK), "rb") as fifo:
        written_bytes = wait_until(lambda: fifo.read(1024))
        staging_path.unlink()
        staging_path.write_bytes(written_bytes)
        os.kill(int(subprocess.check_output(["pgrep", "-P", str(worker.pid)])), signal.SIGKILL)

    (pack,) = wait_until(lambda: client.get("/packs").json())
    assert list_pack_files(resources) == [f"{pack['sha256']}.zip"]
