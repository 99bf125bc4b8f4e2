"""`WS /translate/live`."""

from fastapi import APIRouter

router = APIRouter()
