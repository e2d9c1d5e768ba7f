from dev.demo.builder import DemoOrganisation
from faunaday.models.treatment_type import TreatmentType

# (name, minutes, colour) of the treatments that Oakfield offers besides the starter ones.
TREATMENTS = [
    ("Full groom", 90, "#4A7FD6"),
    ("Tidy-up", 30, "#A98A2B"),
    ("Brush-out", 30, "#D1608A"),
]


def add_treatment_types(business: DemoOrganisation) -> None:
    for name, minutes, color_hex in TREATMENTS:
        business.treatment_types[name] = business.add_record(
            TreatmentType(name=name, default_minutes=minutes, color_hex=color_hex)
        )
