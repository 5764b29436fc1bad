from sqlalchemy import select

from topsheet.extensions import db
from topsheet.routes.blueprint import Blueprint

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.response(200)
def check_health() -> dict[str, str]:
    """Succeed if the API can reach its database."""
    db.session.execute(select(1))
    return {}
