from flask import Response, request
from werkzeug.http import quote_etag

from topsheet.routes.authorization import authorize, get_current_user
from topsheet.routes.blueprint import Blueprint
from topsheet.schemas.board import BoardSchema
from topsheet.services.board import Board, get_board_version, load_board

blueprint = Blueprint("board", __name__)


@blueprint.get("/board")
@authorize()
@blueprint.response(200, BoardSchema)
@blueprint.alt_response(304, description="The ETag in If-None-Match is current.", success=True)
def get_board() -> tuple[Board, dict[str, str]] | Response:
    """Get what the caller may see today."""
    user = get_current_user()
    version = get_board_version(user)
    # Weak, because compression rewrites a strong ETag.
    headers = {"ETag": quote_etag(version, weak=True)}
    if request.if_none_match.contains_weak(version):
        return Response(status=304, headers=headers)
    return load_board(user), headers
