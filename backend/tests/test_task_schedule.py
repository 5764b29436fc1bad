from datetime import UTC, datetime, timedelta

import pytest

from topsheet.tasks import PERIODIC_TASKS, get_celery


@pytest.mark.parametrize("name", PERIODIC_TASKS)
def test_periodic_task_is_defined(app, name):
    celery = get_celery(app)

    celery.loader.import_default_modules()

    assert name in celery.tasks


@pytest.mark.parametrize("name", PERIODIC_TASKS)
def test_restarting_beat_does_not_postpone_a_task(app, clock, name):
    restarted_at = datetime(2027, 3, 10, 9, 55, tzinfo=UTC)
    clock.move_to(restarted_at + timedelta(minutes=6))

    assert get_celery(app).conf.beat_schedule[name]["schedule"].is_due(restarted_at).is_due
