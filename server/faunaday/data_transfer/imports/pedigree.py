from contextlib import suppress
from graphlib import CycleError, TopologicalSorter

from faunaday.data_transfer.imports.drafts import AnimalDraft
from faunaday.data_transfer.imports.schemas import ImportField, ImportProblemCause


def link_parents(animals: list[AnimalDraft]) -> list[AnimalDraft]:
    """Resolve dam and sire references, and return the animals with each parent before its young."""
    animals_by_reference = {
        reference: animal
        for animal in animals
        if (reference := animal.values.get(ImportField.ANIMAL_REFERENCE))
    }

    def find_parent(animal: AnimalDraft, field: ImportField) -> AnimalDraft | None:
        reference = animal.values.get(field)
        if reference and reference not in animals_by_reference:
            animal.add_problem(ImportProblemCause.INVALID_PARENT, reference)
        return animals_by_reference.get(reference)

    parents_by_animal = {}
    for animal in animals:
        animal.dam = find_parent(animal, ImportField.DAM_REFERENCE)
        animal.sire = find_parent(animal, ImportField.SIRE_REFERENCE)
        if animal.dam or animal.sire:
            parents_by_animal[animal] = [parent for parent in (animal.dam, animal.sire) if parent]

    sorted_animals = dict.fromkeys(animal for animal in animals if animal not in parents_by_animal)
    sorter = TopologicalSorter(parents_by_animal)
    # After a CycleError, the sorter still yields every animal that no cycle blocks.
    with suppress(CycleError):
        sorter.prepare()
    while ready_animals := sorter.get_ready():
        sorted_animals.update(dict.fromkeys(ready_animals))
        sorter.done(*ready_animals)

    blocked_animals = [animal for animal in parents_by_animal if animal not in sorted_animals]
    for animal in blocked_animals:
        animal.dam = animal.sire = None
        animal.add_problem(ImportProblemCause.INVALID_PARENT)
    return [*sorted_animals, *blocked_animals]
