"""The connections and stores that the API, the worker and the commands share. Each connects on first use."""

from dataclasses import dataclass

from celery import Celery
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine

from lisan.database import create_database_engine
from lisan.engine.source import ModelSource, create_model_source
from lisan.engine.store import ModelStore
from lisan.packs.store import PackStore
from lisan.rates.feed import HttpRateFeed, RateFeed
from lisan.settings import Settings

REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Resources:
    settings: Settings
    database: Engine
    redis: Redis
    celery: Celery
    model_source: ModelSource
    model_store: ModelStore
    pack_store: PackStore
    rate_feed: RateFeed

    def close(self) -> None:
        self.celery.close()
        self.redis.close()
        self.database.dispose()


def create_resources(settings: Settings) -> Resources:
    return Resources(
        settings=settings,
        database=create_database_engine(str(settings.database_url)),
        redis=Redis.from_url(
            str(settings.redis_url),
            decode_responses=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        ),
        celery=_create_celery(settings),
        model_source=create_model_source(settings.model_source),
        model_store=ModelStore(settings.data_directory / "models"),
        pack_store=PackStore(settings.data_directory / "packs"),
        rate_feed=HttpRateFeed(settings.rates_feed_url, settings.rates_feed_key),
    )


def _create_celery(settings: Settings) -> Celery:
    celery = Celery("lisan", broker=str(settings.redis_url), set_as_current=False)
    celery.conf.update(
        beat_schedule={},
        beat_schedule_filename=str(settings.data_directory / "beat-schedule"),
        broker_transport_options={"global_keyprefix": f"{settings.redis_prefix}:celery:"},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
    )
    return celery
