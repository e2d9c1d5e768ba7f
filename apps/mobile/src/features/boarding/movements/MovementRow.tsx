import { formatTreatmentNames } from "@faunaday/shared/domains/boarding/formatters/appointments";
import {
  formatBoxNames,
  formatGuestNames,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import { formatDueTime } from "@faunaday/shared/domains/boarding/formatters/stays";
import { formatWarningLabel } from "@faunaday/shared/domains/boarding/formatters/warnings";
import {
  isNoShow,
  isStayOverdue,
  isTransitionAllowed,
} from "@faunaday/shared/domains/boarding/rules/stays";
import { listCheckInWarnings } from "@faunaday/shared/domains/boarding/selectors/checkInWarnings";
import {
  getPlannedTime,
  getRecordedTime,
  type Household,
  type MovementDirection,
} from "@faunaday/shared/domains/boarding/selectors/movements";
import { listPendingAppointments } from "@faunaday/shared/domains/boarding/selectors/stayAppointments";
import { formatTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { toLocalDate } from "@faunaday/shared/time/time";
import { uniq } from "es-toolkit";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { CompactButton } from "@/components/ui/CompactButton";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation, useActiveOrganisation } from "@/stores/workspace";

import { checkInStays } from "./checkIn";
import { checkOutStays } from "./stayTransitions";
import { HouseholdRow } from "../HouseholdRow";
import { useHousehold } from "../stayHooks";

interface MovementProps {
  stays: Household;
  direction: MovementDirection;
}

/** The recorded time, or the button that records it. */
function MovementAction({ stays, direction }: MovementProps): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const { timezone } = location;
  const nowMs = useNowMs();
  const name = useCacheSelector((cache) => formatGuestNames(cache, stays));
  const [firstStay] = stays;
  const recordedTime = getRecordedTime(firstStay, direction);

  if (recordedTime) {
    const label = t(`boarding.${direction}At`, { time: formatTime(recordedTime, timezone) });
    return <Badge tone="success" icon={Check} label={label} />;
  }
  if (!isTransitionAllowed(firstStay.status, direction))
    return <Badge label={t("stayMovements.notArrived")} />;

  const recordMovement = (): Promise<void> =>
    direction === "in"
      ? checkInStays(workspace, stays, timezone)
      : checkOutStays(workspace, stays, timezone);
  if (isNoShow(firstStay, timezone, nowMs))
    return (
      <CompactButton
        label={t("stayMovements.resolve")}
        accessibilityLabel={t("stayMovements.namedResolve", { name })}
        onPress={recordMovement}
      />
    );
  return (
    <CompactButton
      label={t(`stayMovements.${direction}.action`)}
      accessibilityLabel={t(`stayMovements.${direction}.namedAction`, { name })}
      variant={direction === "in" || isStayOverdue(firstStay, nowMs) ? "primary" : "secondary"}
      onPress={recordMovement}
    />
  );
}

function describeMovement(
  cache: RecordCache,
  { stays, direction }: MovementProps,
  timezone: string,
  nowMs: number,
): { subtitle: string; warnings: string[] } {
  const [firstStay] = stays;
  const boxNames = formatBoxNames(cache, stays);
  if (getRecordedTime(firstStay, direction)) return { subtitle: boxNames, warnings: [] };

  const today = toLocalDate(nowMs, timezone);
  const plannedTime = getPlannedTime(firstStay, direction);
  const dueText = formatDueTime(plannedTime, timezone, today);
  const timeText =
    toLocalDate(plannedTime, timezone) === today ? formatTime(plannedTime, timezone) : dueText;
  if (direction === "in") {
    const warnings = listCheckInWarnings(cache, stays, timezone, nowMs).map(formatWarningLabel);
    return { subtitle: joinDetails(timeText, boxNames), warnings: uniq(warnings) };
  }

  const [appointment] = listPendingAppointments(cache, stays, timezone);
  const appointmentText =
    appointment &&
    t("stayMovements.out.appointmentFirst", {
      treatments: formatTreatmentNames(cache, appointment),
    });
  return isStayOverdue(firstStay, nowMs)
    ? { subtitle: joinDetails(boxNames, appointmentText), warnings: [dueText] }
    : { subtitle: joinDetails(timeText, boxNames, appointmentText), warnings: [] };
}

interface MovementRowProps {
  stayIds: readonly string[];
  direction: MovementDirection;
  onOpenStay?: (stayId: string) => void;
}

/** Selects its own stays, so that another household's check-in does not render its content again. */
export function MovementRow({ stayIds, direction, onOpenStay }: MovementRowProps): ReactNode {
  const { timezone } = useActiveLocation();
  const nowMs = useNowMs();
  const stays = useHousehold(stayIds);
  const description = useCacheSelector(
    (cache) => stays && describeMovement(cache, { stays, direction }, timezone, nowMs),
  );
  if (!stays) return null;

  return (
    <HouseholdRow
      stays={stays}
      {...description}
      onOpenStay={onOpenStay}
      action={<MovementAction stays={stays} direction={direction} />}
    />
  );
}
