"""`GET /health`."""

import asyncio
from collections.abc import Callable
from functools import partial
from typing import Literal

from anyio import to_thread
from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import Engine, text
from sqlalchemy.exc import SQLAlchemyError

from lisan.dependencies import ResourcesDep
from lisan.schemas import CamelCaseModel

PING_TIMEOUT_SECONDS = 1

router = APIRouter(tags=["health"])

ServiceStatus = Literal["up", "down"]


class HealthResponse(CamelCaseModel):
    database: ServiceStatus
    redis: ServiceStatus
    installed_models: list[str]


@router.get("/health")
async def get_health(resources: ResourcesDep) -> HealthResponse:
    """Report each dependency. The status is 200 even when one is down, because translation needs neither."""
    database, redis, models = await asyncio.gather(
        _check_service(partial(_ping_database, resources.database)),
        _check_service(resources.redis.ping),
        to_thread.run_sync(resources.model_store.list_installed_models),
    )
    return HealthResponse(database=database, redis=redis, installed_models=[model.direction for model in models])


async def _check_service(ping: Callable[[], object]) -> ServiceStatus:
    try:
        async with asyncio.timeout(PING_TIMEOUT_SECONDS):
            await to_thread.run_sync(ping, abandon_on_cancel=True)
    except (SQLAlchemyError, RedisError, TimeoutError):
        return "down"
    return "up"


def _ping_database(engine: Engine) -> None:
    with engine.connect() as connection:
        connection.execute(text("SELECT 1"))
