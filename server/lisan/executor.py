"""A thread pool that refuses work instead of queueing it without bound."""

import asyncio
import os
import sys
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import TypeVar, TypeVarTuple

from lisan.errors import LisanError

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

# Against a normal thread this leaves a quarter of a core, so a busy server slows such work but does not starve it.
LOW_PRIORITY_NICENESS = 5


class OverloadedError(LisanError):
    code = "overloaded"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    retry_after_seconds = 1


class BoundedExecutor:
    """Runs blocking functions off the event loop. At most `max_pending_count` calls are running or queued.

    With `is_low_priority`, the operating system prefers other threads when the cores are busy.
    """

    def __init__(self, thread_count: int, max_pending_count: int, name: str, *, is_low_priority: bool = False) -> None:
        self._name = name
        self._pending_slots = threading.BoundedSemaphore(max_pending_count)
        self._pool = ThreadPoolExecutor(thread_count, name, _lower_thread_priority if is_low_priority else None)

    async def run(self, function: Callable[[*Arguments], Result], *args: *Arguments) -> Result:
        """Return `function(*args)`. Cancellation discards a queued call; a running call keeps its slot to the end."""
        if not self._pending_slots.acquire(blocking=False):
            raise OverloadedError(f"the {self._name} queue is full")
        future = self._pool.submit(function, *args)
        future.add_done_callback(lambda _future: self._pending_slots.release())
        return await asyncio.wrap_future(future)

    def close(self) -> None:
        """Discard the queued calls and wait for the running ones."""
        self._pool.shutdown(cancel_futures=True)


def _lower_thread_priority() -> None:
    # Only Linux keeps a niceness for each thread. Elsewhere the call would slow the whole process.
    if sys.platform == "linux":
        os.nice(LOW_PRIORITY_NICENESS)
