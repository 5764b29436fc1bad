"""Celery tasks. They take ids, and load the rows when they run."""

from celery import Celery
from celery.schedules import crontab
from flask import Flask

TASK_MODULES = [
    "topsheet.tasks.cleanup",
    "topsheet.tasks.erasure",
    "topsheet.tasks.media",
    "topsheet.tasks.password_reset",
    "topsheet.tasks.push",
]
# By the clock, because an interval starts again whenever beat restarts.
HOURLY = crontab(minute=0)
PERIODIC_TASKS = {
    "delete_expired_sign_in_data": HOURLY,
    "delete_unreferenced_uploads": HOURLY,
    "erase_requested_data": HOURLY,
}


def get_celery(app: Flask) -> Celery:
    """Return the Celery application of `app`, with the tasks and their schedule registered."""
    celery: Celery = app.extensions["celery"]
    celery.conf.imports = TASK_MODULES
    celery.conf.beat_schedule = {
        name: {"task": name, "schedule": schedule} for name, schedule in PERIODIC_TASKS.items()
    }
    return celery
