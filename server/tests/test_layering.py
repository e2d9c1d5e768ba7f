import ast
from pathlib import Path

import faunaday

PACKAGE_DIRECTORY = Path(faunaday.__file__).parent
# Accepting a request creates an animal and an appointment by their own rules.
COMPOSING_FEATURES = {"booking"}


def list_imported_services(path):
    """Return the features whose service module the file imports."""
    imported_names = [
        f"{node.module}.{alias.name}".split(".")
        for node in ast.walk(ast.parse(path.read_text()))
        if isinstance(node, ast.ImportFrom)
        for alias in node.names
    ]
    return {name[1] for name in imported_names if name[2:3] == ["service"]}


def test_feature_imports_no_service_of_another_feature():
    importing_features = {
        path.parent.name
        for path in PACKAGE_DIRECTORY.glob("*/**/*.py")
        if list_imported_services(path) - {path.parent.name}
    }

    assert importing_features == COMPOSING_FEATURES
