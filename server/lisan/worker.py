"""Registration of the Celery jobs."""

from celery import Celery

from lisan.engine.tasks import register_engine_tasks
from lisan.packs.tasks import register_pack_tasks
from lisan.rates.tasks import register_rate_tasks
from lisan.resources import Resources


def create_worker(resources: Resources) -> Celery:
    # Beat does not create the directory of its schedule file.
    resources.settings.data_directory.mkdir(parents=True, exist_ok=True)
    register_engine_tasks(resources)
    register_pack_tasks(resources)
    register_rate_tasks(resources)
    return resources.celery
