"""The patients and treatment plans of the physiotherapy centre."""

from typing import NamedTuple

from dev.demo.patients import Patient


class DemoMeasure(NamedTuple):
    name: str
    unit: str
    values_by_day_offset: dict[int, float]


class DemoPlan(NamedTuple):
    goal: str
    planned_sessions: int
    treatment_name: str
    clock_time: str
    # One entry for each session. Only a session that has ended is done and has its note.
    notes_by_day_offset: dict[int, str]
    home_exercises: str = ""
    referring_vet: str | None = None
    measures: tuple[DemoMeasure, ...] = ()


PATIENTS = [
    Patient("Rocky", "dog", "Labrador", "m", 31, "Marta Silva", "19 Cromwell Road, Herne Bay"),
    Patient(
        "Frida",
        "dog",
        "Dachshund",
        "f",
        7.8,
        "Zoë Walsh",
        "2 Sea View Terrace, Herne Bay",
        alert_text="Lift with her back supported",
    ),
    Patient("Skye", "dog", "Border Collie", "f", 16.4, "Sam Okafor", "Hill House, Reculver"),
    Patient("Hugo", "dog", "Bernese", "m", 44.5, "Ruth Adeyemi", "7 Mill Lane, Herne"),
    Patient("Nell", "dog", "Springer Spaniel", "f", 18.1, "Alan Pike", "22 Kings Road, Herne Bay"),
    Patient("Ollie", "dog", "Cockapoo", "m", 10.2, "Tara Singh", "9 The Broadway, Hampton"),
    Patient("Bess", "dog", "Golden Retriever", "f", 29.6, "Colin Webb", "4 Bay View, Beltinge"),
    Patient("Rufus", "dog", "Vizsla", "m", 25.3, "Nina Kovač", "31 Canterbury Road, Herne"),
]

# Keyed by the animal's name and the session's day offset.
VIDEO_LAMENESS = {("Rocky", -21): 0.8, ("Rocky", -7): 0.15}

PLANS_BY_ANIMAL = {
    "Rocky": DemoPlan(
        goal="Walk 30 minutes without limping after cruciate surgery",
        planned_sessions=8,
        treatment_name="Physio session",
        clock_time="15:00",
        notes_by_day_offset={
            -21: "Treadmill 8 min, gentle stretches",
            -14: "Treadmill 12 min, less swelling",
            -7: "Balance board, stood for 40 s",
            0: "Treadmill 15 min, even stride",
            7: "",
        },
        home_exercises=(
            "Sit to stand: 5 times, twice a day\n"
            "Lead walks: 15 minutes on the flat, three times a day\n"
            "Poles: 4 slow passes over 5 poles"
        ),
        referring_vet="Dr Amira Haddad",
        measures=(
            DemoMeasure("Knee extension", "°", {-21: 132, -14: 140, -7: 146}),
            DemoMeasure("Lameness, 0–5", "", {-21: 4, -14: 3, -7: 2}),
        ),
    ),
    "Frida": DemoPlan(
        goal="Regain hind leg strength after a slipped disc",
        planned_sessions=10,
        treatment_name="Hydrotherapy",
        clock_time="10:00",
        notes_by_day_offset={
            -7: "First swim, 4 min with a float",
            -3: "6 min, kicking with both hind legs",
        },
        home_exercises="Assisted standing: 1 minute, four times a day",
        measures=(DemoMeasure("Swim time", "min", {-7: 4, -3: 6}),),
    ),
    "Hugo": DemoPlan(
        goal="Manage the stairs at home despite arthritic hips",
        planned_sessions=6,
        treatment_name="Hydrotherapy",
        clock_time="09:15",
        notes_by_day_offset={
            -4: "Nervous at first, 5 min in the water",
            0: "7 min, walked in by himself",
            3: "",
            7: "",
        },
    ),
    "Skye": DemoPlan(
        goal="Return to agility after a shoulder strain",
        planned_sessions=3,
        treatment_name="Physio session",
        clock_time="11:30",
        notes_by_day_offset={
            -35: "Laser and massage, lead walks only",
            -21: "Full range of motion, started pole work",
            -7: "Sound over low jumps. Discharged",
        },
    ),
    "Nell": DemoPlan(
        goal="Bear full weight after an elbow fracture",
        planned_sessions=6,
        treatment_name="Physio session",
        clock_time="11:30",
        notes_by_day_offset={-5: "Passive flexion, laser", 0: "Weight shifts, no flinch", 5: ""},
    ),
    "Ollie": DemoPlan(
        goal="Build thigh muscle to support a loose kneecap",
        planned_sessions=6,
        treatment_name="Hydrotherapy",
        clock_time="13:30",
        notes_by_day_offset={-7: "5 min, water at the knee", 0: "8 min, no skipping", 7: ""},
    ),
    "Bess": DemoPlan(
        goal="Get up without help",
        planned_sessions=8,
        treatment_name="Hydrotherapy",
        clock_time="16:45",
        notes_by_day_offset={-2: "6 min, tired at the end", 0: "7 min, steady pace", 2: "", 6: ""},
    ),
    "Rufus": DemoPlan(
        goal="Run off the lead again after a groin strain",
        planned_sessions=4,
        treatment_name="Physio session",
        clock_time="10:00",
        notes_by_day_offset={-6: "Massage and hip stretches", 1: "", 8: ""},
    ),
}
