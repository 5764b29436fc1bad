import logging
from collections.abc import Callable, Iterable
from uuid import UUID

from celery import shared_task

from topsheet.services import erasure

logger = logging.getLogger(__name__)


@shared_task(name="erase_requested_data")
def erase_requested_data() -> None:
    _erase_each(erasure.erase_housekeeper, erasure.load_due_housekeeper_ids())
    _erase_each(erasure.erase_hostel, erasure.load_due_hostel_ids())


def _erase_each(erase_record: Callable[[UUID], None], record_ids: Iterable[UUID]) -> None:
    """A failure does not stop the other erasures, and the next run tries it again."""
    for record_id in record_ids:
        try:
            erase_record(record_id)
        except Exception:
            logger.exception("%s failed for %s", erase_record.__name__, record_id)
