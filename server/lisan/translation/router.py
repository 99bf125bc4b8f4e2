"""The HTTP translation routes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Request
from starlette.requests import HTTPConnection

from lisan.cancellation import cancel_on_disconnect
from lisan.translation.schemas import (
    BatchTranslateRequest,
    BatchTranslateResponse,
    LanguagesResponse,
    TranslateRequest,
    TranslateResponse,
)
from lisan.translation.service import TranslationService


@asynccontextmanager
async def _manage_service(app: FastAPI) -> AsyncIterator[None]:
    with closing(TranslationService(app.state.resources)) as app.state.translation_service:
        app.state.translation_service.preload_turkish()
        yield


router = APIRouter(tags=["translation"], lifespan=_manage_service)


async def get_translation_service(connection: HTTPConnection) -> TranslationService:
    service: TranslationService = connection.app.state.translation_service
    return service


TranslationServiceDep = Annotated[TranslationService, Depends(get_translation_service)]


@router.post("/translate")
async def translate_text(body: TranslateRequest, request: Request, service: TranslationServiceDep) -> TranslateResponse:
    """Translate one text. If `detect` finds the target language, the text is translated into `source`."""
    return await cancel_on_disconnect(request, service.translate_text(body))


@router.post("/translate/batch")
async def translate_batch(
    body: BatchTranslateRequest, request: Request, service: TranslationServiceDep
) -> BatchTranslateResponse:
    """Translate the text blocks of one image. The response names the direction that was used."""
    return await cancel_on_disconnect(request, service.translate_batch(body))


@router.get("/languages")
def list_languages(service: TranslationServiceDep) -> LanguagesResponse:
    """List the language codes that this server can translate from and to."""
    return service.list_languages()
