import {
  listArrivalDates,
  type StaySchedule,
} from "@faunaday/shared/domains/boarding/schemas/stay";
import { countScheduleVacancies } from "@faunaday/shared/domains/boarding/selectors/stayPlan";
import { t } from "@faunaday/shared/i18n/translate";
import { countDaysBetween } from "@faunaday/shared/time/time";
import type { LocationRead } from "@faunaday/shared/types/api";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

/** Whether there is room, from the dates alone. */
export function VacancyNotice({
  schedule,
  location,
}: {
  schedule: StaySchedule;
  location: LocationRead;
}): ReactNode {
  const nowMs = useNowMs();
  const vacancies = useCacheSelector((cache) =>
    countScheduleVacancies(cache, schedule, { location, nowMs }),
  );
  if (!vacancies) return null;

  const isDaycare = schedule.kind === "daycare";
  const placeCount = isDaycare ? vacancies.daycarePlaceCount : undefined;
  const count = placeCount ?? vacancies.emptyBoxCount;
  const countText = t(
    `boarding.availability.${placeCount === undefined ? "emptyBoxes" : "daycarePlaces"}`,
    { count },
  );
  const nightCount = isDaycare ? 0 : countDaysBetween(schedule.arrivalDate, schedule.departureDate);
  const title =
    nightCount > 0
      ? t("boarding.availability.forNights", { vacancies: countText, count: nightCount })
      : t("boarding.availability.forDays", {
          vacancies: countText,
          count: listArrivalDates(schedule).length,
        });
  return count > 0 ? (
    <Notice tone="success" icon={CircleCheck} title={title} />
  ) : (
    <Notice title={title} />
  );
}
