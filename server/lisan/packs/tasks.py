"""The job that builds one pack."""

from sqlalchemy.exc import OperationalError

from lisan.packs.service import build_pack
from lisan.resources import Resources

BUILD_TASK_NAME = "packs.build"


def register_pack_tasks(resources: Resources) -> None:
    # A build is idempotent, so the job of a killed worker returns to the queue.
    @resources.celery.task(
        name=BUILD_TASK_NAME,
        shared=False,
        acks_late=True,
        reject_on_worker_lost=True,
        autoretry_for=(OperationalError,),
        retry_backoff=30,
    )
    def build_requested_pack(language: str) -> None:
        build_pack(resources, language)
