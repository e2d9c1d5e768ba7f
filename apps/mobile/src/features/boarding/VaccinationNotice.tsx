import type { StayFields } from "@faunaday/shared/domains/boarding/rules/stays";
import { listLapsingVaccinations } from "@faunaday/shared/domains/boarding/selectors/stays";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import Syringe from "lucide-react-native/icons/syringe";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { useGuestName } from "./stayHooks";

export function VaccinationNotice({
  stay,
  timezone,
}: {
  stay: StayFields;
  timezone: string;
}): ReactNode {
  const today = useToday();
  const guestName = useGuestName(stay.animalId);
  const vaccinations = useCacheSelector((cache) =>
    listLapsingVaccinations(cache, stay.animalId, toLocalDate(stay.plannedOut, timezone)),
  );
  if (vaccinations.length === 0) return null;

  const lines = vaccinations.map(({ name, nextDueOn }) =>
    t(
      nextDueOn < today
        ? "boarding.availability.vaccinationLapsed"
        : "boarding.availability.vaccinationLapses",
      {
        name,
        date: formatNearbyDate(nextDueOn, today, "dayMonth"),
      },
    ),
  );
  return (
    <Notice
      icon={Syringe}
      title={t("boarding.availability.vaccination", { name: guestName })}
      message={lines.join("\n")}
    />
  );
}
