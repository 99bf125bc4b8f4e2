"""The API's entry point: `uvicorn --factory lisan.app:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.routing import APIRoute

from lisan.dependencies import require_install_id
from lisan.error_handlers import ErrorResponse, add_error_handlers
from lisan.health.router import router as health_router
from lisan.ocr.router import router as ocr_router
from lisan.resources import create_resources
from lisan.settings import Settings
from lisan.translation.live_router import router as live_translation_router
from lisan.translation.router import router as translation_router
from lisan.translation.service import TranslationService


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the API. `settings` defaults to the environment's."""
    app = FastAPI(
        title="Lisan API",
        version=version("lisan-server"),
        lifespan=_manage_services,
        generate_unique_id_function=_get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.resources = create_resources(settings or Settings())
    add_error_handlers(app)

    client_checks = [Depends(require_install_id)]
    app.include_router(health_router)
    app.include_router(translation_router, dependencies=client_checks)
    app.include_router(ocr_router, dependencies=client_checks)
    app.include_router(live_translation_router)
    return app


@asynccontextmanager
async def _manage_services(app: FastAPI) -> AsyncIterator[None]:
    with (
        closing(app.state.resources) as resources,
        closing(TranslationService(resources)) as app.state.translation_service,
    ):
        yield


def _get_operation_id(route: APIRoute) -> str:
    return route.name
