import { formatVaccinationWarning } from "@faunaday/shared/domains/boarding/formatters/warnings";
import type { StayFields } from "@faunaday/shared/domains/boarding/rules/stays";
import { listVaccinationWarnings } from "@faunaday/shared/domains/boarding/selectors/vaccinations";
import { toLocalDate } from "@faunaday/shared/time/time";
import Syringe from "lucide-react-native/icons/syringe";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { useGuestName } from "./stayHooks";

/** The vaccinations that are missing, or that expire before the stay ends. */
export function VaccinationNotice({
  stay,
  timezone,
}: {
  stay: StayFields;
  timezone: string;
}): ReactNode {
  const today = useToday();
  const guestName = useGuestName(stay.animalId);
  const warnings = useCacheSelector((cache) =>
    listVaccinationWarnings(cache, stay.animalId, toLocalDate(stay.plannedOut, timezone)),
  );
  const lines = warnings.map((warning) => formatVaccinationWarning(warning, guestName, today));
  return lines.length > 0 && <Notice icon={Syringe} title={lines.join("\n")} />;
}
