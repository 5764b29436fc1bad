"""Celery tasks. They take ids, and load the rows when they run."""

from celery import Celery
from flask import Flask

TASK_MODULES = [
    "topsheet.tasks.cleanup",
    "topsheet.tasks.erasure",
    "topsheet.tasks.media",
    "topsheet.tasks.password_reset",
    "topsheet.tasks.push",
]
HOUR_SECONDS = 3600
PERIODIC_TASKS = {
    "delete_expired_sign_in_data": HOUR_SECONDS,
    "delete_unreferenced_uploads": HOUR_SECONDS,
    "erase_requested_data": HOUR_SECONDS,
}


def get_celery(app: Flask) -> Celery:
    """Return the Celery application of `app`, with the tasks and their schedule registered."""
    celery: Celery = app.extensions["celery"]
    celery.conf.imports = TASK_MODULES
    celery.conf.beat_schedule = {
        name: {"task": name, "schedule": seconds} for name, seconds in PERIODIC_TASKS.items()
    }
    return celery
