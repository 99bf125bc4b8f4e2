"""Background installation of a model that a request needs.

One Redis key for each direction holds the time at which its job was queued, or `FAILED`. Success deletes it.
"""

import time
from typing import NoReturn

from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from lisan.engine.catalog import CatalogModel, get_catalog_model
from lisan.engine.errors import LanguageUnavailableError, ModelPreparingError
from lisan.engine.installer import install_model
from lisan.resources import Resources

INSTALL_TASK_NAME = "engine.install_model"
FAILED = "failed"
# Clients are told to wait for at most this long, even if no worker takes the job.
PREPARATION_TIMEOUT_SECONDS = 120
QUEUED_TTL_SECONDS = 600
FAILED_TTL_SECONDS = 120


def register_engine_tasks(resources: Resources) -> None:
    # An installation is idempotent, so the job of a killed worker returns to the queue.
    @resources.celery.task(name=INSTALL_TASK_NAME, shared=False, acks_late=True, reject_on_worker_lost=True)
    def install_requested_model(source: str, target: str) -> None:
        model = get_catalog_model(source, target)
        try:
            install_model(model, resources.model_source, resources.model_store)
        except Exception:
            resources.redis.set(_get_status_key(resources, model), FAILED, ex=FAILED_TTL_SECONDS)
            raise
        resources.redis.delete(_get_status_key(resources, model))


def request_installation(resources: Resources, model: CatalogModel) -> NoReturn:
    """Queue `model` once, then raise `ModelPreparingError`, or `LanguageUnavailableError` if it cannot arrive."""
    if resources.model_source.offers_model(model) and _queue_installation(resources, model):
        raise ModelPreparingError(f"the {model.direction} model is being installed")
    raise LanguageUnavailableError(f"the {model.direction} model is not available on this server")


def _queue_installation(resources: Resources, model: CatalogModel) -> bool:
    """Queue the job unless it is queued. Return whether it is still expected to succeed."""
    key = _get_status_key(resources, model)
    try:
        if resources.redis.set(key, time.time(), ex=QUEUED_TTL_SECONDS, nx=True):
            resources.celery.send_task(INSTALL_TASK_NAME, [model.source, model.target])
            return True
        status = resources.redis.get(key)
    except (RedisError, BrokerError):
        return False
    if status is None:
        # The job succeeded between the two commands.
        return True
    return status != FAILED and time.time() - float(str(status)) < PREPARATION_TIMEOUT_SECONDS


def _get_status_key(resources: Resources, model: CatalogModel) -> str:
    return f"{resources.settings.redis_prefix}:model_installation:{model.direction}"
