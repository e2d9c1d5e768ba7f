"""The operations of openapi.json and their inputs. CI checks that the file is current."""

import json
from pathlib import Path
from typing import NamedTuple

_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
_BODY_PART_NAMES = {"application/json": "json", "multipart/form-data": "form"}

OPERATIONS = {
    f"{method.upper()} {path}": definition
    for path, definitions in _DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}


class Input(NamedTuple):
    operation: str
    key_path: tuple
    schema: dict

    @property
    def name(self):
        return next(key for key in reversed(self.key_path) if isinstance(key, str))

    def __str__(self):
        return f"{self.operation} {'.'.join(map(str, self.key_path))}"


def list_inputs(operation):
    """List the operation's parameters, its body, and everything nested in them."""
    definition = OPERATIONS[operation]
    schemas_by_key_path = {
        (parameter["in"], parameter["name"]): parameter["schema"]
        for parameter in definition.get("parameters", [])
    }
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        schemas_by_key_path[(_BODY_PART_NAMES[media_type],)] = content["schema"]
    return [
        Input(operation, key_path, schema)
        for root_key_path, root_schema in schemas_by_key_path.items()
        for key_path, schema in _walk_schema(root_key_path, root_schema)
        # Unlike a JSON body, a form is not a value of its own.
        if key_path != ("form",)
    ]


def list_all_inputs():
    return [api_input for operation in OPERATIONS for api_input in list_inputs(operation)]


def _walk_schema(key_path, schema):
    if "$ref" in schema:
        schema = _DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if subschemas := schema.get("anyOf") or schema.get("allOf"):
        for subschema in subschemas:
            yield from _walk_schema(key_path, subschema)
    elif schema["type"] != "null":
        yield key_path, schema
        for name, property_schema in schema.get("properties", {}).items():
            yield from _walk_schema((*key_path, name), property_schema)
        if "items" in schema:
            yield from _walk_schema((*key_path, 0), schema["items"])
        if schema.get("additionalProperties"):
            # Most maps are keyed by a field name, and most records have notes.
            yield from _walk_schema((*key_path, "notes"), schema["additionalProperties"])
