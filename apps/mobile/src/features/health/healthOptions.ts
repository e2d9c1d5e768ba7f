import type { DoseInterval } from "@faunaday/shared/domains/records/rules/health";
import { HEALTH_RECORD_KINDS } from "@faunaday/shared/domains/records/schemas/health";
import { t } from "@faunaday/shared/i18n/translate";
import type { HealthRecordKind, Species } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import type { LucideIcon } from "lucide-react-native";
import Bug from "lucide-react-native/icons/bug";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Syringe from "lucide-react-native/icons/syringe";

export const getHealthKindIcon = createEnumLookup<HealthRecordKind, LucideIcon>(
  {
    vaccination: Syringe,
    parasite_treatment: Bug,
    heat: CalendarHeart,
    health_test: FlaskConical,
  },
  HeartPulse,
);

export const HEALTH_KIND_OPTIONS = HEALTH_RECORD_KINDS.map((kind) => ({
  value: kind,
  label: t(`health.kinds.${kind}`),
}));

export const listDoseIntervals = createEnumLookup<HealthRecordKind, readonly DoseInterval[]>(
  {
    vaccination: [
      { count: 2, unit: "weeks" },
      { count: 4, unit: "weeks" },
      { count: 6, unit: "months" },
      { count: 1, unit: "years" },
      { count: 2, unit: "years" },
      { count: 3, unit: "years" },
    ],
    parasite_treatment: [
      { count: 2, unit: "weeks" },
      { count: 1, unit: "months" },
      { count: 2, unit: "months" },
      { count: 3, unit: "months" },
      { count: 6, unit: "months" },
      { count: 1, unit: "years" },
    ],
    heat: [],
    health_test: [],
  },
  [],
);

const COMMON_VACCINATIONS = {
  dog: ["dhpp", "leptospirosis", "rabies", "kennelCough"],
  cat: ["fvrcp", "felv", "rabies"],
  rabbit: ["myxomatosis", "rhd"],
  horse: ["equineInfluenza", "tetanus"],
  bird: [],
  other: [],
} as const satisfies Record<Species, readonly string[]>;

const listCommonVaccinations = createEnumLookup(COMMON_VACCINATIONS, []);

const COMMON_PARASITE_TREATMENTS = ["fleasAndTicks", "worming"] as const;

export function listCommonNames(kind: HealthRecordKind, species: Species): string[] {
  const keys =
    kind === "vaccination" ? listCommonVaccinations(species) : COMMON_PARASITE_TREATMENTS;
  return keys.map((key) => t(`health.commonNames.${key}`));
}
