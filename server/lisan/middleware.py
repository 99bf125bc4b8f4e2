"""ASGI middleware: the limit on request bodies, and the handling of unexpected errors."""

import logging
import traceback
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.requests import ClientDisconnect
from starlette.status import WS_1011_INTERNAL_ERROR
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from lisan.error_handlers import convert_error_to_response
from lisan.errors import InternalError, LisanError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class BodyLimit:
    max_size_bytes: int
    error_class: type[LisanError]

    def check_size(self, size_bytes: int) -> None:
        if size_bytes > self.max_size_bytes:
            raise self.error_class(f"the request body is over the limit of {self.max_size_bytes} bytes")


@dataclass(frozen=True)
class BodyLimitMiddleware:
    """Stop reading a body at its limit. Starlette's own middleware for this answers in plain text."""

    app: ASGIApp
    default_limit: BodyLimit
    limits_by_path: Mapping[str, BodyLimit]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        limit = self.limits_by_path.get(scope["path"].removeprefix(scope.get("root_path", "")), self.default_limit)
        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            limit.check_size(declared_size)
            message = await receive()
            received_size += len(message.get("body", b""))
            limit.check_size(received_size)
            return message

        await self.app(scope, receive_within_limit, send)


@dataclass(frozen=True)
class UnexpectedErrorMiddleware:
    """Log an unexpected exception without its message, which may quote the user's text, and answer 500.

    An exception handler cannot do this: Starlette raises the exception again for the ASGI server to log in full.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        last_message_type = None

        async def send_and_record(message: Message) -> None:
            nonlocal last_message_type
            last_message_type = message["type"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        except ClientDisconnect:
            logger.info("The client disconnected during a request to %r", scope["path"])
        except Exception as error:
            logger.error("A request to %r failed\n%s", scope["path"], _format_redacted_traceback(error))
            if scope["type"] == "http" and last_message_type is None:
                await convert_error_to_response(InternalError("the request failed"))(scope, receive, send)
            elif scope["type"] == "websocket" and last_message_type != "websocket.close":
                # The ASGI server raises OSError if the client has disconnected, and would log `error` as its context.
                with suppress(OSError):
                    await WebSocketClose(WS_1011_INTERNAL_ERROR)(scope, receive, send)


def _format_redacted_traceback(error: Exception) -> str:
    """Format the stack and the class of `error` and of each of its causes, the first cause first."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.exceptions[0] if isinstance(cause, BaseExceptionGroup) else cause.__cause__ or cause.__context__
    return "\n".join(
        "".join(traceback.format_tb(link.__traceback__)) + type(link).__qualname__ for link in reversed(chain)
    )
