from flask import Response, render_template, request

from topsheet.extensions import get_config
from topsheet.models import Language
from topsheet.models.hostel import ERASURE_DELAY
from topsheet.routes.blueprint import Arguments, Blueprint
from topsheet.schemas.privacy import PrivacyQuerySchema

blueprint = Blueprint("privacy", __name__)

CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'"


@blueprint.get("/privacy")
@blueprint.arguments(PrivacyQuerySchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def get_privacy_page(query: Arguments) -> Response:
    """Get the page that says what is stored and how to have it deleted."""
    language = query.get("language") or request.accept_languages.best_match(
        Language, default=Language.ENGLISH
    )
    page = render_template(
        f"privacy/{language}.html",
        language=language,
        contact_email=get_config().contact_email,
        erasure_days=ERASURE_DELAY.days,
    )
    return Response(page, headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY})
