"""Registration of the Celery jobs."""

from celery import Celery

from lisan.engine.tasks import register_engine_tasks
from lisan.resources import Resources


def create_worker(resources: Resources) -> Celery:
    register_engine_tasks(resources)
    return resources.celery
