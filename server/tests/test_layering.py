"""Checks the direction of every import in the `faunaday` package."""

import ast
from collections import defaultdict
from graphlib import CycleError, TopologicalSorter
from pathlib import Path

import pytest

import faunaday

SOURCE_DIRECTORY = Path(faunaday.__file__).parent

# A package may import only from the rows below its own.
LAYERS = [
    {"__main__"},
    {"cli"},
    {"production"},
    {"app"},
    {"routers", "jobs", "backup"},
    {"migrations"},
    {"sync", "support", "data_transfer"},
    {"workflows"},
    {"online_booking", "client_mail", "billing"},
    {"boarding", "clinical", "breeding"},
    {"scheduling"},
    {"records"},
    {"identity"},
    {"resources"},
    {"access"},
    {"infrastructure"},
    {"read_schemas"},
    {"models"},
    {"core"},
    {"config"},
]
LAYER_INDEXES = {package: index for index, layer in enumerate(LAYERS) for package in layer}


def list_imported_names(path):
    for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            assert node.level == 0, f"{path} has a relative import"
            yield from (f"{node.module}.{alias.name}" for alias in node.names)


@pytest.fixture(scope="module")
def imports():
    """Returns (importer, imported) pairs, each a tuple of name parts below `faunaday`."""
    return [
        (path.relative_to(SOURCE_DIRECTORY).with_suffix("").parts, tuple(name.split(".")[1:]))
        for path in SOURCE_DIRECTORY.rglob("*.py")
        for name in list_imported_names(path)
        if name.startswith("faunaday.")
    ]


def find_cycle(graph):
    try:
        TopologicalSorter(graph).prepare()
    except CycleError as error:
        return error.args[1]
    return None


def test_every_top_level_package_has_a_layer():
    packages = {
        path.relative_to(SOURCE_DIRECTORY).with_suffix("").parts[0]
        for path in SOURCE_DIRECTORY.rglob("*.py")
    }

    assert packages - {"__init__"} - LAYER_INDEXES.keys() == set()


def test_packages_import_only_from_lower_layers(imports):
    violations = [
        f"{'.'.join(importer)} imports {'.'.join(imported)}"
        for importer, imported in imports
        if importer[0] != imported[0] and LAYER_INDEXES[importer[0]] >= LAYER_INDEXES[imported[0]]
    ]

    assert violations == []


def test_features_of_a_domain_have_no_import_cycle(imports):
    graph = defaultdict(set)
    for importer, imported in imports:
        if importer[0] == imported[0] and importer[:2] != imported[:2]:
            graph[".".join(importer[:2])].add(".".join(imported[:2]))

    assert find_cycle(graph) is None
