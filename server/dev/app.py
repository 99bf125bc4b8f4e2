"""The API's development entry point: `uvicorn --factory dev.app:create_dev_app`."""

from fastapi import FastAPI

from dev.settings import DevSettings
from lisan.app import create_app


def create_dev_app() -> FastAPI:
    return create_app(DevSettings())
