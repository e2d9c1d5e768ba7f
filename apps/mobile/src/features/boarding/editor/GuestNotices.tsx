import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { formatDateRuns, formatStayDates } from "@faunaday/shared/formatters/stays";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayFields } from "@faunaday/shared/rules/stays";
import { toLocalDate } from "@faunaday/shared/rules/time";
import { isBoxFree } from "@faunaday/shared/selectors/stayAvailability";
import type { GuestPlan } from "@faunaday/shared/selectors/stayPlan";
import { listLapsingVaccinations } from "@faunaday/shared/selectors/stays";
import Syringe from "lucide-react-native/icons/syringe";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { useGuestName } from "../stayHooks";

interface GuestNoticesProps {
  plan: GuestPlan;
  timezone: string;
}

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

function RefusalNotice({ plan, timezone }: GuestNoticesProps): ReactNode {
  const { selectedBox, needsChangeover, overlappingStays } = plan.availability;
  const today = useToday();
  const name = useGuestName(plan.animalId);

  if (overlappingStays.length > 0) {
    const dates = overlappingStays.map((stay) => formatStayDates(stay, timezone, today));
    return (
      <Notice
        tone="danger"
        title={t("boarding.availability.overlap", { name })}
        message={dates.join(", ")}
      />
    );
  }
  if (!selectedBox || isBoxFree(selectedBox)) return null;
  const { box, fullDates } = selectedBox;
  const hintKey = needsChangeover ? "changeoverHint" : "capacityHint";
  return (
    <Notice
      tone="danger"
      title={t("boarding.availability.boxFull", {
        box: box.name,
        dates: formatDateRuns(fullDates, today),
      })}
      message={t(`boarding.availability.${hintKey}`, { capacity: box.capacity })}
    />
  );
}

/** What blocks one animal's planned stays, and what only deserves a warning. */
export function GuestNotices({ plan, timezone }: GuestNoticesProps): ReactNode {
  const lastStay = plan.stays.at(-1);
  return (
    <>
      <RefusalNotice plan={plan} timezone={timezone} />
      {lastStay && <VaccinationNotice stay={lastStay} timezone={timezone} />}
    </>
  );
}
