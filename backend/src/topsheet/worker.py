"""The production entry of the Celery worker and beat."""

from topsheet import wsgi
from topsheet.tasks import get_celery

# `celery -A` looks for this name first.
app = get_celery(wsgi.app)
