import asyncio
import os
import sys
import threading
from contextlib import closing

import pytest

from lisan.executor import BoundedExecutor, OverloadedError

pytestmark = pytest.mark.anyio


@pytest.fixture
def release_event():
    return threading.Event()


@pytest.fixture
def executor(release_event):
    with closing(BoundedExecutor(thread_count=1, max_pending_count=2, name="example")) as executor:
        yield executor
        release_event.set()


async def start_call(executor, function, *args):
    task = asyncio.create_task(executor.run(function, *args))
    await asyncio.sleep(0)
    return task


async def block_thread(executor, release_event):
    started_event = threading.Event()
    task = await start_call(executor, lambda: started_event.set() or release_event.wait())
    await asyncio.to_thread(started_event.wait)
    return task


async def cancel_call(task):
    task.cancel()
    await asyncio.wait([task])


async def test_run_returns_the_result(executor):
    assert await executor.run(divmod, 7, 2) == (3, 1)


async def test_run_propagates_the_exception(executor):
    with pytest.raises(ZeroDivisionError):
        await executor.run(divmod, 7, 0)


async def test_a_finished_call_frees_its_slot(executor):
    assert [await executor.run(abs, -number) for number in range(4)] == [0, 1, 2, 3]


async def test_a_full_queue_raises_overloaded_with_a_retry_time(executor, release_event):
    await block_thread(executor, release_event)
    await start_call(executor, abs, 1)

    with pytest.raises(OverloadedError) as error:
        await executor.run(abs, 1)

    assert (error.value.status_code, error.value.code, error.value.retry_after_seconds) == (503, "overloaded", 1)


async def test_a_cancelled_queued_call_never_runs(executor, release_event):
    calls = []
    await block_thread(executor, release_event)
    await cancel_call(await start_call(executor, calls.append, "cancelled"))

    release_event.set()
    await executor.run(calls.append, "awaited")

    assert calls == ["awaited"]


async def test_a_cancelled_running_call_keeps_its_slot(executor, release_event):
    await cancel_call(await block_thread(executor, release_event))
    await start_call(executor, abs, 1)

    with pytest.raises(OverloadedError):
        await executor.run(abs, 1)


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux has a niceness for each thread")
async def test_low_priority_applies_to_the_pool_threads_only():
    with closing(BoundedExecutor(1, 1, "example", is_low_priority=True)) as executor:
        thread_niceness = await executor.run(os.nice, 0)

    assert thread_niceness == min(os.nice(0) + 5, 19)
