"""`GET /health`."""

from typing import Literal

from fastapi import APIRouter
from redis import Redis, RedisError
from sqlalchemy import Engine, text
from sqlalchemy.exc import OperationalError

from lisan.dependencies import ResourcesDep
from lisan.schemas import CamelCaseModel

router = APIRouter(tags=["health"])

ServiceStatus = Literal["up", "down"]


class HealthResponse(CamelCaseModel):
    database: ServiceStatus
    redis: ServiceStatus
    installed_models: list[str]


@router.get("/health")
def get_health(resources: ResourcesDep) -> HealthResponse:
    """Report each dependency. The status is 200 even when one is down, because translation needs neither."""
    return HealthResponse(
        database=_check_database(resources.database),
        redis=_check_redis(resources.redis),
        installed_models=[model.direction for model in resources.model_store.list_installed_models()],
    )


def _check_database(engine: Engine) -> ServiceStatus:
    try:
        with engine.connect() as connection:
            connection.execute(text("SELECT 1"))
    except OperationalError:
        return "down"
    return "up"


def _check_redis(redis: Redis) -> ServiceStatus:
    try:
        redis.ping()
    except RedisError:
        return "down"
    return "up"
