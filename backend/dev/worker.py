from dev import wsgi
from topsheet.tasks import get_celery

app = get_celery(wsgi.app)
