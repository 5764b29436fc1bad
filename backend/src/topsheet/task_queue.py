"""The Celery application. Services enqueue tasks by name, so they need not import them."""

from dataclasses import dataclass
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app

from topsheet.config import REDIS_TIMEOUT_OPTIONS, Config


@dataclass(frozen=True)
class TaskCall:
    name: str
    arguments: tuple[str, ...]
    delay_seconds: int = 0


def init_task_queue(app: Flask, config: Config) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, broker=config.redis_url, task_cls=AppContextTask)
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry=False,
        broker_transport_options={
            "global_keyprefix": f"{config.redis_namespace}:tasks:",
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_task(call: TaskCall) -> None:
    celery: Celery = current_app.extensions["celery"]
    celery.send_task(call.name, call.arguments, countdown=call.delay_seconds or None)
