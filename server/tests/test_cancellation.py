import asyncio

import pytest
from fastapi import Request

from lisan.cancellation import ClientDisconnectedError, cancel_on_disconnect

pytestmark = pytest.mark.anyio


def create_request(*events):
    queue = asyncio.Queue()
    for event in events:
        queue.put_nowait(event)
    return Request({"type": "http"}, queue.get)


async def test_a_connected_client_gets_the_result():
    assert await cancel_on_disconnect(create_request(), asyncio.sleep(0, "result")) == "result"


async def test_a_connected_client_gets_the_exception():
    with pytest.raises(ZeroDivisionError):
        await cancel_on_disconnect(create_request(), asyncio.to_thread(divmod, 1, 0))


async def test_a_disconnect_cancels_the_work():
    work = asyncio.Future()

    with pytest.raises(ClientDisconnectedError):
        await cancel_on_disconnect(create_request({"type": "http.disconnect"}), asyncio.wait_for(work, None))

    assert work.cancelled()
