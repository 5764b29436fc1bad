from dev.wsgi import app
from topsheet.tasks import get_celery

celery = get_celery(app)
