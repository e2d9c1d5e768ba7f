"""A request is a dict of its operation and its parts, so that a key path names any one input.

("json", "items", 0, "minutes") and ("query", "limit") are key paths.
"""

import json
import re
from copy import deepcopy
from itertools import pairwise
from urllib.parse import quote, urlencode

from tests.scenario import valid_requests

_TABLES_BY_PART = {
    "path": valid_requests.PATH_PARAMETERS,
    "query": valid_requests.QUERIES,
    "header": valid_requests.HEADERS,
    "json": valid_requests.JSON_BODIES,
    "form": valid_requests.FORMS,
    "file": valid_requests.FILES,
}


def build_request(operation, values):
    """Return the valid request for an operation such as "GET /clients/{client_id}"."""
    parts = {"path": {name: f"${name}" for name in re.findall(r"{(\w+)}", operation)}}
    for part_name, table in _TABLES_BY_PART.items():
        if operation in table:
            parts[part_name] = table[operation]
    return {"operation": operation, **_fill_placeholders(parts, values)}


def replace_input(request, key_path, value):
    """Return a copy of request with value at key_path. Missing containers are created."""
    container = modified_request = deepcopy(request)
    for key, next_key in pairwise(key_path):
        if isinstance(container, dict):
            container.setdefault(key, [{}] if next_key == 0 else {})
        container = container[key]
    container[key_path[-1]] = value
    return modified_request


def send_request(http_client, request):
    """Encodes the parts itself, because httpx rejects NaN and lone surrogates."""
    method, path_template = request["operation"].split()
    path_parameters = {name: quote(value, "") for name, value in _encode_part(request, "path")}
    url = f"{path_template.format(**path_parameters)}?{urlencode(_encode_part(request, 'query'))}"
    headers, content, multipart_fields = {}, None, None
    if "file" in request:
        multipart_fields = [(name, (None, value)) for name, value in _encode_part(request, "form")]
        multipart_fields.append(("file", (request["file"]["name"], request["file"]["content"])))
    elif "form" in request:
        headers["Content-Type"] = "application/x-www-form-urlencoded"
        content = urlencode(_encode_part(request, "form"))
    elif "json" in request:
        headers["Content-Type"] = "application/json"
        content = json.dumps(request["json"])
    if "raw_body" in request:
        content, multipart_fields = request["raw_body"], None
    headers.update(_encode_part(request, "header"))
    return http_client.request(
        method,
        url,
        headers=headers,
        content=content,
        files=multipart_fields,
        follow_redirects=False,
    )


def _fill_placeholders(template, values):
    if isinstance(template, dict):
        return {key: _fill_placeholders(item, values) for key, item in template.items()}
    if isinstance(template, list):
        return [_fill_placeholders(item, values) for item in template]
    is_placeholder = isinstance(template, str) and template.startswith("$")
    return values[template[1:]] if is_placeholder else template


def _encode_part(request, part_name):
    """Return (name, bytes) pairs. In a query, a list repeats its name."""
    pairs = []
    for name, value in request.get(part_name, {}).items():
        for item in value if part_name == "query" and isinstance(value, list) else [value]:
            text = item if isinstance(item, str) else json.dumps(item)
            pairs.append((name, text.encode(errors="surrogatepass")))
    return pairs
