"""The API's entry point: `uvicorn --factory lisan.app:create_app`."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, closing
from importlib.metadata import version

from fastapi import Depends, FastAPI
from fastapi.routing import APIRoute

from lisan.dependencies import check_client
from lisan.error_handlers import ErrorResponse, add_error_handlers
from lisan.errors import ImageTooLargeError, RequestTooLargeError
from lisan.health.router import router as health_router
from lisan.middleware import BodyLimit, BodyLimitMiddleware, UnexpectedErrorMiddleware
from lisan.ocr.router import router as ocr_router
from lisan.ocr.service import MAX_IMAGE_BYTES
from lisan.packs.router import router as packs_router
from lisan.rate_limiter import RateLimiter
from lisan.rates.router import router as rates_router
from lisan.resources import create_resources
from lisan.settings import Settings
from lisan.translation.live_router import router as live_translation_router
from lisan.translation.router import router as translation_router

# The largest batch fits even if JSON escapes each of its characters as a 12-byte surrogate pair.
JSON_BODY_LIMIT = BodyLimit(256 * 1024, RequestTooLargeError)
# The largest image, and the multipart framing around it.
IMAGE_BODY_LIMIT = BodyLimit(MAX_IMAGE_BYTES + 64 * 1024, ImageTooLargeError)


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the API. `settings` defaults to the environment's."""
    app = FastAPI(
        title="Lisan API",
        version=version("lisan-server"),
        lifespan=_manage_connections,
        generate_unique_id_function=_get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # FastAPI would hand exception messages, which may quote the user's text, to any OpenTelemetry provider.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.state.resources = create_resources(settings or Settings())
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, default_limit=JSON_BODY_LIMIT, limits_by_path={"/ocr": IMAGE_BODY_LIMIT})
    app.add_middleware(UnexpectedErrorMiddleware)

    for router in (translation_router, ocr_router, packs_router, rates_router):
        app.include_router(router, dependencies=[Depends(check_client)])
    app.include_router(health_router)
    app.include_router(live_translation_router)
    return app


@asynccontextmanager
async def _manage_connections(app: FastAPI) -> AsyncIterator[None]:
    with closing(app.state.resources) as resources:
        async with aclosing(RateLimiter(resources.settings)) as app.state.rate_limiter:
            yield


def _get_operation_id(route: APIRoute) -> str:
    return route.name
