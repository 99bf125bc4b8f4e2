"""`WS /translate/live`: translations of a transcript that is still growing.

The first message is `{installId}`. Each later one is `{sequenceNumber, text, source, target}`, and its reply is
`{sequenceNumber, translatedText}` or `{sequenceNumber, code, message}`. A text gets no reply if a newer one arrives
before its translation starts. An error whose `sequenceNumber` is null precedes the closing of the connection.
"""

import asyncio
import json
from contextlib import suppress
from typing import TypeVar
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from lisan.cancellation import run_until_first_completed
from lisan.dependencies import check_rate_limits
from lisan.errors import InvalidInstallIdError, InvalidRequestError, LisanError, describe_validation_error
from lisan.schemas import CamelCaseModel
from lisan.translation.errors import IdleTimeoutError, MessageTooLargeError
from lisan.translation.router import TranslationServiceDep
from lisan.translation.schemas import LiveEnvelope, LiveError, LiveHandshake, LiveTranslation, TranslateRequest
from lisan.translation.service import TranslationService

Message = TypeVar("Message", bound=CamelCaseModel)

IDLE_TIMEOUT_SECONDS = 60
# The longest valid text fits even if every character is escaped as a surrogate pair.
MAX_MESSAGE_LENGTH = 65_536
_CLOSE_CODES: dict[type[LisanError], int] = {
    IdleTimeoutError: status.WS_1000_NORMAL_CLOSURE,
    MessageTooLargeError: status.WS_1009_MESSAGE_TOO_BIG,
}

router = APIRouter()


@router.websocket("/translate/live")
async def translate_live(websocket: WebSocket, service: TranslationServiceDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await LiveConnection(websocket, service).serve_client()


class LiveConnection:
    def __init__(self, websocket: WebSocket, service: TranslationService) -> None:
        self._websocket = websocket
        self._service = service
        self._pending_requests: asyncio.Queue[tuple[int, TranslateRequest]] = asyncio.Queue(maxsize=1)

    async def serve_client(self) -> None:
        try:
            install_id = await self._receive_install_id()
            await run_until_first_completed(self._receive_requests(install_id), self._translate_requests())
        except LisanError as error:
            await self._send_error(None, error)
            await self._websocket.close(_CLOSE_CODES.get(type(error), status.WS_1008_POLICY_VIOLATION), error.code)

    async def _receive_install_id(self) -> UUID:
        try:
            return _validate_message(LiveHandshake, await self._receive_json()).install_id
        except InvalidRequestError:
            raise InvalidInstallIdError("installId in the first message must hold a UUID") from None

    async def _receive_requests(self, install_id: UUID) -> None:
        while True:
            document = await self._receive_json()
            sequence_number = _validate_message(LiveEnvelope, document).sequence_number
            try:
                await check_rate_limits(self._websocket, install_id)
                request = _validate_message(TranslateRequest, document)
            except LisanError as error:
                await self._send_error(sequence_number, error)
                continue
            if self._pending_requests.full():
                self._pending_requests.get_nowait()
            self._pending_requests.put_nowait((sequence_number, request))

    async def _translate_requests(self) -> None:
        while True:
            sequence_number, request = await self._pending_requests.get()
            try:
                text = (await self._service.translate_text(request)).translated_text
            except LisanError as error:
                await self._send_error(sequence_number, error)
                continue
            await self._send_message(LiveTranslation(sequence_number=sequence_number, translated_text=text))

    async def _receive_json(self) -> object:
        try:
            async with asyncio.timeout(IDLE_TIMEOUT_SECONDS):
                event = await self._websocket.receive()
        except TimeoutError:
            raise IdleTimeoutError(f"no message arrived for {IDLE_TIMEOUT_SECONDS} seconds") from None
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(event["code"])

        text = event.get("text") or ""
        if len(text) > MAX_MESSAGE_LENGTH:
            raise MessageTooLargeError(f"the message has {len(text)} characters; the limit is {MAX_MESSAGE_LENGTH}")
        try:
            return json.loads(text)
        except (ValueError, RecursionError):
            raise InvalidRequestError("a message must be a text frame that holds JSON") from None

    async def _send_error(self, sequence_number: int | None, error: LisanError) -> None:
        await self._send_message(LiveError(sequence_number=sequence_number, code=error.code, message=str(error)))

    async def _send_message(self, message: CamelCaseModel) -> None:
        await self._websocket.send_text(message.model_dump_json(by_alias=True))


def _validate_message(message_type: type[Message], document: object) -> Message:
    try:
        return message_type.model_validate(document)
    except ValidationError as error:
        raise InvalidRequestError(describe_validation_error(error.errors())) from None
