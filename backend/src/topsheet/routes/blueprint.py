from typing import Any

import flask_smorest
from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from topsheet.errors import ApiError, ErrorCode

# A request body or query, as its schema loads it.
Arguments = dict[str, Any]


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        # Python's JSON decoder raises these for deep nesting and for very long integers.
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            raise ApiError(400, ErrorCode.BAD_REQUEST, "The body is not usable JSON.") from error


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()
