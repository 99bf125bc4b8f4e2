"""`python -m dev.export_openapi`: write openapi.json, from which the app's API types are generated."""

import json

import click

from dev.app import create_dev_app
from dev.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


@click.command()
@click.option("--check", is_flag=True, help="Fail if the file is outdated, and write nothing.")
def export_openapi(check: bool) -> None:
    document = json.dumps(create_dev_app().openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise click.ClickException("openapi.json is outdated: run `npm run generate:api`")


if __name__ == "__main__":
    export_openapi()
