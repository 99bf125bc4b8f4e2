"""`POST /ocr`."""

from fastapi import APIRouter

router = APIRouter(tags=["ocr"])
