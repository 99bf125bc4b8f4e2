"""Cancellation of work whose result nobody will read."""

import asyncio
from collections.abc import Coroutine
from http import HTTPStatus
from typing import Any, NoReturn, TypeVar

from fastapi import Request

from lisan.errors import LisanError

Result = TypeVar("Result")


class ClientDisconnectedError(LisanError):
    """Ends a request without a logged traceback. No client receives the response."""

    code = "client_disconnected"
    status_code = HTTPStatus.REQUEST_TIMEOUT


async def cancel_on_disconnect(request: Request, work: Coroutine[Any, Any, Result]) -> Result:
    """Await `work`, and cancel it if the client disconnects. The body of `request` must have been read."""
    return await run_until_first_completed(work, _raise_on_disconnect(request))


async def run_until_first_completed(*coroutines: Coroutine[Any, Any, Result]) -> Result:
    """Return the result, or raise the exception, of the coroutine that ends first. Cancel the others."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        return next(task for task in tasks if task.done()).result()
    finally:
        for task in tasks:
            task.cancel()


async def _raise_on_disconnect(request: Request) -> NoReturn:
    # After the body, the only ASGI event left is `http.disconnect`.
    await request.receive()
    raise ClientDisconnectedError("the client closed the connection")
