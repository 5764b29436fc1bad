from datetime import timedelta

from celery import shared_task
from sqlalchemy import and_, exists, select

from topsheet.clock import get_now
from topsheet.extensions import db
from topsheet.models import ExtraRoomRequest, Note, Upload
from topsheet.services.media import delete_uploads
from topsheet.services.transaction import begin_write

UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=7)


@shared_task(name="delete_unreferenced_uploads")
def delete_unreferenced_uploads() -> None:
    is_due = and_(
        Upload.created_at < get_now() - UNREFERENCED_UPLOAD_LIFETIME,
        ~exists().where(Note.photo_id == Upload.id),
        ~exists().where(ExtraRoomRequest.photo_id == Upload.id),
    )
    for hostel_id in db.session.scalars(select(Upload.hostel_id).where(is_due).distinct()).all():
        # Under the hostel's lock, no write can attach an upload that is being deleted.
        with begin_write(hostel_id) as write:
            delete_uploads(write, is_due)
