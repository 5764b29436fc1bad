"""The production entry of the Celery worker and beat."""

from topsheet.tasks import get_celery
from topsheet.wsgi import app

celery = get_celery(app)
