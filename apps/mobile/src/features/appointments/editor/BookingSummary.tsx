import { getAppointmentTotal } from "@faunaday/shared/domains/billing/selectors/prices";
import {
  getStaffShortName,
  listAppointmentStaff,
} from "@faunaday/shared/domains/identity/selectors/staff";
import {
  hasScheduleWarning,
  type ScheduleCheck,
} from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { formatDate, formatTimeRange } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Text } from "@/components/ui/Text";
import { useAmountLabel } from "@/features/billing/useCurrency";
import { useCacheSelector } from "@/stores/records";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import type { AppointmentFormState, BookingPeriod } from "./useAppointmentForm";

/** The full warning may be outside the viewport, so the summary names its most severe cause. */
function summariseWarning(checks: readonly ScheduleCheck[]): string {
  if (checks.some(({ conflicts }) => conflicts.length > 0))
    return t("appointments.warnings.summaries.overlap");
  return checks.some(({ timeOff }) => timeOff.length > 0)
    ? t("appointments.warnings.summaries.timeOff")
    : t("appointments.warnings.summaries.outsideHours");
}

interface BookingSummaryProps {
  formState: AppointmentFormState;
  period: BookingPeriod;
}

export function BookingSummary({
  formState: { location, values, schedule, appointments },
  period,
}: BookingSummaryProps): ReactNode {
  const hasWarning = schedule.checks.some(hasScheduleWarning);
  const staffName = useCacheSelector(
    (cache) =>
      listAppointmentStaff(cache).length > 1 && getStaffShortName(cache, values.staffUserId),
  );
  const items = [values, ...values.companions].flatMap((animal) => animal.items);
  const total = useAmountLabel((cache) =>
    getAppointmentTotal(cache, { id: appointments[0]?.id ?? "", items }),
  );
  return (
    <>
      <Text variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {`${formatDate(values.date, "weekday")} ${formatTimeRange(period, location.timezone)}`}
      </Text>
      <Text
        variant="secondary"
        color={hasWarning ? "warningText" : undefined}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {hasWarning
          ? summariseWarning(schedule.checks)
          : joinDetails(
              formatDate(values.date, "dayMonth"),
              total,
              staffName && t("appointments.withStaff", { staffName }),
            )}
      </Text>
    </>
  );
}
