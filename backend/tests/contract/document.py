"""The operations of openapi.json, and who may call them."""

import json
import re
from pathlib import Path

from tests.test_permissions import HOUSEKEEPER, PERMISSIONS

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
PATH_PARAMETER = re.compile(r"\{\w+\}")


def get_permission(method, path):
    return PERMISSIONS[f"{method.upper()} {PATH_PARAMETER.sub(':id', path)}"]


def get_permitted_role(method, path):
    return "housekeeper" if get_permission(method, path) == HOUSEKEEPER else "manager"


def list_body_fields():
    """Yield the method, path, name and schema of each top-level field of each JSON body."""
    for path, operations in DOCUMENT["paths"].items():
        for method in operations.keys() & {"post", "put", "patch", "delete"}:
            content = operations[method].get("requestBody", {}).get("content", {})
            if "application/json" in content:
                schema_name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
                properties = DOCUMENT["components"]["schemas"][schema_name]["properties"]
                for name, schema in properties.items():
                    yield method.upper(), path, name, schema
