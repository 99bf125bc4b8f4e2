"""`python -m dev.test_server PORT`: an isolated API on loopback for the end-to-end tests."""

import signal
import sys
from contextlib import closing

import click
import uvicorn

from dev.isolation import create_isolated_settings
from dev.seed import seed_server
from lisan.app import create_app
from lisan.resources import create_resources


@click.command()
@click.argument("port", type=int)
def run_test_server(port: int) -> None:
    # SystemExit unwinds the context manager, which removes the database.
    signal.signal(signal.SIGTERM, lambda _signal, _frame: sys.exit())
    with create_isolated_settings() as settings:
        with closing(create_resources(settings)) as resources:
            seed_server(resources)
        uvicorn.run(create_app(settings), host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    run_test_server()
