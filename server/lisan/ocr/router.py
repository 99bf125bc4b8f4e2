"""`POST /ocr`."""

import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, File, Form, Request, UploadFile
from starlette.formparsers import MultiPartParser

from lisan.cancellation import cancel_on_disconnect
from lisan.languages import parse_language_code
from lisan.ocr.schemas import OcrResponse
from lisan.ocr.service import OcrService

# Starlette writes larger uploads to a temporary file. The request body limit bounds the memory instead.
MultiPartParser.spool_max_size = sys.maxsize


@asynccontextmanager
async def _manage_service(app: FastAPI) -> AsyncIterator[None]:
    with closing(OcrService(app.state.resources.settings)) as app.state.ocr_service:
        yield


router = APIRouter(tags=["ocr"], lifespan=_manage_service)


async def get_ocr_service(request: Request) -> OcrService:
    service: OcrService = request.app.state.ocr_service
    return service


OcrServiceDep = Annotated[OcrService, Depends(get_ocr_service)]


@router.post("/ocr")
async def recognize_text(
    request: Request,
    service: OcrServiceDep,
    image: Annotated[UploadFile, File(description="A JPEG, PNG, WebP or HEIC image of at most 10 MB.")],
    languages: Annotated[str, Form(description="The image's possible languages, comma-separated.")] = "tr,en",
) -> OcrResponse:
    """Find and read the text in an image. The image is not stored."""
    codes = {parse_language_code(value, "an item of languages") for value in languages.split(",") if value.strip()}
    return await cancel_on_disconnect(request, service.recognize_text(await image.read(), sorted(codes)))
