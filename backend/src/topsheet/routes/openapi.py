"""Registers the routes and describes the API in OpenAPI."""

import flask_smorest
from flask import Flask

from topsheet import limits
from topsheet.routes import BLUEPRINTS
from topsheet.schemas.base import to_camel_case
from topsheet.schemas.error import ErrorSchema
from topsheet.schemas.event import ServerEventsSchema


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def init_api(app: Flask) -> None:
    app.config.update(API_TITLE="Topsheet", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(app)
    components = api.spec.components
    components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    components.schema("ServerEvents", schema=ServerEventsSchema)
    components.schema("Limits", _describe_limits())


def _describe_limits() -> dict[str, object]:
    properties = {
        to_camel_case(name): {"type": "integer", "const": value}
        for name, value in vars(limits).items()
        if name.isupper()
    }
    return {"type": "object", "properties": properties, "required": list(properties)}
